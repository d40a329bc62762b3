import {useEffect, useState} from 'react';

// Whole seconds since the start. It reads the clock, as timers pause while the
// user is away in the mail app.
export function useStopwatch() {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const tick = () => setSeconds(Math.floor((Date.now() - startedAt) / 1000));
    tick();
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, [startedAt]);
  return {seconds, restart: () => setStartedAt(Date.now())};
}
