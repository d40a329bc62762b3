// A number from 0 up to 1 that depends only on the given integers. The sample
// has no random state, so a day's invoices are the same whenever they are made.
export function chance(...integers) {
  let hash = 0x2545f491;
  for (const integer of integers) {
    hash = Math.imul(hash ^ integer, 0x9e3779b1);
    hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
    hash ^= hash >>> 13;
  }
  return (hash >>> 0) / 2 ** 32;
}

export const between = (low, high, ...integers) =>
  low + Math.floor(chance(...integers) * (high - low + 1));

// Up to `count` different choices, the heavier ones more often, and none of weight 0.
export const draw = (choices, count, weightOf, seed) =>
  choices
    .map((choice, index) => ({
      choice,
      rank: -Math.log(1 - chance(seed, index)) / weightOf(choice),
    }))
    .filter(({rank}) => Number.isFinite(rank))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, count)
    .map(({choice}) => choice);
