import type { MemoryStore } from '@crm/core/store';
import type { Page } from '@crm/core/sync';
import { ApiError, type Api } from './api.ts';
import type { DeviceStore } from './disk/device-store.ts';
import type { LocalData } from './local-data.ts';
import { Observable } from './observable.ts';
import { fetchTimelines } from './timeline-fetch.ts';
import { hasOlder, isFetched, mergeTimelines, timelinesIn, type Timeline } from './timeline.ts';

/** Closed timelines kept in memory, so that going back to a chat shows it at once. */
const KEPT_CLOSED = 20;

export interface TimelineState {
  status: 'loading' | 'ready' | 'unreachable';
  hasOlder: boolean;
}

const UNOPENED: TimelineState = { status: 'loading', hasOlder: false };

interface Opened {
  leadId: string;
  viewers: number;
  timeline?: Timeline;
  loading?: Promise<void>;
}

/** Brings a lead's entries into the replica's `timeline` table while a screen shows them. */
export class OpenTimelines {
  readonly #api: Api;
  readonly #local: LocalData;
  readonly #store: DeviceStore;
  /** The least recently opened first. */
  readonly #opened = new Map<string, Opened>();
  readonly #states = new Observable<ReadonlyMap<string, TimelineState>>(new Map());

  constructor(api: Api, local: LocalData, store: DeviceStore) {
    this.#api = api;
    this.#local = local;
    this.#store = store;
    local.onPage((rows, page) => this.#follow(rows, page));
  }

  readonly subscribe = this.#states.subscribe;

  stateOf(leadId: string): TimelineState {
    return this.#states.get().get(leadId) ?? UNOPENED;
  }

  /** Returns a function that closes it. */
  open(leadId: string): () => void {
    const opened = this.#opened.get(leadId) ?? { leadId, viewers: 0 };
    this.#opened.delete(leadId);
    this.#opened.set(leadId, opened);
    opened.viewers++;
    if (!this.#isCurrent(opened)) void this.loadMore(leadId);
    return () => {
      opened.viewers--;
      this.#evict();
    };
  }

  /** The latest entries if they are missing, and otherwise those before the oldest one held. */
  async loadMore(leadId: string): Promise<void> {
    const opened = this.#opened.get(leadId);
    if (!opened) return;
    opened.loading ??= this.#load(opened).finally(() => (opened.loading = undefined));
    await opened.loading;
  }

  /** Tries again, when the connection is back, those on screen that could not be fetched. */
  resume(): void {
    for (const opened of this.#opened.values()) {
      if (opened.viewers > 0 && !this.#isCurrent(opened)) void this.loadMore(opened.leadId);
    }
  }

  async #load(opened: Opened): Promise<void> {
    this.#report(opened, 'loading');
    try {
      if (!this.#isCurrent(opened)) await this.#loadLatest(opened);
      else if (opened.timeline && hasOlder(opened.timeline)) await this.#fetch(opened);
      this.#report(opened, 'ready');
    } catch (error) {
      this.#report(opened, 'unreachable');
      if (!(error instanceof ApiError)) throw error;
    }
  }

  async #loadLatest(opened: Opened): Promise<void> {
    const stored = await this.#store.timeline(opened.leadId);
    await this.#local.amend((rows) => stored && this.#merge(rows, opened, stored));
    if (!this.#isCurrent(opened) && !this.#isUnsent(opened)) await this.#fetch(opened);
  }

  async #fetch(opened: Opened): Promise<void> {
    const before = (this.#isCurrent(opened) && opened.timeline?.from) || undefined;
    const request = { leadIds: [opened.leadId], before };
    const [fetched] = await fetchTimelines(this.#api, request, { retries: 3 });
    if (!fetched) return;
    await this.#local.amend((rows) => this.#merge(rows, opened, fetched));
    if (!before) await this.#store.saveTimelines([fetched]);
  }

  #isCurrent({ leadId, timeline }: Opened): boolean {
    const lead = this.#local.replica.table('leads').get(leadId);
    return (
      !!timeline && isFetched(timeline) && timeline.historyVersion >= (lead?.historyVersion ?? 0)
    );
  }

  /** A lead made on this device and not yet synced has no history but what is in memory. */
  #isUnsent({ leadId, timeline }: Opened): boolean {
    const entries = this.#local.replica.table('timeline').find('leadId', leadId);
    return !timeline && entries.some((entry) => entry.kind === 'created');
  }

  #follow(rows: MemoryStore, page: Page | null): void {
    const goneIds = new Set(page?.goneLeadIds);
    const arrived = new Map(page ? timelinesIn(page).map((each) => [each.leadId, each]) : []);
    for (const opened of this.#opened.values()) {
      const timeline = arrived.get(opened.leadId);
      if (!page || goneIds.has(opened.leadId)) this.#show(rows, opened, undefined);
      else if (timeline) this.#merge(rows, opened, timeline);
    }
  }

  #merge(rows: MemoryStore, opened: Opened, arrived: Timeline): void {
    if (this.#opened.get(opened.leadId) !== opened) return;
    this.#show(rows, opened, mergeTimelines(opened.timeline, arrived));
  }

  #show(rows: MemoryStore, opened: Opened, timeline: Timeline | undefined): void {
    for (const entry of rows.table('timeline').find('leadId', opened.leadId)) {
      rows.remove('timeline', entry);
    }
    for (const entry of timeline?.entries ?? []) rows.put('timeline', entry);
    opened.timeline = timeline;
  }

  #report({ leadId, timeline }: Opened, status: TimelineState['status']): void {
    const states = [...this.#states.get()].filter(([id]) => this.#opened.has(id));
    const state = { status, hasOlder: timeline ? hasOlder(timeline) : status === 'unreachable' };
    this.#states.set(new Map([...states, [leadId, state]]));
  }

  #evict(): void {
    const closed = [...this.#opened.values()].filter(({ viewers }) => viewers === 0);
    for (const opened of closed.slice(0, -KEPT_CLOSED)) {
      this.#opened.delete(opened.leadId);
      void this.#local.amend((rows) => this.#show(rows, opened, undefined));
    }
  }
}
