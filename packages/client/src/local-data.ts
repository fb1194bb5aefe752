import { accountStatus, isCapture, isUnconfirmed } from '@crm/core/accounts';
import { Refusal, runMutation, type Mutation } from '@crm/core/mutation';
import type { MemoryStore } from '@crm/core/store';
import { fit, type Cursor, type Device, type Page, type Receipt } from '@crm/core/sync';
import { MINUTE } from '@crm/core/values';
import pLimit from 'p-limit';
import { applyRows } from './confirmed-rows.ts';
import type { DeviceStore, Stored } from './disk/device-store.ts';
import { advance, type OutboxEntry, type Position } from './disk/records.ts';
import { Observable } from './observable.ts';
import { MAX_PUSH_LENGTH, outboxFrom, type Outbox } from './outbox.ts';
import { Replica } from './replica.ts';

const STALE_AFTER = 10 * MINUTE;

/** Runs while the pending mutations are off. A null page means that memory started over. */
type PageListener = (store: MemoryStore, page: Page | null) => void;

/** Keeps the disk, the replica and the outbox in step. Whatever changes them takes its turn. */
export class LocalData {
  readonly device: Device;
  readonly replica: Replica;
  readonly outbox = new Observable<Outbox>({ waiting: [], refused: [] });
  /** Whether every lead in scope has arrived. Until then, a missing one may just be late. */
  readonly loaded = new Observable(false);
  readonly #store: DeviceStore;
  readonly #inTurn = pLimit(1);
  readonly #pageListeners: PageListener[] = [];
  #position: Position | null = null;
  #settled: Pick<Receipt, 'counter' | 'lastEditAt'> = { counter: 0, lastEditAt: 0 };

  static async open(store: DeviceStore, member: Omit<Device, 'clientId'>): Promise<LocalData> {
    const stored = await store.load();
    const local = new LocalData(store, { ...member, clientId: stored.clientId });
    await local.#startFrom(stored);
    return local;
  }

  private constructor(store: DeviceStore, device: Device) {
    this.#store = store;
    this.device = device;
    this.replica = new Replica(device);
  }

  get cursor(): Cursor | null {
    return this.#position?.cursor ?? null;
  }

  /** The server's time, as well as it can be told from here. */
  now(deviceTime = Date.now()): number {
    const { clockOffset = 0, serverTime = 0 } = this.#position ?? {};
    return Math.max(deviceTime + clockOffset, serverTime);
  }

  /** While the account is expired, the outbox waits. */
  get canPush(): boolean {
    const account = this.replica.reading?.account;
    return !account || accountStatus(account, this.now()) !== 'expired';
  }

  /** Whether a paid account has gone too long without the server's word that it still is. */
  isUnconfirmed(now = this.now()): boolean {
    const account = this.replica.reading?.account;
    return !!account && isUnconfirmed(account, this.#position?.serverTime ?? 0, now);
  }

  /** Whether the server should be asked for a page although nothing has changed, to note the time. */
  get isStale(): boolean {
    return this.now() - (this.#position?.serverTime ?? 0) > STALE_AFTER;
  }

  onPage(listener: PageListener): void {
    this.#pageListeners.push(listener);
  }

  /** Tries the mutation, puts it on disk, and only then shows it. */
  mutate(mutation: Mutation, input: unknown): Promise<unknown> {
    return this.#inTurn(async () => {
      if (this.isUnconfirmed() && !isCapture(mutation)) {
        throw new Refusal(
          'expired',
          /* i18n */ 'After a day offline, only new leads and notes can be added.',
        );
      }
      const { waiting, refused } = this.outbox.get();
      const at = Math.max(this.now(), waiting.at(-1)?.at ?? 0);
      const seenAt = this.#position?.serverTime ?? 0;
      const edit = { name: mutation.name, input, madeAt: Date.now(), at, seenAt };
      await runMutation(this.replica.contextFor({ ...edit, counter: 0 }), mutation, input);
      if (JSON.stringify(input).length > MAX_PUSH_LENGTH) {
        throw new Refusal('invalid', /* i18n */ 'This is too much to save at once.');
      }
      const entry = await this.#store.enqueue(edit);
      this.outbox.set({ waiting: [...waiting, entry], refused });
      return this.replica.play(entry, mutation);
    });
  }

  /** False if the page could not be used, and the device should pull from its cursor. */
  applyPage(page: Page): Promise<boolean> {
    const { cursor, serverTime } = page;
    const position = { cursor, serverTime, clockOffset: serverTime - Date.now() };
    return this.#inTurn(async () => {
      const fits = fit(this.cursor, page);
      if (fits === 'gap') return false;
      if (fits === 'known' && !this.#settles(page) && !this.isStale) {
        this.#position &&= { ...this.#position, clockOffset: position.clockOffset };
        return true;
      }
      const storedOutbox = await this.#store.savePage(page, position);
      if (!storedOutbox) {
        await this.#startFrom(await this.#store.load());
        return false;
      }
      this.#settled = page.receipt ?? this.#settled;
      this.#position = advance(this.#position, position, fits);
      await this.#rebase(storedOutbox, (store) => {
        if (fits === 'known') return;
        if (!page.follows) store.clear();
        applyRows(store, page);
        for (const listener of this.#pageListeners) listener(store, page.follows && page);
      });
      return true;
    });
  }

  /** Changes confirmed rows that pages do not bring: an opened timeline, an older lead. */
  amend(change: (store: MemoryStore) => void): Promise<void> {
    return this.#inTurn(() => this.replica.rebase(change, this.#pending(this.outbox.get())));
  }

  /** Takes in what another tab queued or dismissed. */
  rereadOutbox(): Promise<void> {
    return this.#inTurn(async () => this.#rebase(await this.#store.outbox(), () => undefined));
  }

  /** Resolves once everything that was begun has finished. */
  idle(): Promise<void> {
    return this.#inTurn(() => undefined);
  }

  #settles({ receipt }: Page): boolean {
    return this.outbox.get().waiting.some(({ counter }) => counter <= (receipt?.counter ?? 0));
  }

  async #startFrom({ position, rows, units, outbox }: Stored): Promise<void> {
    this.#position = position;
    await this.#rebase(outbox, (store) => {
      store.clear();
      applyRows(store, { rows, units, goneLeadIds: [] });
      for (const listener of this.#pageListeners) listener(store, null);
    });
  }

  async #rebase(stored: OutboxEntry[], change: (store: MemoryStore) => void): Promise<void> {
    const outbox = outboxFrom(stored, this.outbox.get(), this.#settled.counter);
    await this.replica.rebase(change, this.#pending(outbox));
    this.outbox.set(outbox);
    this.loaded.set(this.cursor?.backlog === 0);
  }

  /** Dated as the server will date them, or an edit could seem to lose to the one before it. */
  #pending({ waiting }: Outbox): OutboxEntry[] {
    return waiting.map((entry) => ({ ...entry, at: Math.max(entry.at, this.#settled.lastEditAt) }));
  }
}
