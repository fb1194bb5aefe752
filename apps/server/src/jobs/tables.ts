import type { Generated } from 'kysely';

export interface JobTables {
  jobs: {
    id: Generated<number>;
    kind: string;
    /** Null for a recurring job, which serves every account. */
    accountId: string | null;
    payload: string;
    /** When it may next be claimed: its due time, or the end of the lease while it runs. */
    runAt: number;
    lane: string | null;
    key: string | null;
    attempts: Generated<number>;
    /** Names the claim under which it is running. Only that claim may finish it. */
    lease: string | null;
    /** Cancelled while running: it holds its lane to the end of that run, and gets no other. */
    cancelled: Generated<number>;
  };
}
