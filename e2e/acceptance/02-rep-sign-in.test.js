import {
  openAppWithMail,
  reachesHome,
  submitPassword,
} from '../support/accounts.js';

let app;
beforeAll(async () => {
  app = await openAppWithMail();
});
afterAll(() => app.close());

test('Rep sign-in', async () => {
  const {email} = await app.issue({
    email: 'rep@example.com',
    role: 'rep',
    repCode: 'R1',
  });
  const page = await app.openPage();
  await submitPassword(page, email);
  await reachesHome(page);
  expect(app.mail.mails).toEqual([]);

  await page.reload();
  await reachesHome(page);
});
