import type { TimelineSlice, TimelinesRequest } from '@crm/core/sync';
import type { Api, RequestOptions } from './api.ts';
import { fromSlice, type Timeline } from './timeline.ts';

export async function fetchTimelines(
  api: Api,
  request: TimelinesRequest,
  options?: RequestOptions,
): Promise<Timeline[]> {
  return (await api.post<TimelineSlice[]>('/sync/timelines', request, options)).map(fromSlice);
}
