import {importLines} from '../support/invoices.js';
import {csv, sharedCompany} from './support.js';

const company = sharedCompany();

const load = (rows, options) => importLines(company, rows, options);
const refuse = (rows, options) => company.refusalOf(() => load(rows, options));
const line = (invoice_number, more) => ({invoice_number, ...more});
const on = (invoice_date, number, more) =>
  line(number, {invoice_date, ...more});
const rowsOf = sql => company.context.db.ownerRows(sql);

const MARCH = {from: '2026-03-01', to: '2026-03-31'};

describe('an invoice', () => {
  test('keeps identical lines, wherever they stand, and a credit may share its number', async () => {
    await load([
      line('1'),
      line('1', {invoice_type: 'credit', net_amount: -5}),
      line('1'),
    ]);
    expect(await company.stored('type', 'lineNo', 'amount')).toEqual([
      ['credit', 1, -500],
      ['sale', 1, 10000],
      ['sale', 2, 10000],
    ]);
  });

  test('is not touched by the same file again', async () => {
    const rows = [
      line('1', {qty: 1.5}),
      line('2'),
      line('1', {sku: 'B', cost: null}),
    ];
    const versions = () =>
      rowsOf(
        'select xmin::text from invoices union all select xmin::text from lines',
      );
    await load(rows);
    const before = await versions();
    expect((await load(rows)).invoices).toMatchObject({
      added: 0,
      replaced: 0,
      unchanged: 2,
    });
    expect(await versions()).toEqual(before);
  });

  test('is replaced whole, and keeps its id', async () => {
    await load([line('inv-1'), line('inv-1', {sku: 'B'})]);
    const ids = await rowsOf('select id from invoices');
    expect((await load([line('INV-1')])).invoices).toMatchObject({
      added: 0,
      replaced: 1,
    });
    expect(await company.stored('sku')).toEqual(['A']);
    expect(await rowsOf('select id from invoices')).toEqual(ids);
  });

  test.each([
    {status: 'Voided'},
    {invoice_type: 'void', customer_id: '', net_amount: null},
  ])('is removed by %j, and its placement passes on', async voiding => {
    await load([line('1'), on('2026-04-01', '2')]);
    const summary = await load([line('1', voiding), line('9', voiding)]);
    expect(summary).toMatchObject({
      invoices: {added: 0, removed: 1, removedTotal: 10000},
      skipped: {void: 2},
    });
    expect(await company.stored('number')).toEqual(['2']);
    expect(await rowsOf('select day from placements')).toEqual([
      {day: '2026-04-01'},
    ]);
  });

  test('may not be both voided and issued in one file', async () => {
    const {problems} = await refuse([
      line('1'),
      line('1', {invoice_type: 'void'}),
    ]);
    expect(problems).toMatchObject([{row: 3, value: 'voided'}]);
  });

  test('is left alone by drafts, payments, estimates and orders of its number', async () => {
    await load([line('1')]);
    const others = ['Draft', 'Payment', 'Estimate', 'Sales Order'].map(
      invoice_type => line('1', {invoice_type, net_amount: 1}),
    );
    expect((await load(others)).skipped).toEqual({
      draft: 1,
      payment: 1,
      estimate: 1,
      order: 1,
    });
    expect(await company.stored('amount')).toEqual([10000]);
  });
});

describe('a known number', () => {
  beforeEach(() => load([line('1', {cost: 60})]));

  test.each([
    [{customer_id: 'C2'}, 'for customer "C1", not "C2"'],
    [{customer_id: 'C2', status: 'void'}, 'for customer "C1", not "C2"'],
    [{invoice_date: '2026-05-16'}, 'over 60 days from 2026-05-16'],
  ])('is refused with %j', async (change, reason) => {
    const {problems} = await refuse([line('2'), line('1', change)]);
    expect(problems).toEqual([
      {
        row: 3,
        column: 'invoice_number',
        value: '1',
        reason: expect.stringContaining(reason),
      },
    ]);
  });

  test('may move by 60 days', async () => {
    await load([on('2026-05-15', '1')]);
    expect(await company.stored('day')).toEqual(['2026-05-15']);
  });

  test('is refused without a filled column, unless the period is replaced', async () => {
    const narrow = csv(
      'Invoice,Date,Customer,Item,Qty,Cost,Amount',
      '1,2026-03-16,C1,A,1,,7',
    );
    expect((await company.refuse(narrow)).problems[0].reason).toContain(
      'with rep_code, cost,',
    );
    await company.load(narrow, {replacePeriod: MARCH});
    expect(await company.stored('rep', 'amount')).toEqual([['', 700]]);
  });

  test('may come again in another year with yearly numbers, which is remembered', async () => {
    const nextYear = [on('2027-01-05', '1', {customer_id: 'C2'})];
    expect((await refuse(nextYear)).message).toContain('--yearly-numbers');
    await load(nextYear, {yearlyNumbers: true});
    await load([on('2025-12-30', '1'), line('1', {net_amount: 5})]);
    expect(await company.stored('day', 'amount')).toEqual([
      ['2025-12-30', 10000],
      ['2026-03-16', 500],
      ['2027-01-05', 10000],
    ]);
  });
});

