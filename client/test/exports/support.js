import NetInfo from '@react-native-community/netinfo';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {ROUTES} from '../../src/constants/routes';
import {renderApp} from '../support';

export const MARCH_VIEW = {
  metric: 'netSales',
  groupings: ['customer'],
  periodSpec: {from: '2026-03-01', to: '2026-03-31'},
  filters: {},
};

export const AT_REPORT = {route: ROUTES.report, params: MARCH_VIEW};

export async function openReport(options) {
  const app = await renderApp({...AT_REPORT, ...options});
  await screen.findByText('Harbour Deli');
  return app;
}

export async function press(name) {
  const button = await screen.findByRole('button', {name});
  await act(async () => {
    fireEvent.press(button);
  });
}

export const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

export const setConnected = isConnected =>
  act(async () => NetInfo.addEventListener.mock.lastCall[0]({isConnected}));

export const sentTo = (requests, call) =>
  requests.filter(({method, path}) => `${method} ${path}` === call);
