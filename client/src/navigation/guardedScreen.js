import {NoAccess, Page} from '../components';
import {STRINGS} from '../constants/strings/shared';
import {mayOpen} from './screens';

const NoAccessScreen = () => (
  <Page title={STRINGS.noAccessTitle}>
    <NoAccess />
  </Page>
);

// An address can name a screen that the role has no way into.
export const componentFor = (user, screen) =>
  mayOpen(user, screen) ? screen.component : NoAccessScreen;
