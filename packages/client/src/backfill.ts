import { MAX_TIMELINES_A_REQUEST, type Page } from '@crm/core/sync';
import { sortedBy } from '@crm/core/values';
import type { Api } from './api.ts';
import type { DeviceStore } from './disk/device-store.ts';
import type { LocalData } from './local-data.ts';
import { fetchTimelines } from './timeline-fetch.ts';
import { isFetched, timelinesIn } from './timeline.ts';

/** Puts the latest entries of every lead on disk, most recently active first, to be read offline. */
export class Backfill {
  readonly #api: Api;
  readonly #local: LocalData;
  readonly #store: DeviceStore;
  readonly #abort = new AbortController();
  /** The history version on disk for each lead. Undefined until the disk has been asked. */
  #fetched: Map<string, number> | undefined;
  #mayLackSome = true;
  #running: Promise<void> | undefined;

  constructor(api: Api, local: LocalData, store: DeviceStore) {
    this.#api = api;
    this.#local = local;
    this.#store = store;
    local.onPage((_store, page) => this.#notice(page));
  }

  /** Does nothing if nothing is missing. After a failure, the next call takes it up again. */
  run(): Promise<void> {
    return (this.#running ??= this.#fetchMissing().finally(() => (this.#running = undefined)));
  }

  async stop(): Promise<void> {
    this.#abort.abort();
    await this.#running?.catch(() => undefined);
  }

  #notice(page: Page | null): void {
    if (!page) this.#fetched = undefined;
    for (const leadId of page?.goneLeadIds ?? []) this.#fetched?.delete(leadId);
    for (const { leadId, historyVersion } of page ? timelinesIn(page).filter(isFetched) : []) {
      this.#fetched?.set(leadId, historyVersion);
    }
    this.#mayLackSome ||=
      !page || page.units.some(({ lead }) => this.#fetched?.get(lead.id) !== lead.historyVersion);
  }

  async #fetchMissing(): Promise<void> {
    while (this.#mayLackSome && !this.#abort.signal.aborted) {
      this.#mayLackSome = false;
      await this.#fetchOnce().catch((error: unknown) => {
        this.#mayLackSome = true;
        throw error;
      });
    }
  }

  async #fetchOnce(): Promise<void> {
    const fetched = (this.#fetched ??= await this.#store.fetchedVersions());
    const leads = this.#local.replica.table('leads').all();
    const lacking = leads.filter(({ id, historyVersion }) => fetched.get(id) !== historyVersion);
    const leadIds = sortedBy(lacking, (lead) => -lead.updatedAt).map((lead) => lead.id);

    while (leadIds.length > 0) {
      const request = { leadIds: leadIds.splice(0, MAX_TIMELINES_A_REQUEST) };
      const timelines = await fetchTimelines(this.#api, request, { signal: this.#abort.signal });
      await this.#store.saveTimelines(timelines);
      for (const { leadId, historyVersion } of timelines) fetched.set(leadId, historyVersion);
    }
  }
}
