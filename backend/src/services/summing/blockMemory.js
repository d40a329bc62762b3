import {LRUCache} from 'lru-cache';
import {readBlockCosts, readBlocks} from '../../models/lineBlocks.js';

// Room for the blocks of about 20 million records, the least used leaving first.
const MAX_RECORDS = 20e6;
const BLOCK_OVERHEAD_IN_RECORDS = 50;
const BLOCKS_PER_READ = 100;

// Holds lines, never results. Only an id that the database has just listed for
// the caller leads to a block, and a missing one is read as that caller.
function remembering(read, countRecords) {
  const memory = new LRUCache({
    maxSize: MAX_RECORDS,
    sizeCalculation: value => countRecords(value) + BLOCK_OVERHEAD_IN_RECORDS,
  });
  return async (tx, ids) => {
    const held = ids.map(id => memory.get(id));
    const missing = ids.filter((id, index) => !held[index]);
    const fresh = new Map();
    while (missing.length > 0) {
      const batch = missing.splice(0, BLOCKS_PER_READ);
      for (const [id, value] of await read(tx, batch)) {
        memory.set(id, value);
        fresh.set(id, value);
      }
    }
    return held.map((value, index) => value ?? fresh.get(ids[index]));
  };
}

export const blocksWithIds = remembering(
  readBlocks,
  block => block.amounts.length,
);

export const costsWithIds = remembering(readBlockCosts, costs => costs.length);
