import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {StyleSheet} from 'react-native';
import {
  AccountRow,
  Banner,
  Button,
  Card,
  Row,
  Stack,
  showToast,
  useConfirm,
} from '../../../components';
import {ROUTES} from '../../../constants/routes';
import {USER} from '../../../constants/strings/accounts';
import {SPACE} from '../../../constants/theme';
import {useAccountActions} from '../../../hooks/useAccounts';
import {useFormat} from '../../../hooks/useFormat';
import {LinkSheet} from './LinkSheet';

function StateNotice({account: {state, lockedUntil, invitationExpiresAt}}) {
  const {dateTime} = useFormat();
  if (state === 'locked') {
    return (
      <Banner
        tone="warning"
        message={USER.lockedUntil(dateTime(lockedUntil))}
      />
    );
  }
  if (state !== 'invited') {
    return null;
  }
  return invitationExpiresAt ? (
    <Banner message={USER.invitedUntil(dateTime(invitationExpiresAt))} />
  ) : (
    <Banner tone="warning" message={USER.invitationLapsed} />
  );
}

// How the account stands, and what takes effect at once, without Save.
export function StandingCard({account}) {
  const {id, name, email, active, state, hasPassword} = account;
  const navigation = useNavigation();
  const {change, unlock, invite} = useAccountActions();
  const {confirm, dialog} = useConfirm();
  const [invited, setInvited] = useState(null);
  const running = useMutation({
    mutationFn: ({run}) => run(),
    onSuccess: (answer, {toast}) =>
      toast ? showToast(toast) : setInvited(answer),
  });

  const actions = [
    state === 'locked' && {
      title: USER.unlock,
      icon: 'lock-open-outline',
      variant: 'primary',
      run: () => unlock(id),
      toast: USER.unlocked,
    },
    active && {
      title: hasPassword ? USER.sendLink : USER.inviteAgain,
      icon: 'email-fast-outline',
      run: () => invite(id),
    },
    {
      title: active ? USER.disable : USER.enable,
      icon: active ? 'account-off-outline' : 'account-check-outline',
      variant: active ? 'danger' : 'primary',
      question: active && USER.confirmDisable(name),
      run: () => change(id, {active: !active}),
      toast: active ? USER.disabled : USER.enabled,
    },
  ].filter(Boolean);

  async function start(action) {
    if (!action.question || (await confirm(action.question))) {
      running.mutate(action);
    }
  }

  return (
    <Card flush>
      <AccountRow account={account} />
      <Stack style={styles.body}>
        <StateNotice account={account} />
        <Row wrap>
          <Button
            title={USER.activity}
            icon="history"
            variant="secondary"
            compact
            style={styles.button}
            onPress={() => navigation.navigate(ROUTES.auditLog, {q: email})}
          />
          {actions.map(action => (
            <Button
              key={action.title}
              title={action.title}
              icon={action.icon}
              variant={action.variant ?? 'secondary'}
              compact
              style={styles.button}
              loading={
                running.isPending && running.variables.title === action.title
              }
              onPress={() => start(action)}
            />
          ))}
        </Row>
        {running.error && (
          <Banner tone="negative" message={running.error.message} />
        )}
      </Stack>
      {invited && (
        <LinkSheet account={invited} onClose={() => setInvited(null)} />
      )}
      {dialog}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: {padding: SPACE.lg, paddingTop: 0},
  button: {flexGrow: 1, maxWidth: '100%'},
});
