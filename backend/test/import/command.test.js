import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {refusal, runCommand} from '../support/commands.js';
import {scratchFolder} from '../support/databases.js';
import {csv, sharedCompany} from './support.js';

// The company's server is running all along.
const company = sharedCompany();

async function importing(files, ...flags) {
  const cwd = await scratchFolder();
  for (const [name, text] of Object.entries(files)) {
    await writeFile(path.join(cwd, name), text);
  }
  return runCommand(company.env, ['import', ...Object.keys(files), ...flags], {
    cwd,
  });
}

const HEADER = 'Invoice;Date;Type;Item;Qty;Worth;Cost';

test('flags settle a file, and the next one needs none', async () => {
  const first = csv(
    HEADER,
    '1;01/02/2026;Invoice;A;1;-1.200;7',
    '1;01/02/2026;Invoice;B;1;-5;',
    '2;01/02/2026;Credit;A;1;200;1',
    ';;;;;;',
  );
  const flags =
    '--map net_amount=Worth --date-order dmy --decimal , --negate --credits positive --blank-cost zero --yearly-numbers --encoding latin1';
  const {stdout} = await importing({'first.csv': first}, ...flags.split(' '));
  for (const words of [
    /Invoices +2 added, 0 replaced, 0 unchanged, 0 removed/,
    /Dates +2026-02-01 to 2026-02-01/,
    /Net total +1,005.00 USD/,
    /Rows skipped +1 empty/,
    /net_amount=Worth/,
  ]) {
    expect(stdout).toMatch(words);
  }
  const next = await importing(
    {'next.csv': csv(HEADER, '1;03/04/2027;Invoice;A;1;-2.000;9')},
    '--json',
  );
  expect(JSON.parse(next.stdout)).toMatchObject({
    invoices: {added: 1},
    from: '2027-04-03',
    netTotal: 200000,
  });
});

test('files load in turn until one is refused, with the flag that would settle it', async () => {
  const {status, stdout, stderr} = await importing({
    'a.csv': csv('Invoice,Date,Amount', '1,2026-03-16,5'),
    'b.csv': csv('Invoice,Date,Amount', '2,01/02/2026,5'),
  });
  expect([status, stdout.split('\n')[0]]).toEqual([1, 'Imported a.csv.']);
  expect(stderr).toMatch(
    /b\.csv: The dates.*\nSay which with --date-order dmy +or +--date-order mdy/,
  );
  expect(await company.stored('number')).toEqual(['1']);
});

test('a dry run gives the count and total that would go', async () => {
  await company.load(csv('Invoice,Date,Amount', '1,2026-03-16,12.50'));
  const files = {'a.csv': csv('Invoice,Date,Amount', '2,2026-03-17,5')};
  const {stdout} = await importing(
    files,
    '--dry-run',
    '--replace-period',
    '2026-03-01..2026-03-31',
  );
  expect(stdout).toMatch(
    /nothing was changed.*1 removed.*Removed total +12.50 USD/s,
  );
  expect(await company.stored('number')).toEqual(['1']);
});

test.each([
  [['--map', 'Amount'], 'field=Header'],
  [['--replace-period', '2026-03'], 'FROM..TO'],
  [
    ['other.csv', '--replace-period', '2026-03-01..2026-03-31'],
    'takes one file',
  ],
  [['--encoding', 'runes'], 'no encoding named "runes"'],
  [[], 'Row 2, Amount: "x" is not a number.'],
])('%j fails plainly', async (flags, words) => {
  expect(
    await importing(
      {'a.csv': csv('Invoice,Date,Amount', '1,2026-03-16,x')},
      ...flags,
    ),
  ).toEqual(refusal(words));
});
