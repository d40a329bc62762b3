import {monthNumber} from '../../../../common/days.js';
import {METRICS, mayViewMetric} from '../../../../common/metrics.js';
import {monthsIn} from '../../../../common/periods.js';
import {forbidden} from '../../errors.js';
import {listBlocks} from '../../models/lineBlocks.js';
import {directoriesNeededFor} from './axes.js';
import {blocksWithIds, costsWithIds} from './blockMemory.js';
import {directoriesOf} from './directories.js';
import {activeFilters, applyFilters, refuseOtherReps} from './filtering.js';

let everyLine = new Int32Array(0);

function linesUpTo(count) {
  if (everyLine.length < count) {
    everyLine = Int32Array.from({length: count * 2}, (_, line) => line);
  }
  return everyLine;
}

const dayOfMonth = day => Number(day.slice(8));

function sliceBlocks(blocks, costs, {from, to}, side) {
  const [firstMonth, lastMonth] = [monthNumber(from), monthNumber(to)];
  const slices = [];
  blocks.forEach((block, index) => {
    const {month, dayEnds, amounts} = block;
    const start = month === firstMonth ? dayEnds[dayOfMonth(from) - 1] : 0;
    const end = month === lastMonth ? dayEnds[dayOfMonth(to)] : amounts.length;
    if (month >= firstMonth && month <= lastMonth && end > start) {
      const lines = linesUpTo(end);
      slices.push({block, costs: costs?.[index], side, lines, start, end});
    }
  });
  return slices;
}

// The caller's lines that a metric counts in some periods, under the filters.
// A slice is some lines of one block, numbered lines[start] to lines[end - 1];
// its `side` says which period it is in.
export async function selectLines(tx, {metric, periods, filters, groupings}) {
  const {lineSet, needsCost} = METRICS[metric];
  if (tx.user && !mayViewMetric(tx.user, metric)) {
    throw forbidden();
  }
  refuseOtherReps(tx, filters);
  const {viewpoint, ids} = await listBlocks(tx, {
    lineSet,
    months: [...new Set(periods.flatMap(monthsIn))],
    withCosts: needsCost,
  });
  const blocks = await blocksWithIds(tx, ids);
  const costs = needsCost ? await costsWithIds(tx, ids) : null;
  const named = [...groupings, ...activeFilters(filters).map(([name]) => name)];
  const directories = await directoriesOf(
    tx,
    new Set(named.flatMap(directoriesNeededFor)),
    viewpoint,
  );
  const slices = periods.flatMap((period, side) =>
    sliceBlocks(blocks, costs, period, side),
  );
  return {directories, slices: applyFilters(slices, filters, directories)};
}
