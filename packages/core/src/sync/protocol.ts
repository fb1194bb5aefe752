import { z } from 'zod';
import type { Reason } from '../mutation/refusal.ts';
import type { Rows } from '../store/tables.ts';
import type { TimelineEntry } from '../timeline/entry.ts';
import { idSchema } from '../values/id.ts';
import { timeSchema } from '../values/time.ts';
import { cursorSchema, type Step } from './cursor.ts';
import type { AccountTable, LeadUnit } from './scope.ts';

export const MAX_PUSHED_MUTATIONS = 100;
export const MAX_TIMELINES_A_REQUEST = 100;
export const TIMELINE_PAGE_SIZE = 50;

/** Named in every request, so that one member's queue is never applied under another's session. */
const deviceSchema = z.object({
  accountId: idSchema,
  memberId: idSchema,
  clientId: z.uuid(),
});

export type Device = z.output<typeof deviceSchema>;

const pushedMutationSchema = z.object({
  counter: z.int().min(1),
  name: z.string().max(64),
  input: z.unknown(),
  /** Milliseconds since the edit. A device's clock may be wrong, but its stopwatch seldom is. */
  age: z.int(),
  /** The `serverTime` of the last page that the device had applied when the edit was made. */
  seenAt: timeSchema,
});

export type PushedMutation = z.output<typeof pushedMutationSchema>;

/** Pushes the outbox and pulls the next page, in one round trip. */
export const syncRequestSchema = deviceSchema.extend({
  cursor: cursorSchema.nullable(),
  mutations: z.array(pushedMutationSchema).max(MAX_PUSHED_MUTATIONS),
});

export type SyncRequest = z.output<typeof syncRequestSchema>;

/** The one frame that a device sends: from here on, stream me pages. */
export const subscriptionSchema = deviceSchema.extend({ cursor: cursorSchema });

export type Subscription = z.output<typeof subscriptionSchema>;

export type RowChange = {
  [T in AccountTable]: { table: T; id: string; row: Rows[T] | null };
}[AccountTable];

/** Carries the sequence number of its last change, so that an older copy never replaces it. */
export type StampedEntry = TimelineEntry & { seq: number };

/** Every mutation up to `counter` is either part of the page or listed as refused. */
export interface Receipt {
  counter: number;
  /** When the server takes the last of them to have been made. No later edit is dated before it. */
  lastEditAt: number;
  refusals: { counter: number; reason: Reason }[];
}

/** The one way that data reaches a device, over HTTP and over the socket alike. */
export interface Page extends Step {
  more: boolean;
  serverTime: number;
  rows: RowChange[];
  units: LeadUnit[];
  /** Leads that left this device's scope. */
  goneLeadIds: string[];
  entries: StampedEntry[];
  receipt: Receipt | null;
}

export const presenceSchema = z.object({
  conversationId: idSchema,
  state: z.enum(['viewing', 'typing', 'left']),
});

/** Who is in which chat. It is passed on and never stored, and lapses unless it is repeated. */
export type Presence = z.output<typeof presenceSchema> & { memberId: string };

/** `beat` shows the socket is alive, and `pull` says that the device should ask over HTTP. */
export type ServerFrame =
  | { type: 'page'; page: Page }
  | { type: 'presence'; presence: Presence }
  | { type: 'beat' }
  | { type: 'pull' };

export const BEAT_INTERVAL = 25_000;

export const timelinesRequestSchema = z.object({
  leadIds: z.array(idSchema).max(MAX_TIMELINES_A_REQUEST),
  /** For older history: only entries before this one. */
  before: z.object({ at: timeSchema, id: idSchema }).optional(),
});

export type TimelinesRequest = z.output<typeof timelinesRequestSchema>;

/** An unbroken run of one lead's timeline, oldest first. */
export interface TimelineSlice {
  leadId: string;
  historyVersion: number;
  entries: StampedEntry[];
  hasOlder: boolean;
}

/** An out-of-scope lead, lent on request. `id` is that of the row asked for, after any redirect. */
export interface Loan {
  id: string;
  units: LeadUnit[];
}
