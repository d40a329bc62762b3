import {valuesIn} from './slices.js';

function sumOf(values) {
  let sum = 0;
  for (let at = 0; at < values.length; at += 1) {
    sum += values[at];
  }
  return sum;
}

const overAll = (slices, columnOf) =>
  slices.reduce(
    (sum, slice) => sum + sumOf(valuesIn(slice, columnOf(slice))),
    0,
  );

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
