import { randomUUID } from 'node:crypto';
import { sql, type Kysely } from 'kysely';
import pg from 'pg';
import type { Log } from '../log.ts';
import type { Schema } from './schema.ts';
import type { LocalWakeups, Wakeup } from './wakeups.ts';

const CHANNEL = 'crm_wakeups';
const RECONNECT_DELAY = 500;

interface WakeupRelay {
  sendOnCommit(db: Kysely<Schema>, wakeups: Wakeup[]): Promise<void>;
  close(): Promise<void>;
}

/** Carries wake-ups between processes with LISTEN and NOTIFY. A process delivers its own itself. */
export async function createWakeupRelay(
  options: pg.ClientConfig,
  local: LocalWakeups,
  log: Log,
): Promise<WakeupRelay> {
  const thisProcess = randomUUID();
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect(): Promise<void> {
    const connection = (client = new pg.Client(options));
    connection.on('error', (error) => log.warn({ err: error }, 'Lost the wake-up connection'));
    connection.on('notification', ({ payload }) => {
      const [sender, ...wakeup] = JSON.parse(String(payload)) as [string, ...Wakeup];
      if (sender !== thisProcess) local.deliver([wakeup]);
    });
    try {
      await connection.connect();
      await connection.query(`listen ${CHANNEL}`);
    } catch (error) {
      await connection.end();
      throw error;
    }
    connection.once('end', reconnectSoon);
  }

  function reconnectSoon(): void {
    if (closed) return;
    retry = setTimeout(
      () => void connect().then(local.reportMissed, reconnectSoon),
      RECONNECT_DELAY,
    );
  }

  await connect();
  return {
    async sendOnCommit(db, wakeups) {
      if (wakeups.length === 0) return;
      // PostgreSQL itself drops the repeats within a transaction.
      const payloads = wakeups.map((wakeup) => JSON.stringify([thisProcess, ...wakeup]));
      await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
        db,
      );
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}
