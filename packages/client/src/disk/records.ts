import type { Reason } from '@crm/core/mutation';
import type { Cursor, LeadUnit, RowChange } from '@crm/core/sync';
import type { Timeline } from '../timeline.ts';
import type { DiskTransaction, Shelf } from './disk.ts';

export interface Edit {
  name: string;
  input: unknown;
  /** By the device's clock, which is trusted only to measure how long ago this was. */
  madeAt: number;
  /** The same moment as best known by the server's clock, for showing the edit meanwhile. */
  at: number;
  seenAt: number;
}

export interface OutboxEntry extends Edit {
  counter: number;
  /** Set once the server refuses it. It then stays, with its text, until a person dismisses it. */
  reason?: Reason;
}

/** Where the cache stands. */
export interface Position {
  cursor: Cursor;
  serverTime: number;
  /** The server's clock less the device's. */
  clockOffset: number;
}

/** A page that brings nothing new still brings the time. */
export function advance(held: Position | null, page: Position, fits: 'next' | 'known'): Position {
  if (!held || fits === 'next') return page;
  return { ...page, cursor: held.cursor, serverTime: Math.max(held.serverTime, page.serverTime) };
}

export interface Meta {
  clientId: string;
  /** The last counter given to an outbox entry. */
  counter: number;
  position: Position | null;
  /** A cache of another format is discarded. The outbox has one format for good. */
  cacheFormat: number;
}

interface Records {
  meta: Meta;
  outbox: OutboxEntry;
  rows: RowChange;
  units: LeadUnit;
  timelines: Timeline;
  /** Lists the timelines that need no fetching, without reading them. */
  fetched: Pick<Timeline, 'leadId' | 'historyVersion'>;
}

export const META_KEY = 'meta';

const keyOf: { [S in Shelf]: (record: Records[S]) => string } = {
  meta: () => META_KEY,
  outbox: (entry) => String(entry.counter),
  rows: rowKey,
  units: (unit) => unit.lead.id,
  timelines: (timeline) => timeline.leadId,
  fetched: (timeline) => timeline.leadId,
};

export function rowKey({ table, id }: RowChange): string {
  return `${table}/${id}`;
}

export async function getRecord<S extends Shelf>(
  transaction: DiskTransaction,
  shelf: S,
  key: string,
): Promise<Records[S] | undefined> {
  const text = await transaction.get(shelf, key);
  return text === undefined ? undefined : (JSON.parse(text) as Records[S]);
}

export async function allRecords<S extends Shelf>(
  transaction: DiskTransaction,
  shelf: S,
): Promise<Records[S][]> {
  return (await transaction.getAll(shelf)).map((text) => JSON.parse(text) as Records[S]);
}

export function putRecords<S extends Shelf>(
  transaction: DiskTransaction,
  shelf: S,
  records: Records[S][],
): Promise<void> {
  return transaction.put(
    shelf,
    records.map((record) => [keyOf[shelf](record), JSON.stringify(record)]),
  );
}
