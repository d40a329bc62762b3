import {screen} from '@testing-library/react-native';
import {openReport, press, sentTo, setConnected, type} from './support';

const [A, B] = ['a@example.com', 'b@example.com'];

async function openForm(options) {
  const app = await openReport(options);
  await press('Export');
  await press('E-mail');
  return {...app, posts: () => sentTo(app.requests, 'POST /exports')};
}

async function send(recipients) {
  await type('Recipients', recipients);
  await press('Send');
}

const keyOf = ({headers}) => headers['Idempotency-Key'];

test('it mails each address once, and polls in the background', async () => {
  const {posts, requests} = await openForm();
  await type('Note (optional)', 'For Monday');
  await send(`${A}, A@example.com;\n${B}`);
  await screen.findByText(`Sent to ${A}, ${B}.`);
  expect(posts()[0].body).toMatchObject({
    format: 'xlsx',
    recipients: [A, B],
    note: 'For Monday',
  });
  expect(sentTo(requests, 'GET /exports/1')[0].headers).toMatchObject({
    'X-Background': '1',
  });
});

test('bad recipients are named before any call', async () => {
  const {posts} = await openForm();
  await send('');
  await screen.findByText('Enter at least one e-mail address.');
  await send(`${A} nobody`);
  await screen.findByText('nobody is not a valid e-mail address.');
  await send(Array.from({length: 11}, (_, index) => index + A).join());
  await screen.findByText('An e-mail can have up to 10 recipients.');
  expect(posts()).toEqual([]);
});

test('Retry sends the same call again', async () => {
  const {posts, standIn} = await openForm({data: {mailError: 'It is down.'}});
  await send(A);
  await screen.findByText('The export failed. It is down.');
  standIn.data.mailError = null;
  await press('Retry');
  await screen.findByText(`Sent to ${A}.`);
  expect(keyOf(posts()[0])).toEqual(expect.any(String));
  expect(posts()[1]).toEqual(posts()[0]);
});

test('a corrected address is mailed without those who have the file', async () => {
  const rejected = {status: 'failed', error: 'Rejected.', delivered: [A]};
  const {posts, answers} = await openForm({
    answers: {'POST /exports': () => ({status: 201, body: rejected})},
  });
  await send(`${A}, typo@example.com`);
  await screen.findByText(/Rejected/);
  delete answers['POST /exports'];
  await send(`${A}, ${B}`);
  await screen.findByText(`Sent to ${A}, ${B}.`);
  expect(posts()[1].body.recipients).toEqual([B]);
  expect(keyOf(posts()[1])).not.toBe(keyOf(posts()[0]));
});

test('a failure is still shown after the sheet is closed', async () => {
  const {standIn} = await openForm({data: {mailError: 'It is down.'}});
  standIn.setMode('slow');
  await send(A);
  await screen.findByText(/^Pending/);
  await press('Close');
  expect(
    await screen.findByText('The export failed. It is down.'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Recipients')).toBeNull();
});

test('offline, e-mail is blocked and the typed text stays', async () => {
  await openForm();
  await type('Recipients', A);
  await setConnected(false);
  expect(
    screen.getByText('No connection; export and e-mail need the network.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  await setConnected(true);
  await press('Close');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
