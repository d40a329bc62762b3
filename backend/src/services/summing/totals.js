import {valuesIn} from './slices.js';

function sumOf(values) {
  let sum = 0;
  for (let at = 0; at < values.length; at += 1) {
    sum += values[at];
  }
  return sum;
}

// A whole block's sum is a fact of the block, which never changes.
const wholeSums = new WeakMap();

function sumIn(slice, column) {
  if (slice.length < column.length) {
    return sumOf(valuesIn(slice, column));
  }
  let sum = wholeSums.get(column);
  if (sum === undefined) {
    sum = sumOf(column);
    wholeSums.set(column, sum);
  }
  return sum;
}

const overAll = (slices, columnOf) =>
  slices.reduce((sum, slice) => sum + sumIn(slice, columnOf(slice)), 0);

export const countRecords = slices =>
  slices.reduce((count, {length}) => count + length, 0);

export const countLines = slices =>
  slices[0]?.block.columns.lineCount
    ? overAll(slices, slice => slice.block.columns.lineCount)
    : countRecords(slices);

export const totalOf = slices => ({
  amount: overAll(slices, slice => slice.block.amounts),
  cost: slices[0]?.costs ? overAll(slices, slice => slice.costs) : 0,
});
