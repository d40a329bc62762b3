import {quarterPeriod} from '../../../../common/quarters.js';
import {historyQuarters, repProgress} from '../../../../common/repProgress.js';
import {findGoals} from '../../models/goals.js';
import {countPlacementsByDay} from '../../models/placementLists.js';
import {readSalesStatus} from '../../models/salesStatus.js';
import {dailyTotals} from '../reports.js';
import {isProvisional, placementsPage} from './placements.js';
import {readRep} from './roster.js';

export async function buildRepQuarter(tx, {repCode, quarter, today}) {
  const [firstQuarter] = historyQuarters(quarter);
  const period = quarterPeriod(quarter);
  const goals = await findGoals(tx, {repCode});
  const rep = await readRep(tx, repCode, goals);
  const status = await readSalesStatus(tx);
  const sales = await dailyTotals(tx, {
    metric: 'netSales',
    from: quarterPeriod(firstQuarter).from,
    to: period.to,
    filters: {rep: [rep.repCode]},
  });
  const placementDays = await countPlacementsByDay(tx, {
    repId: rep.id,
    ...period,
  });
  const calendar = {...status, today};
  return {
    ...repProgress({rep, quarter, calendar, goals, sales, placementDays}),
    placementsProvisional: placementDays.some(({date}) =>
      isProvisional(date, status),
    ),
    placementsPage: await placementsPage(tx, {rep, status}, {quarter}),
  };
}
