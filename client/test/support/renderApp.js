import {createNavigationContainerRef} from '@react-navigation/native';
import {act, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {App} from '../../src/App';
import {ROUTES} from '../../src/constants/routes';
import {TABS} from '../../src/navigation/screens';
import {setTransport} from '../../src/services/api';
import {
  SAMPLE_USERS,
  createStandIn,
  tokenOf,
} from '../../src/services/api/standIn/index.js';
import {cacheStorage} from '../../src/services/storage/cacheStorage';
import {tokenStorage} from '../../src/services/storage/tokenStorage';

function stateOpening(name, params) {
  const route = {name, params};
  return TABS.some(tab => tab.name === name)
    ? {routes: [{name: ROUTES.tabs, state: {routes: [route]}}]}
    : {routes: [{name: ROUTES.tabs}, route]};
}

// Renders the whole app on the stand-in, signed in as `role` (null for signed
// out). `answers` maps "GET /path" to `request => ({status, body})`, for calls
// that the stand-in lacks or that should fail; it may be changed later.
// `restart` keeps what the last app left on the device, its sign-in included.
export async function renderApp({
  role = 'analyst',
  route,
  params,
  data,
  standIn = createStandIn(data),
  answers = {},
  width = 390,
  fontScale = 1,
  restart = false,
} = {}) {
  const requests = [];
  setTransport({
    async request(request) {
      requests.push(request);
      const answer = answers[`${request.method} ${request.path}`];
      return answer ? answer(request) : standIn.request(request);
    },
  });
  Dimensions.set({window: {width, height: 844, scale: 2, fontScale}});
  if (!restart) {
    await Promise.all((await cacheStorage.keys()).map(cacheStorage.remove));
    await (role
      ? tokenStorage.write(tokenOf(SAMPLE_USERS[role]))
      : tokenStorage.clear());
  }

  const navigation = createNavigationContainerRef();
  render(
    <App
      navigation={{
        ref: navigation,
        initialState: route && stateOpening(route, params),
      }}
    />,
  );
  await screen.findAllByRole('heading');
  await act(async () => {});
  return {standIn, answers, requests, navigation};
}
