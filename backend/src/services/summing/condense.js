import {addToSums} from './addToSums.js';
import {scratchOf} from './scratch.js';
import {valuesIn} from './slices.js';
import {countRecords} from './totals.js';

// Adding anything, even 0, to -0 changes it, which tells the ids that occur.
const UNTOUCHED = -0;
const RECORDS_WORTH_AN_ID = 3;

const amountScratch = scratchOf(Float64Array);
const costScratch = scratchOf(Float64Array);

function sumById(run, column, idCount) {
  const [{block, side, costs: hasCosts}] = run;
  const amounts = amountScratch(idCount).fill(UNTOUCHED, 0, idCount);
  const costs = costScratch(idCount).fill(0, 0, idCount);
  for (const slice of run) {
    const ids = valuesIn(slice, slice.block.columns[column]);
    addToSums(amounts, ids, valuesIn(slice, slice.block.amounts));
    if (hasCosts) {
      addToSums(costs, ids, valuesIn(slice, slice.costs));
    }
  }
  const ids = new Int32Array(idCount);
  let length = 0;
  for (let id = 0; id < idCount; id += 1) {
    if (!Object.is(amounts[id], UNTOUCHED)) {
      ids[length] = id;
      amounts[length] = amounts[id];
      costs[length] = costs[id];
      length += 1;
    }
  }
  const {month, rep, dayEnds} = block;
  return {
    block: {
      month,
      rep,
      dayEnds,
      columns: {[column]: ids},
      amounts: amounts.slice(0, length),
    },
    costs: hasCosts && costs.slice(0, length),
    side,
    start: 0,
    length,
    kept: null,
  };
}

// Where the axes read one column, slices that agree in all else are first summed
// by its ids, which needs no looking up. Each such run becomes one short slice.
export function condense(slices, axes, sharedKeyOf) {
  if (axes.length === 0 || axes[0].column !== axes.at(-1).column) {
    return slices;
  }
  const [{column, indexOfId}] = axes;
  const runs = new Map();
  for (const slice of slices) {
    const key = sharedKeyOf(slice) * 2 + slice.side;
    if (!runs.has(key)) {
      runs.set(key, []);
    }
    runs.get(key).push(slice);
  }
  return [...runs.values()].flatMap(run =>
    countRecords(run) > indexOfId.length * RECORDS_WORTH_AN_ID
      ? [sumById(run, column, indexOfId.length)]
      : run,
  );
}
