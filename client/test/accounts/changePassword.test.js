import {screen} from '@testing-library/react-native';
import {ROUTES} from '../../src/constants/routes';
import {renderApp} from '../support';
import {bodiesOf, press, type} from './support';

const CHANGE = 'POST /auth/change-password';

async function submit(password, repeated) {
  await type('Current password', 'the old one');
  await type('New password', password);
  await type('Repeat new password', repeated);
  await press('Change password');
}

test("a new password must be long enough for the user's role, and typed twice", async () => {
  const {requests} = await renderApp({
    role: 'rep',
    route: ROUTES.changePassword,
    answers: {[CHANGE]: () => ({status: 200, body: {}})},
  });
  await submit('amber kettle', 'amber kettle!');
  await screen.findByText('The password needs at least 15 characters.');
  expect(screen.getByText('The two passwords differ.')).toBeTruthy();

  await submit(' amber kettle river ', ' amber kettle river ');
  await screen.findByText('Password changed');
  expect(bodiesOf(requests, CHANGE)).toEqual([
    {currentPassword: 'the old one', password: ' amber kettle river '},
  ]);
});
