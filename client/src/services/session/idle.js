import {useCallback, useEffect, useRef} from 'react';
import {AppState} from 'react-native';
import {IDLE_HOURS} from '../../../../common/limits.js';

const IDLE_MS = IDLE_HOURS * 60 * 60 * 1000;
const MINUTE_MS = 60 * 1000;

// Setting the device's clock far back does not stop the count.
const elapsedSince = time => Math.abs(Date.now() - time);

export const hasIdledSince = time => elapsedSince(time) >= IDLE_MS;

// Calls `onIdle` after the idle hours, offline too. Gives the function to call
// at each touch or key.
export function useIdleWatch({isOn, deviceCache, onIdle}) {
  const lastActive = useRef(null);

  const markActive = useCallback(() => {
    lastActive.current = Date.now();
    deviceCache.writeLastActive(lastActive.current);
  }, [deviceCache]);

  const endIfIdle = useCallback(() => {
    if (lastActive.current !== null && hasIdledSince(lastActive.current)) {
      lastActive.current = null;
      onIdle();
    }
  }, [onIdle]);

  useEffect(() => {
    if (!isOn) {
      return undefined;
    }
    markActive();
    const timer = setInterval(endIfIdle, MINUTE_MS);
    const subscription = AppState.addEventListener('change', endIfIdle);
    return () => {
      lastActive.current = null;
      clearInterval(timer);
      subscription.remove();
    };
  }, [isOn, markActive, endIfIdle]);

  return useCallback(() => {
    endIfIdle();
    if (
      lastActive.current !== null &&
      elapsedSince(lastActive.current) >= MINUTE_MS
    ) {
      markActive();
    }
  }, [endIfIdle, markActive]);
}
