import type { z } from 'zod';
import type { Reading } from '../leads/access.ts';
import { receiveMessage } from '../messaging/receive-message.ts';
import type { Context } from '../mutation/context.ts';
import { runMutation, type Mutation } from '../mutation/mutation.ts';
import { MemoryStore } from '../store/memory-store.ts';
import { compareEntries, type TimelineEntry } from '../timeline/entry.ts';
import { newId } from '../values/id.ts';
import { isActive, type Bot, type BotRun } from './bot.ts';
import { answerBot, wakeBot } from './engine.ts';
import { launchBot } from './runs.ts';

const ID = 'rehearsal';

/** A draft bot's run on the real engine, in a copy of the account that nothing else can see. */
export class Rehearsal {
  readonly store = new MemoryStore();
  readonly #account: Reading['account'];
  readonly #customer: string;
  #now: number;

  static async start(
    reading: Reading,
    draft: Omit<Bot, 'id'>,
    customer: string,
    now: number,
  ): Promise<Rehearsal> {
    const rehearsal = new Rehearsal(reading, customer, now);
    const { store } = rehearsal;
    for (const table of ['members', 'pipelines', 'stages', 'customFields'] as const) {
      for (const row of await reading.store.all(table)) store.put(table, row);
    }
    store.put('connections', {
      id: ID,
      name: ID,
      channel: 'webchat',
      provider: 'local',
      createdAt: now,
    });
    store.put('bots', { ...draft, id: ID, active: true });
    const { id, conversationId } = await rehearsal.#receive('…');
    store.table('timeline').delete(id);
    await rehearsal.#run(launchBot, { id: ID, botId: ID, conversationId });
    await rehearsal.#run(wakeBot, { runId: ID });
    return rehearsal;
  }

  private constructor({ account }: Reading, customer: string, now: number) {
    this.#account = { ...account, status: 'active' };
    this.#customer = customer;
    this.#now = now;
  }

  get entries(): TimelineEntry[] {
    return [...this.store.table('timeline').all()].sort(compareEntries);
  }

  get run(): BotRun | undefined {
    return this.store.table('botRuns').all().find(isActive);
  }

  /** How long until the current delay or timeout ends, or null if there is none. */
  get wait(): number | null {
    const wakeAt = this.run?.wakeAt;
    return wakeAt ? wakeAt - this.#now : null;
  }

  async reply(text: string): Promise<void> {
    await this.#run(answerBot, { messageId: (await this.#receive(text)).id });
  }

  async skipAhead(): Promise<void> {
    this.#now += this.wait ?? 0;
    await this.#run(wakeBot, { runId: ID });
  }

  #receive(body: string): ReturnType<typeof receiveMessage.run> {
    return this.#run(receiveMessage, {
      connectionId: ID,
      sender: { externalId: ID, name: this.#customer },
      body,
    });
  }

  #run<Input extends z.ZodType, Result>(
    mutation: Mutation<Input, Result>,
    input: z.input<Input>,
  ): Promise<Result> {
    const now = this.#now;
    const context: Context = {
      store: this.store,
      account: this.#account,
      member: null,
      actor: { type: 'system' },
      at: now,
      now,
      seenAt: now,
      newId,
      emit: () => undefined,
    };
    return runMutation(context, mutation, input);
  }
}
