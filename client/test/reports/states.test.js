import {onlineManager} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {ROUTES} from '../../src/constants/routes';
import {createStandIn} from '../../src/services/api/standIn/index.js';
import {renderApp} from '../support';
import {MARCH, tap} from './helpers';

const NO_ACCESS = "You don't have access to this data.";

describe.each([
  [ROUTES.reports, '/reports', {}],
  [ROUTES.report, '/reports', {}],
  [ROUTES.compare, '/compare', {}],
  [ROUTES.lines, '/lines', MARCH],
  [ROUTES.invoice, '/invoices/5', {id: '5'}],
])('%s', (route, path, params) => {
  const figures = () => screen.findAllByText('Harbour Deli');

  test('shows that it is loading until the answer comes', async () => {
    const standIn = createStandIn();
    let release;
    const held = new Promise(resolve => (release = resolve));
    const answerLater = request => held.then(() => standIn.request(request));
    await renderApp({
      route,
      params,
      standIn,
      answers: {[`GET ${path}`]: answerLater},
    });
    expect(screen.getAllByLabelText('Loading').length).toBeGreaterThan(0);
    release();
    await figures();
  });

  test('offers a retry when the server cannot be reached', async () => {
    const unreachable = () => Promise.reject(new Error('Network Error'));
    const {answers} = await renderApp({
      route,
      params,
      answers: {[`GET ${path}`]: unreachable},
    });
    expect(await screen.findByRole('alert')).toBeVisible();
    delete answers[`GET ${path}`];
    await tap('Retry');
    await figures();
  });

  test('says so when access is refused', async () => {
    const standIn = createStandIn();
    standIn.setMode('refusing');
    await renderApp({route, params, standIn});
    expect(await screen.findByText(NO_ACCESS)).toBeVisible();
    expect(screen.queryByText('Retry')).toBeNull();
  });
});

test('figures that are refused at a refresh disappear', async () => {
  const {standIn} = await renderApp();
  await screen.findByText('Harbour Deli');
  standIn.setMode('refusing');
  await tap('Refresh');
  await screen.findByText(NO_ACCESS);
  expect(screen.queryByText('Harbour Deli')).toBeNull();
});

test('offline, a new report waits with a message, and loads once back online', async () => {
  await renderApp();
  await screen.findByText('Harbour Deli');
  act(() => onlineManager.setOnline(false));
  await tap('New report');
  expect(await screen.findByText(/^No connection/)).toBeVisible();
  act(() => onlineManager.setOnline(true));
  await screen.findByText('Total');
});

test.each([
  [{metric: 'revenue'}, /metric must be one of/],
  [{filters: {colour: ['red']}}, /filters\.colour is not allowed/],
  [
    {periodSpec: {from: '2026-03-02', to: '2026-03-01'}},
    /from must not be after to/,
  ],
])(
  'an address with %j names its fault and leads home',
  async (params, fault) => {
    await renderApp({route: ROUTES.report, params});
    expect(screen.getByText(fault)).toBeVisible();
    await tap('Open Reports');
    await screen.findByText('Top 5');
  },
);
