import type { Account, Member } from '@crm/core/accounts';
import { parseOrRefuse, Refusal, type Context, type Mutation } from '@crm/core/mutation';
import { Draft, MemoryStore, type Reader, type Rows, type Table } from '@crm/core/store';
import { derivedIds, deviceMutations, type Device } from '@crm/core/sync';
import type { OutboxEntry } from './disk/records.ts';
import { Observable } from './observable.ts';

export interface TableView<Row> {
  get(id: string): Row | undefined;
  /** Lists are unordered, and keep their identity until one of their rows changes. */
  all(): readonly Row[];
  find(index: string, key: string): readonly Row[];
}

/**
 * What the screens read: the server's rows with this device's pending mutations played over them.
 * Its callers take turns, and it awaits only memory, so no frame is painted halfway through a rebase.
 */
export class Replica {
  readonly #device: Device;
  readonly #store = new MemoryStore();
  readonly #version = new Observable(0);
  #undo: (() => void)[] = [];

  constructor(device: Device) {
    this.#device = device;
  }

  readonly subscribe = this.#version.subscribe;

  table<T extends Table>(table: T): TableView<Rows[T]> {
    return this.#store.table(table);
  }

  /** Undefined until a first page has arrived. */
  get reading(): { account: Account; member: Member; store: Reader } | undefined {
    const account = this.table('accounts').get(this.#device.accountId);
    const member = this.table('members').get(this.#device.memberId);
    return account && member && { account, member, store: this.#store };
  }

  /** A context whose writes go nowhere until `play` keeps them. */
  contextFor({ counter, at, seenAt }: OutboxEntry): Context & { store: Draft } {
    if (!this.reading) throw new Refusal('conflict', /* i18n */ 'The account is still loading.');
    return {
      ...this.reading,
      store: new Draft(this.#store),
      actor: { type: 'member', id: this.#device.memberId },
      at,
      now: at,
      seenAt,
      newId: derivedIds(this.#device.clientId, counter),
      emit: () => undefined,
    };
  }

  /** Shows one more pending mutation, and returns its result. */
  async play(entry: OutboxEntry, mutation: Mutation): Promise<unknown> {
    const result = await this.#run(entry, mutation);
    this.#version.set(this.#version.get() + 1);
    return result;
  }

  /** Takes the pending mutations off, changes the confirmed rows, and plays `pending` over them. */
  async rebase(change: (store: MemoryStore) => void, pending: OutboxEntry[]): Promise<void> {
    for (const undo of this.#undo.reverse()) undo();
    this.#undo = [];
    change(this.#store);
    for (const entry of pending) {
      const mutation = deviceMutations.get(entry.name);
      // One that fails here may only lack a row that is not loaded. The server has the last word.
      if (mutation) await this.#run(entry, mutation).catch(() => undefined);
    }
    this.#version.set(this.#version.get() + 1);
  }

  /** Rights were checked when the edit was made: it stays on screen if, say, the trial ends. */
  async #run(entry: OutboxEntry, mutation: Mutation): Promise<unknown> {
    const context = this.contextFor(entry);
    const result = await mutation.run(context, parseOrRefuse(mutation.input, entry.input));
    for (const { table, row } of context.store.writes) {
      const before = this.table(table).get(row.id);
      this.#undo.push(() =>
        before ? this.#store.put(table, before) : this.#store.remove(table, row),
      );
    }
    context.store.applyTo(this.#store);
    return result;
  }
}
