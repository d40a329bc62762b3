import {importLines} from '../backend/test/support/invoices.js';
import {signedIn} from '../backend/test/support/users.js';
import {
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
import {DESKTOP} from './support/app.js';
import {expectAccessible} from './support/browser.js';

let app;
let admin;
beforeAll(async () => {
  app = await openAppWithMail();
  await importLines(
    app,
    [1, 2].map(n => ({
      rep_code: `R${n}`,
      rep_name: `Sample Rep ${n}`,
      customer_id: `Sample Customer ${n}`,
      area_code: 'North',
    })),
  );
  admin = await signedIn(app, {role: 'admin'});
});
afterAll(() => app.close());

const openAsAdmin = (path, device) =>
  app.openPage({path, token: admin.token, ...device});

const stored = async email =>
  (await admin.http.get('/admin/users')).body.users.find(
    user => user.email === email,
  );

test('invite, set password, sign in', async () => {
  const email = 'invited@example.com';
  const page = await openAsAdmin('/users', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await press(page, 'Review');
  await seen(page, 'R2 · last invoice');
  await expectAccessible(page);
  await press(page, 'Issue account for Sample Rep 1');
  await field(page, 'E-mail').fill(email);
  await seen(
    page,
    'Sees the sales and goals of Sample Rep 1, but no cost or profit.',
  );
  await expectAccessible(page);
  await press(page, 'Issue and invite');
  await seen(page, `E-mailed to ${email}.`);
  await expectAccessible(page);

  const link = await app.mail.nextLinkTo(email);
  await press(page, 'Copy link');
  await seen(page, 'Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(link);
  await press(page, 'Done');
  await page.getByRole('radio', {name: 'Invited (1)'}).waitFor();
  await expectAccessible(page);

  const invitee = await app.openPage();
  await invitee.goto(link);
  await heading(invitee, 'Welcome, Sample Rep 1').waitFor();
  await choosePassword(invitee, PASSWORD, 'Set password');
  await press(invitee, 'Sign in');
  await submitPassword(invitee, email);
  await reachesHome(invitee);
  await seen(invitee, 'Sample Customer 1');
  expect(await stored(email)).toMatchObject({state: 'active', repCode: 'R1'});
});

test('a rep is made a manager of picked reps and areas, and is signed out by it', async () => {
  const rep = await app.signInAs({
    role: 'rep',
    repCode: 'R2',
    name: 'Sample Climber',
  });
  await reachesHome(rep.page);
  const page = await openAsAdmin(`/users/${rep.user.id}`, {viewport: DESKTOP});
  await page.getByRole('radio', {name: 'Sales manager'}).click();
  await seen(page, 'Sees nothing until a rep is assigned.');
  for (const [picker, option] of [
    ['Choose reps', 'Sample Rep 1'],
    ['Choose areas', 'North'],
  ]) {
    await press(page, picker);
    await page.getByRole('checkbox', {name: option}).click();
    await press(page, 'Done');
  }
  await expectAccessible(page);
  await press(page, 'Save changes');
  await heading(page, 'Admin users').waitFor();
  await seen(
    page,
    'Sees the sales, profit and goals of Sample Rep 1, and sets those goals.',
  );
  expect(await stored(rep.user.email)).toMatchObject({
    role: 'manager',
    repCode: null,
    managedRepCodes: ['R1'],
    areas: ['North'],
  });

  await rep.page.reload();
  await seen(rep.page, 'Sign in again.');
});

test('a locked account is unlocked, and the audit log tells both', async () => {
  const {id, email} = await app.issue({
    email: 'locked@example.com',
    role: 'rep',
    repCode: 'R2',
  });
  for (let tries = 0; tries < 5; tries += 1) {
    await app
      .http()
      .post('/auth/login')
      .send({email, password: 'a wrong guess'});
  }
  const locked = await app.openPage();
  await submitPassword(locked, email);
  await seen(locked, 'Account locked after 5 failed tries.');

  const page = await openAsAdmin(`/users/${id}`);
  await seen(page, 'Locked by failed sign-ins until');
  await expectAccessible(page);
  await press(page, 'Unlock');
  await seen(page, 'Account unlocked');
  await press(page, 'Activity');
  await seen(page, `by ${admin.user.name}`);
  expect(await page.getByText('Sign-in failed').count()).toBe(5);
  await expectAccessible(page);

  await press(locked, 'Sign in');
  await reachesHome(locked);
});

test('the last administrator keeps the role, and may give it up once there is another', async () => {
  const page = await openAsAdmin(`/users/${admin.user.id}`);
  const stepDown = async () => {
    await press(page, 'Save changes');
    await press(page, 'Change my role');
  };
  await page.getByRole('radio', {name: 'Analyst'}).click();
  await stepDown();
  await seen(page, 'The last active administrator cannot');

  await signedIn(app, {role: 'admin'});
  await stepDown();
  await heading(page, 'Settings').waitFor();
  await admin.http.get('/admin/users').expect(403);
});
