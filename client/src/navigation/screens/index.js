import {can} from '../../../../common/roles.js';
import {ROUTES} from '../../constants/routes';
import {ACCOUNT_SCREENS} from './accounts';
import {EXPORT_SCREENS} from './exports';
import {IMPORT_SCREENS} from './importer';
import {REPORT_SCREENS} from './reports';
import {TEAM_SCREENS} from './team';

// A screen is {name, component, path}, and may have:
//   tab       {title, icon}, which makes it a tab
//   under     the tab beneath it when it is opened by address; else the first
//   ability   what the role must be able to do (common/roles.js)
//   access    'signedOut' or 'anyone'; otherwise it needs a sign-in
const SCREENS = [
  ...REPORT_SCREENS,
  ...TEAM_SCREENS,
  ...EXPORT_SCREENS,
  ...ACCOUNT_SCREENS,
  ...IMPORT_SCREENS,
];

const TAB_ORDER = [
  ROUTES.reports,
  ROUTES.compare,
  ROUTES.team,
  ROUTES.saved,
  ROUTES.settings,
];

export const TABS = TAB_ORDER.flatMap(name =>
  SCREENS.filter(screen => screen.name === name),
);

export const STACK_SCREENS = SCREENS.filter(screen => !screen.tab);

export const mayOpen = (user, {ability}) => !ability || can(user, ability);

export const tabsFor = user => TABS.filter(tab => mayOpen(user, tab));
