import {FILTER_DIMENSIONS} from '../../../common/groupings.js';
import {METRICS} from '../../../common/metrics.js';
import {forbidden} from '../errors.js';
import {readInvoiceLines} from '../models/invoices.js';
import {costFigures, describeLine} from './lines.js';
import {directoriesOf} from './summing/directories.js';

const INVOICE_ID = /^[1-9]\d{0,8}$/;

const sum = (lines, field) =>
  lines.reduce((total, line) => total + (line[field] ?? NaN), 0);

function totalsOf(lines) {
  const netAmount = sum(lines, 'netAmount');
  const returned = lines.filter(line => line.isReturn);
  return {
    netAmount,
    returns: METRICS.returns.figure(sum(returned, 'netAmount')),
    promoAmount: sum(lines, 'promoAmount'),
    ...('cost' in lines[0] && costFigures(netAmount, sum(lines, 'cost'))),
  };
}

// An invoice that does not exist answers like one out of scope, so that
// nobody can learn which exist.
export async function describeInvoice(tx, id) {
  const lines = INVOICE_ID.test(id) ? await readInvoiceLines(tx, id) : [];
  if (lines.length === 0) {
    throw forbidden();
  }
  const directories = await directoriesOf(tx, FILTER_DIMENSIONS);
  const named = (dimension, row) => {
    const {code, label} = directories[dimension].withId(row[dimension]);
    return {key: code, label};
  };
  const [header] = lines;
  return {
    id,
    number: header.number,
    type: header.type,
    date: header.day,
    customer: named('customer', header),
    rep: named('rep', header),
    area: named('area', header),
    lines: lines.map(line => ({
      ...describeLine(line, directories),
      brand: named('brand', directories.item.withId(line.item)).key,
    })),
    totals: totalsOf(lines),
  };
}
