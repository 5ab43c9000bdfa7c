export function watchNetwork(onChange) {
  const stop = new AbortController();
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report, { signal: stop.signal });
  window.addEventListener('offline', report, { signal: stop.signal });
  report();
  return () => stop.abort();
}
