import {GAIN_LOSS_CLASSES} from '../../../../../common/figures.js';
import {COMPARE_SUBJECTS} from '../../../../../common/groupings.js';
import {MAX_EXPORT_LINES} from '../../../../../common/limits.js';
import {periodDays} from '../../../../../common/periods.js';
import {buildComparison} from '../../comparisons.js';
import {
  column,
  filterFacts,
  groupingCells,
  groupingColumns,
  spanText,
  sumOf,
  totalRow,
} from './parts.js';

const sectionsOf = comparison =>
  Object.entries(GAIN_LOSS_CLASSES).map(([name, label]) => {
    const {rows, ...section} = comparison[name];
    return {...section, label, rows, a: sumOf(rows, 'a'), b: sumOf(rows, 'b')};
  });

// Unchanged subjects have no rows, so a line of their own ties up the total.
function totalRows(columns, sections, {unchanged, totalA, totalB}) {
  const steady = totalA - sumOf(sections, 'a');
  return [
    ...[
      ...sections,
      {
        label: 'Unchanged',
        count: unchanged.count,
        a: steady,
        b: steady,
        total: 0,
      },
    ].map(({label, count, a, b, total}) =>
      totalRow(columns, `${label} (${count})`, [a, b, total]),
    ),
    totalRow(columns, 'Total', [totalA, totalB, totalB - totalA]),
  ];
}

const headingOf = ({subject, b}) => ({
  title: `Gain and loss of ${subject}`,
  period: spanText(b),
});

const countRows = async (tx, spec) =>
  sumOf(sectionsOf(await buildComparison(tx, spec, {maxRows: 0})), 'count');

const readTable = (read, spec) =>
  read(async tx => {
    const grouping = COMPARE_SUBJECTS[spec.subject];
    const comparison = await buildComparison(tx, spec, {
      maxRows: MAX_EXPORT_LINES,
    });
    const sections = sectionsOf(comparison);
    const columns = [
      column('Class'),
      ...groupingColumns(grouping),
      ...['Period A', 'Period B', 'Change'].map(name => column(name, 'money')),
    ];
    const [daysA, daysB] = [spec.a, spec.b].map(periodDays);
    return {
      facts: [
        `Net sales. Period A: ${spanText(spec.a)}. Period B: ${spanText(spec.b)}`,
        ...(await filterFacts(tx, spec.filters)),
      ],
      columns,
      rows: sections.flatMap(section =>
        section.rows.map(({key, label, a, b, change}) => [
          section.label,
          ...groupingCells(grouping, key, label),
          a,
          b,
          change,
        ]),
      ),
      totals: totalRows(columns, sections, comparison),
      notes: [
        daysA !== daysB &&
          `The periods differ in length: ${daysA} and ${daysB} days.`,
      ],
    };
  });

export const comparisonExport = {headingOf, countRows, readTable};
