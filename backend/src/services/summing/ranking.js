import quickselect from 'quickselect';
import {figureRanker, parseSort} from '../../../../common/sorting.js';

// The first `limit` of the numbers below `count`, without sorting them all.
export function firstInOrder(count, limit, compare) {
  const kept = [];
  let worstKept = -1;
  const dropTheRest = () => {
    quickselect(kept, limit - 1, 0, kept.length - 1, compare);
    kept.length = limit;
    worstKept = kept[limit - 1];
  };
  for (let candidate = 0; candidate < count; candidate += 1) {
    if (worstKept < 0 || compare(candidate, worstKept) < 0) {
      kept.push(candidate);
      if (kept.length === limit * 2) {
        dropTheRest();
      }
    }
  }
  if (kept.length > limit) {
    dropTheRest();
  }
  return kept.sort(compare);
}

// Compares two groups of sumByGroup. Ties fall back on the labels' order, and
// `leadingLevel` puts one axis, in its own order, ahead of the sort.
export function groupComparer(
  {count, indexes, figures},
  sort,
  leadingLevel = -1,
) {
  const [first, second] = indexes;
  const byLabels = (a, b) => first[a] - first[b] || second[a] - second[b];
  const {column, descending} = parseSort(sort);
  if (column === 'label') {
    return descending ? (a, b) => byLabels(b, a) : byLabels;
  }
  const rankOf = figureRanker(sort);
  const [current, lastYear] = figures;
  const ranks = new Float64Array(count);
  for (let group = 0; group < count; group += 1) {
    ranks[group] = rankOf(current[group], lastYear[group]);
  }
  const byRank = (a, b) => {
    if (ranks[a] === ranks[b]) {
      return byLabels(a, b);
    }
    return ranks[a] < ranks[b] ? -1 : 1;
  };
  const leading = indexes[leadingLevel];
  return leading ? (a, b) => leading[a] - leading[b] || byRank(a, b) : byRank;
}
