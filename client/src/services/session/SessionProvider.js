import {useCallback, useEffect, useMemo, useState} from 'react';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {MESSAGES} from '../../../../common/messages.js';
import {STRINGS} from '../../constants/strings/shared';
import {SessionContext} from '../../hooks/useSession';
import {ENDPOINTS, api, setApiSession} from '../api';
import {tokenStorage} from '../storage/tokenStorage';

const ME = {queryKey: ['me'], queryFn: () => api.get(ENDPOINTS.me)};

const reasonFor = error =>
  error.code === 'account_disabled'
    ? MESSAGES.accountDisabled
    : STRINGS.sessionEnded;

export function SessionProvider({children}) {
  const queryClient = useQueryClient();
  const [{phase, signOutReason}, setState] = useState({phase: 'starting'});

  const forget = useCallback(
    reason => {
      setApiSession(null);
      setState({phase: 'signedOut', signOutReason: reason});
      queryClient.clear();
      return tokenStorage.clear();
    },
    [queryClient],
  );

  const adopt = useCallback(
    token =>
      setApiSession({token, onRejected: error => forget(reasonFor(error))}),
    [forget],
  );

  useEffect(() => {
    tokenStorage.read().then(token => {
      if (token) {
        adopt(token);
      }
      setState({phase: token ? 'hasToken' : 'signedOut'});
    });
    return () => setApiSession(null);
  }, [adopt]);

  const signIn = useCallback(
    async token => {
      adopt(token);
      queryClient.setQueryData(ME.queryKey, await ME.queryFn());
      await tokenStorage.write(token);
      setState({phase: 'hasToken'});
    },
    [adopt, queryClient],
  );

  const signOut = useCallback(
    reason => {
      // Signing out works offline too; the server then lets the token lapse.
      api.post(ENDPOINTS.logout).catch(() => {});
      return forget(reason);
    },
    [forget],
  );

  const hasToken = phase === 'hasToken';
  const {data, error, fetchStatus, refetch} = useQuery({
    ...ME,
    enabled: hasToken,
    structuralSharing: true,
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  });
  const me = hasToken ? data : undefined;
  const isPaused = fetchStatus === 'paused';

  const session = useMemo(() => {
    const waiting = phase === 'signedOut' ? 'signedOut' : 'starting';
    return {
      ...me,
      status: me ? 'signedIn' : waiting,
      meQuery: {error, isPaused, refetch},
      signIn,
      signOut,
      signOutReason,
    };
  }, [me, phase, error, isPaused, refetch, signIn, signOut, signOutReason]);

  return <SessionContext value={session}>{children}</SessionContext>;
}
