import type { Connection, Conversation } from '@crm/core/messaging';
import type { Message } from '@crm/core/timeline';
import type { Services } from '../services.ts';

export type SendOutcome =
  | { status: 'sent'; providerId?: string }
  /** The customer certainly did not get it. The reason is shown to whoever wrote it. */
  | { status: 'failed'; reason: string };

/** One connection's way out to its customers. Its way in is its provider's own route or job. */
export interface MessagingChannel {
  /**
   * Makes one attempt, never a second, and gives up when `signal` aborts. Throwing means that the
   * message may or may not have gone out. `files` holds the content of each attachment.
   */
  send(
    conversation: Conversation,
    message: Message,
    signal: AbortSignal,
    files: Buffer[],
  ): Promise<SendOutcome>;
}

/** A service that carries messages, such as the Sandbox. */
export interface Provider {
  /** Checks an admin's settings for a new connection, and throws a `Refusal` if they are wrong. */
  connect(
    services: Services,
    settings: unknown,
  ): Promise<{
    /** Stored encrypted, apart from the connection, and read with `readCredentials`. */
    credentials: unknown;
    /** Shown to the admin once. */
    secret?: string;
  }>;
  open(
    services: Services,
    connection: Connection & { accountId: string },
  ): Promise<MessagingChannel>;
}

export type Providers = Partial<Record<Connection['provider'], Provider>>;

export function providerOf({ providers }: Services, name: Connection['provider']): Provider {
  const provider = providers[name];
  if (!provider) throw new Error(`No subject supplies the provider '${name}'`);
  return provider;
}
