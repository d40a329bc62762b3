import {StyleSheet} from 'react-native';
import {ROLES} from '../../../../common/roles.js';
import {USERS} from '../../constants/strings/accounts';
import {useFormat} from '../../hooks/useFormat';
import {useLayout} from '../../hooks/useLayout';
import {Badge} from '../Badge/Badge';
import {ListRow} from '../ListRow/ListRow';
import {Row, Stack} from '../Stack/Stack';
import {Text} from '../Text/Text';

const ROLE_MARKS = {
  rep: {icon: 'briefcase-outline', accent: 'blue'},
  manager: {icon: 'account-group-outline', accent: 'purple'},
  analyst: {icon: 'chart-line', accent: 'teal'},
  admin: {icon: 'shield-account-outline', accent: 'orange'},
};

const STATE_MARKS = {
  active: {tone: 'positive', icon: 'check'},
  invited: {tone: 'info', icon: 'email-outline'},
  locked: {tone: 'warning', icon: 'lock-outline'},
  disabled: {tone: 'neutral', icon: 'cancel'},
};

// Who an account is and how it stands. `scope` says what it can see.
export function AccountRow({account, scope, ...props}) {
  const {name, email, role, active, state, lastSignInAt} = account;
  const format = useFormat();
  const {isWide} = useLayout();
  const Standing = isWide ? Stack : Row;
  const standing = (
    <Standing
      gap={isWide ? 'xs' : 'sm'}
      style={isWide ? styles.beside : styles.below}>
      <Badge title={USERS.states[state]} {...STATE_MARKS[state]} />
      <Text variant="caption" color="muted">
        {lastSignInAt
          ? USERS.lastSignIn(format.dateTime(lastSignInAt))
          : USERS.neverSignedIn}
      </Text>
    </Standing>
  );
  return (
    <ListRow
      {...ROLE_MARKS[role]}
      {...(!active && {accent: 'grey'})}
      title={name}
      subtitle={`${ROLES[role].label} · ${email}`}
      trailing={isWide && standing}
      {...props}>
      {scope && active && <Text variant="caption">{scope}</Text>}
      {!isWide && standing}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  beside: {alignItems: 'flex-end'},
  below: {flexWrap: 'wrap', rowGap: 2, marginTop: 4},
});
