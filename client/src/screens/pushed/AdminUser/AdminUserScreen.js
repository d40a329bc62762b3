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

  const {name, email, role, repCode, managedRepCodes, areas} = account;
  const values = {name, email, role, repCode, managedRepCodes, areas};

  // Only what was edited is sent, so another administrator's change survives.
  async function save(fields) {
    const changes = Object.fromEntries(
      Object.entries(fields).filter(
        ([field, value]) =>
          field in values &&
          JSON.stringify(value) !== JSON.stringify(values[field]),
      ),
    );
    const isOwnRole = account.id === user.id && changes.role;
    if (isOwnRole && !(await confirm(USER.confirmOwnRole))) {
      return false;
    }
    return change(account.id, changes);
  }

  return (
    <AccountForm
      key={account.id}
      title={USER.title}
      saveTitle={USER.save}
      account={account}
      values={values}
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
