import type { Account, Member } from '@crm/core/accounts';
import type { Reading } from '@crm/core/leads';
import { forbidden, type Actor, type Mutation } from '@crm/core/mutation';
import { Draft, MemoryStore, type Reader, type Store } from '@crm/core/store';
import type { z } from 'zod';
import type { Clock } from '../clock.ts';
import type { Database, Snapshot, Transaction } from '../db/database.ts';
import { flush } from './flush.ts';
import { byServer, openChange, type Change, type Reactions } from './reactions.ts';
import { SqlReader } from './sql-reader.ts';

/** Who acts on which account. With no member it is the server itself, which may do anything. */
export interface Author {
  accountId: string;
  memberId?: string;
  actor?: Actor;
}

export interface AccountSnapshot extends Reading, Snapshot {
  /** The account's last sequence number. */
  head: number;
  now: number;
}

interface LedgerOptions {
  database: Database;
  clock: Clock;
  reactions: Reactions[];
}

/** The only writer of the tables that devices replicate, so that no change goes unstamped. */
export class Ledger {
  readonly #options: LedgerOptions;

  constructor(options: LedgerOptions) {
    this.#options = options;
  }

  run<Input extends z.ZodType, Result>(
    author: Author,
    mutation: Mutation<Input, Result>,
    input: z.input<Input>,
  ): Promise<Result> {
    return this.commit(author, (change) => change.run(mutation, input));
  }

  /** One short transaction under the account's lock. `work` makes no network call. */
  commit<Result>(author: Author, work: (change: Change) => Promise<Result>): Promise<Result> {
    return this.#options.database.write((transaction) => this.within(transaction, author, work));
  }

  /** The same, as one part of a transaction that the caller has begun. */
  async within<Result>(
    transaction: Transaction,
    { accountId, memberId, actor }: Author,
    work: (change: Change) => Promise<Result>,
  ): Promise<Result> {
    const locked = await transaction.db
      .updateTable('accounts')
      .set((eb) => ({ seq: eb('seq', '+', 1) }))
      .where('id', '=', accountId)
      .returningAll()
      .executeTakeFirstOrThrow();
    const lock = { transaction, accountId, seq: locked.seq };
    const reader = new SqlReader(transaction.db, accountId);
    const store = new Draft(reader);
    const now = this.#options.clock.now();
    const member = await requireActiveMember(reader, memberId);
    const fields = {
      ...lock,
      ...byServer(now),
      ...(member && { member, actor: { type: 'member', id: member.id } as const }),
      ...(actor && { actor }),
      account: reader.remember('accounts', locked),
      store,
      now,
    };
    const result = await work(openChange(fields, this.#options.reactions));
    await flush(lock, reader, store.writes);
    return result;
  }

  /** Stores a new account. It needs no lock, as nobody else can know of it yet. */
  async seed<Seeded extends { account: Account }>(
    transaction: Transaction,
    fill: (store: Store) => Seeded,
  ): Promise<Seeded> {
    const store = new Draft(new MemoryStore());
    const seeded = fill(store);
    const accountId = seeded.account.id;
    await flush(
      { transaction, accountId, seq: 1 },
      new SqlReader(transaction.db, accountId),
      store.writes,
    );
    return seeded;
  }

  read<Result>(
    { accountId, memberId }: Author,
    work: (snapshot: AccountSnapshot) => Promise<Result>,
  ): Promise<Result> {
    return this.#options.database.read(async ({ db }) => {
      const row = await db
        .selectFrom('accounts')
        .selectAll()
        .where('id', '=', accountId)
        .executeTakeFirstOrThrow();
      const store = new SqlReader(db, accountId);
      const account = store.remember('accounts', row);
      const member = await requireActiveMember(store, memberId);
      return work({ db, store, account, member, head: row.seq, now: this.#options.clock.now() });
    });
  }
}

async function requireActiveMember(reader: Reader, id: string | undefined): Promise<Member | null> {
  if (id === undefined) return null;
  const member = await reader.get('members', id);
  if (member?.status !== 'active') throw forbidden();
  return member;
}
