import {foldCode} from '../../../common/codes.js';
import {daysBetween, shiftDays} from '../../../common/days.js';
import {periodDays} from '../../../common/periods.js';
import {CODES} from './histories.js';

const placeOf = (kind, code) =>
  CODES[kind].findIndex(each => foldCode(each) === foldCode(code));

// Names and brands change with the year and from step to step, but agree on one
// day of one file. Two codes may share a name, and the second never has one.
function namesOf(invoice, line, {eraShift}) {
  const era = Number(invoice.date.slice(0, 4)) + eraShift;
  const nameOf = (kind, code) =>
    code.trim() && placeOf(kind, code) !== 1
      ? `${kind} ${placeOf(kind, code) % 5} of ${era}`
      : null;
  const itemName = nameOf('item', line.sku);
  return {
    customer_name: nameOf('customer', invoice.customer),
    rep_name: nameOf('rep', invoice.rep),
    description: line.sku.trim() || line.qty === 1 ? itemName : 'Delivery',
    brand: itemName && CODES.brand[(placeOf('item', line.sku) + era) % 3],
    unit: itemName && `box of ${era}`,
  };
}

function rowOf(invoice, line, step) {
  const signed = value => (line.isReturn ? 0 - Math.abs(value) : value);
  return {
    invoice_number: invoice.number,
    invoice_type: invoice.type,
    invoice_date: invoice.date,
    customer_id: invoice.customer,
    rep_code: invoice.rep,
    area_code: invoice.area,
    sku: line.sku,
    ...namesOf(invoice, line, step),
    qty: signed(line.qty),
    net_amount: signed(line.amount) / 100,
    cost: step.kind === 'addWithoutCost' ? null : signed(line.cost) / 100,
    promo_amount: signed(line.promo) / 100,
    is_return: line.isReturn,
    status: step.kind === 'void' ? 'void' : null,
  };
}

const identityOf = ({type, number}) => `${type} ${number}`;

// Each drawn invoice takes the identity of a different stored one.
function standingInFor(stored, invoices, change) {
  const chosen = stored.length === 0 ? [] : invoices;
  const targets = chosen.map(invoice => {
    const old = stored[invoice.target % stored.length];
    const {type, number} = old;
    return [
      identityOf(old),
      {...invoice, type, number, ...change(invoice, old)},
    ];
  });
  return [...new Map(targets).values()];
}

const intoPeriod = (date, period) =>
  shiftDays(
    period.from,
    Math.abs(daysBetween(period.from, date)) % periodDays(period),
  );

function invoicesOf({kind, invoices, period}, stored, turn) {
  const fresh = invoices.map((invoice, index) => ({
    ...invoice,
    number: `${turn}-${index}`,
  }));
  if (kind === 'correct' || kind === 'void') {
    const again = standingInFor(stored, invoices.slice(1), (invoice, old) => ({
      customer: old.customerId,
      date: shiftDays(old.date, kind === 'void' ? 0 : invoice.daysMoved),
    }));
    return kind === 'void' ? again : [...again, fresh[0]];
  }
  if (kind === 'replace') {
    const inside = stored.filter(
      ({date}) => period.from <= date && date <= period.to,
    );
    return [
      fresh[0],
      ...standingInFor(inside, invoices.slice(1), () => {}),
    ].map(invoice => ({...invoice, date: intoPeriod(invoice.date, period)}));
  }
  return fresh;
}

// The file of one step of a history, given the invoices stored before it.
export function importOf(step, stored, turn) {
  return {
    rows: invoicesOf(step, stored, turn).flatMap(invoice =>
      invoice.lines.map(line => rowOf(invoice, line, step)),
    ),
    options: {
      credits: 'negative',
      ...(step.kind === 'replace' && {replacePeriod: step.period}),
    },
  };
}
