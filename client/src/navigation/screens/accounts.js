import {Page} from '../../components';
import {ROUTES} from '../../constants/routes';

export const ACCOUNT_SCREENS = [
  {
    name: ROUTES.signIn,
    component: () => <Page title="Sign in" />,
    path: 'sign-in',
    access: 'signedOut',
  },
];
