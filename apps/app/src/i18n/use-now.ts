import { useSyncExternalStore } from 'react';

const MINUTE = 60_000;
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void) {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((tick) => tick()), 5_000);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

const currentMinute = () => Math.floor(Date.now() / MINUTE) * MINUTE;

/** The time to the minute, so that "Today" becomes "Yesterday" on a screen left open. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, currentMinute);
}
