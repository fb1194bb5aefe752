import type { Account, Member } from '../accounts/account.ts';
import type { Store } from '../store/store.ts';
import type { Events } from './events.ts';

/** Who history names for a change. */
export type Actor =
  | { type: 'member' | 'api' | 'import' | 'bot' | 'rule'; id: string }
  | { type: 'customer' | 'system' };

/** Whose rights apply. Bots, rules and inbound messages act with no member, and see everything. */
export interface Viewer {
  account: Account;
  member: Member | null;
}

/** Everything a mutation may depend on, so that a device and the server reach the same result. */
export interface Context extends Viewer {
  store: Store;
  actor: Actor;
  /** When the change was made, by the server's clock. Earlier than `now` if it waited offline. */
  at: number;
  now: number;
  /** How fresh the data was that its author had in front of them. */
  seenAt: number;
  /** For history rows. A row that later mutations name gets its id from the input instead. */
  newId(): string;
  emit<Name extends keyof Events>(name: Name, event: Events[Name]): void;
}
