import {field, heading, press, seen} from '../support/accounts.js';
import {DESKTOP} from '../support/app.js';
import {openAppWithReport, openTab} from '../support/exports.js';

const EMPTY = 'No saved views yet.';

let app;
beforeAll(async () => {
  app = await openAppWithReport();
});
afterAll(() => app.close());

test('Saved views', async () => {
  const {page, http} = await app.openReport(
    {role: 'analyst'},
    {viewport: DESKTOP},
  );
  const row = name => page.getByRole('button', {name: new RegExp(`^${name}`)});
  await openTab(page, 'Saved');
  await seen(page, EMPTY);

  await press(page, 'Go to Reports');
  await row('Gross profit Net sales less cost').click();
  await press(page, 'Save view');
  await field(page, 'Name').fill('March');
  await press(page, 'Save');
  await openTab(page, 'Saved');
  await row('March').waitFor();

  await press(page, 'Rename March');
  await field(page, 'Name').fill('Spring');
  await press(page, 'Save');
  await row('Spring').click();
  await heading(page, 'Spring').waitFor();
  await seen(page, 'Harbour Deli');
  await press(page, 'Back');
  expect(await row('March').count()).toBe(0);

  await press(page, 'Delete Spring');
  await press(page, 'Delete');
  await seen(page, EMPTY);
  await http.get('/saved-views').expect(200, {views: []});
});
