import {scratchOf} from './scratch.js';

const MAX_DIRECT_SLOTS = 2 ** 25;
const PROBE_STEP = 0x9e3779;

const tableScratch = scratchOf(Int32Array);
const slotScratch = scratchOf(Int32Array);
const keyScratch = scratchOf(Float64Array);

const powerOfTwoFrom = number => 2 ** Math.ceil(Math.log2(number));

// Numbers the keys that occur, from 0. While all possible keys fit, each has a
// slot of its own, which needs no comparing; past that it is a hash table.
export class GroupTable {
  count = 0;

  constructor(possibleKeys, mostGroups) {
    this.isDirect = possibleKeys <= MAX_DIRECT_SLOTS;
    this.size = powerOfTwoFrom(this.isDirect ? possibleKeys : mostGroups * 2);
    // A slot holds its group's number plus one, and 0 when empty.
    this.table = tableScratch(this.size);
    this.slots = slotScratch(mostGroups);
    this.keys = keyScratch(mostGroups);
  }

  groupOf(key) {
    const {table, keys, isDirect} = this;
    const lastSlot = this.size - 1;
    let slot = isDirect ? key : Math.imul(key, PROBE_STEP) & lastSlot;
    while (table[slot] !== 0) {
      if (keys[table[slot] - 1] === key) {
        return table[slot] - 1;
      }
      slot = (slot + PROBE_STEP) & lastSlot;
    }
    keys[this.count] = key;
    this.slots[this.count] = slot;
    this.count += 1;
    table[slot] = this.count;
    return this.count - 1;
  }

  findGroups(keys, length, groups) {
    const {table, isDirect} = this;
    for (let at = 0; at < length; at += 1) {
      const known = isDirect ? table[keys[at] | 0] : 0;
      groups[at] = known > 0 ? known - 1 : this.groupOf(keys[at]);
    }
  }

  // The table is shared, so it must be left empty.
  clear() {
    const {table, slots, count} = this;
    for (let group = 0; group < count; group += 1) {
      table[slots[group]] = 0;
    }
  }
}
