import { findDuplicate, typedAddressesSchema, type Duplicate } from '@crm/core/leads';
import { parseOrRefuse, Refusal, type Mutation } from '@crm/core/mutation';
import type { Loan } from '@crm/core/sync';
import type { z } from 'zod';
import { Api, ApiError, type ApiOptions } from './api.ts';
import { Backfill } from './backfill.ts';
import { applyRows } from './confirmed-rows.ts';
import { Connection, type ConnectionOptions } from './connection.ts';
import { DeviceStore } from './disk/device-store.ts';
import type { Disk } from './disk/disk.ts';
import { LocalData } from './local-data.ts';
import { OpenTimelines } from './open-timelines.ts';
import { Presences } from './presences.ts';
import { Uploads, type DeviceFiles } from './uploads.ts';

/** A form waits no longer than this for the server's word on a duplicate. */
const DUPLICATE_CHECK_TIMEOUT = 1500;

export interface ClientOptions
  extends ApiOptions, Pick<ConnectionOptions, 'openSocket' | 'onError'> {
  disk: Disk;
  files: DeviceFiles;
  accountId: string;
  memberId: string;
}

/** One member's copy of one account: all that the app needs to read it, change it and sync it. */
export class Client {
  readonly api: Api;
  readonly device: LocalData['device'];
  readonly replica: LocalData['replica'];
  readonly outbox: LocalData['outbox'];
  readonly loaded: LocalData['loaded'];
  readonly connection: Connection;
  readonly timelines: OpenTimelines;
  readonly backfill: Backfill;
  readonly uploads: Uploads;
  readonly presence = new Presences();
  readonly #disk: Disk;
  readonly #store: DeviceStore;
  readonly #local: LocalData;

  /** Resolves with what is on disk, network or no network, and starts to sync. */
  static async open(options: ClientOptions): Promise<Client> {
    const { disk, accountId, memberId } = options;
    const store = new DeviceStore(disk);
    const client = new Client(options, store, await LocalData.open(store, { accountId, memberId }));
    void client.connection.sync();
    return client;
  }

  private constructor(options: ClientOptions, store: DeviceStore, local: LocalData) {
    const { disk, openSocket, onError } = options;
    const api = new Api(options);
    this.#disk = disk;
    this.#store = store;
    this.#local = local;
    this.api = api;
    this.device = local.device;
    this.replica = local.replica;
    this.outbox = local.outbox;
    this.loaded = local.loaded;
    this.timelines = new OpenTimelines(api, local, store);
    this.backfill = new Backfill(api, local, store);
    this.uploads = new Uploads(api, options.files);
    this.connection = new Connection({
      api,
      local,
      store,
      openSocket,
      onError,
      beforePush: (entries, signal) => this.uploads.sendFilesOf(entries, signal),
      onPresence: (presence) => this.presence.hear(presence),
      onCaughtUp: () => {
        this.timelines.resume();
        this.uploads.discardSent(local.outbox.get()).catch(onError);
        this.backfill.run().catch((error: unknown) => error instanceof ApiError || onError(error));
      },
    });
    disk.tabs?.listen(() => void local.rereadOutbox().catch(onError));
  }

  /** The server's time, as well as it can be told from here. */
  now(deviceTime?: number): number {
    return this.#local.now(deviceTime);
  }

  isUnconfirmed(now: number): boolean {
    return this.#local.isUnconfirmed(now);
  }

  /** Resolves once the change is on disk and on screen. Throws a `Refusal` if a rule forbids it. */
  async mutate<Input extends z.ZodType, Result>(
    mutation: Mutation<Input, Result>,
    input: z.input<Input>,
  ): Promise<Result> {
    if (mutation.offline === 'refuse' && this.connection.state.get() !== 'online') {
      throw new Refusal('conflict', /* i18n */ 'This needs a connection. Try again once online.');
    }
    const result = await this.#local.mutate(mutation, input);
    void this.connection.sync();
    return result as Result;
  }

  /** Forgets a refused change, once its author has seen why. */
  async dismiss(counter: number): Promise<void> {
    await this.#store.dismiss(counter);
    await this.#local.rereadOutbox();
  }

  /** Looks on the device, and then asks the server, which knows the older leads too. */
  async findDuplicate(input: z.input<typeof typedAddressesSchema>): Promise<Duplicate | null> {
    const typed = parseOrRefuse(typedAddressesSchema, input);
    if (!this.replica.reading || !(typed.phone ?? typed.email)) return null;
    const known = await findDuplicate(this.replica.reading, typed);
    if (known || this.connection.state.get() !== 'online') return known;
    const given = Object.entries(typed).filter((entry): entry is [string, string] => !!entry[1]);
    const path = `/duplicates?${new URLSearchParams(given).toString()}`;
    return this.api
      .get<{ duplicate: Duplicate | null }>(path, { retries: 0, timeout: DUPLICATE_CHECK_TIMEOUT })
      .then(({ duplicate }) => duplicate)
      .catch(() => null); // The server flags one that slips through.
  }

  /**
   * Fetches an out-of-scope lead, by its id or a conversation's, and holds it in memory.
   * Returns the id of that row, which differs if it was merged into another.
   */
  async borrow(table: 'leads' | 'conversations', id: string): Promise<string> {
    const loan = await this.api.get<Loan>(`/sync/${table}/${encodeURIComponent(id)}`);
    await this.#local.amend((store) => {
      const units = loan.units.filter(({ lead }) => !store.table('leads').get(lead.id));
      applyRows(store, { rows: [], units, goneLeadIds: [] });
    });
    return loan.id;
  }

  async close(): Promise<void> {
    await this.#stop();
    await this.#disk.close();
  }

  /** Closes the client and deletes all that it stored, unsent work included. */
  async wipe(): Promise<void> {
    await this.#stop();
    await Promise.all([this.#disk.destroy(), this.uploads.files.destroy()]);
  }

  async #stop(): Promise<void> {
    this.presence.stop();
    await Promise.all([this.connection.stop(), this.backfill.stop()]);
    await this.#local.idle();
  }
}
