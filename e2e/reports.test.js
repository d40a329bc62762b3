import {importLines} from '../backend/test/support/invoices.js';
import {
  heading,
  openAppWithMail,
  press,
  reachesHome,
  seen,
  submitPassword,
} from './support/accounts.js';
import {DESKTOP, PHONE} from './support/app.js';
import {expectAccessible} from './support/browser.js';
import {
  MARCH,
  button,
  cellText,
  choose,
  importMarchSales,
} from './support/reports.js';

const REP = 'rep@example.com';
const ANALYST = {role: 'analyst'};
const YEAR_2023 = '/report?periodSpec=2023-01-01..2023-12-31';

let app;
beforeAll(async () => {
  app = await openAppWithMail();
  await importMarchSales(app);
  await importLines(
    app,
    Array.from({length: 250}, (_, index) => ({
      customer_id: `K${index}`,
      customer_name: `Sample shop ${String(index).padStart(3, '0')}`,
      rep_code: 'R2',
      invoice_date: '2023-06-15',
      net_amount: 1000 - index,
    })),
  );
  await app.issue({email: REP, role: 'rep', repCode: 'R1'});
});
afterAll(() => app.close());

// A long list draws more rows only as its last drawn one comes into view.
async function scrollUntil(target, rows) {
  while ((await target.count()) === 0) {
    await rows.last().evaluate(row => row.scrollIntoView({block: 'end'}));
  }
  await target.evaluate(row => row.scrollIntoView({block: 'center'}));
}

test.each([
  ['phone', PHONE],
  ['desktop', DESKTOP],
])(
  'from sign-in to report, lines, invoice and comparison on a %s, all accessible',
  async (device, viewport) => {
    const page = await app.openPage({viewport});
    await submitPassword(page, REP);
    await seen(page, 'See all 2 customers');
    await expectAccessible(page);

    await press(page, 'See all 2 customers');
    await button(page, /^Harbour Deli, Current/).waitFor();
    await expectAccessible(page);

    await press(page, /^Harbour Deli, Current/);
    await seen(page, '4 invoice lines');
    await expectAccessible(page);

    await press(page, /^A-1/);
    await seen(page, 'Invoice A-1');
    await expectAccessible(page);

    await press(page, 'Back');
    await press(page, /^What they stopped buying/);
    expect(await cellText(page, 'Fig jam', 'Change')).toMatch(/^-\$?800\.00$/);
    await expectAccessible(page);

    await choose(page, 'All');
    await heading(page, 'From A to B').waitFor();
    await expectAccessible(page);
  },
  180000,
);

test("the builder's sheets are accessible", async () => {
  const {page} = await app.signInAs(ANALYST, {path: `/report?${MARCH}`});
  await press(page, /^Period:/);
  await expectAccessible(page);
  await choose(page, 'Custom range');
  await button(page, 'Mar 15, 2026').waitFor();
  await expectAccessible(page);
  await page.reload();
  await press(page, 'Filters');
  await press(page, /^Items/);
  await page.getByRole('checkbox', {name: 'Fig jam'}).waitFor();
  await expectAccessible(page);
}, 120000);

test('each screen survives a reload, and Back retraces the way', async () => {
  const {page} = await app.signInAs(ANALYST, {viewport: DESKTOP});
  await press(page, 'New report');
  await press(page, 'Period: Year to date');
  await choose(page, 'Last month');
  await button(page, 'Harbour Deli, Current: $1,000.00').waitFor();
  await press(page, 'Sort by Customer');
  const firstRow = button(page, /^Explore /).nth(1);
  await firstRow.and(button(page, 'Explore Corner Market')).waitFor();
  await press(page, 'Harbour Deli, Last year: $800.00');
  await seen(page, '1 invoice line');

  await page.reload();
  await seen(page, 'Customer: Harbour Deli');
  expect(await page.title()).toBe('Invoice lines · Sales Reporting');

  await page.goBack();
  await button(page, 'Customer, sorted ascending').waitFor();
  expect(await cellText(page, 'Harbour Deli', 'Current')).toBe('$1,000.00');
  await page.goBack();
  await reachesHome(page);
});

test('a link opened while signed out is followed after signing in, and only once', async () => {
  const page = await app.openPage({
    path: `/report?groupings=item&${MARCH}`,
    viewport: DESKTOP,
  });
  await submitPassword(page, REP);
  expect(await cellText(page, 'Green tea', 'Current')).toBe('$1,030.00');

  await page.getByRole('tab', {name: 'Settings'}).click();
  await press(page, 'Sign out');
  await submitPassword(page, REP);
  await reachesHome(page);
});

test('the keyboard alone changes a report and opens a figure', async () => {
  const {page} = await app.signInAs(ANALYST, {
    path: `/report?${MARCH}`,
    viewport: DESKTOP,
  });
  const focused = () =>
    page.evaluate(() => {
      const control = document.activeElement.closest('button, [role=radio]');
      return control?.ariaLabel ?? control?.innerText ?? '';
    });
  async function tabTo(name) {
    for (
      let step = 0;
      step < 60 && !(await focused()).includes(name);
      step += 1
    ) {
      await page.keyboard.press('Tab');
    }
  }
  await seen(page, 'Harbour Deli');
  await tabTo('Metric: Net sales');
  await page.keyboard.press('Enter');
  await page.getByRole('dialog').waitFor();
  await tabTo('Goods that came back');
  await page.keyboard.press('Space');
  await button(page, 'Total, Current: $50.00').waitFor();
  await tabTo('Total, Current');
  await page.keyboard.press('Enter');
  await seen(page, '1 invoice line');
  await tabTo('Green tea');
  expect(await focused()).toContain('Return');
});

test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'a device in %s moves no day',
  async timezoneId => {
    const {page} = await app.signInAs(ANALYST, {
      path: '/report?groupings=month',
      timezoneId,
    });
    await press(page, 'Apr 2026, Current: 70.00');
    expect(await button(page, /Qty/).innerText()).toMatch(/Apr\s1,\s2026/);
  },
);

test('a long report keeps its header in view, and its place after going back', async () => {
  const {page} = await app.signInAs(ANALYST, {path: YEAR_2023});
  await seen(page, 'Sample shop 000');
  const cell = button(page, 'Sample shop 060, Current: 940.00');
  await scrollUntil(cell, button(page, /^Explore Sample shop/));
  const {y} = await cell.boundingBox();
  expect(
    (await button(page, 'Sort by Customer').boundingBox()).y,
  ).toBeGreaterThan(0);

  await cell.click();
  await seen(page, '1 invoice line');
  await page.goBack();
  await cell.waitFor();
  expect((await cell.boundingBox()).y).toBeCloseTo(y, -1);
});

test("a picker's list scrolls to its far options", async () => {
  const {page} = await app.signInAs(ANALYST, {path: YEAR_2023});
  await press(page, 'Filters');
  await press(page, /^Customers/);
  const option = page.getByRole('checkbox', {name: 'Sample shop 090'});
  await scrollUntil(option, page.getByRole('checkbox'));
  await option.click();
  await press(page, 'Done');
  await press(page, 'Apply');
  await button(page, 'Remove Customer: Sample shop 090').waitFor();
  expect(await cellText(page, 'Total', 'Current')).toBe('910.00');
});
