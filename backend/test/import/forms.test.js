import {gzipSync} from 'node:zlib';
import {writeXlsx} from 'hucre/xlsx';
import iconv from 'iconv-lite';
import {csv, sharedCompany} from './support.js';

const company = sharedCompany();

const CLEAN = csv(
  'invoice_number,invoice_date,invoice_type,customer_name,sku,qty,net_amount',
  '51,2026-05-18,sale,Sample Crèmerie,009,8,2400.00',
  '51,2026-05-18,sale,Sample Crèmerie,JAM,3,12.75',
  '52,2026-05-04,sale,Sample Bakery,JAM,6,25.50',
  '53,2026-05-29,credit,Sample Bakery,JAM,-2,-8.50',
);

const GERMAN = csv(
  'Rechnungsnr.;Datum;Belegart;Kunde;Artikelnummer;Menge;Netto',
  '52;04.05.2026;Rechnung;Sample Bakery;JAM;6;25,50',
  '51;18.05.2026;Rechnung;Sample Crèmerie;009;8;2.400',
  '51;18.05.2026;Rechnung;Sample Crèmerie;JAM;3;12,75',
  '53;29.05.2026;Gutschrift;Sample Bakery;JAM;-2;8,50-',
  ';;;;;;',
).replaceAll('\n', '\r\n');

const CREDITS_POSITIVE = csv(
  '\ufeffDoc Type,INV #,posting_date,Cust. Name,ItemCode,QTY,Amt (USD)',
  'Invoice,51,5/18/2026,Sample Crèmerie,009,8,"2,400.00"',
  'Invoice,52,5/4/2026,Sample Bakery,JAM,6,25.50',
  'Credit Memo,53,5/29/2026," Sample Bakery",jam,2,8.50',
  'Invoice,51,5/18/2026,Sample Crèmerie,JAM,3,12.75',
);

const REPORT = csv(
  'Sample Company',
  'Sales by Customer Detail',
  '"May 1 - May 31, 2026"',
  '',
  ',Date,Transaction Type,Num,Product/Service,Memo/Description,Qty,Sales Price,Amount,Balance',
  'Sample Bakery',
  ',05/04/2026,Invoice,52,JAM,,6,4.25,25.50,25.50',
  ',05/04/2026,Invoice,52,,Deliver at the back,,,,25.50',
  ',05/29/2026,Credit Memo,53,JAM,,-2,4.25,(8.50),17.00',
  'Total for Sample Bakery,,,,,,4,,$17.00,',
  ',Date,Transaction Type,Num,Product/Service,Memo/Description,Qty,Sales Price,Amount,Balance',
  'Sample Crèmerie',
  ',05/18/2026,Invoice,51,009,,8,300.00,"2,400.00","2,400.00"',
  ',05/18/2026,Invoice,51,JAM,,3,4.25,12.75,"2,412.75"',
  'Total for Sample Crèmerie,,,,,,11,,"$2,412.75",',
  'TOTAL,,,,,,15,,"$2,429.75",',
  '"Monday, Jun 01, 2026 09:00 AM - Accrual Basis"',
);

const typed = (cell, column) =>
  [Number, day => new Date(day), String, String, String, Number, Number][
    column
  ](cell);

const [HEADER, ...BODY] = CLEAN.trim()
  .split('\n')
  .map(row => row.split(','));

const SHEET = [HEADER, ...BODY.map(row => row.map(typed))];

