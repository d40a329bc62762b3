import {daysBetween, monthNumber, shiftDays} from '../../../../common/days.js';
import {ITEMS, demand, discount, priceCents} from './catalogue.js';
import {between, chance, draw} from './chance.js';
import {REPS, customersOf, stocks} from './customers.js';

const A_MONDAY = '2001-01-01';
// prettier-ignore
const MONTH_VOLUMES = [0.85, 0.87, 0.95, 1, 1.05, 1.1, 1.12, 1.05, 0.98, 1, 1.12, 1.3];

function saleLine(item, volume, month, seed) {
  const qty = Math.ceil(volume * between(3, 9, seed, item.id));
  const listAmount = qty * priceCents(item, month);
  const promoAmount = Math.round(listAmount * discount(item, month));
  return {
    item,
    qty,
    netAmount: listAmount - promoAmount,
    cost: Math.round(listAmount * item.costShare),
    promoAmount,
  };
}

// The company delivers every day of the year, so no period to date is empty.
function salesOf(rep, date) {
  const day = daysBetween(A_MONDAY, date);
  const month = monthNumber(date);
  const isQuiet = day % 7 >= 5 && Number(date.slice(8)) > 7;
  const daySeed = day * REPS.length + rep.index;
  const count = isQuiet ? 1 : 2;
  const buyers = draw(customersOf(rep, month), count, c => c.size, daySeed);
  return buyers.map((customer, index) => {
    const seed = -(daySeed * 2 + index);
    const items = draw(
      ITEMS.filter(item => stocks(customer, item, month)),
      between(2, 5, 10, seed),
      item => demand(item, month),
      seed,
    );
    const volume =
      Math.sqrt(customer.size) * rep.orderSize * MONTH_VOLUMES[month % 12];
    return {
      type: 'sale',
      date,
      rep,
      customer,
      lines: items.map(item => saleLine(item, volume, month, seed)),
    };
  });
}

// Each day, a part of one line sold a few days before comes back.
function creditOf(date) {
  const day = daysBetween(A_MONDAY, date);
  const rep = REPS[between(0, REPS.length - 1, 11, day)];
  const [sale] = salesOf(rep, shiftDays(date, -between(2, 9, 12, day)));
  const [line] = sale.lines;
  const qty = Math.ceil(line.qty * (0.2 + 0.8 * chance(13, day)));
  const givenBack = amount => 0 - Math.round((amount * qty) / line.qty);
  return {
    ...sale,
    type: 'credit',
    date,
    lines: [
      {
        item: line.item,
        qty: -qty,
        netAmount: givenBack(line.netAmount),
        cost: givenBack(line.cost),
        promoAmount: givenBack(line.promoAmount),
      },
    ],
  };
}

export function* sampleInvoices({from, to}) {
  for (let date = from; date <= to; date = shiftDays(date, 1)) {
    const stamp = date.slice(2).replaceAll('-', '');
    const sales = REPS.flatMap(rep => salesOf(rep, date));
    for (const [index, sale] of sales.entries()) {
      yield {...sale, number: stamp + String(index + 1).padStart(2, '0')};
    }
    yield {...creditOf(date), number: `CN${stamp}`};
  }
}

const units = cents => (cents / 100).toFixed(2);

const COLUMNS = {
  invoice_number: invoice => invoice.number,
  invoice_date: invoice => invoice.date,
  invoice_type: invoice => invoice.type,
  customer_id: ({customer}) => customer.code,
  customer_name: ({customer}) => customer.name,
  rep_code: ({rep}) => rep.code,
  rep_name: ({rep}) => rep.name,
  area_code: ({customer}) => customer.area,
  sku: (_, {item}) => item.sku,
  description: (_, {item}) => item.description,
  brand: (_, {item}) => item.brand,
  unit: (_, {item}) => item.unit,
  qty: (_, line) => line.qty,
  net_amount: (_, line) => units(line.netAmount),
  cost: (_, line) => units(line.cost),
  promo_amount: (_, line) => units(line.promoAmount),
  is_return: (_, line) => line.qty < 0,
};

// No name in the sample holds a comma or a quote, so nothing needs quoting.
export function sampleCsv(period) {
  const rows = [Object.keys(COLUMNS)];
  for (const invoice of sampleInvoices(period)) {
    for (const line of invoice.lines) {
      rows.push(Object.values(COLUMNS).map(cell => cell(invoice, line)));
    }
  }
  return rows.map(row => `${row.join(',')}\n`).join('');
}
