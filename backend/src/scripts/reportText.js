import {REPORT_COLUMNS, isNewSinceLastYear} from '../../../common/figures.js';
import {GROUPINGS} from '../../../common/groupings.js';
import {MESSAGES} from '../../../common/messages.js';
import {METRICS} from '../../../common/metrics.js';

function decimals(digits, {scale = 1, unit = ''}) {
  const {format} = new Intl.NumberFormat('en', {
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
    signDisplay: 'negative',
  });
  return value => (value === null ? '—' : format(value / scale) + unit);
}

function figureCells(metric) {
  const percent = decimals(1, {unit: '%'});
  const money = decimals(2, {scale: 100});
  const [figure, change] =
    METRICS[metric].unit === 'percent'
      ? [percent, decimals(1, {unit: ' pts'})]
      : [money, money];
  return row => [
    figure(row.current),
    figure(row.lastYear),
    change(row.change),
    isNewSinceLastYear(row) ? 'new' : percent(row.changePct),
  ];
}

// An imported name must not move the cursor or recolour the terminal.
const printable = text => text.replace(/\p{Cc}/gu, ' ');

// The first `labelCount` columns stand left, the figures right.
function tableLines([head, ...body], total, labelCount) {
  const widths = head.map((_, column) =>
    Math.max(...[head, ...body, total].map(row => row[column].length)),
  );
  const line = row =>
    row
      .map((cell, column) =>
        column < labelCount
          ? cell.padEnd(widths[column])
          : cell.padStart(widths[column]),
      )
      .join('  ');
  const rule = line(widths.map(width => '-'.repeat(width)));
  const rows = body.length > 0 ? [...body.map(line), rule] : [];
  return [line(head), rule, ...rows, line(total)];
}

export function reportText(report, {metric, groupBy, from, to}, {currency}) {
  const {rows, total, lastYearPeriod, lineCount} = report;
  const {label, unit} = METRICS[metric];
  const cells = figureCells(metric);
  const heads = groupBy.length ? groupBy.map(by => GROUPINGS[by].label) : [''];
  const table = tableLines(
    [
      [...heads, ...Object.values(REPORT_COLUMNS)],
      ...rows.map(row => [...row.labels.map(printable), ...cells(row)]),
    ],
    [...heads.map((_, column) => (column ? '' : 'Total')), ...cells(total)],
    heads.length,
  );
  const notes = [
    lineCount.current === 0 && MESSAGES.noInvoices,
    report.costUnknown && MESSAGES.costUnknown,
    report.truncated &&
      `The first ${rows.length} of ${report.rowCount} rows. The total covers them all.`,
  ];
  return [
    `${label}${unit === 'money' ? ` in ${currency}` : ''}, ${from} to ${to}, against ${lastYearPeriod.from} to ${lastYearPeriod.to}`,
    table.join('\n'),
    ...notes.filter(Boolean),
  ].join('\n\n');
}
