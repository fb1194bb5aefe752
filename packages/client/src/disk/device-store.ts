import { fit, type LeadUnit, type Page, type Receipt, type RowChange } from '@crm/core/sync';
import { newId, sortedBy } from '@crm/core/values';
import { isFetched, latestOf, mergeTimelines, timelinesIn, type Timeline } from '../timeline.ts';
import { shelves, type Disk, type DiskTransaction } from './disk.ts';
import {
  advance,
  allRecords,
  getRecord,
  META_KEY,
  putRecords,
  rowKey,
  type Edit,
  type Meta,
  type OutboxEntry,
  type Position,
} from './records.ts';

/** Raise it when synced rows gain a field, so that devices fetch them anew. */
const CACHE_FORMAT = 1;

const leadShelves = ['units', 'timelines', 'fetched'] as const;

export interface Stored {
  clientId: string;
  position: Position | null;
  rows: RowChange[];
  units: LeadUnit[];
  outbox: OutboxEntry[];
}

/** What a device keeps. Each method is one transaction, so tabs can share it with no leader. */
export class DeviceStore {
  readonly #disk: Disk;

  constructor(disk: Disk) {
    this.#disk = disk;
  }

  load(): Promise<Stored> {
    return this.#disk.transaction('write', shelves, async (transaction) => {
      const { clientId, position } = await upgrade(transaction);
      const [rows, units, outbox] = await Promise.all([
        allRecords(transaction, 'rows'),
        allRecords(transaction, 'units'),
        readOutbox(transaction),
      ]);
      return { clientId, position, rows, units, outbox };
    });
  }

  async enqueue(edit: Edit): Promise<OutboxEntry> {
    const entry = await this.#disk.transaction(
      'durable',
      ['meta', 'outbox'],
      async (transaction) => {
        const meta = await readMeta(transaction);
        const numbered = { ...edit, counter: meta.counter + 1 };
        await putRecords(transaction, 'meta', [{ ...meta, counter: numbered.counter }]);
        await putRecords(transaction, 'outbox', [numbered]);
        return numbered;
      },
    );
    this.#disk.tabs?.announce();
    return entry;
  }

  async dismiss(counter: number): Promise<void> {
    await this.#disk.transaction('write', ['outbox'], (transaction) =>
      transaction.delete('outbox', [String(counter)]),
    );
    this.#disk.tabs?.announce();
  }

  outbox(): Promise<OutboxEntry[]> {
    return this.#disk.transaction('read', ['outbox'], readOutbox);
  }

  /**
   * Stores the rows and the cursor together with the removal of the outbox entries they cover.
   * Returns the outbox that is left, or null if the page does not join on to what another tab stored.
   */
  savePage(page: Page, position: Position): Promise<OutboxEntry[] | null> {
    return this.#disk.transaction('write', shelves, async (transaction) => {
      const meta = await readMeta(transaction);
      const fits = fit(meta.position?.cursor ?? null, page);
      if (fits === 'gap') return null;
      if (fits === 'next') await writePage(transaction, page);
      await putRecords(transaction, 'meta', [
        { ...meta, position: advance(meta.position, position, fits) },
      ]);
      if (page.receipt) await settle(transaction, page.receipt);
      return readOutbox(transaction);
    });
  }

  timeline(leadId: string): Promise<Timeline | undefined> {
    return this.#disk.transaction('read', ['timelines'], (transaction) =>
      getRecord(transaction, 'timelines', leadId),
    );
  }

  /** The history version of each lead whose latest entries are on disk. */
  async fetchedVersions(): Promise<Map<string, number>> {
    const fetched = await this.#disk.transaction('read', ['fetched'], (transaction) =>
      allRecords(transaction, 'fetched'),
    );
    return new Map(fetched.map(({ leadId, historyVersion }) => [leadId, historyVersion]));
  }

  /** Keeps only those of leads that are on disk: one may have left while its timeline was fetched. */
  saveTimelines(timelines: Timeline[]): Promise<void> {
    return this.#disk.transaction('write', leadShelves, async (transaction) => {
      const units = await Promise.all(
        timelines.map(({ leadId }) => transaction.get('units', leadId)),
      );
      await writeTimelines(
        transaction,
        timelines.filter((_, index) => units[index]),
      );
    });
  }
}

async function upgrade(transaction: DiskTransaction): Promise<Meta> {
  const stored = await getRecord(transaction, 'meta', META_KEY);
  if (stored?.cacheFormat === CACHE_FORMAT) return stored;
  const meta = {
    clientId: newId(),
    counter: 0,
    ...stored,
    position: null,
    cacheFormat: CACHE_FORMAT,
  };
  await clearCache(transaction);
  await putRecords(transaction, 'meta', [meta]);
  return meta;
}

async function readMeta(transaction: DiskTransaction): Promise<Meta> {
  const meta = await getRecord(transaction, 'meta', META_KEY);
  if (!meta) throw new Error('The device store was used before it was loaded');
  return meta;
}

async function readOutbox(transaction: DiskTransaction): Promise<OutboxEntry[]> {
  return sortedBy(await allRecords(transaction, 'outbox'), (entry) => entry.counter);
}

async function clearCache(transaction: DiskTransaction): Promise<void> {
  for (const shelf of ['rows', ...leadShelves] as const) await transaction.clear(shelf);
}

async function writePage(transaction: DiskTransaction, page: Page): Promise<void> {
  if (!page.follows) await clearCache(transaction);
  await transaction.delete('rows', page.rows.filter(({ row }) => !row).map(rowKey));
  await putRecords(
    transaction,
    'rows',
    page.rows.filter(({ row }) => row),
  );
  for (const shelf of leadShelves) await transaction.delete(shelf, page.goneLeadIds);
  await putRecords(transaction, 'units', page.units);
  await writeTimelines(transaction, timelinesIn(page));
}

async function writeTimelines(transaction: DiskTransaction, timelines: Timeline[]): Promise<void> {
  const merged = await Promise.all(
    timelines.map(async (timeline) => {
      const stored = await getRecord(transaction, 'timelines', timeline.leadId);
      return latestOf(mergeTimelines(stored, timeline));
    }),
  );
  await putRecords(transaction, 'timelines', merged);
  await putRecords(
    transaction,
    'fetched',
    merged.filter(isFetched).map(({ leadId, historyVersion }) => ({ leadId, historyVersion })),
  );
}

async function settle(transaction: DiskTransaction, receipt: Receipt): Promise<void> {
  const reasons = new Map(receipt.refusals.map(({ counter, reason }) => [counter, reason]));
  const settled = (await readOutbox(transaction))
    .filter((entry) => entry.counter <= receipt.counter && !entry.reason)
    .map((entry) => ({ ...entry, reason: reasons.get(entry.counter) }));
  await putRecords(
    transaction,
    'outbox',
    settled.filter(({ reason }) => reason),
  );
  await transaction.delete(
    'outbox',
    settled.filter(({ reason }) => !reason).map(({ counter }) => String(counter)),
  );
}
