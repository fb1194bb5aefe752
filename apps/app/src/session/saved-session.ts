import { preferences } from '@/platform/preferences';

const KEY = 'session';

/** Enough to open the device's copy of an account with no network. It holds no secret. */
export interface SavedSession {
  serverUrl: string;
  accountId: string;
  memberId: string;
}

export function readSavedSession(): SavedSession | undefined {
  const saved = preferences.getString(KEY);
  return saved ? (JSON.parse(saved) as SavedSession) : undefined;
}

export function saveSession(session: SavedSession | undefined): void {
  if (session) preferences.set(KEY, JSON.stringify(session));
  else preferences.remove(KEY);
}

export function diskNameOf({ serverUrl, accountId, memberId }: SavedSession): string {
  return ['crm', serverUrl.replace(/\W+/g, '_'), accountId, memberId].join('-');
}
