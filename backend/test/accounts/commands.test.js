import {refusal, runCommand} from '../support/commands.js';
import {signedIn} from '../support/users.js';
import {NEW_PASSWORD, PASSWORD, openOffice, secretOf} from './support.js';

let office;
beforeAll(async () => {
  office = await openOffice();
});
afterAll(() => office.close());

// All of these run beside the office's server.
const user = (words, {input, env} = {}) =>
  runCommand({...office.env, ...env}, ['user', ...words.split(' ')], {input});

const setPassword = ({stdout}) =>
  office.post('/auth/set-password', {
    secret: secretOf(stdout.match(/https:\S+/)[0]),
    password: NEW_PASSWORD,
  });

test('user add takes a password from standard input, and says what the account sees', async () => {
  const result = await user(
    'add --email Rep@example.com --name Sample --role rep --rep 007 --areas North,South --password-stdin',
    {input: `${PASSWORD}\n`},
  );
  expect(result).toEqual({
    status: 0,
    stdout:
      'Issued rep@example.com (Sales rep). Sees the sales and goals of 007, but no cost or profit.\n',
    stderr: '',
  });
  const {body} = await office.logIn('rep@example.com').expect(200);
  expect(body.user).toMatchObject({repCode: '007', areas: ['North', 'South']});
});

test('user add without a password prints the link, also with no mail service', async () => {
  const result = await user(
    'add --email boss@example.com --name Sample --role manager --manages R1,R2',
    {
      env: {SMTP_URL: '', MAIL_FROM: ''},
    },
  );
  expect(result.stdout).toContain('of R1 and R2');
  expect(result.stdout).toContain('Nothing was e-mailed');
  await setPassword(result).expect(200);
  await office.logIn('boss@example.com', NEW_PASSWORD).expect(200);
});

test('user unlock and user invite bring back an administrator who is locked out', async () => {
  const {email} = await office.issue('admin');
  for (let tries = 0; tries < 5; tries += 1) {
    await office.logIn(email, 'a wrong guess');
  }
  await setPassword(await user(`invite ${email}`)).expect(200);
  await office.logIn(email, NEW_PASSWORD).expect(423);
  expect((await user(`unlock ${email.toUpperCase()}`)).status).toBe(0);
  await office.logIn(email, NEW_PASSWORD).expect(200);
});

test.each([
  ['add --email a@example.com --name A --role rep', 'needs a rep code'],
  [
    'add --email a@example.com --name A --role analyst --rep R1',
    'Only a sales rep',
  ],
  [
    'add --email a@example.com --name A --role boss',
    'rep, manager, analyst, admin',
  ],
  [
    'add --email a@example.com --name A --role admin --password-stdin',
    'Enter the password',
  ],
  ['unlock nobody@example.com', 'There is no account nobody@example.com'],
])('user %s fails plainly', async (words, reason) => {
  expect(await user(words)).toEqual(refusal(reason));
});

test('user add refuses an address that is in use', async () => {
  const {email} = (await signedIn(office, {role: 'analyst'})).user;
  expect(await user(`add --email ${email} --name A --role admin`)).toEqual(
    refusal('already has an account'),
  );
});
