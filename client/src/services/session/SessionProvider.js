import {useCallback, useEffect, useMemo, useState} from 'react';
import {useQuery, useQueryClient} from '@tanstack/react-query';

import {OFFLINE_STRINGS} from '../../constants/strings/exports';
import {STRINGS} from '../../constants/strings/shared';
import {useOffline} from '../../hooks/useOffline';
import {SessionContext} from '../../hooks/useSession';
import {ENDPOINTS, api, setApiSession} from '../api';
import {tokenStorage} from '../storage/tokenStorage';
import {ActivityArea} from './ActivityArea';
import {hasIdledSince, useIdleWatch} from './idle';

const ME = {queryKey: ['me'], queryFn: () => api.get(ENDPOINTS.me)};

// The server words the reasons that it knows, such as a disabled account.
const reasonFor = error =>
  error.code === 'unauthorized' ? STRINGS.sessionEnded : error.message;

export function SessionProvider({children}) {
  const queryClient = useQueryClient();
  const {deviceCache} = useOffline();
  const [{phase, signOutReason}, setState] = useState({phase: 'starting'});

  const forget = useCallback(
    reason => {
      setApiSession(null);
      setState({phase: 'signedOut', signOutReason: reason});
      queryClient.clear();
      return Promise.all([tokenStorage.clear(), deviceCache.wipe()]);
    },
    [queryClient, deviceCache],
  );

  const adopt = useCallback(
    token =>
      setApiSession({token, onRejected: error => forget(reasonFor(error))}),
    [forget],
  );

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

  const endIdle = useCallback(() => signOut(OFFLINE_STRINGS.idle), [signOut]);

  useEffect(() => {
    async function resume(token) {
      adopt(token);
      const lastActive = await deviceCache.readLastActive();
      if (lastActive && hasIdledSince(lastActive)) {
        await endIdle();
      } else {
        await (lastActive ? deviceCache.restore() : deviceCache.wipe());
        setState({phase: 'hasToken'});
      }
    }
    tokenStorage.read().then(token => (token ? resume(token) : forget()));
    return () => setApiSession(null);
  }, [adopt, forget, endIdle, deviceCache]);

  const hasToken = phase === 'hasToken';
  const noteActivity = useIdleWatch({
    isOn: hasToken,
    deviceCache,
    onIdle: endIdle,
  });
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

  return (
    <SessionContext value={session}>
      <ActivityArea onActivity={noteActivity}>{children}</ActivityArea>
    </SessionContext>
  );
}
