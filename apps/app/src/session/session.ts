import { Api, ApiError, Client } from '@crm/client';
import { keepToken, openSocket, readToken, usesCookie } from '@/platform/credentials';
import { openDeviceFiles } from '@/platform/device-files';
import { openDisk } from '@/platform/disk';
import { reloadWhenOtherTab } from '@/platform/other-tabs';
import { preferences } from '@/platform/preferences';
import { createSlot } from '@/platform/slot';
import { onWakeUp } from '@/platform/wake-ups';
import { diskNameOf, readSavedSession, saveSession, type SavedSession } from './saved-session';

/** Set while a cookie outlives a sign-out made offline. It holds the server's address. */
const UNFINISHED_SIGN_OUT = 'unfinishedSignOut';

export type SessionState =
  | { status: 'opening' | 'storageFailed' }
  | { status: 'open'; client: Client }
  | { status: 'signedOut'; because?: 'ended' | 'removed' };

export const session = createSlot<SessionState>({ status: 'opening' });

let current: { saved: SavedSession; client: Client; stopListening: () => void } | undefined;

/** Opens the account that was last signed in to, network or no network. */
export async function restoreSession(): Promise<void> {
  const saved = readSavedSession();
  if (saved) return open(saved);
  session.set({ status: 'signedOut' });
  const serverUrl = preferences.getString(UNFINISHED_SIGN_OUT);
  if (serverUrl) await endOnServer(new Api({ serverUrl }), serverUrl);
}

/** Keeps this tab in step with a sign-in or sign-out in another. */
export function followOtherTabs(): void {
  reloadWhenOtherTab(() => readSavedSession()?.memberId !== current?.saved.memberId);
}

/** Calls a route that starts a session, such as sign-in, and opens that account. */
export async function startSession(serverUrl: string, path: string, form: object): Promise<void> {
  const api = current?.saved.serverUrl === serverUrl ? current.client.api : new Api({ serverUrl });
  const { token, accountId, memberId } = await api.post<SavedSession & { token?: string }>(path, {
    ...form,
    cookie: usesCookie,
  });
  // The account that is left behind stays on the device only while it has unsent work.
  const { waiting = [], refused = [] } = current?.client.outbox.get() ?? {};
  await leave({ status: 'opening' })?.[waiting.length + refused.length > 0 ? 'close' : 'wipe']();
  await keepToken(token);
  preferences.remove(UNFINISHED_SIGN_OUT);
  const saved = { serverUrl, accountId, memberId };
  saveSession(saved);
  await open(saved);
}

export async function switchAccount(accountId: string): Promise<void> {
  if (current) await startSession(current.saved.serverUrl, '/auth/switch', { accountId });
}

/** Ends the session and deletes all that this device holds of the account, unsent work included. */
export async function signOut(): Promise<void> {
  if (!current) return;
  const { client, saved } = current;
  await wipe({ status: 'signedOut' });
  await endOnServer(client.api, saved.serverUrl);
}

async function open(saved: SavedSession): Promise<void> {
  try {
    const [disk, token] = await Promise.all([openDisk(diskNameOf(saved)), readToken()]);
    const files = openDeviceFiles(diskNameOf(saved));
    const client = await Client.open({
      ...saved,
      disk,
      files,
      token,
      openSocket,
      onError: console.error,
    });
    const stops = [
      onWakeUp(() => void client.connection.reconnect()),
      client.connection.state.subscribe(() => void followServer(client)),
    ];
    current = { saved, client, stopListening: () => stops.forEach((stop) => stop()) };
    session.set({ status: 'open', client });
  } catch (error) {
    console.error(error);
    session.set({ status: 'storageFailed' });
  }
}

async function followServer(client: Client): Promise<void> {
  const state = client.connection.state.get();
  if (state === 'removed') await wipe({ status: 'signedOut', because: 'removed' });
  if (state !== 'signedOut') return;
  // The outbox stays on disk for when the same member signs in again.
  if (readSavedSession()?.memberId === client.device.memberId) saveSession(undefined);
  await leave({ status: 'signedOut', because: 'ended' })?.close();
}

async function wipe(next: SessionState): Promise<void> {
  const client = leave(next);
  preferences.clearAll();
  await Promise.all([client?.wipe(), keepToken(undefined)]);
}

function leave(next: SessionState): Client | undefined {
  const { client, stopListening } = current ?? {};
  stopListening?.();
  current = undefined;
  session.set(next);
  return client;
}

async function endOnServer(api: Api, serverUrl: string): Promise<void> {
  if (usesCookie) preferences.set(UNFINISHED_SIGN_OUT, serverUrl);
  const isEnded = await api.post('/auth/sign-out').then(
    () => true,
    (error: unknown) => error instanceof ApiError && !error.mayPass,
  );
  if (isEnded) preferences.remove(UNFINISHED_SIGN_OUT);
}
