import {useEffect, useMemo, useState} from 'react';
import {AppState} from 'react-native';
import {
  QueryClient,
  QueryClientProvider,
  focusManager,
} from '@tanstack/react-query';
import {OfflineContext} from '../../hooks/useOffline';
import {createDeviceCache} from '../offline/deviceCache';
import {useConnection} from '../offline/useConnection';
import {watchAnswers} from '../offline/watchAnswers';

const FRESH_MS = 60 * 1000;

const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: FRESH_MS,
        retry: false,
        // Comparing a 5,000-row answer with the last one costs more than it saves.
        structuralSharing: false,
      },
      mutations: {networkMode: 'always'},
    },
  });

export function QueryProvider({children}) {
  const [client] = useState(createQueryClient);
  const [deviceCache] = useState(() => createDeviceCache(client));
  const isOffline = useConnection(client);
  const offline = useMemo(
    () => ({isOffline, deviceCache}),
    [isOffline, deviceCache],
  );

  useEffect(() => watchAnswers(client, deviceCache), [client, deviceCache]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <QueryClientProvider client={client}>
      <OfflineContext value={offline}>{children}</OfflineContext>
    </QueryClientProvider>
  );
}
