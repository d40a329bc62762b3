const EVENTS = ['online', 'offline'];

export function watchNetwork(onChange) {
  const report = () => onChange(navigator.onLine);
  EVENTS.forEach(name => window.addEventListener(name, report));
  report();
  return () => EVENTS.forEach(name => window.removeEventListener(name, report));
}
