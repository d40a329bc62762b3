import {passwordChangeSchema} from '../../../../../common/schemas/accounts.js';
import {
  Banner,
  Button,
  Card,
  FormField,
  NewPasswordFields,
  Page,
  newPasswordKeys,
  showToast,
} from '../../../components';
import {PASSWORD} from '../../../constants/strings/accounts';
import {useServerForm} from '../../../hooks/useServerForm';
import {useSession} from '../../../hooks/useSession';
import {ENDPOINTS, api} from '../../../services/api';

export function ChangePasswordScreen({navigation}) {
  const {email, role} = useSession().user;
  const form = useServerForm({
    schema: passwordChangeSchema(role).keys(newPasswordKeys(role)),
    defaultValues: {currentPassword: '', password: '', repeated: ''},
    async send(passwords) {
      await api.post(ENDPOINTS.changePassword, passwords);
      showToast(PASSWORD.changed);
      navigation.goBack();
    },
  });
  return (
    <Page narrow title={PASSWORD.change}>
      <Card icon="key-outline" title={email} caption={PASSWORD.changeNote}>
        <FormField
          password
          control={form.control}
          name="currentPassword"
          label={PASSWORD.current}
          icon="lock-outline"
          autoComplete="current-password"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordFields form={form} role={role} />
      </Card>
      {form.problem && <Banner tone="negative" message={form.problem} />}
      <Button
        title={PASSWORD.change}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </Page>
  );
}
