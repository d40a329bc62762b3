// Sums the slices of up to two periods, by up to two axes.

const MAX_TABLE_BITS = 25;
const PROBE_STEP = 0x9e3779;
const SIDES = 2;

// Finds a group by its two indexes. It is shared between calls, which leave it
// zeroed; the system backs only the pages that get used.
let groupOfSlot = new Int32Array(0);

export const countLines = slices =>
  slices.reduce((count, {start, end}) => count + end - start, 0);

export function sumOf(values, {lines, start, end}) {
  let sum = 0;
  for (let at = start; at < end; at += 1) {
    sum += values[lines[at]];
  }
  return sum;
}

export function totalOf(slices) {
  const total = {amount: 0, cost: 0, count: countLines(slices)};
  for (const slice of slices) {
    total.amount += sumOf(slice.block.amounts, slice);
    total.cost += slice.costs ? sumOf(slice.costs, slice) : 0;
  }
  return total;
}

const unzeroed = (Type, length) =>
  new Type(Buffer.allocUnsafeSlow(length * Type.BYTES_PER_ELEMENT).buffer);

class Groups {
  // Group 0 is unused, so that 0 can mean an empty slot.
  count = 0;

  constructor(axes, lineCount) {
    const [firstSize, secondSize = 1] = axes.map(axis => axis.entries.length);
    const possible = firstSize * secondSize;
    const most = Math.min(possible, lineCount) + 1;
    const bits = Math.max(
      Math.min(Math.ceil(Math.log2(possible + 1)), MAX_TABLE_BITS),
      Math.ceil(Math.log2(most * 2)),
    );
    this.secondSize = secondSize;
    this.slotMask = 2 ** bits - 1;
    this.slotsAreShared = possible > this.slotMask;
    if (groupOfSlot.length <= this.slotMask) {
      groupOfSlot = new Int32Array(this.slotMask + 1);
    }
    this.slots = unzeroed(Int32Array, most);
    this.indexes = [unzeroed(Int32Array, most), unzeroed(Int32Array, most)];
    this.amounts = unzeroed(Float64Array, most * SIDES);
    this.costs = unzeroed(Float64Array, most * SIDES);
  }

  // The slow path: the slot is empty, or may belong to another group.
  findOrAdd(firstSlot, first, second) {
    let slot = firstSlot;
    for (let group; (group = groupOfSlot[slot]) !== 0;) {
      if (
        this.indexes[0][group] === first &&
        this.indexes[1][group] === second
      ) {
        return group;
      }
      slot = (slot + PROBE_STEP) & this.slotMask;
    }
    const group = (this.count += 1);
    groupOfSlot[slot] = group;
    this.slots[group] = slot;
    this.indexes[0][group] = first;
    this.indexes[1][group] = second;
    for (let at = group * SIDES; at < (group + 1) * SIDES; at += 1) {
      this.amounts[at] = 0;
      this.costs[at] = 0;
    }
    return group;
  }

  find(first, second) {
    const slot = (Math.imul(first, this.secondSize) + second) & this.slotMask;
    const group = groupOfSlot[slot];
    return group === 0 || this.slotsAreShared
      ? this.findOrAdd(slot, first, second)
      : group;
  }

  addWhole(slice, first, second) {
    const at = this.find(first, second) * SIDES + slice.side;
    const {amount, cost} = totalOf([slice]);
    this.amounts[at] += amount;
    this.costs[at] += cost;
  }

  addEach(slice, firstAxis, secondAxis) {
    const {block, costs, side, lines, start, end} = slice;
    const {amounts} = block;
    const {amounts: amountSums, costs: costSums} = this;
    const firstIds = block.columns[firstAxis.column];
    const secondIds = block.columns[secondAxis.column];
    const {indexOfId: firstOfId} = firstAxis;
    const {indexOfId: secondOfId} = secondAxis;
    const sharedFirst = firstAxis.ofSlice?.(slice) ?? 0;
    const sharedSecond = secondAxis.ofSlice?.(slice) ?? 0;
    for (let at = start; at < end; at += 1) {
      const line = lines[at];
      const group = this.find(
        firstIds === undefined ? sharedFirst : firstOfId[firstIds[line]],
        secondIds === undefined ? sharedSecond : secondOfId[secondIds[line]],
      );
      amountSums[group * SIDES + side] += amounts[line];
      if (costs !== undefined) {
        costSums[group * SIDES + side] += costs[line];
      }
    }
  }

  clearSlots() {
    for (let group = 1; group <= this.count; group += 1) {
      groupOfSlot[this.slots[group]] = 0;
    }
  }
}

const NO_AXIS = {ofSlice: () => 0};

// Groups are numbered from 0. indexes[level][group] is a group's place on that
// axis, and figures[side][group] its figure in that period.
export function sumByGroup(slices, axes, figureOf) {
  const groups = new Groups(axes, countLines(slices));
  const [first, second = NO_AXIS] = axes;
  try {
    for (const slice of slices) {
      if (first.ofSlice && second.ofSlice) {
        groups.addWhole(slice, first.ofSlice(slice), second.ofSlice(slice));
      } else {
        groups.addEach(slice, first, second);
      }
    }
  } finally {
    groups.clearSlots();
  }
  const {count, amounts, costs} = groups;
  const figures = [0, 1].map(side => {
    const column = new Float64Array(count);
    for (let group = 0; group < count; group += 1) {
      const at = (group + 1) * SIDES + side;
      column[group] = figureOf(amounts[at], costs[at]);
    }
    return column;
  });
  const indexes = groups.indexes.map(column => column.subarray(1, count + 1));
  return {count, indexes, figures};
}