const FORMS = {
  'clean CSV': () => CLEAN,
  gzip: () => gzipSync(CLEAN),
  'German Excel in Windows-1252': () => iconv.encode(GERMAN, 'windows-1252'),
  'credits written positive, with lines apart': () => CREDITS_POSITIVE,
  'a report with titles, headings and totals': () => REPORT,
  'UTF-16 with tabs': () => iconv.encode(CLEAN.replaceAll(',', '\t'), 'utf-16'),
  'bars and bare carriage returns': () =>
    CLEAN.replaceAll(',', '|').replaceAll('\n', '\r'),
  'quotes after spaces': () =>
    CLEAN.replace(/[^,\n]+/g, '"$&"').replaceAll(',', ', '),
  'spaces after most commas': () =>
    CLEAN.replaceAll(',', ', ').replace(' JAM', '"JAM"'),
  'decomposed accents, and numbers with a point': () =>
    CLEAN.normalize('NFD').replace('51,', '51.0,'),
  'XLSX with zeros in a number format, and a note in the margin': () =>
    writeXlsx({
      sheets: [
        {
          name: 'Lines',
          rows: SHEET.with(1, [...SHEET[1].with(4, 9), 'checked']),
          cells: new Map([['1,4', {value: 9, style: {numFmt: '000'}}]]),
        },
      ],
    }),
  'a separator hint and guarded codes': () =>
    `sep=,\n${CLEAN.replace('009', '="009"')}`,
  'a total without a label': () => `${CLEAN},,,,,15,2429.75\n`,
  'a first accent after 300 kB': () =>
    CLEAN.replace('\n', `\n${`${' '.repeat(3000)}\n`.repeat(100)}`),
  'XLSX behind a cover sheet': () =>
    writeXlsx({
      sheets: [
        {name: 'About', rows: [['Prepared', 'monthly']]},
        {name: 'Lines', rows: [['Sales'], [], ...SHEET]},
      ],
    }),
  'XLSX that counts days from 1904': () =>
    writeXlsx({sheets: [{name: 'Lines', rows: SHEET}], dateSystem: '1904'}),
};

test.each(Object.keys(FORMS))('%s gives the same figures', async form => {
  const summary = await company.load(await FORMS[form]());
  expect(summary).toMatchObject({
    invoices: {added: 3},
    lineCount: 4,
    netTotal: 242975,
    from: '2026-05-04',
    to: '2026-05-29',
  });
  expect(await company.figures('netSales', 'customer')).toEqual({
    'Sample Crèmerie': 241275,
    'Sample Bakery': 1700,
  });
  expect(await company.figures('netSales', 'item')).toEqual({
    '009': 240000,
    JAM: 2975,
  });
  expect(await company.figures('returns', 'item')).toEqual({JAM: 850});
});

test('skipped rows are counted by reason', async () => {
  const {skipped} = await company.load(REPORT);
  expect(skipped).toEqual({title: 4, heading: 3, text: 1, total: 3, header: 1});
});

test('text keeps its tabs, backslashes, quotes and line breaks', async () => {
  const name = 'A\\N\t"B"\nC';
  await company.load(
    csv(
      'Invoice,Date,Customer,Amount',
      `1,2026-05-04,"${name.replaceAll('"', '""')}",5`,
    ),
  );
  expect(await company.stored('customer')).toEqual([name]);
});

test('a customer named Total is no total row', async () => {
  await company.load(
    csv('Customer,Invoice,Date,Amount', 'Total,1,2026-05-04,5', 'Total,,,5'),
  );
  expect(await company.stored('customer', 'amount')).toEqual([['Total', 500]]);
});

test('another encoding is read when it is named', async () => {
  const bytes = iconv.encode(
    CLEAN.replaceAll('Crèmerie', 'Żółć'),
    'windows-1250',
  );
  await company.load(bytes, {encoding: 'windows-1250'});
  expect(await company.stored('customer')).toContain('Sample Żółć');
});

test('of two sheets with invoice lines, one must be chosen', async () => {
  const workbook = await writeXlsx({
    sheets: [
      {name: 'All', rows: SHEET},
      {name: 'First', rows: SHEET.slice(0, 2)},
    ],
  });
  const {question} = await company.refuse(workbook);
  expect(question.answers.map(({value}) => value)).toEqual(['All', 'First']);
  expect(await company.load(workbook, {sheet: 'First'})).toMatchObject({
    lineCount: 1,
  });
});
