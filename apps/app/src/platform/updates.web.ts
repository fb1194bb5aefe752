import { unsavedForms } from './unsaved-work';

const CHECK_EVERY = 30 * 60_000;
const SETTLE_EVERY = 2_000;

/** Browsers withhold service workers from plain HTTP, except on localhost. */
export const opensOffline: boolean = 'serviceWorker' in navigator;

/** Caches the app for use offline, and moves to each new version when nothing would be lost. */
export function keepAppFresh(): void {
  if (!opensOffline || __DEV__) return;
  // Without the worker the app still runs; it only cannot be reloaded offline.
  navigator.serviceWorker.register('/sw.js').then(followUpdates, console.warn);
}

function followUpdates(registration: ServiceWorkerRegistration) {
  // Checking fails while offline, and the next check makes up for it.
  const check = () => void registration.update().catch(() => undefined);
  setInterval(check, CHECK_EVERY);
  addEventListener('online', check);
  document.addEventListener('visibilitychange', check);

  let controller = navigator.serviceWorker.controller;
  let isOutdated = false;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    // The first worker to take over serves the version that is already running.
    isOutdated ||= controller !== null;
    controller = navigator.serviceWorker.controller;
    settle();
  });

  function settle() {
    if (isBusy()) return;
    if (isOutdated) location.reload();
    else registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  }
  setInterval(settle, SETTLE_EVERY);
}

function isBusy() {
  const fields = document.querySelectorAll<HTMLInputElement>('input, textarea');
  return (
    unsavedForms.get() > 0 ||
    document.querySelector('dialog, :active') !== null ||
    [...fields].some((field) => field.value !== '')
  );
}
