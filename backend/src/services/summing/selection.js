import {METRICS, mayViewMetric} from '../../../../common/metrics.js';
import {monthsIn} from '../../../../common/periods.js';
import {forbidden} from '../../errors.js';
import {coarsestGrainWith} from '../../models/blockFormat.js';
import {listBlocks} from '../../models/lineBlocks.js';
import {directoriesNeededFor, fieldsNeededFor} from './axes.js';
import {blocksWithIds, costsWithIds} from './blockMemory.js';
import {directoriesOf} from './directories.js';
import {activeFilters, applyFilters, refuseOtherReps} from './filtering.js';
import {sliceBlocks} from './slices.js';

// The caller's lines that a metric counts in some periods, under the filters, at
// the coarsest grain that holds the groupings.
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
