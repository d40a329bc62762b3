import {Platform} from 'react-native';
import {getStateFromPath} from '@react-navigation/native';
import {periodText} from '../../../common/periods.js';
import {ROUTES} from '../constants/routes';
import {STACK_SCREENS, TABS} from './screens';

const period = {
  stringify: spec => spec && (spec.preset ?? periodText(spec)),
  parse(text) {
    const [from, to] = text.split('..');
    return to === undefined ? {preset: text} : {from, to};
  },
};

// Params that are not plain text, by name. Screens validate what comes back.
const CODECS = {
  periodSpec: period,
  a: period,
  b: period,
  groupings: {
    stringify: names => names?.join(','),
    parse: text => text.split(',').filter(Boolean),
  },
  filters: {
    stringify: filters =>
      Object.keys(filters ?? {}).length > 0
        ? JSON.stringify(filters)
        : undefined,
    parse(text) {
      try {
        return JSON.parse(text);
      } catch {
        return text;
      }
    },
  },
};

const codecsFor = direction =>
  Object.fromEntries(
    Object.entries(CODECS).map(([name, codec]) => [name, codec[direction]]),
  );

const pathsOf = screens =>
  Object.fromEntries(
    screens.map(({name, path}) => [
      name,
      {path, parse: codecsFor('parse'), stringify: codecsFor('stringify')},
    ]),
  );

// Back, and the sidebar, then lead to the tab that the screen belongs to.
function withItsTab(state) {
  const [tabs, opened] = state?.routes ?? [];
  const under = STACK_SCREENS.find(({name}) => name === opened?.name)?.under;
  return under
    ? {...state, routes: [{...tabs, state: {routes: [{name: under}]}}, opened]}
    : state;
}

export const linking = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath: (path, config) =>
    withItsTab(getStateFromPath(path, config)),
  config: {
    path: 'app',
    initialRouteName: ROUTES.tabs,
    screens: {
      [ROUTES.tabs]: {screens: pathsOf(TABS)},
      ...pathsOf(STACK_SCREENS),
    },
  },
};
