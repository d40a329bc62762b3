import {Page} from '../../components';
import {ROUTES} from '../../constants/routes';

export const EXPORT_SCREENS = [
  {
    name: ROUTES.saved,
    component: () => <Page title="Saved" />,
    path: 'saved',
    tab: {title: 'Saved', icon: 'bookmark'},
  },
  {
    name: ROUTES.settings,
    component: () => <Page title="Settings" />,
    path: 'settings',
    tab: {title: 'Settings', icon: 'cog'},
  },
];
