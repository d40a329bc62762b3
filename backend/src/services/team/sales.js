import {foldCode} from '../../../../common/codes.js';
import {quarterPeriod} from '../../../../common/quarters.js';
import {buildReport} from '../reports.js';

// The quarter's report of net sales by rep, so that Team and Reports agree.
export async function readSalesByRep(tx, quarter) {
  const {rows, total} = await buildReport(tx, {
    metric: 'netSales',
    groupBy: ['rep'],
    ...quarterPeriod(quarter),
    filters: {},
  });
  const rowByKey = new Map(rows.map(row => [foldCode(row.keys[0]), row]));
  return {
    total: total.current,
    of: key => rowByKey.get(key) ?? {current: 0, lastYear: 0},
  };
}
