import { narrowedTo } from '../leads/access.ts';
import type { Contact } from '../leads/contact.ts';
import { isOpen, RECENT_PERIOD, type Lead } from '../leads/lead.ts';
import type { Conversation } from '../messaging/conversation.ts';
import type { Viewer } from '../mutation/context.ts';
import type { Rows, Table } from '../store/tables.ts';
import { canSeeLooseTask, type Task } from '../tasks/task.ts';

/** A lead always travels whole, so a device never holds one without the rest. */
export interface LeadUnit {
  lead: Lead;
  contact: Contact;
  conversations: Conversation[];
  tasks: Task[];
}

/** Whether devices hold this lead. Enough do that the board, Tasks and figures are exact offline. */
export function isInScope({ lead, conversations, tasks }: LeadUnit, now: number): boolean {
  if (lead.updatedAt >= now - RECENT_PERIOD) return true;
  if (lead.deleted) return false;
  return (
    isOpen(lead) ||
    tasks.some((task) => !task.done) ||
    conversations.some((conversation) => conversation.waitingSince !== null)
  );
}

type Audience<T extends Table> = (row: Rows[T], viewer: Viewer) => boolean;

const wholeTeam = (): boolean => true;

/** The tables whose rows travel one by one, and who gets each row. */
const audiences = {
  accounts: wholeTeam,
  members: wholeTeam,
  pipelines: wholeTeam,
  stages: wholeTeam,
  connections: wholeTeam,
  customFields: wholeTeam,
  templates: wholeTeam,
  bots: wholeTeam,
  rules: wholeTeam,
  layouts: (layout, { member }) => layout.id === member?.id,
  tasks: (task, viewer) => task.leadId === null && canSeeLooseTask(viewer, task),
} satisfies { [T in Table]?: Audience<T> };

export type AccountTable = keyof typeof audiences;

export const accountTables = Object.keys(audiences) as AccountTable[];

export function isAccountTable(table: string): table is AccountTable {
  return table in audiences;
}

export function canSeeRow<T extends AccountTable>(viewer: Viewer, table: T, row: Rows[T]): boolean {
  return (audiences[table] as Audience<T>)(row, viewer);
}

/** Changes exactly when a member's rights change what their devices may hold. */
export function scopeVersionOf(viewer: Viewer): string {
  return `${viewer.member?.role}/${narrowedTo(viewer) ? 'own' : 'all'}`;
}
