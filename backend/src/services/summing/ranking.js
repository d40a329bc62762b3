import quickselect from 'quickselect';
import {figureRanker, parseSort} from '../../../../common/sorting.js';
import {scratchOf} from './scratch.js';

const rankScratch = scratchOf(Float64Array);
const leadScratch = scratchOf(Float64Array);

function tabulate(scratch, count, valueOf) {
  const values = scratch(count);
  for (let group = 0; group < count; group += 1) {
    values[group] = valueOf(group);
  }
  return values;
}

function ranksOf({count, keys, figures: [current, lastYear]}, sort) {
  const {column, descending} = parseSort(sort);
  const rankOf = figureRanker(sort);
  return tabulate(
    rankScratch,
    count,
    column === 'label'
      ? group => (descending ? -keys[group] : keys[group])
      : group => rankOf(current[group], lastYear[group]),
  );
}

// The first `limit` groups of sumByGroup, without sorting them all. Ties go by
// label, and `leadingLevel` puts one axis, in its own order, ahead of the sort.
export function firstGroups(groups, limit, sort, leadingLevel = -1) {
  const {count, keys, indexOn} = groups;
  const ranks = ranksOf(groups, sort);
  const leads =
    leadingLevel < 0
      ? ranks
      : tabulate(leadScratch, count, group => indexOn(leadingLevel, group));
  // Two infinite ranks differ by NaN, which counts as a tie.
  const compare = (a, b) =>
    leads[a] - leads[b] || ranks[a] - ranks[b] || keys[a] - keys[b];
  const kept = [];
  let lastLead = Infinity;
  const dropTheRest = () => {
    quickselect(kept, limit - 1, 0, kept.length - 1, compare);
    kept.length = limit;
    lastLead = leads[kept[limit - 1]];
  };
  for (let group = 0; group < count; group += 1) {
    if (leads[group] <= lastLead && kept.push(group) === limit * 2) {
      dropTheRest();
    }
  }
  if (kept.length > limit) {
    dropTheRest();
  }
  return kept.sort(compare);
}
