import {
  conversionRate,
  defaultWidgets,
  figureFields,
  figuresOf,
  medianFirstReply,
  periods,
  saveLayout,
  spanOf,
  widgetSchema,
  type FigureLead,
  type Period,
} from '@crm/core/dashboard';
import { groupBy, toDecimal, totalsOf } from '@crm/core/values';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { pageOf } from '../http/paging.ts';
import { selectVisibleLeads } from '../leads/visible-leads.ts';
import type { AccountSnapshot } from '../ledger/ledger.ts';
import { decodeRow } from '../ledger/rows.ts';
import type { Subject } from '../subject.ts';
import { selectVisibleTasks } from '../tasks/subject.ts';

const totals = z.record(z.string(), z.number()).describe('One total for each currency.');

const dashboardResource = z.object({
  wonValue: totals,
  newLeads: z.int(),
  conversionRate: z.number().nullable(),
  openTasks: z.int(),
  overdueTasks: z.int(),
  customersWaiting: z.int(),
  medianFirstReplySeconds: z.number().nullable(),
  leadsByStage: z.record(z.string(), z.int()).describe('Open leads, by stage id.'),
  wonValueByMember: z.record(z.string(), totals).describe('By member id, or `none`.'),
  wonValueBySource: z.record(z.string(), totals),
});

const widgetsResource = pageOf(widgetSchema.extend({ memberId: z.string(), order: z.int() }));

export const dashboard: Subject = {
  routes(api, { ledger }) {
    api.get(
      '/dashboard',
      {
        schema: {
          summary: "The team's figures for an admin, and a member's own for them",
          querystring: z.object({ period: z.enum(periods).default('d30') }),
          response: { 200: dashboardResource },
        },
      },
      ({ session, query }) =>
        ledger.read(session, (snapshot) => readDashboard(snapshot, query.period)),
    );

    api.get(
      '/widgets',
      { schema: { summary: 'List your widgets', response: { 200: widgetsResource } } },
      ({ session }) =>
        ledger.read(session, async ({ store }) => {
          const { memberId } = session;
          const widgets = (await store.get('layouts', memberId))?.widgets ?? defaultWidgets;
          return {
            items: widgets.map((widget, order) => ({ ...widget, memberId, order })),
            next: null,
          };
        }),
    );

    api.put(
      '/widgets',
      { schema: { summary: 'Replace your widgets', body: saveLayout.input } },
      async ({ session, body }, reply) => {
        await ledger.run(session, saveLayout, body);
        return reply.code(204).send();
      },
    );
  },
};

async function readDashboard(
  snapshot: AccountSnapshot,
  period: Period,
): Promise<z.output<typeof dashboardResource>> {
  const { db, store, account, now } = snapshot;
  const { from } = spanOf(period, now, account.timeZone);
  const conversations = await db
    .selectFrom('conversations')
    .select(['leadId', 'waitingSince'])
    .where('accountId', '=', account.id)
    .where('waitingSince', 'is not', null)
    .execute();
  const waiting = db
    .selectFrom('conversations')
    .select('leadId')
    .where('accountId', '=', account.id)
    .where('waitingSince', 'is not', null);
  // Being created, answered or closed all count as activity, so no other lead is in any figure.
  const leads = await selectVisibleLeads(snapshot)
    .select(figureFields)
    .where((lead) =>
      lead.or([
        lead('closedAt', 'is', null),
        lead('updatedAt', '>=', from),
        lead('id', 'in', waiting),
      ]),
    )
    .execute();
  const tasks = await selectVisibleTasks(snapshot)
    .select(['leadId', 'assigneeMemberId', 'dueAt'])
    .where('done', '=', 0)
    .execute();

  const data = {
    conversations,
    leads: leads.map((lead): FigureLead => decodeRow('leads', lead)),
    tasks: tasks.map((task) => ({ ...task, done: false })),
    stages: await store.all('stages'),
  };
  const figures = figuresOf(data, snapshot, period, now);
  const delay = medianFirstReply(figures);
  const valueOf = (some: FigureLead[]) => mapValues(totalsOf(some), toDecimal);
  const by = (some: FigureLead[], keyOf: (lead: FigureLead) => string) =>
    Object.fromEntries(groupBy(some, keyOf));
  return {
    wonValue: valueOf(figures.won),
    newLeads: figures.created.length,
    conversionRate: conversionRate(figures),
    openTasks: figures.openTasks.length,
    overdueTasks: figures.overdueTasks.length,
    customersWaiting: figures.waiting.length,
    medianFirstReplySeconds: delay === null ? null : delay / 1000,
    leadsByStage: mapValues(
      by(figures.open, (lead) => lead.stageId),
      (some) => some.length,
    ),
    wonValueByMember: mapValues(
      by(figures.won, (lead) => lead.closedOwnerMemberId ?? 'none'),
      valueOf,
    ),
    wonValueBySource: mapValues(
      by(figures.won, (lead) => lead.source),
      valueOf,
    ),
  };
}
