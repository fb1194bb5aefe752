import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { parseConfig } from '../config/config.ts';
import { createLog } from '../log.ts';
import { createTestStorage } from '../testing/storage.ts';
import type { Database, Snapshot } from './database.ts';
import { openDatabase } from './open.ts';

async function createOpener() {
  const storage = await createTestStorage();
  onTestFinished(storage.remove);
  return async () => {
    const database = await openDatabase(parseConfig(storage.settings), createLog('silent'));
    onTestFinished(database.close);
    return database;
  };
}

const openEmpty = async () => (await createOpener())();

const insert = ({ db }: Snapshot, key: string, resetsAt = 0) =>
  db.insertInto('throttles').values({ key, attempts: 1, resetsAt }).execute();

async function readKeys({ db }: Snapshot) {
  const rows = await db.selectFrom('throttles').select('key').orderBy('key').execute();
  return rows.map(({ key }) => key);
}

const nextWakeup = (database: Database, topic: string) =>
  new Promise((resolve) => database.wakeups.listen(topic, resolve));

test('a failed write leaves no rows and no wake-ups, and spares the writes around it', async () => {
  const database = await openEmpty();
  const woken: string[] = [];
  database.wakeups.listen('test', (key) => woken.push(key));

  const outcomes = await Promise.allSettled(
    ['a', 'b', 'c'].map((key) =>
      database.write(async (transaction) => {
        await insert(transaction, key);
        transaction.wake('test', key);
        transaction.wake('test', key);
        transaction.wake('other', key);
        if (key === 'b') await insert(transaction, key);
        return key;
      }),
    ),
  );

  expect(outcomes).toMatchObject([{ value: 'a' }, { status: 'rejected' }, { value: 'c' }]);
  expect(await database.read(readKeys)).toEqual(['a', 'c']);
  expect(woken.sort()).toEqual(['a', 'c']);
});

test('nothing outside a write sees it or hears of it before it commits', async () => {
  const database = await openEmpty();
  const woken: string[] = [];
  database.wakeups.listen('test', (key) => woken.push(key));

  await database.write(async (transaction) => {
    await insert(transaction, 'a');
    transaction.wake('test', 'a');
    expect(await readKeys({ db: database.query })).toEqual([]);
    expect(woken).toEqual([]);
  });

  expect(await readKeys({ db: database.query })).toEqual(['a']);
});

test('a snapshot does not change under its reader', async () => {
  const database = await openEmpty();
  await database.read(async (snapshot) => {
    expect(await readKeys(snapshot)).toEqual([]);
    await database.write((transaction) => insert(transaction, 'a'));
    expect(await readKeys(snapshot)).toEqual([]);
  });
});

test('times and sums come back as numbers, and ids sort by their bytes', async () => {
  const database = await openEmpty();
  await database.write(async (transaction) => {
    for (const key of ['a', 'B', '_']) await insert(transaction, key, 1_800_000_000_000);
  });

  const totals = await database.query
    .selectFrom('throttles')
    .select(({ fn }) => [fn.max('resetsAt').as('latest'), fn.sum('resetsAt').as('sum')])
    .execute();
  expect(totals).toEqual([{ latest: 1_800_000_000_000, sum: 5_400_000_000_000 }]);
  expect(await database.read(readKeys)).toEqual(['B', '_', 'a']);
});

test('a database from a newer release is refused', async () => {
  const open = await createOpener();
  const database = await open();
  await database.write(({ db }) =>
    sql`insert into kysely_migration values ('9999-future', '2099-01-01T00:00:00Z')`.execute(db),
  );

  await expect(open()).rejects.toThrow('made by a newer release');
});

if (process.env.TEST_DATABASE === 'sqlite') {
  test('a full disk loses no acknowledged write, and later writes succeed', async () => {
    const database = await openEmpty();
    const limitPages = (pages: number) =>
      database.write(({ db }) => sql`pragma max_page_count = ${sql.lit(pages)}`.execute(db));
    await limitPages(1);

    const [small, large] = await Promise.allSettled([
      database.write((transaction) => insert(transaction, 'small')),
      database.write((transaction) => insert(transaction, 'x'.repeat(100_000))),
    ]);
    await limitPages(1_000_000);
    await database.write((transaction) => insert(transaction, 'later'));

    expect(large).toMatchObject({ reason: { message: 'database or disk is full' } });
    const acknowledged = small.status === 'fulfilled' ? ['later', 'small'] : ['later'];
    expect(await database.read(readKeys)).toEqual(acknowledged);
  });
}

if (process.env.TEST_DATABASE === 'postgres') {
  test('wake-ups reach other processes, also after their connections were cut', async () => {
    const open = await createOpener();
    const [first, second] = await Promise.all([open(), open()]);
    const wake = (key: string) => first.write(async ({ wake }) => wake('test', key));

    const before = nextWakeup(second, 'test');
    await wake('before');
    expect(await before).toBe('before');

    const reconnected = new Promise<void>((resolve) =>
      second.wakeups.listen('test', () => {}, resolve),
    );
    await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`.execute(first.query);
    await reconnected;

    const after = nextWakeup(second, 'test');
    await wake('after');
    expect(await after).toBe('after');
    expect(await second.read(readKeys)).toEqual([]);
  });
}
