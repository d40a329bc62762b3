import {
  NEW_PASSWORD,
  PASSWORD,
  choosePassword,
  field,
  heading,
  openAppWithMail,
  press,
  reachesHome,
  seen,
  submitPassword,
} from './support/accounts.js';
import {expectAccessible} from './support/browser.js';

let app;
beforeAll(async () => {
  app = await openAppWithMail();
});
afterAll(() => app.close());

const issueRep = email => app.issue({email, role: 'rep', repCode: 'R1'});

test('staff can paste their code, and arrive at the address that they opened', async () => {
  const {email} = await app.issue({email: 'staff@example.com', role: 'admin'});
  const page = await app.openPage({
    path: '/users',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const refusedByPolicy = [];
  page.on('console', message => {
    if (message.text().includes('Content Security Policy')) {
      refusedByPolicy.push(message.text());
    }
  });
  await page.reload();
  await submitPassword(page, email, 'not the password');
  await seen(page, 'Wrong e-mail or password');
  await expectAccessible(page);
  await submitPassword(page, email);
  await heading(page, 'Enter your code').waitFor();
  await page.keyboard.type('12');
  await expectAccessible(page);

  const code = await app.mail.nextCodeTo(email);
  await page.evaluate(
    text => navigator.clipboard.writeText(text),
    ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
  );
  await page.keyboard.press('ControlOrMeta+V');
  await heading(page, 'Admin users').waitFor();
  expect(refusedByPolicy).toEqual([]);
});

test('offline, sign-in is blocked before any call', async () => {
  const {email} = await issueRep('offline@example.com');
  const page = await app.openPage();
  await field(page, 'E-mail').waitFor();
  const calls = [];
  page.on(
    'request',
    request => request.method() === 'POST' && calls.push(request.url()),
  );
  await page.context().setOffline(true);
  await submitPassword(page, email);
  await seen(page, 'No connection; sign-in needs the network.');
  expect(calls).toEqual([]);

  await page.context().setOffline(false);
  await field(page, 'Password').press('Enter');
  await reachesHome(page);
});

test('a forgotten password is replaced through a mailed link, which works once', async () => {
  const {email} = await issueRep('forgetful@example.com');
  const page = await app.openPage();
  await field(page, 'E-mail').fill(email);
  await press(page, 'Forgot password?');
  await heading(page, 'Forgot your password?').waitFor();
  await expectAccessible(page);
  await press(page, 'Send link');
  await heading(page, 'Check your e-mail').waitFor();

  const link = await app.mail.nextLinkTo(email);
  await page.goto(link);
  await choosePassword(page, 'passwordpassword', 'Set password');
  await seen(page, 'too common');
  await expectAccessible(page);
  await choosePassword(page, NEW_PASSWORD, 'Set password');
  await press(page, 'Sign in');
  await submitPassword(page, email, NEW_PASSWORD);
  await reachesHome(page);
  expect(page.url()).not.toContain('#');

  await page.goto(link);
  await heading(page, 'This link no longer works').waitFor();
  await expectAccessible(page);
  await press(page, 'Close');
  await reachesHome(page);
});

test('a newer link replaces a dead one in the same tab', async () => {
  const {invitation} = await app.issue({
    email: 'twice@example.com',
    role: 'analyst',
    password: undefined,
  });
  const page = await app.openPage({path: '/set-password#dead'});
  await heading(page, 'This link no longer works').waitFor();
  await page.goto(invitation.link);
  await heading(page, 'Welcome, Sample Person').waitFor();
  expect(await field(page, 'E-mail').inputValue()).toBe('twice@example.com');
});

test('a password is changed from Settings', async () => {
  const {email} = await issueRep('changing@example.com');
  const page = await app.openPage({path: '/settings'});
  await submitPassword(page, email);
  await page.getByRole('button', {name: 'Change password'}).click();
  await field(page, 'Current password').fill('not the password');
  await choosePassword(page, NEW_PASSWORD, 'Change password');
  await seen(page, 'That is not your current password.');
  await expectAccessible(page);
  await field(page, 'Current password').fill(PASSWORD);
  await press(page, 'Change password');
  await seen(page, 'Password changed');

  await press(page, 'Sign out');
  await submitPassword(page, email, NEW_PASSWORD);
  await reachesHome(page);
});

test("a link opened over someone else's sign-in ends at the sign-in screen", async () => {
  const {email, invitation} = await app.issue({
    email: 'desk@example.com',
    role: 'rep',
    repCode: 'R1',
    password: undefined,
  });
  const {page} = await app.signInAs({role: 'admin'});
  await reachesHome(page);
  await page.goto(invitation.link);
  await choosePassword(page, PASSWORD, 'Set password');
  await press(page, 'Sign in');
  await heading(page, 'Sales Reporting').waitFor();
  await submitPassword(page, email);
  await reachesHome(page);
});
