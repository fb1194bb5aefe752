import type { Providers } from './channels/messaging-channel.ts';
import type { Api } from './http/api.ts';
import type { JobDefinition } from './jobs/job.ts';
import type { Reactions } from './ledger/reactions.ts';
import type { Services } from './services.ts';

/** What one folder adds to the server. `subjects.ts` lists them all. */
export interface Subject {
  /** Adds routes under `/api/v1`. Each needs a session unless its `config` has `public: true`. */
  routes?(api: Api, services: Services): void;
  jobs?: JobDefinition[];
  /** Handlers of domain events, which run inside the transaction of the mutation. */
  reactions?: Reactions;
  /** Messaging services that an account can connect. */
  providers?: Providers;
}
