import { canSeeLead } from '@crm/core/leads';
import { requireThread } from '@crm/core/messaging';
import type { Presence, ServerFrame, Subscription } from '@crm/core/sync';
import type { AccountSnapshot } from '../ledger/ledger.ts';
import type { Services } from '../services.ts';
import { readChanges, type Changes } from './changes.ts';
import { canContinue, pageFor } from './pages.ts';
import { readReceipts } from './receipts.ts';

export interface Subscriber extends Subscription {
  send(frame: ServerFrame): void;
}

/** Streams one account's pages to this process's sockets. Changes during a round share the next. */
export class Feed {
  readonly subscribers = new Set<Subscriber>();
  readonly #services: Services;
  readonly #accountId: string;
  #stale = false;
  #running = false;

  constructor(services: Services, accountId: string) {
    this.#services = services;
    this.#accountId = accountId;
  }

  wake(): void {
    this.#stale = true;
    if (!this.#running) void this.#run();
  }

  /** Tells the colleagues who may see the chat. If that fails, the next round of presence makes up for it. */
  async share(presence: Presence): Promise<void> {
    const { ledger, log } = this.#services;
    await ledger
      .read({ accountId: this.#accountId }, async (snapshot) => {
        const { lead } = await requireThread(snapshot, presence.conversationId);
        for (const subscriber of this.subscribers) {
          const member = await snapshot.store.get('members', subscriber.memberId);
          if (
            member &&
            member.id !== presence.memberId &&
            canSeeLead({ ...snapshot, member }, lead)
          )
            subscriber.send({ type: 'presence', presence });
        }
      })
      .catch((error: unknown) => log.debug({ err: error }, 'A presence was not passed on'));
  }

  async #run(): Promise<void> {
    const { ledger, log } = this.#services;
    this.#running = true;
    while (this.#stale) {
      this.#stale = false;
      try {
        await ledger.read({ accountId: this.#accountId }, (snapshot) => this.#publish(snapshot));
      } catch (error) {
        log.error({ err: error, accountId: this.#accountId }, 'Changes could not be streamed');
        for (const subscriber of this.subscribers) this.#askToPull(subscriber);
      }
    }
    this.#running = false;
  }

  async #publish(snapshot: AccountSnapshot): Promise<void> {
    const behind = [...this.subscribers].filter(({ cursor }) => cursor.seq < snapshot.head);
    if (behind.length === 0) return;
    const clientIds = behind.map(({ clientId }) => clientId);
    const receipts = await readReceipts(snapshot, this.#accountId, clientIds);
    const members = await snapshot.store.all('members');
    // Connected devices mostly stand at the same place, so one read serves them all.
    const changesAfter = new Map<number, Changes>();

    for (const subscriber of behind) {
      const { cursor, clientId, memberId } = subscriber;
      const member = members.find(({ id, status }) => id === memberId && status === 'active');
      if (!member || !canContinue({ ...snapshot, member }, cursor) || cursor.backlog > 0) {
        this.#askToPull(subscriber);
        continue;
      }
      const changes = changesAfter.get(cursor.seq) ?? (await readChanges(snapshot, cursor.seq));
      changesAfter.set(cursor.seq, changes);
      const stored = receipts.get(clientId);
      const receipt = stored?.memberId === memberId ? stored.receipt : null;
      const page = pageFor({ ...snapshot, member }, cursor, { changes, receipt });
      subscriber.cursor = page.cursor;
      if (page.more) this.#askToPull(subscriber);
      else subscriber.send({ type: 'page', page });
    }
  }

  /** Over HTTP the device sets the pace and learns of any error. It subscribes again afterwards. */
  #askToPull(subscriber: Subscriber): void {
    this.subscribers.delete(subscriber);
    subscriber.send({ type: 'pull' });
  }
}
