import {act, screen, waitFor} from '@testing-library/react-native';
import {ROUTES} from '../../src/constants/routes';
import {MARCH_VIEW, openReport, sentTo, setConnected} from '../exports/support';

const MARCH_LINES = {metric: 'netSales', ...MARCH_VIEW.periodSpec};

async function reopenReport(navigation) {
  await act(async () => navigation.goBack());
  await act(async () => navigation.navigate(ROUTES.report, MARCH_VIEW));
}

test('a drill-down after an import renews the report behind it', async () => {
  const {standIn, answers, requests, navigation} = await openReport();
  const byCustomer = () =>
    sentTo(requests, 'GET /reports').filter(
      ({query}) => query.from === MARCH_LINES.from,
    );
  const before = byCustomer().length;
  answers['GET /me'] = async request => {
    const {status, body} = await standIn.request(request);
    const sync = {lastRefreshAt: '2030-01-01T00:00:00Z', source: 'new.csv'};
    return {status, body: {...body, sync}};
  };
  await act(async () => navigation.navigate(ROUTES.lines, MARCH_LINES));
  await waitFor(() => expect(byCustomer()).toHaveLength(before + 1));
});

test('a report reopened with no network shows its time', async () => {
  const {navigation} = await openReport();
  await setConnected(false);
  await reopenReport(navigation);
  expect(await screen.findByText(/^Cached at/)).toBeOnTheScreen();
  expect(screen.getByText('Harbour Deli')).toBeOnTheScreen();
  await setConnected(true);
});

test('a report reopened just after the server went away shows its time', async () => {
  const {standIn, navigation} = await openReport();
  standIn.setMode('unreachable');
  await reopenReport(navigation);
  expect(await screen.findByText(/^Cached at/)).toBeOnTheScreen();
  expect(screen.getByText('Harbour Deli')).toBeOnTheScreen();
});

test('a report that timed out is not asked for again until Retry', async () => {
  const {answers, requests, navigation} = await openReport();
  answers['GET /health'] = () => ({status: 200});
  answers['GET /reports'] = () => Promise.reject({timedOut: true});
  await reopenReport(navigation);
  await screen.findByRole('button', {name: 'Retry'});
  const asked = sentTo(requests, 'GET /reports').length;
  await waitFor(() => expect(sentTo(requests, 'GET /health')).toHaveLength(1));
  await act(async () => {});
  expect(sentTo(requests, 'GET /reports')).toHaveLength(asked);
});
