import { narrowedTo } from '@crm/core/leads';
import {
  createTask,
  deleteTask,
  editTask,
  requireTask,
  taskFormSchema,
  type Task,
} from '@crm/core/tasks';
import { idSchema, newId } from '@crm/core/values';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Schema } from '../db/schema.ts';
import type { Api } from '../http/api.ts';
import { idParameter, isoTime, isoTimeInput, toIso } from '../http/fields.ts';
import { readNewestFirst } from '../http/keyset.ts';
import { mapPage, pageOf, pageQuery } from '../http/paging.ts';
import { selectVisibleLeads } from '../leads/visible-leads.ts';
import type { AccountSnapshot } from '../ledger/ledger.ts';
import type { Services } from '../services.ts';
import type { Subject } from '../subject.ts';

const taskResource = z.object({
  id: z.string(),
  accountId: z.string(),
  leadId: z.string().nullable(),
  assigneeMemberId: z.string(),
  text: z.string(),
  dueAt: isoTime,
  done: z.boolean(),
  doneAt: isoTime.nullable(),
});

const taskBody = taskFormSchema.extend({ dueAt: isoTimeInput });

const taskQuery = pageQuery.extend({
  leadId: idSchema.optional(),
  assigneeMemberId: idSchema.optional(),
  done: z.stringbool().optional(),
});

export const tasks: Subject = { routes: taskRoutes };

function taskRoutes(api: Api, { ledger }: Services): void {
  api.get(
    '/tasks',
    {
      schema: {
        summary: 'List tasks, newest first',
        querystring: taskQuery,
        response: { 200: pageOf(taskResource) },
      },
    },
    ({ session, query }) =>
      ledger.read(session, async (snapshot) => {
        let found = selectVisibleTasks(snapshot).selectAll();
        if (query.leadId) found = found.where('leadId', '=', query.leadId);
        if (query.assigneeMemberId)
          found = found.where('assigneeMemberId', '=', query.assigneeMemberId);
        if (query.done !== undefined) found = found.where('done', '=', Number(query.done));
        return mapPage(await readNewestFirst(found, ['tasks', 'createdAt'], query), (task) =>
          present(session, task),
        );
      }),
  );

  api.post(
    '/tasks',
    { schema: { summary: 'Add a task', body: taskBody, response: { 201: taskResource } } },
    async ({ session, body }, reply) =>
      reply
        .code(201)
        .send(present(session, await ledger.run(session, createTask, { ...body, id: newId() }))),
  );

  api.get(
    '/tasks/:id',
    { schema: { summary: 'Get a task', params: idParameter, response: { 200: taskResource } } },
    ({ session, params }) =>
      ledger.read(session, async (snapshot) =>
        present(session, await requireTask(snapshot, params.id)),
      ),
  );

  api.patch(
    '/tasks/:id',
    {
      schema: {
        summary: 'Change or complete a task',
        params: idParameter,
        body: taskBody.extend({ done: z.boolean() }).partial().strict(),
        response: { 200: taskResource },
      },
    },
    async ({ session, params, body }) =>
      present(session, await ledger.run(session, editTask, { ...body, ...params })),
  );

  api.delete(
    '/tasks/:id',
    { schema: { summary: 'Delete a task', params: idParameter } },
    async ({ session, params }, reply) => {
      await ledger.run(session, deleteTask, params);
      return reply.code(204).send();
    },
  );
}

/** Core's `requireTask` as a query, less the tasks of deleted leads. */
export function selectVisibleTasks(
  snapshot: AccountSnapshot,
): SelectQueryBuilder<Schema, 'tasks', object> {
  const itsLead = selectVisibleLeads(snapshot)
    .select('leads.id')
    .where('leads.id', '=', sql.ref<string>('tasks.leadId'));
  const memberId = narrowedTo(snapshot);
  return snapshot.db
    .selectFrom('tasks')
    .where('accountId', '=', snapshot.account.id)
    .where((task) => {
      const isLoose = task('leadId', 'is', null);
      return task.or([
        memberId ? isLoose.and('assigneeMemberId', '=', memberId) : isLoose,
        task.exists(itsLead),
      ]);
    });
}

function present({ accountId }: { accountId: string }, task: Task): z.output<typeof taskResource> {
  return { ...task, accountId, dueAt: toIso(task.dueAt), doneAt: toIso(task.doneAt) };
}
