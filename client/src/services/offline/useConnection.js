import {useEffect, useState, useSyncExternalStore} from 'react';
import {notifyManager, onlineManager} from '@tanstack/react-query';
import {ENDPOINTS, api} from '../api';
import {watchNetwork} from './network';

const PROBE_EVERY_MS = 5000;

const subscribeToNetwork = listener => onlineManager.subscribe(listener);
const hasNetwork = () => onlineManager.isOnline();

// Whether the app is offline: with no network, or with a server that does not
// answer. It keeps asking such a server, and refreshes once it is back.
export function useConnection(queryClient) {
  const isConnected = useSyncExternalStore(subscribeToNetwork, hasNetwork);
  const [isReachable, setReachable] = useState(true);

  useEffect(() => onlineManager.setEventListener(watchNetwork), []);

  useEffect(() => {
    const note = ({action}) => {
      if (['success', 'error'].includes(action?.type) && !action.manual) {
        setReachable(action.error?.kind !== 'unreachable');
      }
    };
    return queryClient
      .getQueryCache()
      .subscribe(notifyManager.batchCalls(note));
  }, [queryClient]);

  useEffect(() => {
    if (isReachable || !isConnected) {
      return undefined;
    }
    const recover = () => {
      setReachable(true);
      queryClient.refetchQueries({
        type: 'active',
        // What timed out waits for Retry, or a slow server would be asked forever.
        predicate: ({state: {error}}) =>
          error?.kind === 'unreachable' && !error.timedOut,
      });
    };
    const probe = () => api.get(ENDPOINTS.health).then(recover, () => {});
    const timer = setInterval(probe, PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [isReachable, isConnected, queryClient]);

  return !isConnected || !isReachable;
}
