import {
  TIMELINE_PAGE_SIZE,
  type Page,
  type StampedEntry,
  type TimelineSlice,
} from '@crm/core/sync';
import { compareEntries } from '@crm/core/timeline';
import { groupBy } from '@crm/core/values';

type Mark = Pick<StampedEntry, 'at' | 'id'>;

/** Sorts before every entry. */
const BEGINNING: Mark = { at: -1, id: '' };

/** What a device holds of one lead's history. */
export interface Timeline {
  leadId: string;
  historyVersion: number;
  /** Oldest first. */
  entries: StampedEntry[];
  /** No entry from here on is missing. Null while there are only strays that came with pages. */
  from: Mark | null;
}

export function isFetched(timeline: Timeline): boolean {
  return timeline.from !== null;
}

/** True too when it is not known, for "not loaded" is never taken for "absent". */
export function hasOlder(timeline: Timeline): boolean {
  return timeline.from?.at !== BEGINNING.at;
}

export function fromSlice({ hasOlder, ...slice }: TimelineSlice): Timeline {
  return { ...slice, from: hasOlder ? markOf(slice.entries[0]) : BEGINNING };
}

/** A page's entries by lead. A lead whose creation is among them has no earlier history to fetch. */
export function timelinesIn({ entries, units }: Page): Timeline[] {
  const byLead = groupBy(entries, (entry) => entry.leadId);
  return units.flatMap(({ lead: { id: leadId, historyVersion } }) => {
    const found = byLead.get(leadId)?.sort(compareEntries);
    if (!found) return [];
    const isNew = historyVersion === 0 && found.some((entry) => entry.kind === 'created');
    return { leadId, historyVersion, entries: found, from: isNew ? BEGINNING : null };
  });
}

/** The same in either order, since pages and fetches race each other. */
export function mergeTimelines(held: Timeline | undefined, arrived: Timeline): Timeline {
  if (!held || held.historyVersion < arrived.historyVersion) return arrived;
  if (held.historyVersion > arrived.historyVersion) return held;

  const byId = new Map(held.entries.map((entry) => [entry.id, entry]));
  for (const entry of arrived.entries) {
    if (entry.seq > (byId.get(entry.id)?.seq ?? -1)) byId.set(entry.id, entry);
  }
  const [from = null] = [held.from, arrived.from]
    .filter((mark) => mark !== null)
    .sort(compareEntries);
  // A change to an entry before `from` would stand alone, with a gap after it.
  const entries = [...byId.values()].filter((entry) => !from || compareEntries(entry, from) >= 0);
  return { ...held, entries: entries.sort(compareEntries), from };
}

/** As much as stays on disk. */
export function latestOf(timeline: Timeline): Timeline {
  if (timeline.entries.length <= TIMELINE_PAGE_SIZE) return timeline;
  const entries = timeline.entries.slice(-TIMELINE_PAGE_SIZE);
  return { ...timeline, entries, from: timeline.from && markOf(entries[0]) };
}

function markOf(entry: StampedEntry | undefined): Mark | null {
  return entry ? { at: entry.at, id: entry.id } : null;
}
