import {standing} from './goals.js';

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
export function teamTotal(reps, netSalesWithoutRep, clock) {
  const withGoal = reps.filter(rep => rep.goal);
  const withTarget = withGoal.filter(rep => rep.goal.placementsTarget !== null);
  const netSalesWithGoal = sumOf(withGoal, rep => rep.netSales);
  const netSalesTarget =
    withGoal.length > 0
      ? sumOf(withGoal, rep => rep.goal.netSalesTarget)
      : null;
  return {
    netSales: sumOf(reps, rep => rep.netSales) + netSalesWithoutRep,
    netSalesWithoutRep,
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
