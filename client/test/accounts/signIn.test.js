import {onlineManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import EncryptedStorage from 'react-native-encrypted-storage';
import {
  SAMPLE_CODE,
  SAMPLE_PASSWORD,
  SAMPLE_USERS,
  tokenOf,
} from '../../src/services/api/standIn/index.js';
import {renderApp} from '../support';
import {bodiesOf, press, refusing, type} from './support';

const home = () => screen.findByRole('heading', {name: 'Reports'});

async function submitPassword(role, password = SAMPLE_PASSWORD) {
  await type('E-mail', ` ${role}@Example.com`);
  await type('Password', password);
  await press('Sign in');
}

async function openCodeStep(answers) {
  const app = await renderApp({role: null, answers});
  await submitPassword('analyst');
  await screen.findByLabelText('One-time code');
  return app;
}

// The screen reads the clock, so time can pass without its timers.
function letPass(seconds) {
  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + seconds * 1000);
}

afterEach(() => Date.now.mockRestore?.());

test('a rep goes straight home, and the token goes to encrypted storage', async () => {
  await renderApp({role: null});
  await submitPassword('rep');
  await home();
  expect(EncryptedStorage.setItem).toHaveBeenLastCalledWith(
    expect.any(String),
    tokenOf(SAMPLE_USERS.rep),
  );
});

test('an empty form says what is missing, and calls nothing', async () => {
  const {requests} = await renderApp({role: null});
  await press('Sign in');
  await screen.findByText('Enter the e-mail address.');
  expect(screen.getByText('Enter the password.')).toBeTruthy();
  expect(requests).toEqual([]);
});

test('a wrong password, a silent server and no network each say so', async () => {
  const {standIn, requests} = await renderApp({role: null});
  await submitPassword('rep', 'not the password');
  await screen.findByText('Wrong e-mail or password');
  standIn.setMode('unreachable');
  await submitPassword('rep');
  await screen.findByText(/Can't reach the server/);
  act(() => onlineManager.setOnline(false));
  await submitPassword('rep');
  await screen.findByText('No connection; sign-in needs the network.');
  act(() => onlineManager.setOnline(true));
  expect(bodiesOf(requests, 'POST /auth/login')).toHaveLength(2);
});

test('a code that cannot be mailed leaves the user at the password, with the reason', async () => {
  const message = 'Your code could not be e-mailed.';
  await renderApp({
    role: null,
    answers: {'POST /auth/login': refusing(503, 'mail_failed', message)},
  });
  await submitPassword('analyst');
  await screen.findByText(message);
  expect(screen.queryByLabelText('One-time code')).toBeNull();
});

test('a wrong code empties the boxes, and a whole one is sent by itself', async () => {
  const {requests} = await openCodeStep();
  await type('One-time code', '999999');
  await screen.findByText('Wrong code');
  expect(screen.getByLabelText('One-time code')).toHaveDisplayValue('');
  await type('One-time code', '12345');
  await type('One-time code', SAMPLE_CODE);
  await home();
  expect(bodiesOf(requests, 'POST /auth/code').map(({code}) => code)).toEqual([
    '999999',
    SAMPLE_CODE,
  ]);
});

test('a code that got no answer is kept for Verify', async () => {
  const {standIn} = await openCodeStep();
  standIn.setMode('unreachable');
  await type('One-time code', SAMPLE_CODE);
  await screen.findByText(/Can't reach the server/);
  standIn.setMode('normal');
  await press('Verify');
  await home();
});

test('resending waits 30 seconds, and starts the five minutes again', async () => {
  const {requests} = await openCodeStep();
  expect(screen.getByText(/^Resend code in \d+ s$/)).toBeTruthy();
  expect(screen.queryByRole('button', {name: 'Resend code'})).toBeNull();
  letPass(5 * 60);
  await screen.findByText('Code expired. Send a new one.');
  await press('Resend code');
  await screen.findByText(/^Expires in (5:00|4:\d\d)$/);
  expect(screen.getByText(/A new code is on its way/)).toBeTruthy();
  expect(bodiesOf(requests, 'POST /auth/resend')).toHaveLength(1);
});

test.each([
  [refusing(423, 'account_locked', 'Account locked.'), 'Account locked.'],
  [
    refusing(410, 'challenge_expired', 'Code expired'),
    'Code expired. Sign in again.',
  ],
])(
  'a sign-in that cannot go on returns to the password (%#)',
  async (answer, notice) => {
    await openCodeStep({'POST /auth/code': answer});
    await type('One-time code', SAMPLE_CODE);
    await screen.findByText(notice);
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'analyst@example.com',
    );
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  },
);

test('with no mail service, a forgotten password is sent to the administrator', async () => {
  const message = 'Ask your administrator for a link.';
  await renderApp({
    role: null,
    answers: {'POST /auth/forgot': refusing(503, 'mail_failed', message)},
  });
  await type('E-mail', 'rep@example.com');
  await press('Forgot password?');
  await press('Send link');
  await screen.findByText(message);
});
