import {foldCode} from '../../../common/codes.js';

const cents = amount => Math.round(amount * 100);

const CODE_COLUMNS = ['customer_id', 'rep_code', 'area_code', 'sku', 'brand'];

const identityOf = row => `${row.invoice_number} ${row.invoice_type}`;

const turnOf = row => row.invoice_date + identityOf(row);

const lineOf = row => ({
  sku: row.sku,
  description: (!row.sku && row.description) || undefined,
  qty: row.qty ?? null,
  netAmount: cents(row.net_amount),
  cost: (row.cost ?? null) === null ? null : cents(row.cost),
  promoAmount: cents(row.promo_amount ?? 0),
  isReturn: row.is_return ?? false,
});

function invoicesOf(rows) {
  const invoices = new Map();
  for (const row of rows) {
    if (!invoices.has(identityOf(row))) {
      invoices.set(identityOf(row), {
        id: invoices.size + 1,
        number: row.invoice_number,
        type: row.invoice_type,
        date: row.invoice_date,
        customerId: row.customer_id,
        repCode: row.rep_code,
        areaCode: row.area_code,
        lines: [],
      });
    }
    invoices.get(identityOf(row)).lines.push(lineOf(row));
  }
  return [...invoices.values()];
}

// What the stand-in should hold after some imports, worked out by the import's
// rules. It takes the rows of importLines, numbered and with every sign right.
export function createLedger() {
  let stored = [];
  const spellings = Object.fromEntries(
    CODE_COLUMNS.map(column => [column, new Map()]),
  );

  function withFirstSpellings(row) {
    const spelled = {invoice_type: 'sale', ...row};
    for (const column of CODE_COLUMNS) {
      const code = (row[column] ?? '').trim();
      if (!spellings[column].has(foldCode(code))) {
        spellings[column].set(foldCode(code), code);
      }
      spelled[column] = spellings[column].get(foldCode(code));
    }
    return spelled;
  }

  // The newest invoice that fills a column gives it.
  function described(column, describe) {
    const newestFirst = [...stored].sort((a, b) =>
      turnOf(a) < turnOf(b) ? 1 : -1,
    );
    return [...spellings[column].values()]
      .filter(Boolean)
      .map(code =>
        describe(
          code,
          field =>
            newestFirst.find(row => row[column] === code && row[field])?.[
              field
            ],
        ),
      );
  }

  return {
    add(given, {replacePeriod: period} = {}) {
      const rows = given.map(withFirstSpellings);
      const incoming = new Set(rows.map(identityOf));
      const goes = ({invoice_date: date, ...row}) =>
        incoming.has(identityOf(row)) ||
        (period && period.from <= date && date <= period.to);
      stored = [
        ...stored.filter(row => !goes(row)),
        ...rows.filter(row => row.status !== 'void'),
      ];
    },
    // For createStandIn() and placementsOf(). Invoice ids are the ledger's own.
    data: () => ({
      invoices: invoicesOf(stored),
      reps: described('rep_code', (code, newest) => ({
        code,
        name: newest('rep_name'),
      })),
      customers: described('customer_id', (id, newest) => ({
        id,
        name: newest('customer_name'),
      })),
      items: described('sku', (sku, newest) => ({
        sku,
        description: newest('description'),
        brand: newest('brand'),
        unit: newest('unit'),
      })),
    }),
  };
}
