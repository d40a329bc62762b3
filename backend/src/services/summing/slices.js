import {monthNumber} from '../../../../common/days.js';
import {scratchOf} from './scratch.js';

// A slice is `length` records of one block, with that block's costs and the
// number of its period, `side`. They run on from `start`, unless a filter has
// listed them in `kept`.

const keptScratch = scratchOf(Int32Array);

export function sliceBlocks(blocks, costsOfBlocks, {from, to}, side) {
  const [firstMonth, lastMonth] = [from, to].map(monthNumber);
  const [firstDay, lastDay] = [from, to].map(day => Number(day.slice(8)));
  const slices = [];
  blocks.forEach((block, index) => {
    const {month, dayEnds, amounts} = block;
    const start = month === firstMonth ? dayEnds[firstDay - 1] : 0;
    const end = month === lastMonth ? dayEnds[lastDay] : amounts.length;
    if (month >= firstMonth && month <= lastMonth && end > start) {
      const costs = costsOfBlocks?.[index];
      slices.push({block, costs, side, start, length: end - start, kept: null});
    }
  });
  return slices;
}

export const recordAt = ({start, kept}, at) => (kept ? kept[at] : start + at);

// The slice's part of one of its block's columns.
export function valuesIn({start, length, kept}, column) {
  if (kept) {
    const values = new column.constructor(length);
    for (let at = 0; at < length; at += 1) {
      values[at] = column[kept[at]];
    }
    return values;
  }
  return length === column.length
    ? column
    : column.subarray(start, start + length);
}

function findWanted(found, ids, isWantedId) {
  let count = 0;
  for (let at = 0; at < ids.length; at += 1) {
    if (isWantedId[ids[at]] === 1) {
      found[count] = at;
      count += 1;
    }
  }
  return count;
}

// The records whose id in `column` is marked 1, or null when there are none.
export function narrowSlice(slice, column, isWantedId) {
  const {block, costs, side, start} = slice;
  const found = keptScratch(slice.length);
  const ids = valuesIn(slice, block.columns[column]);
  const length = findWanted(found, ids, isWantedId);
  if (length === 0) {
    return null;
  }
  const kept = new Int32Array(length);
  for (let at = 0; at < length; at += 1) {
    kept[at] = recordAt(slice, found[at]);
  }
  return {block, costs, side, start, length, kept};
}

// A period of over a year overlaps its last year. `shared` are the slices of side
// 0 whose very records are in side 1 too, and `others` leaves both copies out.
export function splitOverlap(slices) {
  const firstOfBlock = new Map();
  const shared = [];
  const others = new Set(slices);
  for (const slice of slices) {
    const first = firstOfBlock.get(slice.block);
    if (first?.start === slice.start && first.length === slice.length) {
      shared.push(first);
      others.delete(first);
      others.delete(slice);
    }
    firstOfBlock.set(slice.block, slice);
  }
  return {shared, others};
}
