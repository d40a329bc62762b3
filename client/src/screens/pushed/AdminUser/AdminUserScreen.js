import {
  Page,
  QueryState,
  showToast,
  shownData,
  useConfirm,
} from '../../../components';
import {ROUTES} from '../../../constants/routes';
import {USER} from '../../../constants/strings/accounts';
import {useAccountActions, useAccounts} from '../../../hooks/useAccounts';
import {useSession} from '../../../hooks/useSession';
import {AccountForm} from './AccountForm';
import {StandingCard} from './StandingCard';

export function AdminUserScreen({navigation, route}) {
  const query = useAccounts();
  const {user} = useSession();
  const {change} = useAccountActions();
  const {confirm, dialog} = useConfirm();
  const account = shownData(query)?.users.find(
    ({id}) => String(id) === route.params.id,
  );
  if (!account) {
    return (
      <Page narrow title={USER.title}>
        <QueryState
          query={query}
          isEmpty={() => true}
          empty={{icon: 'account-search-outline', message: USER.gone}}
        />
      </Page>
    );
  }

  // Only what was edited is sent, so another administrator's change survives.
  async function save(fields, edited) {
    const isOwnRole = account.id === user.id && edited.includes('role');
    if (isOwnRole && !(await confirm(USER.confirmOwnRole))) {
      return false;
    }
    return change(
      account.id,
      Object.fromEntries(edited.map(field => [field, fields[field]])),
    );
  }

  const {name, email, role, repCode, managedRepCodes, areas} = account;
  return (
    <AccountForm
      key={account.id}
      title={USER.title}
      saveTitle={USER.save}
      account={account}
      values={{name, email, role, repCode, managedRepCodes, areas}}
      save={save}
      onSaved={saved => {
        showToast(USER.saved);
        const isDemoted = saved.id === user.id && saved.role !== user.role;
        navigation.popTo(isDemoted ? ROUTES.tabs : ROUTES.adminUsers);
      }}>
      <StandingCard account={account} />
      {dialog}
    </AccountForm>
  );
}
