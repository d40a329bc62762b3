import {
  field,
  heading,
  openAppWithMail,
  press,
  reachesHome,
  seen,
  submitPassword,
} from '../support/accounts.js';

const email = 'analyst@example.com';

let app;
beforeAll(async () => {
  app = await openAppWithMail();
});
afterAll(() => app.close());

test('Staff one-time code', async () => {
  await app.issue({email, role: 'analyst'});
  const page = await app.openPage();
  await page.clock.install();
  await submitPassword(page, email);
  await heading(page, 'Enter your code').waitFor();

  const lapsed = await app.mail.nextCodeTo(email);
  app.clock.advance(5 * 60 * 1000);
  await field(page, 'One-time code').fill(lapsed);
  await seen(page, 'Code expired.');
  expect(await heading(page, 'Reports').count()).toBe(0);

  await page.clock.fastForward('00:30');
  await press(page, 'Resend code');
  await seen(page, 'A new code is on its way.');
  await page.keyboard.type(await app.mail.nextCodeTo(email));
  await reachesHome(page);
});
