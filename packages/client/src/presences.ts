import type { Presence } from '@crm/core/sync';
import { Observable } from './observable.ts';

/** A device repeats its presence this often, and it lapses after two are missed. */
export const PRESENCE_INTERVAL = 10_000;

/** The colleagues who are in a chat right now. */
export class Presences {
  readonly current = new Observable<readonly Presence[]>([]);
  readonly #lapses = new Map<string, ReturnType<typeof setTimeout>>();

  hear(presence: Presence): void {
    const key = keyOf(presence);
    const others = this.current.get().filter((other) => keyOf(other) !== key);
    clearTimeout(this.#lapses.get(key));
    this.#lapses.delete(key);
    if (presence.state === 'left') return this.current.set(others);
    const lapse = (): void => this.hear({ ...presence, state: 'left' });
    this.#lapses.set(key, setTimeout(lapse, 2.5 * PRESENCE_INTERVAL));
    this.current.set([...others, presence]);
  }

  stop(): void {
    for (const lapse of this.#lapses.values()) clearTimeout(lapse);
  }
}

function keyOf({ conversationId, memberId }: Presence): string {
  return `${conversationId}/${memberId}`;
}
