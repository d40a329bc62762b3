import {foldCode} from '../../../common/codes.js';

const cents = amount => Math.round(amount * 100);

const isBlank = value => value === undefined || value === null || value === '';

// What the stand-in should hold after some imports, worked out by the import's
// rules. It takes the rows of importLines, with every sign already right.
export function createLedger() {
  const invoices = new Map();
  const codes = {customer: [], item: [], brand: [], rep: [], area: []};

  // A code keeps its first spelling.
  function entryOf(kind, text) {
    const code = (text ?? '').trim();
    let entry = codes[kind].find(
      each => foldCode(each.code) === foldCode(code),
    );
    if (!entry) {
      entry = {code, dates: {}};
      codes[kind].push(entry);
    }
    return entry;
  }

  // The newest invoice names a code, and a blank never overwrites a name.
  function codeOf(kind, text, date, names = {}) {
    const entry = entryOf(kind, text);
    for (const [field, name] of Object.entries(names)) {
      if (entry.code && !isBlank(name) && date >= (entry.dates[field] ?? '')) {
        entry[field] = name;
        entry.dates[field] = date;
      }
    }
    return entry.code;
  }

  const headerOf = ({invoice_date: date, ...row}) => ({
    number: row.invoice_number,
    type: row.invoice_type ?? 'sale',
    date,
    customerId: codeOf('customer', row.customer_id, date, {
      name: row.customer_name,
    }),
    repCode: codeOf('rep', row.rep_code, date, {name: row.rep_name}),
    areaCode: codeOf('area', row.area_code),
  });

  const lineOf = row => ({
    sku: codeOf('item', row.sku, row.invoice_date, {
      description: row.description,
      brand: codeOf('brand', row.brand),
      unit: row.unit,
    }),
    qty: row.qty ?? null,
    netAmount: cents(row.net_amount),
    cost: isBlank(row.cost) ? null : cents(row.cost),
    promoAmount: cents(row.promo_amount ?? 0),
    isReturn: row.is_return ?? false,
  });

  const known = kind => codes[kind].filter(({code}) => code !== '');

  return {
    add(rows) {
      const added = new Map();
      for (const row of rows) {
        const header = headerOf(row);
        const identity = `${header.type} ${header.number}`;
        if (!added.has(identity)) {
          added.set(identity, {...header, lines: []});
          invoices.set(identity, added.get(identity));
        }
        added.get(identity).lines.push(lineOf(row));
      }
    },
    removePeriod({from, to}) {
      for (const [identity, {date}] of invoices) {
        if (from <= date && date <= to) {
          invoices.delete(identity);
        }
      }
    },
    // For createStandIn() and placementsOf(). Invoice ids are the ledger's own.
    data: () => ({
      invoices: [...invoices.values()].map((invoice, index) => ({
        id: index + 1,
        ...invoice,
      })),
      reps: known('rep').map(({code, name}) => ({code, name})),
      customers: known('customer').map(({code, name}) => ({id: code, name})),
      items: known('item').map(({code, description, brand, unit}) => ({
        sku: code,
        description,
        brand,
        unit,
      })),
    }),
  };
}
