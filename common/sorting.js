import {REPORT_COLUMNS, changePercent} from './figures.js';

// A sort is a column's name, with a leading "-" for descending.
export const SORTS = ['label', ...Object.keys(REPORT_COLUMNS)].flatMap(
  column => [column, `-${column}`],
);

export const parseSort = sort => ({
  column: sort.replace('-', ''),
  descending: sort.startsWith('-'),
});

const COLUMN_VALUES = {
  current: current => current,
  lastYear: (current, lastYear) => lastYear,
  change: (current, lastYear) => current - lastYear,
  changePct: changePercent,
};

const RANK_OF_NEW = Number.MAX_VALUE;

// Ranks a row by its two figures (NaN when unknown), lowest rank first. In
// either direction "new" follows the numbers, and "—" comes last.
export function figureRanker(sort) {
  const {column, descending} = parseSort(sort);
  const valueOf = COLUMN_VALUES[column];
  const sign = descending ? -1 : 1;
  return (current, lastYear) => {
    const value = valueOf(current, lastYear);
    if (Number.isFinite(value)) {
      return sign * value;
    }
    return Number.isNaN(value) ? Infinity : RANK_OF_NEW;
  };
}

export const compareLabels = new Intl.Collator('en', {numeric: true}).compare;

function labelComparer(groupBy) {
  // Month labels are words, but their keys are in date order.
  const text = (row, level) =>
    (groupBy[level] === 'month' ? row.keys : row.labels)[level] ?? '';
  return (a, b) =>
    compareLabels(text(a, 0), text(b, 0)) ||
    // Two customers may share a name, and each one's rows stay together.
    compareLabels(a.keys[0], b.keys[0]) ||
    compareLabels(text(a, 1), text(b, 1));
}

// Sorts rows that are all at hand, so that a whole report needs no new call.
export function sortRows(rows, sort, groupBy) {
  const {column, descending} = parseSort(sort);
  if (column === 'label') {
    const compare = labelComparer(groupBy);
    return [...rows].sort(descending ? (a, b) => compare(b, a) : compare);
  }
  const rankOf = figureRanker(sort);
  return rows
    .map(row => ({row, rank: rankOf(row.current ?? NaN, row.lastYear ?? NaN)}))
    .sort((a, b) => a.rank - b.rank || 0)
    .map(({row}) => row);
}
