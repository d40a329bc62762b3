import {importLines} from '../support/invoices.js';
import {signedIn} from '../support/users.js';
import {MARCH, exportedSheet, openExportingCompany} from './support.js';

const LIMIT = 50000;
const WITH_APRIL = {...MARCH, to: '2026-04-01'};
const PAIRS = {kind: 'report', groupBy: ['customer', 'item']};

let company, http;
beforeAll(async () => {
  company = await openExportingCompany();
  const march = Array.from({length: LIMIT}, (_, index) => ({
    invoice_number: `M${index % 250}`,
    customer_id: `C${index % 250}`,
    sku: `S${Math.floor(index / 250)}`,
    net_amount: 1,
  }));
  await importLines(company, [...march, {invoice_date: WITH_APRIL.to}]);
  ({http} = await signedIn(company, {role: 'analyst'}));
});
afterAll(() => company.close());

describe.each([{kind: 'lines'}, PAIRS])('%j', spec => {
  test('50,000 lines are exported whole', async () => {
    const {header, rows, footer} = await exportedSheet(http, {
      ...spec,
      ...MARCH,
      ...(spec === PAIRS && {limit: 10}),
    });
    expect(rows).toHaveLength(LIMIT);
    expect(new Set(rows.map(String)).size).toBe(LIMIT);
    const amount = header.findIndex(label => /Net amount|Current/.test(label));
    expect(footer[0][amount]).toBe(LIMIT);
  });

  test('one more is refused', async () => {
    await http
      .post('/exports')
      .send({format: 'xlsx', spec: {...spec, ...WITH_APRIL}})
      .expect(413, {
        error: 'too_large',
        message: 'Narrow the period or filters.',
      });
  });
});
