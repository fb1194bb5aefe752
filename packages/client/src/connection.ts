import type { Page, Presence, ServerFrame, SyncRequest } from '@crm/core/sync';
import { ApiError, type Api } from './api.ts';
import type { DeviceStore } from './disk/device-store.ts';
import type { OutboxEntry } from './disk/records.ts';
import type { LocalData } from './local-data.ts';
import { Observable } from './observable.ts';
import { asPushed, nextPush } from './outbox.ts';
import { Socket } from './socket.ts';

const FIRST_DELAY = 250;
/** Short enough that work arrives within seconds of a server coming back, unannounced. */
const LONGEST_DELAY = 4000;

/** The last two are final: only signing in again, with a new client, leaves them. */
export type ConnectionState = 'connecting' | 'online' | 'offline' | 'signedOut' | 'removed';

export interface ConnectionOptions {
  api: Api;
  local: LocalData;
  store: DeviceStore;
  openSocket: (url: string, headers: Record<string, string>) => WebSocket;
  /** Sends what the mutations name, such as attachments, ahead of them. */
  beforePush: (mutations: OutboxEntry[], signal: AbortSignal) => Promise<void>;
  onCaughtUp: () => void;
  onPresence: (presence: Presence) => void;
  /** For faults other than the network's, such as a full disk. */
  onError: (error: unknown) => void;
}

/** Pushes and pulls until there is nothing left, then listens on the socket. It never drops work. */
export class Connection {
  readonly state = new Observable<ConnectionState>('connecting');
  readonly #options: ConnectionOptions;
  #running: Promise<void> | undefined;
  #wanted = false;
  #stopped = false;
  #abort = new AbortController();
  #socket: Socket | undefined;
  #subscribed = false;
  #retry: ReturnType<typeof setTimeout> | undefined;
  #failures = 0;

  constructor(options: ConnectionOptions) {
    this.#options = options;
  }

  /** Resolves once the device has caught up or found that it cannot. */
  sync(): Promise<void> {
    if (this.#stopped) return Promise.resolve();
    this.#wanted = true;
    return (this.#running ??= this.#run());
  }

  /** After a change of network or a sleep, neither the socket nor a request under way is trusted. */
  reconnect(): Promise<void> {
    this.#hangUp();
    this.#failures = 0;
    return this.sync();
  }

  async stop(): Promise<void> {
    this.#halt();
    await this.#running;
  }

  async #run(): Promise<void> {
    while (this.#wanted) {
      this.#wanted = false;
      clearTimeout(this.#retry);
      const { signal } = this.#abort;
      try {
        await this.#exchange(signal);
      } catch (error) {
        if (!signal.aborted) this.#fail(error);
      }
    }
    this.#running = undefined;
  }

  async #exchange(signal: AbortSignal): Promise<void> {
    const { api, local, store } = this.#options;
    // From the disk, so that entries from every tab go out in the order of their counters.
    const entries = local.canPush ? nextPush(await store.outbox()) : [];
    await this.#options.beforePush(entries, signal);
    const mutations = entries.map(asPushed);
    const request: SyncRequest = { ...local.device, cursor: local.cursor, mutations };
    const page = await api.post<Page>('/sync', request, { signal });
    const applied = await local.applyPage(page);
    if (this.#stopped) return;
    this.state.set('online');
    if (!applied || !page.follows) this.#subscribed = false;
    if (!applied || page.more || this.#hasWork()) {
      this.#wanted = true;
      return;
    }
    this.#listen();
    this.#options.onCaughtUp();
  }

  #listen(): void {
    const { api, local, openSocket } = this.#options;
    if (this.#subscribed || !local.cursor) return;
    const url = `${api.baseUrl.replace(/^http/, 'ws')}/sync/socket`;
    this.#socket ??= new Socket(openSocket(url, api.headers), {
      onFrame: (frame) => void this.#receive(frame).catch((error: unknown) => this.#fail(error)),
      onLost: () => this.#retryLater(),
    });
    this.#socket.subscribe({ ...local.device, cursor: local.cursor });
    this.#subscribed = true;
  }

  async #receive(frame: ServerFrame): Promise<void> {
    this.#failures = 0;
    if (frame.type === 'presence') {
      this.#options.onPresence(frame.presence);
      return;
    }
    const applied = frame.type !== 'page' || (await this.#options.local.applyPage(frame.page));
    if (frame.type === 'pull' || !applied) this.#subscribed = false;
    if (this.#stopped) return;
    const isDue = this.#hasWork() || this.#options.local.isStale;
    if (!this.#subscribed || (isDue && !this.#running)) await this.sync();
    else this.#options.onCaughtUp();
  }

  #hasWork(): boolean {
    const { local } = this.#options;
    return local.canPush && local.outbox.get().waiting.length > 0;
  }

  #fail(error: unknown): void {
    if (this.#stopped) return;
    if (error instanceof ApiError && error.status === 401) {
      this.#halt();
      this.state.set(error.code === 'removed' ? 'removed' : 'signedOut');
      return;
    }
    if (!(error instanceof ApiError && error.mayPass)) this.#options.onError(error);
    this.state.set('offline');
    this.#retryLater();
  }

  #retryLater(): void {
    this.#closeSocket();
    const delay = Math.min(FIRST_DELAY * 2 ** this.#failures++, LONGEST_DELAY);
    clearTimeout(this.#retry);
    // Spread out, so that a restarted server does not meet all its devices at once.
    this.#retry = setTimeout(() => void this.sync(), delay * (0.5 + Math.random() / 2));
  }

  #halt(): void {
    this.#stopped = true;
    this.#wanted = false;
    this.#hangUp();
  }

  #hangUp(): void {
    clearTimeout(this.#retry);
    this.#abort.abort();
    this.#abort = new AbortController();
    this.#closeSocket();
  }

  #closeSocket(): void {
    this.#socket?.close();
    this.#socket = undefined;
    this.#subscribed = false;
  }
}
