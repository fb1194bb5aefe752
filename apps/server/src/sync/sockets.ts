import { BEAT_INTERVAL, subscriptionSchema, type Presence, type ServerFrame } from '@crm/core/sync';
import type { WebSocket } from '@fastify/websocket';
import { attempt } from 'es-toolkit';
import { checkSession, SESSIONS_TOPIC, type Session } from '../auth/sessions.ts';
import { CHANGES_TOPIC } from '../ledger/stamps.ts';
import type { Services } from '../services.ts';
import { isOwnDevice } from './device.ts';
import { Feed, type Subscriber } from './feed.ts';

/** A device this far behind is dropped, and catches up at its own pace when it reconnects. */
const MAX_UNSENT_BYTES = 8 * 1024 * 1024;
const POLICY_VIOLATION = 1008;

/** Woken with a `Presence` and its account's id, as JSON. */
export const PRESENCE_TOPIC = 'presence';

interface Link {
  socket: WebSocket;
  session: Session;
  subscriber?: Subscriber;
  answeredPing: boolean;
}

/** The open sockets of this process, and the feeds that they listen to. */
export class Sockets {
  readonly #services: Services;
  readonly #links = new Set<Link>();
  readonly #feeds = new Map<string, Feed>();
  readonly #stops: (() => void)[];

  constructor(services: Services) {
    this.#services = services;
    const { wakeups } = services.database;
    const beats = setInterval(() => this.#beat(), BEAT_INTERVAL);
    this.#stops = [
      () => clearInterval(beats),
      wakeups.listen(
        CHANGES_TOPIC,
        (accountId) => this.#feeds.get(accountId)?.wake(),
        () => this.#feeds.forEach((feed) => feed.wake()),
      ),
      wakeups.listen(PRESENCE_TOPIC, (text) => {
        const { accountId, ...presence } = JSON.parse(text) as Presence & { accountId: string };
        void this.#feeds.get(accountId)?.share(presence);
      }),
      wakeups.listen(
        SESSIONS_TOPIC,
        (id) => this.#drop((link) => link.session.id === id),
        () => this.#drop(() => true),
      ),
    ];
  }

  accept(socket: WebSocket, session: Session): void {
    const link: Link = { socket, session, answeredPing: true };
    this.#links.add(link);
    socket.on('pong', () => (link.answeredPing = true));
    socket.on('message', (data: Buffer) => this.#subscribe(link, data.toString()));
    socket.on('close', () => {
      this.#unsubscribe(link);
      this.#links.delete(link);
    });
    // The session may have ended between the handshake's check and now, with no link to drop.
    checkSession(this.#services, session).catch(() => socket.terminate());
  }

  close(): void {
    for (const stop of this.#stops) stop();
  }

  #subscribe(link: Link, text: string): void {
    const [, subscription] = attempt(() => subscriptionSchema.parse(JSON.parse(text)));
    if (!subscription || !isOwnDevice(link.session, subscription)) {
      link.socket.close(POLICY_VIOLATION);
      return;
    }
    this.#unsubscribe(link);
    const { accountId } = link.session;
    const feed = this.#feeds.get(accountId) ?? new Feed(this.#services, accountId);
    this.#feeds.set(accountId, feed);
    const subscriber: Subscriber = { ...subscription, send: (frame) => send(link.socket, frame) };
    link.subscriber = subscriber;
    feed.subscribers.add(subscriber);
    feed.wake();
  }

  #unsubscribe({ session: { accountId }, subscriber }: Link): void {
    const feed = this.#feeds.get(accountId);
    if (subscriber) feed?.subscribers.delete(subscriber);
    if (feed?.subscribers.size === 0) this.#feeds.delete(accountId);
  }

  /** The device reconnects, and learns from the answer whether its session still stands. */
  #drop(matches: (link: Link) => boolean): void {
    for (const link of this.#links) if (matches(link)) link.socket.terminate();
  }

  /** Browsers answer pings but do not show them to scripts, so devices get a frame as well. */
  #beat(): void {
    this.#drop((link) => !link.answeredPing);
    for (const link of this.#links) {
      link.answeredPing = false;
      link.socket.ping();
      send(link.socket, { type: 'beat' });
    }
  }
}

function send(socket: WebSocket, frame: ServerFrame): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify(frame));
}
