import type { FieldValue } from '../fields/custom-field.ts';
import { channels } from '../messaging/conversation.ts';
import type { EditTimes } from '../mutation/last-edit.ts';
import { DAY } from '../values/time.ts';

export const leadSources = ['manual', 'card', 'addressBook', 'import', 'ad', ...channels] as const;

export interface Lead {
  id: string;
  contactId: string;
  pipelineId: string;
  stageId: string;
  ownerMemberId: string | null;
  title: string | null;
  /** In hundredths. */
  value: number;
  currency: string;
  source: (typeof leadSources)[number];
  tags: string[];
  /** The values of the account's custom fields, by field id. */
  fields: Record<string, FieldValue>;
  /** When it entered its stage. */
  movedAt: number;
  /** Null exactly while its stage is an open one. */
  closedAt: number | null;
  /** Who owned it at closing, so that reassigning it later does not move the sale. */
  closedOwnerMemberId: string | null;
  lostReason: string | null;
  /** The won lead that this one carries on in another pipeline. */
  continuesLeadId: string | null;
  /** Working time from the customer's first message to a member's first reply, and when that was. */
  firstReply: { delay: number; at: number; memberId: string } | null;
  unreadCount: number;
  /** Keeps its chat, but is off the board and out of every figure. */
  notASale: boolean;
  deleted: boolean;
  /** Goes up when timeline entries leave this lead, which tells devices to fetch them anew. */
  historyVersion: number;
  createdAt: number;
  /** The last activity of any kind. */
  updatedAt: number;
  editedAt: EditTimes;
}

/** How long a closed lead stays on the board, and a quiet one on devices. */
export const RECENT_PERIOD = 90 * DAY;

export function isOpen(lead: Lead): boolean {
  return lead.closedAt === null;
}

/** Whether it counts in totals and figures. */
export function isSale(lead: Pick<Lead, 'deleted' | 'notASale'>): boolean {
  return !lead.deleted && !lead.notASale;
}

export function isOnBoard(lead: Lead, now: number): boolean {
  return isSale(lead) && (lead.closedAt === null || lead.closedAt >= now - RECENT_PERIOD);
}
