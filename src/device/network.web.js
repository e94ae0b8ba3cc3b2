const EVENTS = ['online', 'offline'];

export function watchNetwork(onChange) {
  const report = () => onChange(navigator.onLine);
  report();
  EVENTS.forEach((event) => window.addEventListener(event, report));
  return () => EVENTS.forEach((event) => window.removeEventListener(event, report));
}
