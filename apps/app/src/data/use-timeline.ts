import type { TimelineState } from '@crm/client';
import { compareEntries, type TimelineEntry } from '@crm/core/timeline';
import { useEffect, useSyncExternalStore } from 'react';
import { useClient } from './client-context';
import { useRowsBy } from './use-rows';

export interface Timeline extends TimelineState {
  /** Oldest first. */
  entries: TimelineEntry[];
  /** Also tries again after `unreachable`. */
  loadOlder: () => void;
}

export function useTimeline(leadId: string): Timeline {
  const { timelines } = useClient();
  useEffect(() => timelines.open(leadId), [timelines, leadId]);
  const state = useSyncExternalStore(timelines.subscribe, () => timelines.stateOf(leadId));
  const entries = [...useRowsBy('timeline', 'leadId', leadId)].sort(compareEntries);
  return { ...state, entries, loadOlder: () => void timelines.loadMore(leadId) };
}
