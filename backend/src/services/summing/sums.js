import {GroupTable} from './groupTable.js';
import {scratchOf} from './scratch.js';
import {countRecords, totalOf} from './totals.js';

// Each step is a short loop of its own over a slice. One loop that does them all
// takes three times as long, as its reads wait for its scattered writes.

const keyScratch = scratchOf(Float64Array);
const groupScratch = scratchOf(Int32Array);
const SIDE_SCRATCH = [0, 1].map(() => ({
  amounts: scratchOf(Float64Array),
  costs: scratchOf(Float64Array),
}));

function addToKeys(keys, {block, records, start, end}, axis) {
  const {indexOfId, stride} = axis;
  const ids = block.columns[axis.column];
  for (let at = start; at < end; at += 1) {
    keys[at - start] += indexOfId[ids[records[at]]] * stride;
  }
}

function addToSums(sums, groups, {records, start, end}, values) {
  for (let at = start; at < end; at += 1) {
    sums[groups[at - start]] += values[records[at]];
  }
}

function addSlice(slice, {perSlice, perRecord}, table, sums) {
  const sharedKey = perSlice.reduce(
    (key, axis) => key + axis.ofSlice(slice) * axis.stride,
    0,
  );
  if (perRecord.length === 0) {
    const group = table.groupOf(sharedKey);
    const {amount, cost} = totalOf([slice]);
    sums.amounts[group] += amount;
    sums.costs[group] += cost;
    return;
  }
  const length = slice.end - slice.start;
  const keys = keyScratch(length).fill(sharedKey, 0, length);
  const groups = groupScratch(length);
  perRecord.forEach(axis => addToKeys(keys, slice, axis));
  table.findGroups(keys, length, groups);
  addToSums(sums.amounts, groups, slice, slice.block.amounts);
  if (slice.costs) {
    addToSums(sums.costs, groups, slice, slice.costs);
  }
}

// Turns the amounts into figures where they stand, and gives their totals.
function finishSide({amounts, costs}, count, figureOf) {
  let amount = 0;
  let cost = 0;
  for (let group = 0; group < count; group += 1) {
    amount += amounts[group];
    cost += costs[group];
    amounts[group] = figureOf(amounts[group], costs[group]);
  }
  return {amount, cost};
}

const sizeOf = axes =>
  axes.reduce((size, axis) => size * axis.entries.length, 1);

// Sums the slices of two periods by one or two axes. Groups are numbered from 0,
// and `keys` puts them in their labels' order. Read the result before any await:
// its arrays are scratch.
export function sumByGroup(slices, axes, figureOf) {
  const strided = axes.map(({ofSlice, column, indexOfId}, level) => ({
    ofSlice,
    column,
    indexOfId,
    stride: sizeOf(axes.slice(level + 1)),
  }));
  const steps = {
    perSlice: strided.filter(axis => axis.ofSlice),
    perRecord: strided.filter(axis => axis.column),
  };
  const mostGroups = Math.min(sizeOf(axes), countRecords(slices));
  const table = new GroupTable(sizeOf(axes), mostGroups);
  const sides = SIDE_SCRATCH.map(({amounts, costs}) => ({
    amounts: amounts(mostGroups).fill(0, 0, mostGroups),
    costs: costs(mostGroups).fill(0, 0, mostGroups),
  }));
  try {
    // One rep's blocks meet the same groups, which then stay in the CPU's cache.
    for (const slice of [...slices].sort((a, b) => a.block.rep - b.block.rep)) {
      addSlice(slice, steps, table, sides[slice.side]);
    }
  } finally {
    table.clear();
  }
  const {count, keys} = table;
  return {
    count,
    keys,
    totals: sides.map(side => finishSide(side, count, figureOf)),
    figures: sides.map(side => side.amounts.subarray(0, count)),
    indexOn: (level, group) =>
      Math.floor(keys[group] / strided[level].stride) %
      axes[level].entries.length,
  };
}
