import {shownPercentOfGoal} from '../../../../../common/goals.js';
import {MESSAGES} from '../../../../../common/messages.js';
import {quarterOf} from '../../../../../common/quarters.js';
import {buildTeam} from '../../team/overview.js';
import {
  UNKNOWN,
  column,
  groupingCells,
  groupingColumns,
  spanText,
  totalRow,
} from './parts.js';

const COLUMNS = [
  ...groupingColumns('rep'),
  column('Net sales', 'money'),
  column('Goal', 'money'),
  column('% of goal', 'percent'),
  column('Placements', 'quantity'),
  column('Placements goal', 'quantity'),
];

const figureCells = ({netSales, pctOfGoal, placements}, goal) => [
  netSales,
  goal?.netSalesTarget ?? UNKNOWN,
  pctOfGoal === null ? UNKNOWN : shownPercentOfGoal(pctOfGoal),
  placements,
  goal?.placementsTarget ?? UNKNOWN,
];

function notesOn({reps, total, placementsProvisional}) {
  const goalCount = reps.filter(rep => rep.goal).length;
  return [
    goalCount === 0 && MESSAGES.noGoal,
    goalCount > 0 &&
      goalCount < reps.length &&
      "The total's % of goal counts only the reps who have a goal.",
    total.netSalesWithoutRep !== 0 && 'The total includes sales with no rep.',
    placementsProvisional &&
      'Placements in the first 12 months of imported history are provisional.',
  ];
}

const quarterIn = ({quarter}, today) => quarter ?? quarterOf(today);

const headingOf = (spec, today) => ({
  title: 'Team',
  period: quarterIn(spec, today),
});

const readTeam = (tx, spec, today) =>
  buildTeam(tx, {quarter: quarterIn(spec, today), today});

const countRows = async (tx, spec, today) =>
  (await readTeam(tx, spec, today)).reps.length;

async function readTable(read, spec, today) {
  const team = await read(tx => readTeam(tx, spec, today));
  return {
    facts: [`Quarter: ${team.quarter}, ${spanText(team.clock)}`],
    columns: COLUMNS,
    rows: team.reps.map(rep => [
      ...groupingCells('rep', rep.repCode, rep.name),
      ...figureCells(rep, rep.goal),
    ]),
    totals: [totalRow(COLUMNS, 'Total', figureCells(team.total, team.total))],
    notes: notesOn(team),
  };
}

export const teamExport = {headingOf, countRows, readTable};
