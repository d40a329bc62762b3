import {readSheet} from '../../backend/test/exports/support.js';
import {field, press, seen} from '../support/accounts.js';
import {openAppWithReport} from '../support/exports.js';

let app;
beforeAll(async () => {
  app = await openAppWithReport();
});
afterAll(() => app.close());

async function mailSpreadsheet(page, recipient) {
  await press(page, 'Export');
  await page.getByRole('radio', {name: 'Spreadsheet'}).click();
  await press(page, 'E-mail');
  await field(page, 'Recipients').fill(recipient);
  const answer = page.waitForResponse('**/exports');
  await press(page, 'Send');
  return (await answer).json();
}

test('Export and e-mail', async () => {
  const {page, http} = await app.openReport();
  const statusOf = async ({id}) =>
    (await http.get(`/exports/${id}`)).body.status;

  const first = await mailSpreadsheet(page, 'first@example.com');
  expect(first.status).toBe('pending');
  await seen(page, 'Sent to first@example.com.');
  expect(await statusOf(first)).toBe('sent');
  const {attachments} = await app.mail.nextMailTo('first@example.com');
  const {rows} = await readSheet(attachments[0].content);
  expect(rows[0]).toEqual(['Harbour Deli', '007', 1000, 800, 200, 0.25]);
  await press(page, 'Done');

  await app.mail.stop();
  const second = await mailSpreadsheet(page, 'second@example.com');
  await seen(page, 'The mail service could not be reached.');
  expect(await statusOf(second)).toBe('failed');
  await app.mail.start();
  await press(page, 'Retry');
  await seen(page, 'Sent to second@example.com.');
  expect(await statusOf(second)).toBe('sent');
  expect(app.mail.mails).toHaveLength(2);
});
