import {useState} from 'react';
import {useQuery} from '@tanstack/react-query';
import Joi from 'joi';
import {
  Banner,
  Button,
  EmailField,
  NewPasswordFields,
  QueryState,
  newPasswordKeys,
} from '../../../components';
import {ROUTES} from '../../../constants/routes';
import {PASSWORD, SIGN_IN} from '../../../constants/strings/accounts';
import {STRINGS} from '../../../constants/strings/shared';
import {useServerForm} from '../../../hooks/useServerForm';
import {useSession} from '../../../hooks/useSession';
import {ENDPOINTS} from '../../../services/api';
import {useLinkSecret} from '../../../services/links/useLinkSecret';
import {Doorway} from '../parts/Doorway';
import {postOnline} from '../parts/postOnline';

function PasswordForm({secret, owner, onSignIn}) {
  const {email, name, role, isInvitation} = owner;
  const [isSet, setIsSet] = useState(false);
  const form = useServerForm({
    schema: Joi.object(newPasswordKeys(role)).unknown(),
    defaultValues: {email, password: '', repeated: ''},
    async send({password}) {
      await postOnline(ENDPOINTS.setPassword, {secret, password});
      setIsSet(true);
    },
  });
  if (isSet) {
    return (
      <Doorway
        icon="check"
        title={PASSWORD.doneTitle}
        intro={PASSWORD.doneIntro(email)}>
        <Button title={SIGN_IN.title} onPress={onSignIn} />
      </Doorway>
    );
  }
  return (
    <Doorway
      icon="key-outline"
      title={PASSWORD.setTitle}
      heading={isInvitation ? PASSWORD.welcome(name) : undefined}
      intro={isInvitation ? PASSWORD.setIntro : PASSWORD.resetIntro}>
      {/* It tells a password manager whose password this is. */}
      <EmailField control={form.control} readOnly />
      <NewPasswordFields form={form} role={role} />
      {form.problem && <Banner tone="negative" message={form.problem} />}
      <Button
        title={PASSWORD.set}
        loading={form.isSubmitting}
        onPress={form.submit}
      />
    </Doorway>
  );
}

export function SetPasswordScreen({navigation}) {
  const {user, signOut} = useSession();
  const secret = useLinkSecret();
  const link = useQuery({
    queryKey: ['passwordLink', secret],
    queryFn: () => postOnline(ENDPOINTS.link, {secret}),
    networkMode: 'always',
    staleTime: 'static',
  });
  const leaveFor = (name, params) =>
    navigation.reset({routes: [{name, params}]});

  if (link.data) {
    const {email} = link.data;
    return (
      <PasswordForm
        key={secret}
        secret={secret}
        owner={link.data}
        onSignIn={() => (user ? signOut() : leaveFor(ROUTES.signIn, {email}))}
      />
    );
  }
  if (link.error?.kind !== 'refused') {
    return (
      <Doorway icon="key-outline" title={PASSWORD.setTitle}>
        <QueryState query={link} />
      </Doorway>
    );
  }
  return (
    <Doorway
      icon="link-variant-off"
      title={PASSWORD.deadTitle}
      intro={PASSWORD.deadIntro}>
      {user ? (
        <Button title={STRINGS.close} onPress={() => leaveFor(ROUTES.tabs)} />
      ) : (
        <>
          <Button
            title={SIGN_IN.title}
            onPress={() => leaveFor(ROUTES.signIn)}
          />
          <Button
            title={SIGN_IN.forgot}
            variant="plain"
            compact
            onPress={() => leaveFor(ROUTES.forgotPassword)}
          />
        </>
      )}
    </Doorway>
  );
}
