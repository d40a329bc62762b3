import {monthFromNumber} from '../../../common/days.js';
import {againstLastYear, knownOrNull} from '../../../common/figures.js';
import {CHART_ROWS, MAX_REPORT_ROWS} from '../../../common/limits.js';
import {METRICS} from '../../../common/metrics.js';
import {lastYearPeriod} from '../../../common/periods.js';
import {codeAxis, monthAxis} from './summing/axes.js';
import {firstInOrder, groupComparer} from './summing/ranking.js';
import {selectLines} from './summing/selection.js';
import {sumByGroup, totalOf} from './summing/sums.js';

const LARGEST_FIRST = '-current';

function groupedRows(slices, axes, {metric, groupBy, sort}, limit) {
  const groups = sumByGroup(slices, axes, METRICS[metric].figure);
  const {count, indexes, figures} = groups;
  const toRow = group => {
    const entries = axes.map(
      (axis, level) => axis.entries[indexes[level][group]],
    );
    return {
      keys: entries.map(entry => entry.code),
      labels: entries.map(entry => entry.label),
      ...againstLastYear(figures[0][group], figures[1][group]),
    };
  };
  const firstRows = (rowLimit, ...order) =>
    firstInOrder(count, rowLimit, groupComparer(groups, ...order)).map(toRow);
  return {
    rows: sort
      ? firstRows(limit, sort)
      : firstRows(limit, LARGEST_FIRST, groupBy.indexOf('month')),
    top: firstRows(CHART_ROWS, LARGEST_FIRST),
    rowCount: count,
  };
}

export async function buildReport(tx, query, {maxRows = MAX_REPORT_ROWS} = {}) {
  const {metric, groupBy, from, to, filters, limit = maxRows} = query;
  const periods = [{from, to}, lastYearPeriod(query)];
  const {slices, directories} = await selectLines(tx, {
    metric,
    periods,
    filters,
    groupings: groupBy,
  });
  const axes = groupBy.map(name =>
    name === 'month' ? monthAxis(periods) : codeAxis(name, directories),
  );
  const {rows, top, rowCount} =
    axes.length > 0
      ? groupedRows(slices, axes, query, limit)
      : {rows: [], top: [], rowCount: 0};
  const [current, lastYear] = periods.map((_, side) =>
    totalOf(slices.filter(slice => slice.side === side)),
  );
  const {figure} = METRICS[metric];
  return {
    rows,
    total: againstLastYear(
      figure(current.amount, current.cost),
      figure(lastYear.amount, lastYear.cost),
    ),
    truncated: rowCount > rows.length,
    lastYearPeriod: periods[1],
    top,
    rowCount,
    lineCount: {current: current.count, lastYear: lastYear.count},
    costUnknown: Number.isNaN(current.cost + lastYear.cost),
  };
}

// A metric's figure for each day that has lines, in date order.
export async function dailyTotals(tx, {metric, from, to, filters}) {
  const {slices} = await selectLines(tx, {
    metric,
    periods: [{from, to}],
    filters,
    groupings: [],
  });
  const sums = new Map();
  for (const {block, costs, lines, start, end} of slices) {
    for (const line of lines.subarray(start, end)) {
      const date = dateOfLine(block, line);
      const [amount, cost] = sums.get(date) ?? [0, 0];
      sums.set(date, [
        amount + block.amounts[line],
        cost + (costs?.[line] ?? 0),
      ]);
    }
  }
  return [...sums.keys()].sort().map(date => ({
    date,
    total: knownOrNull(METRICS[metric].figure(...sums.get(date))),
  }));
}

function dateOfLine({month, dayEnds}, line) {
  const day = dayEnds.findIndex(end => end > line);
  return `${monthFromNumber(month)}-${String(day).padStart(2, '0')}`;
}
