import {compareLabels, parseSort} from '../../../../../common/sorting.js';
import {TEAM_STRINGS} from '../../../constants/strings/team';

export const REP_COLUMNS = {
  name: {label: TEAM_STRINGS.rep},
  netSales: {label: TEAM_STRINGS.netSales, figureOf: rep => rep.netSales},
  goal: {
    label: TEAM_STRINGS.goal,
    figureOf: rep => rep.goal?.netSalesTarget ?? null,
  },
  pctOfGoal: {label: TEAM_STRINGS.pctOfGoal, figureOf: rep => rep.pctOfGoal},
  placements: {label: TEAM_STRINGS.placements, figureOf: rep => rep.placements},
};

export const DEFAULT_SORT = '-pctOfGoal';

// Figures start with the highest and names with A; a second tap turns it round.
export function sortAfterTap(sort, column) {
  const first = REP_COLUMNS[column].figureOf ? `-${column}` : column;
  if (sort !== first) {
    return first;
  }
  return parseSort(sort).descending ? column : `-${column}`;
}

export function directionOf(sort) {
  const {column, descending} = parseSort(sort);
  const kind = REP_COLUMNS[column].figureOf ? 'figure' : 'name';
  return {
    icon: descending ? 'arrow-down' : 'arrow-up',
    text: TEAM_STRINGS.directions[kind][
      descending ? 'descending' : 'ascending'
    ],
  };
}

// Reps without the figure come last in either direction, by their sales.
export function sortReps(reps, sort) {
  const {column, descending} = parseSort(sort);
  const {figureOf} = REP_COLUMNS[column];
  const sign = descending ? -1 : 1;
  const rankOf = rep =>
    figureOf(rep) === null ? Infinity : sign * figureOf(rep);
  return [...reps].sort((a, b) =>
    figureOf
      ? rankOf(a) - rankOf(b) || b.netSales - a.netSales
      : sign * compareLabels(a.name, b.name),
  );
}
