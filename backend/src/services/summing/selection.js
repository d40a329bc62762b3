import {monthNumber} from '../../../../common/days.js';
import {METRICS, mayViewMetric} from '../../../../common/metrics.js';
import {monthsIn} from '../../../../common/periods.js';
import {forbidden} from '../../errors.js';
import {coarsestGrainWith} from '../../models/blockFormat.js';
import {listBlocks} from '../../models/lineBlocks.js';
import {directoriesNeededFor, fieldsNeededFor} from './axes.js';
import {blocksWithIds, costsWithIds} from './blockMemory.js';
import {directoriesOf} from './directories.js';
import {activeFilters, applyFilters, refuseOtherReps} from './filtering.js';

let everyRecord = new Int32Array(0);

function recordsUpTo(count) {
  if (everyRecord.length < count) {
    everyRecord = Int32Array.from({length: count * 2}, (_, record) => record);
  }
  return everyRecord;
}

function sliceBlocks(blocks, costs, {from, to}, side) {
  const [firstMonth, lastMonth] = [from, to].map(monthNumber);
  const [firstDay, lastDay] = [from, to].map(day => Number(day.slice(8)));
  const slices = [];
  blocks.forEach((block, index) => {
    const {month, dayEnds, amounts} = block;
    const start = month === firstMonth ? dayEnds[firstDay - 1] : 0;
    const end = month === lastMonth ? dayEnds[lastDay] : amounts.length;
    if (month >= firstMonth && month <= lastMonth && end > start) {
      const records = recordsUpTo(end);
      slices.push({block, costs: costs?.[index], side, records, start, end});
    }
  });
  return slices;
}

// The caller's lines that a metric counts in some periods, under the filters, at
// the coarsest grain that holds the groupings. A slice is some records of one
// block, numbered records[start] to records[end - 1]; `side` is its period.
export async function selectLines(tx, {metric, periods, filters, groupings}) {
  const {lineSet, needsCost} = METRICS[metric];
  if (tx.user && !mayViewMetric(tx.user, metric)) {
    throw forbidden();
  }
  refuseOtherReps(tx, filters);
  const named = [...groupings, ...activeFilters(filters).map(([name]) => name)];
  const {viewpoint, ids} = await listBlocks(tx, {
    lineSet,
    grain: coarsestGrainWith(named.flatMap(fieldsNeededFor)),
    months: [...new Set(periods.flatMap(monthsIn))],
    withCosts: needsCost,
  });
  const blocks = await blocksWithIds(tx, ids);
  const costs = needsCost ? await costsWithIds(tx, ids) : null;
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
