import {describeScope} from '../../../../../common/accountScope.js';
import {ROLES, can} from '../../../../../common/roles.js';
import {Button, Card, ListRow, Page, Text} from '../../../components';
import {ROUTES} from '../../../constants/routes';
import {SETTINGS_STRINGS as WORDS} from '../../../constants/strings/exports';
import {STRINGS} from '../../../constants/strings/shared';
import {useFormat} from '../../../hooks/useFormat';
import {useSession} from '../../../hooks/useSession';
import {Fact} from './Fact';

const OWN_LINKS = [
  {
    route: ROUTES.changePassword,
    title: WORDS.changePassword,
    icon: 'lock-reset',
    accent: 'indigo',
  },
];

const ADMIN_LINKS = [
  {
    route: ROUTES.adminUsers,
    title: WORDS.adminUsers,
    icon: 'account-cog',
    accent: 'purple',
  },
  {
    route: ROUTES.imports,
    title: WORDS.imports,
    icon: 'database-import',
    accent: 'teal',
  },
  {
    route: ROUTES.auditLog,
    title: WORDS.auditLog,
    icon: 'history',
    accent: 'orange',
  },
];

export function SettingsScreen({navigation}) {
  const {user, sync, signOut} = useSession();
  const format = useFormat();
  const links = [...OWN_LINKS, ...(can(user, 'administer') ? ADMIN_LINKS : [])];
  return (
    <Page title={WORDS.title} refreshable>
      <Card icon="account-circle-outline" title={WORDS.profile}>
        <Fact label={WORDS.name} value={user.name} />
        <Fact label={WORDS.email} value={user.email} />
        <Fact label={WORDS.role} value={ROLES[user.role].label} />
        <Fact label={WORDS.access} value={describeScope(user)} />
        <Fact label={WORDS.areas} value={user.areas.join(', ')} />
      </Card>
      <Card icon="database-outline" title={WORDS.data}>
        {sync ? (
          <>
            <Fact
              label={WORDS.lastRefresh}
              value={format.dateTime(sync.lastRefreshAt)}
            />
            <Fact label={WORDS.source} value={sync.source} />
          </>
        ) : (
          <Text color="muted">{WORDS.neverRefreshed}</Text>
        )}
      </Card>
      <Card flush>
        {links.map(({route, ...link}, index) => (
          <ListRow
            key={route}
            {...link}
            divider={index > 0}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Card>
      <Button
        title={STRINGS.signOut}
        icon="logout"
        variant="danger"
        onPress={signOut}
      />
    </Page>
  );
}
