import {importLines} from '../backend/test/support/invoices.js';
import {signedIn} from '../backend/test/support/users.js';
import {read, sale, setGoal} from '../backend/test/team/support.js';
import {DESKTOP, PHONE, openApp} from './support/app.js';
import {expectAccessible} from './support/browser.js';

const MANAGER = {role: 'manager', managedRepCodes: ['R1', 'R2']};

let app;
let colleague;

beforeAll(async () => {
  app = await openApp({now: '2027-01-06T12:00:00Z'});
  colleague = await signedIn(app, {...MANAGER, name: 'Sample colleague'});
  await importLines(app, [
    sale('R1', '2025-01-10', 100, {rep_name: 'Sample Rep 1'}),
    sale('R1', '2026-04-10', 4000),
    sale('R1', '2026-11-10', 9000),
    sale('R2', '2026-04-10', 2000, {rep_name: 'Sample Rep 2'}),
    sale('R2', '2027-01-06', 300),
    ...Array.from({length: 120}, (_, index) =>
      sale('R1', '2027-01-04', 10, {
        invoice_number: 'NEW-1',
        customer_id: 'Harbour Deli',
        sku: `Tea ${100 + index}`,
      }),
    ),
  ]);
  for (const [repCode, quarter, netSalesTarget] of [
    ['R1', '2026-Q4', 800000],
    ['R1', '2027-Q1', 900000],
    ['R2', '2027-Q1', 900000],
  ]) {
    await setGoal(colleague, {repCode, quarter, netSalesTarget});
  }
});
afterAll(() => app.close());

async function open(path, {account = MANAGER, ...device} = {}) {
  const {page} = await app.signInAs(account, {path, ...device});
  return {
    page,
    tap: name => page.getByRole('button', {name}).first().click(),
    see: text => page.getByText(text).filter({visible: true}).first().waitFor(),
  };
}

const targetsIn = async quarter =>
  (await read(colleague, '/goals', {quarter})).goals.map(
    goal => goal.netSalesTarget,
  );

test.each([
  ['phone', PHONE],
  ['desktop', DESKTOP],
])('every screen is accessible on a %s', async (_, viewport) => {
  const {page, see} = await open('/team', {viewport});
  for (const [path, text] of [
    ['/team', 'Q4 2026 closed at 112.5% of goal'],
    ['/team/R2', 'No placements in this quarter.'],
    ['/team/R1?quarter=2025-Q1', 'Provisional'],
    ['/goals/R1', 'History'],
    ['/goals', 'Goals for 2 of 2 reps'],
  ]) {
    await page.goto(`${app.url}/app${path}`);
    await see(text);
    await expectAccessible(page);
  }
  await page.close();
});

test('a rep checks a figure’s lines, pages through placements and opens one', async () => {
  const {page, tap, see} = await open('/team', {
    account: {role: 'rep', repCode: 'R1'},
  });
  await tap('$1,200.00, invoice lines of Jan 2027');
  await see(/120 (invoice )?lines/);
  await page.goBack();

  await tap(/^Placements/);
  await see('120 placements');
  const last = page.getByText('Tea 219', {exact: true});
  await page.mouse.move(200, 400);
  for (let turn = 0; turn < 200 && (await last.count()) === 0; turn += 1) {
    await page.mouse.wheel(0, 1500);
    await page.waitForTimeout(150);
  }
  expect(await last.count()).toBe(1);

  await page.getByLabel('Search customers or items').fill('tea 177');
  await page.getByRole('radio', {name: 'By item'}).click();
  await page.getByRole('heading', {name: 'Tea 177'}).waitFor();
  await see('No purchase since Jan 4, 2026');
  await tap(/^Harbour Deli/);
  await page.waitForURL(/\/invoices\//);
  await see(/ NEW-1$/);
  await page.close();
});

test('a manager with a German device sets the whole team from last year’s sales', async () => {
  const {page, tap, see} = await open('/team?quarter=2027-Q2', {
    locale: 'de-DE',
  });
  const goalOf = name => page.getByLabel(`Net sales goal, ${name}`);
  await tap('Set goals');
  await page.getByRole('radio', {name: "Last year's sales"}).click();
  await page.getByLabel('Plus (%)').fill('2,5');
  await tap('Fill in');
  await see('Goals for 2 of 2 reps');
  expect(await goalOf('Sample Rep 1').inputValue()).toBe('4.100,00');
  await goalOf('Sample Rep 2').fill('10.000');
  await tap('Save goals');
  await see('Edit goals');
  expect(await targetsIn('2027-Q2')).toEqual([410000, 1000000]);
  await page.close();
});

test.each([
  ['one goal', '2027-Q3', '/goals/R1', 'Net sales target', 'Save goal'],
  [
    'the team’s goals',
    '2027-Q4',
    '/goals',
    'Net sales goal, Sample Rep 1',
    'Save goals',
  ],
])(
  'an edit of %s is refused with the value that a colleague set meanwhile',
  async (_, quarter, path, field, save) => {
    const goal = await setGoal(colleague, {
      repCode: 'R1',
      quarter,
      netSalesTarget: 100000,
    });
    const {page, tap, see} = await open(`${path}?quarter=${quarter}`);
    await page.getByLabel(field).fill('3,000');
    await colleague.http
      .put(`/goals/${goal.id}`)
      .send({netSalesTarget: 200000})
      .expect(200);
    await tap(save);
    await see('Sample colleague set this goal to $2,000.00');
    expect(await targetsIn(quarter)).toEqual([200000]);
    expect(await page.getByLabel(field).inputValue()).toBe('3,000');
    await tap(save);
    await see(/^Goals? saved/);
    expect(await targetsIn(quarter)).toEqual([300000]);
    await page.close();
  },
);
