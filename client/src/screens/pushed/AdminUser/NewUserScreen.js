import {useState} from 'react';
import {USER, USERS} from '../../../constants/strings/accounts';
import {ROUTES} from '../../../constants/routes';
import {useAccountActions} from '../../../hooks/useAccounts';
import {AccountForm} from './AccountForm';
import {LinkSheet} from './LinkSheet';

export function NewUserScreen({navigation, route}) {
  const {name = '', repCode = ''} = route.params ?? {};
  const {issue} = useAccountActions();
  const [issued, setIssued] = useState(null);
  return (
    <AccountForm
      title={USERS.add}
      saveTitle={USER.issue}
      values={{
        name,
        email: '',
        role: 'rep',
        repCode,
        managedRepCodes: [],
        areas: [],
      }}
      save={issue}
      onSaved={setIssued}>
      {issued && (
        <LinkSheet
          account={issued}
          onClose={() => navigation.popTo(ROUTES.adminUsers)}
        />
      )}
    </AccountForm>
  );
}
