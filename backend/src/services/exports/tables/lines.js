import {MESSAGES} from '../../../../../common/messages.js';
import {METRICS} from '../../../../../common/metrics.js';
import {listLines} from '../../lines.js';
import {CELL_TYPES} from '../files/cellTypes.js';
import {
  UNKNOWN,
  column,
  filterFacts,
  groupingCells,
  groupingColumns,
  spanText,
  totalRow,
} from './parts.js';

// Each page is a transaction, so other requests get their turn in between.
const PAGE_SIZE = 2000;

const AMOUNT_LABELS = {
  netAmount: 'Net amount',
  promoAmount: 'Promotion',
  cost: 'Cost',
  grossProfit: 'Gross profit',
};

const flagOf = ({isReturn, promoAmount}) =>
  [isReturn && 'Return', promoAmount !== 0 && 'Promotion']
    .filter(Boolean)
    .join(', ');

const toRow = (line, fields) => [
  line.invoiceNumber,
  line.date,
  ...groupingCells('customer', line.customerKey, line.customerName),
  ...groupingCells('item', line.sku, line.description),
  flagOf(line),
  line.qty,
  ...fields.map(field => line[field] ?? UNKNOWN),
];

function columnSum(rows, index) {
  const cells = rows.map(row => row[index]);
  return cells.includes(UNKNOWN)
    ? UNKNOWN
    : cells.reduce((sum, cell) => sum + cell, 0);
}

const headingOf = spec => ({
  title: `${METRICS[spec.metric].label}: invoice lines`,
  period: spanText(spec),
});

const countRows = async (tx, spec) =>
  (await listLines(tx, spec, {pageSize: 1})).count;

async function readTable(read, spec) {
  const {label, unit, lineFields} = METRICS[spec.metric];
  const readPage = cursor =>
    read(tx => listLines(tx, {...spec, cursor}, {pageSize: PAGE_SIZE}));
  let page = await readPage();
  const {count, total, costUnknown} = page;
  const rows = [];
  while (page) {
    rows.push(...page.lines.map(line => toRow(line, lineFields)));
    page = page.nextCursor && (await readPage(page.nextCursor));
  }
  const columns = [
    column('Invoice'),
    column('Date', 'day'),
    ...['customer', 'item'].flatMap(groupingColumns),
    column('Flag'),
    column('Qty', 'quantity'),
    ...lineFields.map(field => column(AMOUNT_LABELS[field], 'money')),
  ];
  const firstAmount = columns.length - lineFields.length;
  const sums = lineFields.map((_, at) => columnSum(rows, firstAmount + at));
  const figure = total === null ? UNKNOWN : CELL_TYPES[unit].toText(total);
  return {
    facts: [
      `Period: ${spanText(spec)}. ${label}: ${figure}`,
      ...(await read(tx => filterFacts(tx, spec.filters))),
    ],
    columns,
    rows,
    totals: [totalRow(columns, 'Total', sums)],
    notes: [
      count === 0 && MESSAGES.noInvoices,
      costUnknown && MESSAGES.costUnknown,
    ],
  };
}

export const linesExport = {headingOf, countRows, readTable};
