import {foldCode} from '../../../../common/codes.js';
import {quarterPeriod} from '../../../../common/quarters.js';
import {buildReport} from '../reports.js';

// Net sales by folded rep code, from the report, so that Team and Reports agree.
export async function readSalesByRep(tx, quarter) {
  const {rows} = await buildReport(tx, {
    metric: 'netSales',
    groupBy: ['rep'],
    ...quarterPeriod(quarter),
    filters: {},
  });
  const sales = new Map(rows.map(row => [foldCode(row.keys[0]), row.current]));
  return key => sales.get(key) ?? 0;
}
