import {useNavigation} from '@react-navigation/native';
import {credentialsSchema} from '../../../../../common/schemas/accounts.js';
import {
  Banner,
  Button,
  EmailField,
  FormField,
  Stack,
} from '../../../components';
import {ROUTES} from '../../../constants/routes';
import {SIGN_IN} from '../../../constants/strings/accounts';
import {STRINGS} from '../../../constants/strings/shared';
import {useServerForm} from '../../../hooks/useServerForm';
import {useSession} from '../../../hooks/useSession';
import {ENDPOINTS} from '../../../services/api';
import {Doorway} from '../parts/Doorway';
import {postOnline} from '../parts/postOnline';

export function PasswordStep({email, notice, onChallenge}) {
  const navigation = useNavigation();
  const {signIn} = useSession();
  const form = useServerForm({
    schema: credentialsSchema,
    defaultValues: {email, password: ''},
    async send(credentials) {
      const {token, challengeId} = await postOnline(
        ENDPOINTS.login,
        credentials,
      );
      await (token
        ? signIn(token)
        : onChallenge({challengeId, email: credentials.email}));
    },
  });
  const forgot = () =>
    navigation.navigate(ROUTES.forgotPassword, {
      email: form.getValues('email').trim() || undefined,
    });

  return (
    <Doorway
      icon="poll"
      title={SIGN_IN.title}
      heading={STRINGS.appName}
      intro={SIGN_IN.intro}
      note={SIGN_IN.noAccount}>
      {notice && !form.formState.isSubmitted && (
        <Banner tone="warning" message={notice} />
      )}
      <EmailField
        control={form.control}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        password
        control={form.control}
        name="password"
        label={SIGN_IN.password}
        icon="lock-outline"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {form.problem && <Banner tone="negative" message={form.problem} />}
      <Stack gap="sm">
        <Button
          title={SIGN_IN.title}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
        <Button
          title={SIGN_IN.forgot}
          variant="plain"
          compact
          onPress={forgot}
        />
      </Stack>
    </Doorway>
  );
}
