import type { z } from 'zod';
import { openAccount, type Account, type Member } from '../accounts/index.ts';
import { createLead, type leadFormSchema } from '../leads/index.ts';
import { receiveMessage, senderFromAddress } from '../messaging/index.ts';
import { runMutation, type Context, type Mutation } from '../mutation/index.ts';
import { Draft, MemoryStore, type Rows, type Table } from '../store/index.ts';
import { compareEntries } from '../timeline/index.ts';
import { newId } from '../values/index.ts';

type Overrides = Partial<Pick<Context, 'member' | 'actor' | 'at' | 'seenAt'>>;

export const BY_SERVER: Overrides = { member: null, actor: { type: 'system' } };

/** A new Spanish account in memory, to run mutations on as its owner or as anyone else. */
export class TestAccount {
  readonly store = new MemoryStore();
  readonly events: { name: string; event: unknown }[] = [];
  readonly owner: Member;
  now = Date.UTC(2027, 0, 11, 9);

  constructor(settings: Partial<Account> = {}) {
    const { account, member } = openAccount(
      this.store,
      {
        userId: newId(),
        name: 'Marta Vidal',
        email: 'marta@example.com',
        companyName: 'Vidal Bikes',
        country: 'ES',
        currency: 'EUR',
        timeZone: 'Europe/Madrid',
      },
      this.now,
    );
    this.owner = member;
    this.store.put('accounts', { ...account, ...settings });
  }

  get account(): Account {
    return this.all('accounts')[0]!;
  }

  all<T extends Table>(table: T): readonly Rows[T][] {
    return this.store.table(table).all();
  }

  get<T extends Table>(table: T, id: string): Rows[T] {
    return this.store.table(table).get(id)!;
  }

  stageId(name: string): string {
    return this.all('stages').find((stage) => stage.name === name)!.id;
  }

  timeline(leadId: string) {
    return [...this.store.table('timeline').find('leadId', leadId)].sort(compareEntries);
  }

  addMember(name: string, role: Member['role'] = 'member'): Member {
    const email = `${name.toLowerCase()}@example.com`;
    const member: Member = { ...this.owner, id: newId(), userId: newId(), name, email, role };
    this.store.put('members', member);
    return member;
  }

  async run<Input extends z.ZodType, Result>(
    mutation: Mutation<Input, Result>,
    input: z.input<Input>,
    overrides: Overrides = {},
  ): Promise<Result> {
    const { account, now, owner } = this;
    const store = new Draft(this.store);
    const context: Context = {
      account,
      store,
      member: owner,
      actor: { type: 'member', id: (overrides.member ?? owner).id },
      at: now,
      now,
      seenAt: overrides.at ?? now,
      newId,
      emit: (name, event) => this.events.push({ name, event }),
      ...overrides,
    };
    const result = await runMutation(context, mutation, input);
    store.applyTo(this.store);
    return result;
  }

  addLead(form: Partial<z.input<typeof leadFormSchema>> = {}, overrides?: Overrides) {
    const input = { id: newId(), contactId: newId(), name: 'Ana Ruiz', ...form };
    return this.run(createLead, input, overrides);
  }

  /** A customer writes to the Sandbox. */
  receive(
    author: string,
    body = 'Hola',
    fields: Partial<z.input<typeof receiveMessage.input>> = {},
  ) {
    const connectionId = this.all('connections')[0]!.id;
    const sender = senderFromAddress(author, null, this.account.country);
    return this.run(receiveMessage, { connectionId, sender, body, ...fields }, BY_SERVER);
  }
}
