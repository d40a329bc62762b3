import {monthFromNumber} from '../../../common/days.js';
import {againstLastYear, knownOrNull} from '../../../common/figures.js';
import {CHART_ROWS, MAX_REPORT_ROWS} from '../../../common/limits.js';
import {METRICS} from '../../../common/metrics.js';
import {lastYearPeriod} from '../../../common/periods.js';
import {codeAxis, monthAxis} from './summing/axes.js';
import {firstGroups} from './summing/ranking.js';
import {selectLines} from './summing/selection.js';
import {recordAt} from './summing/slices.js';
import {sumByGroup} from './summing/sums.js';
import {countLines, totalOf} from './summing/totals.js';

const LARGEST_FIRST = '-current';

function groupedRows(slices, axes, {metric, groupBy, sort}, limit) {
  const groups = sumByGroup(slices, axes, METRICS[metric].figure);
  const {count, figures, totals, indexOn} = groups;
  const toRow = group => {
    const {code, label} = axes[0].entries[indexOn(0, group)];
    const second = axes[1]?.entries[indexOn(1, group)];
    const {current, lastYear, change, changePct} = againstLastYear(
      figures[0][group],
      figures[1][group],
    );
    const keys = second ? [code, second.code] : [code];
    const labels = second ? [label, second.label] : [label];
    return {keys, labels, current, lastYear, change, changePct};
  };
  const monthLevel = sort ? -1 : groupBy.indexOf('month');
  const first = firstGroups(groups, limit, sort ?? LARGEST_FIRST, monthLevel);
  const holdsTop = !sort && monthLevel < 0 && limit >= CHART_ROWS;
  const top = holdsTop ? first : firstGroups(groups, CHART_ROWS, LARGEST_FIRST);
  return {
    rows: first.map(toRow),
    top: top.slice(0, CHART_ROWS).map(toRow),
    rowCount: count,
    totals,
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
  const sides = [0, 1].map(side => slices.filter(slice => slice.side === side));
  const axes = groupBy.map(name =>
    name === 'month' ? monthAxis(periods) : codeAxis(name, directories),
  );
  const {rows, top, rowCount, totals} =
    axes.length > 0
      ? groupedRows(slices, axes, query, limit)
      : {rows: [], top: [], rowCount: 0, totals: sides.map(totalOf)};
  const {figure} = METRICS[metric];
  return {
    rows,
    total: againstLastYear(
      ...totals.map(({amount, cost}) => figure(amount, cost)),
    ),
    truncated: rowCount > rows.length,
    lastYearPeriod: periods[1],
    top,
    rowCount,
    lineCount: {current: countLines(sides[0]), lastYear: countLines(sides[1])},
    costUnknown: totals.some(({cost}) => Number.isNaN(cost)),
  };
}

function dateOfRecord({month, dayEnds}, record) {
  const day = dayEnds.findIndex(end => end > record);
  return `${monthFromNumber(month)}-${String(day).padStart(2, '0')}`;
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
  for (const slice of slices) {
    const {block, costs} = slice;
    for (let at = 0; at < slice.length; at += 1) {
      const record = recordAt(slice, at);
      const date = dateOfRecord(block, record);
      const [amount, cost] = sums.get(date) ?? [0, 0];
      sums.set(date, [
        amount + block.amounts[record],
        cost + (costs?.[record] ?? 0),
      ]);
    }
  }
  return [...sums.keys()].sort().map(date => ({
    date,
    total: knownOrNull(METRICS[metric].figure(...sums.get(date))),
  }));
}
