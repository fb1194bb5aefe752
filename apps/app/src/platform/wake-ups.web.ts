export function onWakeUp(wake: () => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  addEventListener('online', wake, { signal });
  addEventListener('offline', wake, { signal });
  document.addEventListener('visibilitychange', () => document.hidden || wake(), { signal });
  return () => listening.abort();
}
