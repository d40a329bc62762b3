import {useEffect, useRef, useState} from 'react';
import {useMutation} from '@tanstack/react-query';
import {BackHandler, Platform, StyleSheet} from 'react-native';
import {
  CODE_DIGITS,
  CODE_MINUTES,
  RESEND_SECONDS,
} from '../../../../../common/signIn.js';
import {Banner, Button, Stack, Text} from '../../../components';
import {CODE, SIGN_IN} from '../../../constants/strings/accounts';
import {SPACE} from '../../../constants/theme';
import {useSession} from '../../../hooks/useSession';
import {ENDPOINTS} from '../../../services/api';
import {Doorway} from '../parts/Doorway';
import {postOnline} from '../parts/postOnline';
import {CodeBoxes} from './CodeBoxes';
import {useStopwatch} from './useStopwatch';

const asClock = seconds =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

function useAndroidBack(onBack) {
  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [onBack]);
}

export function CodeStep({challengeId, email, onBack}) {
  const {signIn} = useSession();
  const [code, setCode] = useState('');
  const [notice, setNotice] = useState(null);
  const {seconds, restart} = useStopwatch();
  const boxes = useRef(null);
  useAndroidBack(onBack);

  const reporting = {
    onMutate: () => setNotice(null),
    onError(error) {
      if (error.code === 'challenge_expired') {
        onBack(CODE.startOver);
      } else if (error.code === 'account_locked') {
        onBack(error.message);
      } else {
        const isExpired = error.code === 'code_expired';
        setNotice({
          tone: 'negative',
          message: isExpired ? CODE.expired : error.message,
        });
      }
      // A code that got no verdict is kept, to be sent again.
      if (error.status === 401 || error.status === 410) {
        setCode('');
      }
    },
  };
  const verify = useMutation({
    ...reporting,
    async mutationFn(digits) {
      const {token} = await postOnline(ENDPOINTS.code, {
        challengeId,
        code: digits,
      });
      await signIn(token);
    },
  });
  const resend = useMutation({
    ...reporting,
    mutationFn: () => postOnline(ENDPOINTS.resend, {challengeId}),
    onSuccess() {
      restart();
      boxes.current?.focus();
      setCode('');
      setNotice({tone: 'positive', message: CODE.resent});
    },
  });

  const isWhole = digits => digits.length === CODE_DIGITS;
  function submit(digits) {
    if (isWhole(digits) && !verify.isPending) {
      verify.mutate(digits);
    }
  }
  const life = CODE_MINUTES * 60 - seconds;
  const wait = RESEND_SECONDS - seconds;
  const lapsed = life <= 0 && {tone: 'negative', message: CODE.expired};
  const shown = notice?.tone === 'negative' ? notice : lapsed || notice;

  return (
    <Doorway
      icon="shield-key-outline"
      title={CODE.title}
      intro={
        <>
          {`${CODE.intro}\n`}
          <Text variant="strong">{email}</Text>
        </>
      }>
      <CodeBoxes
        ref={boxes}
        value={code}
        invalid={shown?.tone === 'negative' && code === ''}
        onSubmitEditing={() => submit(code)}
        onChange={digits => {
          setCode(digits);
          if (digits !== code) {
            submit(digits);
          }
        }}
      />
      {life > 0 && shown?.message !== CODE.expired && (
        <Text variant="caption" color="muted" align="center" digits>
          {CODE.expiresIn(asClock(life))}
        </Text>
      )}
      {shown && <Banner {...shown} />}
      <Stack gap="sm">
        <Button
          title={CODE.verify}
          disabled={!isWhole(code)}
          loading={verify.isPending}
          onPress={() => submit(code)}
        />
        {wait > 0 ? (
          <Text color="muted" align="center" digits style={styles.wait}>
            {CODE.resendIn(wait)}
          </Text>
        ) : (
          <Button
            title={CODE.resend}
            variant="secondary"
            compact
            loading={resend.isPending}
            onPress={resend.mutate}
          />
        )}
        <Button title={SIGN_IN.back} variant="plain" compact onPress={onBack} />
      </Stack>
    </Doorway>
  );
}

const styles = StyleSheet.create({wait: {paddingVertical: SPACE.md}});
