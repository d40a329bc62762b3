import {truncate, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {writeXlsx} from 'hucre/xlsx';
import {importFile} from '../../src/services/import/index.js';
import {scratchFolder} from '../support/databases.js';
import {csv, sharedCompany} from './support.js';

const company = sharedCompany();

const HEADER = 'Invoice,Date,Amount';
const GOOD = '1,2026-03-16,5.00';

describe('what is unclear', () => {
  test('dates are asked about, and the answer is remembered for these headers', async () => {
    const {message, question} = await company.refuse(
      csv(HEADER, '1,01/02/2026,5'),
    );
    expect(message).toMatch(/"01\/02\/2026" on row 2/);
    expect(question.choice).toBe('dateOrder');
    await company.load(csv(HEADER, '1,01/02/2026,5'), {dateOrder: 'dmy'});
    await company.load(csv('amount,DATE,Invoice', '5,03/04/2026,2'));
    await company.load(csv(HEADER, '3,05/06/2026,5', '4,05/13/2026,5'));
    expect(await company.stored('day')).toEqual([
      '2026-02-01',
      '2026-04-03',
      '2026-05-06',
      '2026-05-13',
    ]);
    await company.refuse(csv(`${HEADER},Qty`, '5,01/02/2026,5,1'));
  });

  test('a dry run remembers nothing', async () => {
    const file = csv(HEADER, '1,2026-03-16,"1,234"');
    expect(
      await company.load(file, {decimal: '.', dryRun: true}),
    ).toMatchObject({netTotal: 123400});
    expect((await company.refuse(file)).question.choice).toBe('decimal');
  });

  test('a cell far down the file settles those above it', async () => {
    const rows = Array.from(
      {length: 9000},
      (_, index) => `${index};01.02.2026;1.000`,
    );
    const summary = await company.load(
      csv('Invoice;Date;Amount', ...rows, 'X;13.02.2026;0,5'),
      {dryRun: true},
    );
    expect(summary).toMatchObject({from: '2026-02-01', netTotal: 900000050});
  });

  test('two amount columns are asked about, and the answer is remembered', async () => {
    const header = `${HEADER},Total`;
    const {message, unclearField} = await company.refuse(
      csv(header, `${GOOD},6`),
    );
    expect([message, unclearField]).toEqual([
      'Several columns could be net_amount: "Amount", "Total".',
      'net_amount',
    ]);
    await company.load(csv(header, `${GOOD},6`), {map: {net_amount: 'total'}});
    await company.load(csv(header, '2,2026-03-16,7,8'));
    expect(await company.stored('amount')).toEqual([600, 800]);
  });

  test("a unit price, or the invoice's total, is never the line's amount", async () => {
    const prices = csv('Invoice,Date,Unit Price', GOOD);
    expect((await company.refuse(prices)).message).toMatch(
      /"Unit Price" is a unit price/,
    );
    expect(
      (await company.refuse(prices, {map: {net_amount: 'Unit Price'}})).message,
    ).toMatch(/is for one unit/);
    const totals = csv('Invoice,Date,Total,Item', `${GOOD},A`, `${GOOD},B`);
    expect((await company.refuse(totals)).message).toMatch(
      /may be the invoice's total/,
    );
  });
});

describe('bad rows', () => {
  test('are all listed, with row, column and value', async () => {
    const {problems, problemCount} = await company.refuse(
      csv(
        `${HEADER},Type,Currency,Item`,
        `${GOOD},Invoice,usd,A`,
        '',
        '2,2026-02-30,ten,Invoice,USD,A',
        ',2026-03-16,,Invoice,USD,A',
        '4,2026-03-16,5,Journal,EUR,A',
        '5,2026-03-16,"5,50",Invoice,USD,1.23457E+11',
        `6,2026-03-16,1000000000000,Invoice,USD,${'x'.repeat(201)}`,
        '7,2026-03-16,5,Invoice,USD,A,B',
        ',,99,,,',
      ),
    );
    expect(
      problems.map(
        ({row, column, value, reason}) =>
          `${row} ${column} ${value.slice(0, 13)} ${reason}`,
      ),
    ).toEqual(
      [
        '4 Date 2026-02-30 is not a real date',
        '4 Amount ten is not a number',
        '5 Invoice  is missing',
        '5 Amount  is missing',
        '6 Type Journal is no known type',
        "6 Currency EUR is not in the company's currency",
        '7 Item 1.23457E+11 is a code that a spreadsheet has rounded',
        '7 Amount 5,50 does not have a decimal point, as "5.00" does',
        '8 Item xxxxxxxxxxxxx is over 200 characters',
        '8 Amount 1000000000000 has over 12 digits',
        '9 after Item B has no header',
        '10 Date  is missing',
        '10 Invoice  is missing',
      ].map(start => expect.stringContaining(start)),
    );
    expect(problemCount).toBe(13);
  });

  test('include one that a bare comma has pushed on', async () => {
    const {problems} = await company.refuse(
      csv(`${HEADER},Cost`, `${GOOD},`, '2,2026-03-16,1,200.00,'),
    );
    expect(problems).toMatchObject([{row: 3, column: 'after Cost'}]);
  });

  test('stop the reading when there are very many', async () => {
    const {message, problems} = await company.refuse(
      csv(HEADER, '1,2026-03-16,x\n'.repeat(50000)),
    );
    expect(message).toMatch(/Reading stopped at row/);
    expect(problems).toHaveLength(50);
  });

  test('include a line with another separator, and lines at odds with their invoice', async () => {
    expect(
      (await company.refuse(csv(HEADER, GOOD, '2;2026-03-16;5'))).problems[0]
        .row,
    ).toBe(3);
    const {problems} = await company.refuse(
      csv(`${HEADER},Customer`, `${GOOD},A`, `${GOOD},`, `${GOOD},B`),
    );
    expect(problems).toEqual([
      {
        row: 4,
        column: 'Customer',
        value: 'B',
        reason: 'differs from "A" on an earlier line of invoice 1',
      },
    ]);
  });
});

async function workbookClaiming(unpackedBytes) {
  const bytes = Buffer.from(
    await writeXlsx({sheets: [{name: 'Lines', rows: [['Invoice']]}]}),
  );
  const directoryEntry = bytes.indexOf('PK\x01\x02');
  bytes.writeUInt32LE(unpackedBytes, directoryEntry + 24);
  return bytes;
}

test.each([
  ['is empty', () => ''],
  ['No header row', () => 'Dear reader\nHello\n'],
  [
    'No column was recognised as invoice_date',
    () => csv('Invoice,Amount', '1,5'),
  ],
  [
    'neither CSV text nor an XLSX',
    () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
  ],
  ['.xls workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['not a readable XLSX', () => 'PK\x03\x04 and no more'],
  ['unpacks to over 1,024 MB', () => workbookClaiming(2 ** 31)],
  ['gzip file is damaged', () => gzipSync(csv(HEADER, GOOD)).subarray(0, 30)],
  [
    'Row 3 has a quotation mark',
    () => csv(HEADER, GOOD, '"2,2026-03-16,5', GOOD),
  ],
  [
    'Row 2 is over 1,000,000 characters',
    () => csv(HEADER, `"${'x'.repeat(2e6)}`),
  ],
  [
    'Part of the file is not utf-8',
    () =>
      Buffer.concat([
        Buffer.from(`\ufeff${csv(HEADER, GOOD)}`),
        Buffer.from([0xe9, 10]),
      ]),
  ],
])('a file is refused with "%s"', async (words, content) => {
  expect((await company.refuse(await content())).message).toContain(words);
});

test('a file past the size limit is refused unread', async () => {
  const file = path.join(await scratchFolder(), 'huge.csv');
  await writeFile(file, csv(HEADER, GOOD));
  await truncate(file, 2 ** 32 + 1);
  await expect(importFile(company.context, file)).rejects.toThrow(
    'over 4,096 MB',
  );
});
