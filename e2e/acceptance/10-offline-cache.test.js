import {press, seen} from '../support/accounts.js';
import {openAppWithReport} from '../support/exports.js';

let app;
beforeAll(async () => {
  app = await openAppWithReport();
});
afterAll(() => app.close());

async function groupBy(page, grouping) {
  await page.getByRole('button', {name: /^Groupings/}).click();
  await page
    .getByRole('radiogroup', {name: 'Group by'})
    .getByRole('radio', {name: grouping})
    .click();
  await press(page, 'Apply');
}

test('Offline cache', async () => {
  const {page} = await app.openReport();
  await page.context().setOffline(true);

  await groupBy(page, 'Item');
  await seen(page, 'No connection; this needs the network.');
  expect(
    await page.getByText('Harbour Deli').filter({visible: true}).count(),
  ).toBe(0);

  await groupBy(page, 'Customer');
  await seen(page, /^Cached at /);
  await seen(page, 'Harbour Deli');
  await seen(page, '1,250.55');

  await page.context().setOffline(false);
  await page
    .getByText(/^Cached at /)
    .first()
    .waitFor({state: 'detached'});
});
