import {useState} from 'react';
import {emailSchema} from '../../../../../common/schemas/accounts.js';
import {Banner, Button, EmailField, Stack} from '../../../components';
import {ROUTES} from '../../../constants/routes';
import {PASSWORD, SIGN_IN} from '../../../constants/strings/accounts';
import {useServerForm} from '../../../hooks/useServerForm';
import {ENDPOINTS} from '../../../services/api';
import {Doorway} from '../parts/Doorway';
import {postOnline} from '../parts/postOnline';

export function ForgotPasswordScreen({navigation, route}) {
  const [sentTo, setSentTo] = useState(null);
  const form = useServerForm({
    schema: emailSchema,
    defaultValues: {email: route.params?.email ?? ''},
    async send({email}) {
      await postOnline(ENDPOINTS.forgot, {email});
      setSentTo(email);
    },
  });
  const back = () => navigation.popTo(ROUTES.signIn);

  if (sentTo) {
    return (
      <Doorway
        icon="email-check-outline"
        title={PASSWORD.sentTitle}
        intro={PASSWORD.sent(sentTo)}
        note={PASSWORD.nothingArrives}>
        <Button title={SIGN_IN.back} onPress={back} />
      </Doorway>
    );
  }
  return (
    <Doorway
      icon="lock-reset"
      title={PASSWORD.forgotTitle}
      intro={PASSWORD.forgotIntro}>
      <EmailField
        control={form.control}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      {form.problem && <Banner tone="negative" message={form.problem} />}
      <Stack gap="sm">
        <Button
          title={PASSWORD.sendLink}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
        <Button title={SIGN_IN.back} variant="plain" compact onPress={back} />
      </Stack>
    </Doorway>
  );
}
