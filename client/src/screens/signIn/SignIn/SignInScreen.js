import {useState} from 'react';
import {useSession} from '../../../hooks/useSession';
import {CodeStep} from './CodeStep';
import {PasswordStep} from './PasswordStep';

// Both steps are one screen, so that the challenge never shows in an address.
export function SignInScreen({route}) {
  const {signOutReason} = useSession();
  const [{challengeId, email, notice}, setStep] = useState({
    email: route.params?.email ?? '',
    notice: signOutReason,
  });
  return challengeId ? (
    <CodeStep
      challengeId={challengeId}
      email={email}
      onBack={reason => setStep({email, notice: reason})}
    />
  ) : (
    <PasswordStep email={email} notice={notice} onChallenge={setStep} />
  );
}
