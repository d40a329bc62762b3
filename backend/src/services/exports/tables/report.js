import {
  REPORT_COLUMNS,
  isNewSinceLastYear,
} from '../../../../../common/figures.js';
import {MAX_EXPORT_LINES} from '../../../../../common/limits.js';
import {MESSAGES} from '../../../../../common/messages.js';
import {METRICS} from '../../../../../common/metrics.js';
import {reportTitle} from '../../../../../common/reportTitle.js';
import {buildReport} from '../../reports.js';
import {
  UNKNOWN,
  column,
  filterFacts,
  groupingCells,
  groupingColumns,
  spanText,
  totalRow,
} from './parts.js';

export function figureColumns({unit}) {
  const {current, lastYear, change, changePct} = REPORT_COLUMNS;
  return [
    column(current, unit),
    column(lastYear, unit),
    unit === 'percent'
      ? column(`${change} (points)`, 'points')
      : column(change, unit),
    column(changePct, 'percent'),
  ];
}

export const figureCells = row => [
  row.current ?? UNKNOWN,
  row.lastYear ?? UNKNOWN,
  row.change ?? UNKNOWN,
  row.changePct ?? (isNewSinceLastYear(row) ? 'new' : UNKNOWN),
];

const headingOf = spec => ({
  title: reportTitle(spec.metric, spec.groupBy),
  period: spanText(spec),
});

const countRows = async (tx, spec) =>
  (await buildReport(tx, spec, {maxRows: 1})).rowCount;

const readTable = (read, spec) =>
  read(async tx => {
    const {groupBy} = spec;
    const report = await buildReport(tx, spec, {maxRows: MAX_EXPORT_LINES});
    const columns = [
      ...(groupBy.length > 0 ? groupBy.flatMap(groupingColumns) : [column('')]),
      ...figureColumns(METRICS[spec.metric]),
    ];
    const {current, lastYear} = report.lineCount;
    return {
      facts: [
        `Period: ${spanText(spec)}. Last year: ${spanText(report.lastYearPeriod)}`,
        ...(await filterFacts(tx, spec.filters)),
      ],
      columns,
      rows: report.rows.map(row => [
        ...groupBy.flatMap((name, level) =>
          groupingCells(name, row.keys[level], row.labels[level]),
        ),
        ...figureCells(row),
      ]),
      totals: [totalRow(columns, 'Total', figureCells(report.total))],
      notes: [
        current + lastYear === 0 && MESSAGES.noInvoices,
        report.costUnknown && MESSAGES.costUnknown,
      ],
    };
  });

export const reportExport = {headingOf, countRows, readTable};
