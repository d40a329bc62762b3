import {quoted} from './refusals.js';
import {squashed} from './cells/words.js';
import {mappingRefusal} from './layout/index.js';

// Watches the amounts go by, for what a single row cannot show.
export function createTally() {
  const sums = {all: 0, sinceTotal: 0};
  const neighbours = {alike: 0, unlike: 0};
  let previous = {};
  return {
    add(line) {
      sums.all += line.amount;
      sums.sinceTotal += line.amount;
      if (line.number === previous.number && line.sku !== previous.sku) {
        neighbours[line.amount === previous.amount ? 'alike' : 'unlike'] += 1;
      }
      previous = line;
    },
    closeGroup() {
      sums.sinceTotal = 0;
    },
    isTotal: cents => cents === sums.all || cents === sums.sinceTotal,
    // Some systems repeat the invoice's total on each of its lines.
    refuseRepeatedTotals(layout) {
      const header = layout.columns.net_amount;
      const isDoubtful =
        squashed(header).startsWith('total') && !layout.map.net_amount;
      if (isDoubtful && neighbours.alike > 0 && neighbours.unlike === 0) {
        throw mappingRefusal(layout, {
          field: 'net_amount',
          message: `${quoted(header)} is the same on every line of an invoice, so it may be the invoice's total and not the line's.`,
        });
      }
    },
  };
}
