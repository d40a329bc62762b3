import fc from 'fast-check';
import {placementsOf} from '../../../client/src/services/api/standIn/index.js';
import {shiftDays, shiftMonths} from '../../../common/days.js';
import {quarterOf} from '../../../common/quarters.js';
import {importLines} from '../support/invoices.js';
import {createLedger} from '../support/ledger.js';
import {allPlacements, withTeam} from './support.js';

const REPS = ['R1', 'R2'];
const IMPORTS = 4;
const RUNS = Number(process.env.PROPERTY_HISTORIES ?? 20);

const team = withTeam(REPS);

// Days crowd around 28 February and 28 August, so that many lie 12 months
// apart to the day, a leap day among them.
const day = fc
  .tuple(fc.constantFrom(0, 6, 12, 24, 30, 36), fc.nat(2))
  .map(([months, days]) => shiftDays(shiftMonths('2022-02-28', months), days));

const line = fc.record({
  sku: fc.constantFrom('A', 'a', 'B', null),
  qty: fc.constantFrom(1, 1, 1, 0.5, 0, -1),
});

const invoice = fc.record({
  number: fc.integer({min: 1, max: 120}),
  invoice_type: fc.constantFrom('sale', 'sale', 'sale', 'sale', 'credit'),
  invoice_date: day,
  customer_id: fc.constantFrom('C1', 'C1', 'C2', null),
  rep_code: fc.constantFrom(...REPS, ...REPS, null),
  lines: fc.array(line, {minLength: 1, maxLength: 3}),
  arrivesIn: fc.nat(IMPORTS - 1),
});

const invoices = fc.uniqueArray(invoice, {
  selector: each => each.number,
  minLength: 4,
  maxLength: 24,
  size: 'max',
});

const rowsOf = ({number, lines, arrivesIn, ...header}) =>
  lines.map(({sku, qty}) => ({
    ...header,
    invoice_number: String(number),
    sku,
    qty,
    net_amount: qty * 10,
    is_return: qty < 0,
  }));

const take = rows => importLines(team.company, rows, {credits: 'negative'});

const removeAll = rows => take(rows.map(row => ({...row, status: 'void'})));

const asSet = placements =>
  placements
    .map(each =>
      [
        each.repCode,
        each.customerId,
        each.itemId.toUpperCase(),
        each.invoiceNumber,
        each.firstInvoiceDate,
        each.quarter,
        each.provisional,
      ].join(' '),
    )
    .sort();

async function derived(rows) {
  const placements = [];
  for (const quarter of new Set(rows.map(row => quarterOf(row.invoice_date)))) {
    for (const rep of REPS) {
      placements.push(...(await allPlacements(team.manager, rep, {quarter})));
    }
  }
  return asSet(placements);
}

function expected(rows) {
  const ledger = createLedger();
  ledger.add(rows);
  return asSet(placementsOf(ledger.data()).filter(each => each.repCode));
}

test('any order and split of invoices gives the placements of one import, and the stand-in’s', async () => {
  let placements = 0;
  const property = fc.asyncProperty(invoices, async all => {
    const rows = all.flatMap(rowsOf);
    try {
      await take(rows);
      const atOnce = await derived(rows);
      expect(atOnce).toEqual(expected(rows));
      await removeAll(rows);
      expect(await derived(rows)).toEqual([]);
      for (let turn = 0; turn < IMPORTS; turn += 1) {
        const part = all.filter(each => each.arrivesIn === turn);
        if (part.length > 0) {
          await take(part.flatMap(rowsOf));
        }
      }
      expect(await derived(rows)).toEqual(atOnce);
      placements += atOnce.length;
    } finally {
      await removeAll(rows);
    }
  });
  await fc.assert(property, {
    seed: Number(process.env.PROPERTY_SEED ?? 1),
    numRuns: RUNS,
    unbiased: true,
    includeErrorInReport: true,
  });
  expect(placements).toBeGreaterThan(RUNS);
}, 300000);
