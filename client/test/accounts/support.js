import {act, fireEvent, screen} from '@testing-library/react-native';

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function press(name, role = 'button') {
  const target = await screen.findByRole(role, {name});
  // Not returned: a handler that asks a question waits for the next press.
  await act(async () => {
    fireEvent.press(target);
  });
}

export const refusing = (status, error, message, field) => () => ({
  status,
  body: {error, message, field},
});

export const bodiesOf = (requests, call) =>
  requests
    .filter(({method, path}) => `${method} ${path}` === call)
    .map(({body}) => body);
