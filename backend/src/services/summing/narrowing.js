import {scratchOf} from './scratch.js';
import {recordAt, valuesIn} from './slices.js';

const SHORT_LIST = 200;
const CHUNK_LENGTH = 2 ** 16;

const foundScratch = scratchOf(Int32Array);
const shortLists = new WeakMap();
let chunk = new Int32Array(0);

// Cut from larger chunks, as an array of its own for each slice is slow to make.
function newList(length) {
  if (chunk.length < length) {
    chunk = new Int32Array(Math.max(length, CHUNK_LENGTH));
  }
  const list = chunk.subarray(0, length);
  chunk = chunk.subarray(length);
  return list;
}

function shortListOf(ids) {
  const distinct = new Set();
  for (let at = 0; at < ids.length && distinct.size < SHORT_LIST; at += 1) {
    distinct.add(ids[at]);
  }
  return distinct.size < SHORT_LIST ? [...distinct] : null;
}

// A rep's month has few customers and areas, so the list of them can settle a
// whole block. Gives 'none', 'all' or 'some'.
function wantedShare(ids, isWantedId) {
  if (!shortLists.has(ids)) {
    shortLists.set(ids, shortListOf(ids));
  }
  const list = shortLists.get(ids);
  const isWanted = id => isWantedId[id] === 1;
  if (list?.every(isWanted)) {
    return 'all';
  }
  return list && !list.some(isWanted) ? 'none' : 'some';
}

function findWanted(found, ids, isWantedId) {
  let count = 0;
  for (let at = 0; at < ids.length; at += 1) {
    if (isWantedId[ids[at]] === 1) {
      found[count] = at;
      count += 1;
    }
  }
  return count;
}

// The records whose id in `column` is marked 1, or null when there are none.
export function narrowSlice(slice, column, isWantedId) {
  const {block, costs, side, start} = slice;
  const share = wantedShare(block.columns[column], isWantedId);
  if (share !== 'some') {
    return share === 'all' ? slice : null;
  }
  const found = foundScratch(slice.length);
  const length = findWanted(
    found,
    valuesIn(slice, block.columns[column]),
    isWantedId,
  );
  if (length === 0) {
    return null;
  }
  const kept = newList(length);
  for (let at = 0; at < length; at += 1) {
    kept[at] = recordAt(slice, found[at]);
  }
  return {block, costs, side, start, length, kept};
}
