import {fireEvent, screen} from '@testing-library/react-native';

export const MARCH = {from: '2026-03-01', to: '2026-03-31'};

export const button = name => screen.findByRole('button', {name});

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
}

export const lastQuery = (requests, path) =>
  requests.findLast(request => request.path === path).query;

// The names of a table's rows, in order.
export const rowNames = () =>
  screen
    .getAllByRole('button', {name: /^Explore /})
    .map(menu => menu.props.accessibilityLabel.replace('Explore ', ''));

export const sale = (id, date, netAmount, fields) => ({
  id,
  number: String(id),
  type: 'sale',
  date,
  customerId: 'C1',
  repCode: 'R1',
  lines: [{sku: 'TEA', qty: 1, netAmount, promoAmount: 0, isReturn: false}],
  ...fields,
});
