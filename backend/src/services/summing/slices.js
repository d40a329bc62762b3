import {monthNumber} from '../../../../common/days.js';
import {scratchOf} from './scratch.js';

// A slice is `length` records of one block, with that block's costs and the
// number of its period, `side`. They run on from `start`, unless a filter has
// listed them in `kept`.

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

const GATHERED_AT_ONCE = 3;
const gatherScratch = new Map(
  [Int32Array, Float64Array].map(Type => [
    Type,
    Array.from({length: GATHERED_AT_ONCE}, () => scratchOf(Type)),
  ]),
);

// The slice's part of one of its block's columns. Only the last three are good.
export function valuesIn({start, length, kept}, column) {
  if (!kept) {
    return length === column.length
      ? column
      : column.subarray(start, start + length);
  }
  const scratches = gatherScratch.get(column.constructor);
  scratches.push(scratches.shift());
  const values = scratches[0](length).subarray(0, length);
  for (let at = 0; at < length; at += 1) {
    values[at] = column[kept[at]];
  }
  return values;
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
