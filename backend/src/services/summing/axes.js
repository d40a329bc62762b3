import {
  monthFromNumber,
  monthLabel,
  monthNumber,
} from '../../../../common/days.js';
import {GROUPINGS} from '../../../../common/groupings.js';
import {monthsIn} from '../../../../common/periods.js';

// An axis gives each record an index into its `entries`: by `ofSlice` when a
// whole block shares one, else by looking its `column` up in `indexOfId`.

export const directoriesNeededFor = name =>
  GROUPINGS[name].table ? [name, GROUPINGS[name].through ?? name] : [];

// The field of a block's records that a grouping reads, unless the block says it.
export const fieldsNeededFor = name =>
  name === 'month' || name === 'rep' ? [] : [GROUPINGS[name].through ?? name];

// Each month stands with the same month of the other period.
export function monthAxis(periods) {
  const firstMonths = periods.map(period => monthNumber(period.from));
  return {
    entries: monthsIn(periods[0]).map((_, index) => {
      const month = monthFromNumber(firstMonths[0] + index);
      return {code: month, label: monthLabel(month)};
    }),
    ofSlice: ({block, side}) => block.month - firstMonths[side],
    differsBySide: true,
  };
}

export function codeAxis(name, directories) {
  const {entries, indexOfId} = directories[name];
  const [column] = fieldsNeededFor(name);
  if (!column) {
    return {entries, ofSlice: ({block}) => indexOfId[block.rep]};
  }
  if (column === name) {
    return {entries, column, indexOfId};
  }
  const owners = directories[column];
  const indexOfOwnerId = new Int32Array(owners.indexOfId.length);
  for (const owner of owners.entries) {
    indexOfOwnerId[owner.id] = indexOfId[owner[name]];
  }
  return {entries, column, indexOfId: indexOfOwnerId};
}
