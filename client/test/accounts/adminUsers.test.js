import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Share} from 'react-native';
import {ROUTES} from '../../src/constants/routes';
import {SAMPLE_USERS} from '../../src/services/api/standIn/index.js';
import {renderApp} from '../support';
import {bodiesOf, press, refusing, type} from './support';

const SEARCH = 'Search name, e-mail, role or rep';
const CREATE = 'POST /admin/users';

const open = (route, options) => renderApp({role: 'admin', route, ...options});

const namesShown = () =>
  screen
    .queryAllByText(/^Sample (rep|manager|analyst|admin)$/)
    .map(text => text.props.children);

test('only an administrator opens the list', async () => {
  const {requests} = await open(ROUTES.adminUsers, {role: 'manager'});
  await screen.findByText("You don't have access to this data.");
  expect(bodiesOf(requests, 'GET /admin/users')).toEqual([]);
});

test('accounts are found by any words of theirs, and by state', async () => {
  const users = Object.values(SAMPLE_USERS).map(user => ({
    ...user,
    active: user.role !== 'analyst',
  }));
  await open(ROUTES.adminUsers, {data: {users}});
  await press('Disabled (1)', 'radio');
  expect(namesShown()).toEqual(['Sample analyst']);
  await type(SEARCH, 'r1');
  await press('Show all accounts');
  expect(namesShown()).toHaveLength(4);
  await type(SEARCH, 'R1  MANAGER');
  expect(namesShown()).toEqual(['Sample manager']);
});

test('a rep with no manager is assigned one, who keeps their other reps', async () => {
  const manager = {
    ...SAMPLE_USERS.manager,
    areas: [],
    active: true,
    state: 'active',
  };
  const uncoveredReps = [
    {
      repCode: 'R2',
      name: 'Sample Rep 2',
      hasAccount: true,
      hasManager: false,
      lastInvoiceDate: '2026-03-02',
    },
  ];
  const {requests} = await open(ROUTES.adminUsers, {
    answers: {
      'GET /admin/users': () => ({
        status: 200,
        body: {users: [manager], uncoveredReps},
      }),
    },
  });
  await press('Review');
  expect(screen.queryByText('Issue account')).toBeNull();
  await press('Assign manager for Sample Rep 2');
  // The list behind the sheet has the second one.
  fireEvent.press(screen.getAllByText('Sample manager')[0]);
  await screen.findByText('Sample manager now manages Sample Rep 2');
  expect(bodiesOf(requests, 'PATCH /admin/users/2')).toEqual([
    {managedRepCodes: ['R1', 'R2']},
  ]);
});

test('a new account is checked, refused beside its field, and then gives a link to pass on', async () => {
  const {answers, requests} = await open(ROUTES.newUser, {
    answers: {
      [CREATE]: refusing(
        409,
        'email_in_use',
        'That address has an account.',
        'email',
      ),
    },
  });
  await press('Issue and invite');
  await screen.findByText('A sales rep needs a rep code.');
  await type('Name', 'Sample New');
  await type('E-mail', 'rep@example.com');
  await type('Rep code', 'R99');
  await screen.findByText('No imported invoice has this code yet.');
  await press('Analyst', 'radio');
  await press('Issue and invite');
  await screen.findByText('That address has an account.');
  expect(bodiesOf(requests, CREATE)).toMatchObject([
    {role: 'analyst', repCode: null},
  ]);

  const invitation = {
    link: 'https://sales.example.com/app/set-password#secret',
    expiresAt: '2026-04-18T12:00:00Z',
    mailProblem: 'no mail service is set up',
  };
  answers[CREATE] = ({body}) => ({status: 201, body: {...body, invitation}});
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await type('E-mail', 'new@example.com');
  await press('Issue and invite');
  await screen.findByText(/^Not e-mailed, as no mail service is set up/);
  await press('Share or copy link');
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({message: invitation.link}),
  );
});

test('an edit survives a failed save and a disabling, and sends only what changed', async () => {
  const {standIn, requests} = await open(ROUTES.adminUser, {params: {id: '1'}});
  await type('Name', 'Sample Renamed');
  standIn.setMode('unreachable');
  await press('Save changes');
  await screen.findByText(/Can't reach the server/);
  standIn.setMode('normal');
  await press('Disable account');
  await press('Disable');
  await screen.findByText('Enable account');
  await press('Save changes');
  await screen.findByRole('heading', {name: 'Admin users'});
  expect(bodiesOf(requests, 'PATCH /admin/users/1')).toEqual([
    {name: 'Sample Renamed'},
    {active: false},
    {name: 'Sample Renamed'},
  ]);
});

test('leaving an edited account asks first', async () => {
  await open(ROUTES.adminUser, {params: {id: '2'}});
  await press(/^Remove /);
  await screen.findByText('Sees nothing until a rep is assigned.');
  await press('Back');
  await screen.findByText('Discard your changes?');
});
