export const REPORT_COLUMNS = {
  current: 'Current',
  lastYear: 'Last year',
  change: 'Change',
  changePct: 'Change %',
};

export const knownOrNull = figure => (Number.isFinite(figure) ? figure : null);

export const changePercent = (current, lastYear) =>
  ((current - lastYear) * 100) / Math.abs(lastYear);

// Takes NaN for an unknown figure, and gives null where a screen shows "—" or "new".
export const againstLastYear = (current, lastYear) => ({
  current: knownOrNull(current),
  lastYear: knownOrNull(lastYear),
  change: knownOrNull(current - lastYear),
  changePct: knownOrNull(changePercent(current, lastYear)),
});

export const isNewSinceLastYear = ({current, lastYear}) =>
  lastYear === 0 && current !== 0 && current !== null;

export const GAIN_LOSS_CLASSES = {
  growing: 'Growing',
  declining: 'Declining',
  new: 'New',
  lost: 'Lost',
};

// Null for a subject at 0 in both periods, which is hidden.
export function gainLossClass(a, b) {
  if (a === 0 && b > 0) {
    return 'new';
  }
  if (a > 0 && b === 0) {
    return 'lost';
  }
  if (a !== b) {
    return b > a ? 'growing' : 'declining';
  }
  return a === 0 ? null : 'unchanged';
}
