import {scratchOf} from './scratch.js';

const MAX_DIRECT_SLOTS = 2 ** 25;
const PROBE_STEP = 0x9e3779;

const tableScratch = scratchOf(Int32Array);
const slotScratch = scratchOf(Int32Array);
const keyScratch = scratchOf(Float64Array);

const powerOfTwoFrom = number => 2 ** Math.ceil(Math.log2(number));

const keyPart = ({ids, indexOfId, stride}, at) => indexOfId[ids[at]] * stride;

// The hot loops. They hold no branch or call, which would triple their time.
// A new group is left as -1, and they say whether all were known.
function lookUpOne(groups, table, sharedKey, {ids, indexOfId, stride}) {
  let signs = 0;
  for (let at = 0; at < ids.length; at += 1) {
    const group = table[sharedKey + indexOfId[ids[at]] * stride] - 1;
    groups[at] = group;
    signs |= group;
  }
  return signs >= 0;
}

function lookUpTwo(groups, table, {ids, indexOfId, stride}, second) {
  const {ids: secondIds, indexOfId: secondIndexOfId} = second;
  let signs = 0;
  for (let at = 0; at < ids.length; at += 1) {
    const group =
      table[indexOfId[ids[at]] * stride + secondIndexOfId[secondIds[at]]] - 1;
    groups[at] = group;
    signs |= group;
  }
  return signs >= 0;
}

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

  // Of a key's two axes, `parts` are those that vary by record, each as
  // {ids, indexOfId, stride}. Any other is in `sharedKey`.
  findGroups(groups, sharedKey, parts) {
    const [first, second] = parts;
    const {length} = first.ids;
    if (!this.isDirect) {
      groups.fill(-1, 0, length);
    } else if (
      second
        ? lookUpTwo(groups, this.table, first, second)
        : lookUpOne(groups, this.table, sharedKey, first)
    ) {
      return;
    }
    for (let at = 0; at < length; at += 1) {
      if (groups[at] < 0) {
        groups[at] = this.groupOf(
          sharedKey + keyPart(first, at) + (second ? keyPart(second, at) : 0),
        );
      }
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
