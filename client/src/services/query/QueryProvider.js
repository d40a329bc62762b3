import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {
  QueryClient,
  QueryClientProvider,
  focusManager,
} from '@tanstack/react-query';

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
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
