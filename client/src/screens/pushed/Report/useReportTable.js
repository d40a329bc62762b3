import {useCallback, useMemo} from 'react';
import {REPORT_COLUMNS} from '../../../../../common/figures.js';
import {GROUPINGS} from '../../../../../common/groupings.js';
import {METRICS} from '../../../../../common/metrics.js';
import {useFormat} from '../../../hooks/useFormat';
import {TableHeader} from '../../shared/table/TableHeader';
import {longestAmountOf, useTableShape} from '../../shared/table/tableShape';
import {ReportRow} from './ReportRow';

const AMOUNTS = ['current', 'lastYear', 'change'];
const LONGEST_RATIO = '-1,000.0 pts';

const headingOf = column => ({column, label: REPORT_COLUMNS[column]});

// The order that the server gives unasked. Months lead it, so no column
// describes it when they are the second grouping.
function defaultSort([first, second]) {
  if (second === 'month') {
    return '';
  }
  return first === 'month' ? 'label' : '-current';
}

// A report's answer as the header, rows and row renderer of a TablePage.
export function useReportTable({
  report,
  answer,
  rows,
  sort,
  onSort,
  drill,
  explore,
}) {
  const format = useFormat();
  const {metric, groupBy} = report;
  const total = useMemo(
    () => answer && {...answer.total, keys: [], labels: []},
    [answer],
  );
  const longest = useMemo(
    () =>
      total && METRICS[metric].unit === 'money'
        ? longestAmountOf(format, [total, ...answer.rows], AMOUNTS)
        : LONGEST_RATIO,
    [format, metric, total, answer],
  );
  const shape = useTableShape(longest);
  return {
    shape,
    rows: useMemo(() => (total ? [total, ...rows] : rows), [total, rows]),
    header: (
      <TableHeader
        shape={shape}
        name={{
          column: 'label',
          label: groupBy.map(name => GROUPINGS[name].label).join(' · '),
        }}
        cells={AMOUNTS.map(headingOf)}
        badge={headingOf('changePct')}
        sort={sort ?? defaultSort(groupBy)}
        onSort={groupBy.length > 0 ? onSort : undefined}
      />
    ),
    renderRow: useCallback(
      row => (
        <ReportRow
          report={report}
          row={row}
          shape={shape}
          drill={drill}
          explore={explore}
        />
      ),
      [report, shape, drill, explore],
    ),
  };
}
