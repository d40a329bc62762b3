function sumOf(values, {records, start, end}) {
  let sum = 0;
  for (let at = start; at < end; at += 1) {
    sum += values[records[at]];
  }
  return sum;
}

const overAll = (slices, ofSlice) =>
  slices.reduce((sum, slice) => sum + ofSlice(slice), 0);

export const countRecords = slices =>
  overAll(slices, ({start, end}) => end - start);

export const countLines = slices =>
  slices[0]?.block.columns.lineCount
    ? overAll(slices, slice => sumOf(slice.block.columns.lineCount, slice))
    : countRecords(slices);

export const totalOf = slices => ({
  amount: overAll(slices, slice => sumOf(slice.block.amounts, slice)),
  cost: overAll(slices, slice => (slice.costs ? sumOf(slice.costs, slice) : 0)),
});
