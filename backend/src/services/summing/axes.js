import {
  monthFromNumber,
  monthLabel,
  monthNumber,
} from '../../../../common/days.js';
import {GROUPINGS} from '../../../../common/groupings.js';
import {monthsIn} from '../../../../common/periods.js';

// An axis gives each line an index into its `entries`: by `ofSlice` when a
// whole block shares one, else by looking its `column` up in `indexOfId`.

export const directoriesNeededFor = name =>
  GROUPINGS[name].table ? [name, GROUPINGS[name].through ?? name] : [];

// Each month stands with the same month of the other period.
export function monthAxis(periods) {
  const firstMonths = periods.map(period => monthNumber(period.from));
  return {
    entries: monthsIn(periods[0]).map((_, index) => {
      const month = monthFromNumber(firstMonths[0] + index);
      return {code: month, label: monthLabel(month)};
    }),
    ofSlice: ({block, side}) => block.month - firstMonths[side],
  };
}

export function codeAxis(name, directories) {
  const {entries, indexOfId} = directories[name];
  if (name === 'rep') {
    return {entries, ofSlice: ({block}) => indexOfId[block.rep]};
  }
  const {through} = GROUPINGS[name];
  if (!through) {
    return {entries, column: name, indexOfId};
  }
  const owners = directories[through];
  const indexOfOwnerId = new Int32Array(owners.indexOfId.length);
  for (const owner of owners.entries) {
    indexOfOwnerId[owner.id] = indexOfId[owner[name]];
  }
  return {entries, column: through, indexOfId: indexOfOwnerId};
}
