import {quarterClock} from '../../../../common/goals.js';
import {repFigures, teamTotal} from '../../../../common/teamFigures.js';
import {findGoals} from '../../models/goals.js';
import {countPlacementsByRep} from '../../models/placementLists.js';
import {readSalesStatus} from '../../models/salesStatus.js';
import {isProvisional} from './placements.js';
import {byRepKey, readRoster} from './roster.js';
import {readSalesByRep} from './sales.js';

export async function buildTeam(tx, {quarter, today}) {
  const goals = await findGoals(tx, {quarters: [quarter]});
  const roster = await readRoster(tx, goals);
  const status = await readSalesStatus(tx);
  const clock = quarterClock(quarter, {...status, today});
  const salesOf = await readSalesByRep(tx, quarter);
  const counts = await countPlacementsByRep(tx, quarter);
  const placementsOf = new Map(counts.map(row => [row.repId, row.count]));
  const goalOf = byRepKey(goals);
  const reps = [...roster].map(([key, rep]) =>
    repFigures(
      rep,
      {
        netSales: salesOf(key),
        goal: goalOf.get(key) ?? null,
        placements: placementsOf.get(rep.id) ?? 0,
      },
      clock,
    ),
  );
  const total = teamTotal(reps, salesOf(''), clock);
  return {
    quarter,
    clock,
    total,
    reps,
    placementsProvisional:
      total.placements > 0 && isProvisional(clock.from, status),
  };
}
