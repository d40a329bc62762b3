import {Page} from '../../components';
import {ROUTES} from '../../constants/routes';

export const TEAM_SCREENS = [
  {
    name: ROUTES.team,
    component: () => <Page title="Team" />,
    path: 'team',
    tab: {title: 'Team', icon: 'account-group'},
    ability: 'viewTeam',
  },
];
