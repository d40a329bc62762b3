import {useEffect} from 'react';

const EVENTS = ['pointerdown', 'keydown', 'wheel'];
const OPTIONS = {capture: true, passive: true};

// It listens on the document, since sheets stand outside the app's own element.
export function ActivityArea({onActivity, children}) {
  useEffect(() => {
    EVENTS.forEach(name =>
      document.addEventListener(name, onActivity, OPTIONS),
    );
    return () =>
      EVENTS.forEach(name =>
        document.removeEventListener(name, onActivity, OPTIONS),
      );
  }, [onActivity]);
  return children;
}
