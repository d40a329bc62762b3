import {Page} from '../../components';
import {ROUTES} from '../../constants/routes';

export const REPORT_SCREENS = [
  {
    name: ROUTES.reports,
    component: () => <Page title="Reports" />,
    path: '',
    tab: {title: 'Reports', icon: 'chart-box'},
  },
  {
    name: ROUTES.compare,
    component: () => <Page title="Compare" />,
    path: 'compare',
    tab: {title: 'Compare', icon: 'swap-vertical-circle'},
  },
];
