import {addToSums} from './addToSums.js';
import {condense} from './condense.js';
import {GroupTable} from './groupTable.js';
import {scratchOf} from './scratch.js';
import {splitOverlap, valuesIn} from './slices.js';
import {countRecords, totalOf} from './totals.js';

const groupScratch = scratchOf(Int32Array);
const SIDE_SCRATCH = [0, 1].map(() => ({
  amounts: scratchOf(Float64Array),
  costs: scratchOf(Float64Array),
}));

const sharedKeyOf = (slice, {perSlice}) =>
  perSlice.reduce((key, axis) => key + axis.ofSlice(slice) * axis.stride, 0);

function addSlice(slice, steps, table, sums) {
  const {perRecord} = steps;
  const sharedKey = sharedKeyOf(slice, steps);
  if (perRecord.length === 0) {
    const group = table.groupOf(sharedKey);
    const {amount, cost} = totalOf([slice]);
    sums.amounts[group] += amount;
    sums.costs[group] += cost;
    return;
  }
  const {block, costs, length} = slice;
  const groups = groupScratch(length);
  const parts = perRecord.map(({column, indexOfId, stride}) => ({
    ids: valuesIn(slice, block.columns[column]),
    indexOfId,
    stride,
  }));
  table.findGroups(groups, sharedKey, parts);
  addToSums(sums.amounts, groups, valuesIn(slice, block.amounts));
  if (costs) {
    addToSums(sums.costs, groups, valuesIn(slice, costs));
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
  // One rep's blocks meet the same groups, which then stay in the CPU's cache.
  const addAll = some =>
    condense([...some], steps.perRecord, slice => sharedKeyOf(slice, steps))
      .sort((a, b) => a.block.rep - b.block.rep)
      .forEach(slice => addSlice(slice, steps, table, sides[slice.side]));
  const {shared, others} = axes.some(axis => axis.differsBySide)
    ? {shared: [], others: slices}
    : splitOverlap(slices);
  try {
    addAll(shared);
    for (const sums of ['amounts', 'costs']) {
      sides[1][sums].set(sides[0][sums].subarray(0, table.count));
    }
    addAll(others);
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