describe('replacing a period', () => {
  beforeEach(() =>
    load([
      on('2026-02-28', '1'),
      on('2026-03-01', '2'),
      on('2026-03-31', '3', {net_amount: 30}),
      on('2026-04-01', '4'),
    ]),
  );

  test('removes what the file lacks, as its dry run says', async () => {
    const rows = [line('2', {customer_id: 'C2'})];
    const invoices = {
      added: 0,
      replaced: 1,
      unchanged: 0,
      removed: 1,
      removedTotal: 3000,
    };
    expect(
      await load(rows, {replacePeriod: MARCH, dryRun: true}),
    ).toMatchObject({invoices});
    expect(await company.stored('number')).toEqual(['1', '2', '3', '4']);
    expect(await rowsOf(`select from customers where key = 'c2'`)).toEqual([]);
    expect(await load(rows, {replacePeriod: MARCH})).toMatchObject({invoices});
    expect(await company.stored('number')).toEqual(['1', '2', '4']);
  });

  test('refuses rows outside it, and clashes outside it', async () => {
    const outside = await refuse([on('2026-04-01', '5')], {
      replacePeriod: MARCH,
    });
    expect(outside.problems[0].reason).toContain('outside the period');
    const clash = await refuse([line('4', {customer_id: 'C2'})], {
      replacePeriod: MARCH,
    });
    expect(clash.problems[0].reason).toContain('already stored');
  });
});

describe('names and brands', () => {
  const OLD = on('2026-01-10', '1', {
    sku: 'tea',
    description: 'Old',
    brand: 'Leaf',
    customer_name: 'Old Ltd',
  });
  const NEW = on('2026-02-10', '2', {
    sku: 'TEA',
    description: 'New',
    brand: 'Bud',
    customer_name: 'New Ltd',
    rep_code: 'R2',
  });
  const BLANK = on('2026-03-10', '3', {sku: 'Tea', rep_code: 'R3'});
  const labels = () =>
    Promise.all(
      ['item', 'brand', 'customer'].map(async by =>
        Object.keys(await company.figures('netSales', by)).join(),
      ),
    );

  test.each([
    [[[OLD, NEW, BLANK]]],
    [[[BLANK], [NEW], [OLD]]],
    [[[NEW], [OLD], [BLANK]]],
  ])(
    'come from the newest invoice that gives them, in any order (%#)',
    async files => {
      for (const rows of files) {
        await load(rows);
      }
      expect(await labels()).toEqual(['New', 'Bud', 'New Ltd']);
      expect(await company.stored('sku')).toEqual(
        Array(3).fill(files[0][0].sku),
      );
      expect(
        await rowsOf(
          'select reps.code, last_invoice_date from customers join reps on reps.id = rep_id where customers.id > 0',
        ),
      ).toEqual([{code: 'R3', last_invoice_date: '2026-03-10'}]);
    },
  );

  test('go back when that invoice is moved or removed', async () => {
    await load([OLD, NEW, BLANK]);
    await load([{...NEW, invoice_date: '2026-01-05'}]);
    expect(await labels()).toEqual(['Old', 'Leaf', 'Old Ltd']);
    await load([{...OLD, status: 'void'}]);
    expect(await labels()).toEqual(['New', 'Bud', 'New Ltd']);
    await load([{...NEW, status: 'void'}]);
    expect(await labels()).toEqual(['tea', '(No brand)', 'C1']);
  });

  test('do not come back once every invoice that gave them is voided', async () => {
    await load([OLD]);
    await load([{...OLD, status: 'void'}]);
    await load([BLANK]);
    expect(await labels()).toEqual(['tea', '(No brand)', 'C1']);
  });

  test('outlive a correction that leaves them blank', async () => {
    await load([OLD]);
    await load([{...OLD, description: '', brand: '', customer_name: ''}]);
    await load([BLANK]);
    expect(await labels()).toEqual(['Old', 'Leaf', 'Old Ltd']);
  });
});
