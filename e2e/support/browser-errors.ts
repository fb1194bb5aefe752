import type { BrowserContext } from '@playwright/test';

const OFFLINE = /net::ERR_INTERNET_DISCONNECTED/;

/** What Chromium logs while the server shuts down, and once it is gone. */
export const SERVER_DOWN =
  /net::ERR_(CONNECTION_(REFUSED|RESET|CLOSED)|EMPTY_RESPONSE)|status of 503|^WebSocket connection to .* failed/;

/** Collects uncaught errors and console.error, which is where React reports what it swallows. */
export class BrowserErrors {
  readonly #seen: string[] = [];
  readonly #allowed = [OFFLINE];

  watch(context: BrowserContext): void {
    context.on('weberror', (event) =>
      this.#seen.push(event.error().stack ?? String(event.error())),
    );
    context.on('console', (message) => {
      if (message.type() !== 'error') return;
      this.#seen.push(`${message.text()} at ${message.location().url}`);
    });
  }

  /** For an error that the test causes on purpose: Chromium logs every 4xx answer as one. */
  allow(pattern: RegExp): void {
    this.#allowed.push(pattern);
  }

  unexpected(): string[] {
    return this.#seen.filter((error) => !this.#allowed.some((pattern) => pattern.test(error)));
  }
}
