import { isSale, type Lead } from '../leads/lead.ts';
import type { Conversation } from '../messaging/conversation.ts';
import type { Viewer } from '../mutation/context.ts';
import type { Stage } from '../pipelines/pipeline.ts';
import { isOverdue, type Task } from '../tasks/task.ts';
import { sortedBy } from '../values/lists.ts';
import { isWithin, spanOf, type Period } from './periods.ts';

/** All that the formulas read of a lead, so that the server need load no more. */
export const figureFields = [
  'id',
  'stageId',
  'ownerMemberId',
  'closedOwnerMemberId',
  'value',
  'currency',
  'source',
  'createdAt',
  'closedAt',
  'firstReply',
  'continuesLeadId',
  'notASale',
  'deleted',
] as const;

export type FigureLead = Pick<Lead, (typeof figureFields)[number]>;

type FigureTask = Pick<Task, 'leadId' | 'assigneeMemberId' | 'dueAt' | 'done'>;

export interface FigureData<L extends FigureLead, T extends FigureTask> {
  leads: readonly L[];
  tasks: readonly T[];
  stages: readonly Stage[];
  conversations: readonly Pick<Conversation, 'leadId' | 'waitingSince'>[];
}

/** The rows behind each figure. A screen lists them, and every number is counted from them. */
export interface Figures<L, T> {
  won: L[];
  lost: L[];
  created: L[];
  replied: L[];
  /** These four are how things stand now, whatever the period. */
  open: L[];
  waiting: L[];
  openTasks: T[];
  overdueTasks: T[];
}

/** The formulas of the screen and of the API. An admin gets the team's figures, a member their own. */
export function figuresOf<L extends FigureLead, T extends FigureTask>(
  data: FigureData<L, T>,
  { account, member }: Viewer,
  period: Period,
  now: number,
): Figures<L, T> {
  const span = spanOf(period, now, account.timeZone);
  const isTheirs = (memberId: string | null): boolean =>
    member?.role !== 'member' || memberId === member.id;
  const kinds = new Map(data.stages.map(({ id, kind }) => [id, kind]));
  const deletedIds = new Set(data.leads.filter((lead) => lead.deleted).map((lead) => lead.id));
  const waitingIds = new Set(
    data.conversations.filter((each) => each.waitingSince !== null).map((each) => each.leadId),
  );
  const sales = data.leads.filter(isSale);
  const closed = sales.filter(
    (lead) => isWithin(span, lead.closedAt) && isTheirs(lead.closedOwnerMemberId),
  );
  // A lead that continues a sale in another pipeline is not a second sale, unless it earns something.
  const counted = closed.filter((lead) => lead.continuesLeadId === null || lead.value > 0);
  const openTasks = data.tasks.filter(
    (task) => !task.done && isTheirs(task.assigneeMemberId) && !deletedIds.has(task.leadId ?? ''),
  );
  return {
    won: counted.filter((lead) => kinds.get(lead.stageId) === 'won'),
    lost: counted.filter((lead) => kinds.get(lead.stageId) === 'lost'),
    created: sales.filter(
      (lead) =>
        isWithin(span, lead.createdAt) &&
        isTheirs(lead.ownerMemberId) &&
        lead.continuesLeadId === null,
    ),
    replied: sales.filter(
      ({ firstReply }) =>
        firstReply && isWithin(span, firstReply.at) && isTheirs(firstReply.memberId),
    ),
    open: sales.filter((lead) => lead.closedAt === null && isTheirs(lead.ownerMemberId)),
    // An unassigned customer is waiting for everyone.
    waiting: sales.filter(
      (lead) =>
        waitingIds.has(lead.id) && (lead.ownerMemberId === null || isTheirs(lead.ownerMemberId)),
    ),
    openTasks,
    overdueTasks: openTasks.filter((task) => isOverdue(task, now)),
  };
}

/** From 0 to 1, or null when no lead was closed. */
export function conversionRate({ won, lost }: Figures<unknown, unknown>): number | null {
  const closed = won.length + lost.length;
  return closed === 0 ? null : won.length / closed;
}

/** In milliseconds of working time, or null when nobody was answered. */
export function medianFirstReply({ replied }: Figures<FigureLead, unknown>): number | null {
  const delays = sortedBy(
    replied.map((lead) => lead.firstReply?.delay ?? 0),
    (delay) => delay,
  );
  const [low, high] = [
    delays[Math.ceil(delays.length / 2) - 1],
    delays[Math.floor(delays.length / 2)],
  ];
  return low === undefined || high === undefined ? null : (low + high) / 2;
}
