const ROUND_STEPS = [1, 2, 2.5, 5, 10];
const MOST_STEPS = 4;

// The span that holds the values and zero. Unknown values are left out.
export function spanOf(values) {
  const low = Math.min(0, ...values.map(value => value ?? 0));
  const high = Math.max(0, ...values.map(value => value ?? 0));
  return {low, high: high > low ? high : 1};
}

// That span widened to round steps, with a tick at each.
export function axisOf(values) {
  const {low, high} = spanOf(values);
  const least = (high - low) / MOST_STEPS;
  const power = 10 ** Math.floor(Math.log10(least));
  const step = ROUND_STEPS.find(round => round * power >= least) * power;
  const first = Math.floor(low / step);
  const last = Math.ceil(high / step);
  return {
    low: first * step,
    high: last * step,
    ticks: Array.from(
      {length: last - first + 1},
      (_, index) => (first + index) * step,
    ),
  };
}

// Where a value lies in a span, from 0 to 1.
export const shareOf = (value, {low, high}) => (value - low) / (high - low);
