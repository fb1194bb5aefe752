import { BEAT_INTERVAL, type ServerFrame, type Subscription } from '@crm/core/sync';

const SILENCE_LIMIT = 2 * BEAT_INTERVAL + 5000;

interface SocketHandlers {
  onFrame(frame: ServerFrame): void;
  /** Not called after `close`. */
  onLost(): void;
}

/** One WebSocket's life. A network can die without closing it, so silence counts as loss. */
export class Socket {
  readonly #socket: WebSocket;
  readonly #handlers: SocketHandlers;
  #silence: ReturnType<typeof setTimeout> | undefined;

  constructor(socket: WebSocket, handlers: SocketHandlers) {
    this.#socket = socket;
    this.#handlers = handlers;
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      this.#awaitFrame();
      handlers.onFrame(JSON.parse(data) as ServerFrame);
    };
    socket.onclose = socket.onerror = () => this.#lose();
    this.#awaitFrame();
  }

  subscribe(subscription: Subscription): void {
    const send = (): void => this.#socket.send(JSON.stringify(subscription));
    if (this.#socket.readyState === this.#socket.OPEN) send();
    else this.#socket.onopen = send;
  }

  close(): void {
    clearTimeout(this.#silence);
    const socket = this.#socket;
    socket.onopen = socket.onmessage = socket.onclose = socket.onerror = null;
    socket.close();
  }

  #awaitFrame(): void {
    clearTimeout(this.#silence);
    this.#silence = setTimeout(() => this.#lose(), SILENCE_LIMIT);
  }

  #lose(): void {
    this.close();
    this.#handlers.onLost();
  }
}
