import {readFile} from 'node:fs/promises';
import {readPages, readSheet} from '../backend/test/exports/support.js';
import {field, press, seen} from './support/accounts.js';
import {expectAccessible} from './support/browser.js';
import {openAppWithReport, openTab, storedText} from './support/exports.js';

let app;
beforeAll(async () => {
  app = await openAppWithReport();
});
afterAll(() => app.close());

async function download(page, button) {
  const started = page.waitForEvent('download');
  await press(page, button);
  const file = await started;
  return {
    name: file.suggestedFilename(),
    bytes: await readFile(await file.path()),
  };
}

test('Share/Save downloads the report in either format', async () => {
  const {page} = await app.openReport();
  await press(page, 'Export');
  const sheet = await download(page, 'Share/Save');
  expect(sheet.name).toBe(
    'net-sales-by-customer-2026-03-01-to-2026-03-31.xlsx',
  );
  expect((await readSheet(sheet.bytes)).footer[0][2]).toBe(1250.55);
  await page.getByRole('radio', {name: 'PDF'}).click();
  const [text] = await readPages((await download(page, 'Share/Save')).bytes);
  expect(text).toContain('Total 1,250.55');
});

test.each([
  [
    '/lines?metric=returns&from=2026-03-01&to=2026-03-31',
    'Returns: invoice lines',
  ],
  ['/compare', 'Gain and loss of customers'],
  ['/team', 'Team'],
])('%s exports too', async (path, title) => {
  const {page} = await app.signInAs({role: 'admin'}, {path});
  await press(page, 'Export');
  const {heading} = await readSheet((await download(page, 'Share/Save')).bytes);
  expect(heading[0]).toBe(title);
});

test('Print has the browser print the PDF, from a frame', async () => {
  const {page} = await app.openReport();
  // The dialog would block the page, so the call is noted in its place.
  const printed = page.evaluate(
    () =>
      new Promise(resolve =>
        document.addEventListener(
          'load',
          ({target: {contentWindow, contentDocument}}) => {
            contentWindow.print = () => resolve(contentDocument.contentType);
          },
          true,
        ),
      ),
  );
  await press(page, 'Export');
  await press(page, 'Print');
  expect(await printed).toBe('application/pdf');
});

test('with the server unreachable, a reload still shows the cached report', async () => {
  const {page} = await app.openReport();
  await page.route(
    url => !url.pathname.startsWith('/app/'),
    route => route.abort(),
  );
  await page.reload();
  await seen(page, /^Cached at /);
  await seen(page, 'Harbour Deli');
  await expectAccessible(page);
  await press(page, 'Export');
  await seen(page, 'No connection; export and e-mail need the network.');
  expect(await page.getByRole('button', {name: 'E-mail'}).isDisabled()).toBe(
    true,
  );
});

test("the cache is in the tab's storage alone, until sign-out", async () => {
  const {page} = await app.openReport();
  expect(await storedText(page)).toContain('Harbour Deli');
  expect(
    await page.evaluate(async () => [
      localStorage.length,
      await indexedDB.databases(),
    ]),
  ).toEqual([0, []]);
  await press(page, 'Back');
  await openTab(page, 'Settings');
  await press(page, 'Sign out');
  await field(page, 'Password').waitFor();
  expect(await storedText(page)).toBe('{}');
});

test('8 hours after the last key, the app signs out by itself, offline too', async () => {
  const {page} = await app.openReport();
  await page.clock.install();
  await page.reload();
  await seen(page, 'Harbour Deli');
  await page.context().setOffline(true);
  await page.clock.fastForward('07:00:00');
  await page.keyboard.press('Shift');
  await page.clock.fastForward('07:50:00');
  await seen(page, /^Cached at /);
  await page.clock.fastForward('00:11:00');
  await seen(page, 'signed out after 8 hours');
  expect(await storedText(page)).toBe('{}');
});

test('the sheets, Saved and Settings are accessible', async () => {
  const {page} = await app.openReport({role: 'admin'});
  await press(page, 'Export');
  await expectAccessible(page);
  await press(page, 'E-mail');
  await press(page, 'Send');
  await seen(page, 'Enter at least one e-mail address.');
  await expectAccessible(page);
  await press(page, 'Close');
  await press(page, 'Save view');
  await field(page, 'Name').fill('March');
  await expectAccessible(page);
  await press(page, 'Save');
  await press(page, 'Back');
  for (const [tab, text] of [
    ['Saved', 'Net sales by customer ·'],
    ['Settings', 'Last data refresh'],
  ]) {
    await openTab(page, tab);
    await seen(page, text);
    await expectAccessible(page);
  }
});
