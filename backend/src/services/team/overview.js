import {quarterClock, standing} from '../../../../common/goals.js';
import {findGoals} from '../../models/goals.js';
import {countPlacementsByRep} from '../../models/placementLists.js';
import {readSalesStatus} from '../../models/salesStatus.js';
import {isProvisional} from './placements.js';
import {byRepKey, readRoster} from './roster.js';
import {readSalesByRep} from './sales.js';

export const sumOf = (records, figureOf) =>
  records.reduce((sum, record) => sum + figureOf(record), 0);

export const repFigures = (rep, {netSales, goal, placements}, clock) => ({
  repCode: rep.repCode,
  name: rep.name,
  netSales,
  goal,
  ...standing(netSales, goal?.netSalesTarget ?? null, clock),
  placements,
});

// Each target stands against only those reps who have one.
function teamTotal(reps, sales, clock) {
  const withGoal = reps.filter(rep => rep.goal);
  const withTarget = withGoal.filter(rep => rep.goal.placementsTarget !== null);
  const netSalesWithGoal = sumOf(withGoal, rep => rep.netSales);
  const netSalesTarget =
    withGoal.length > 0
      ? sumOf(withGoal, rep => rep.goal.netSalesTarget)
      : null;
  return {
    netSales: sales.total,
    netSalesWithoutRep: sales.of('').current,
    netSalesWithGoal,
    netSalesTarget,
    ...standing(netSalesWithGoal, netSalesTarget, clock),
    repsWithGoal: withGoal.length,
    repsOnTrack: withGoal.filter(({status}) =>
      ['met', 'ahead'].includes(status),
    ).length,
    placements: sumOf(reps, rep => rep.placements),
    placementsWithTarget: sumOf(withTarget, rep => rep.placements),
    placementsTarget:
      withTarget.length > 0
        ? sumOf(withTarget, rep => rep.goal.placementsTarget)
        : null,
  };
}

export async function buildTeam(tx, {quarter, today}) {
  const goals = await findGoals(tx, {quarters: [quarter]});
  const roster = await readRoster(tx, goals);
  const status = await readSalesStatus(tx);
  const clock = quarterClock(quarter, {...status, today});
  const sales = await readSalesByRep(tx, quarter);
  const repIds = [...roster.values()].map(rep => rep.id);
  const counts = await countPlacementsByRep(tx, clock, repIds);
  const placementsOf = new Map(counts.map(row => [row.repId, row.count]));
  const goalOf = byRepKey(goals);
  const reps = [...roster].map(([key, rep]) =>
    repFigures(
      rep,
      {
        netSales: sales.of(key).current,
        goal: goalOf.get(key) ?? null,
        placements: placementsOf.get(rep.id),
      },
      clock,
    ),
  );
  const total = teamTotal(reps, sales, clock);
  return {
    quarter,
    clock,
    total,
    reps,
    placementsProvisional:
      total.placements > 0 && isProvisional(clock.from, status),
  };
}
