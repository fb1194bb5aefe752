import type { Log } from '../log.ts';

export type Wakeup = readonly [topic: string, key: string];

export interface Wakeups {
  /**
   * Calls `onWakeup` after each commit that woke `topic`, and returns a function that stops it.
   * `onMissed` is called after a lost database connection, when any key may have been woken unheard.
   */
  listen(topic: string, onWakeup: (key: string) => void, onMissed?: () => void): () => void;
}

export interface LocalWakeups extends Wakeups {
  deliver(wakeups: Iterable<Wakeup>): void;
  reportMissed: () => void;
}

interface Listener {
  topic: string;
  onWakeup: (key: string) => void;
  onMissed?: () => void;
}

/** The listeners of this process. */
export function createLocalWakeups(log: Log): LocalWakeups {
  const listeners = new Set<Listener>();

  // The write has committed by now, so a listener's fault must not look like its failure.
  function notifyEach(notify: (listener: Listener) => void): void {
    for (const listener of listeners) {
      try {
        notify(listener);
      } catch (error) {
        log.error({ err: error, topic: listener.topic }, 'A wake-up listener failed');
      }
    }
  }

  return {
    listen(topic, onWakeup, onMissed) {
      const listener = { topic, onWakeup, onMissed };
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    deliver(wakeups) {
      for (const [topic, key] of wakeups) {
        notifyEach((listener) => listener.topic === topic && listener.onWakeup(key));
      }
    },
    reportMissed: () => notifyEach((listener) => listener.onMissed?.()),
  };
}

export function withoutRepeats(wakeups: Wakeup[]): Wakeup[] {
  return [...new Map(wakeups.map((wakeup) => [wakeup.join('\n'), wakeup])).values()];
}
