import type { CreateTableBuilder } from 'kysely';
import { primaryKey, required, type Migration } from './columns.ts';

export const createLedgerTables: Migration = async (
  db,
  { id, text, integer, time, flag, json },
) => {
  // Devices choose ids, so an id means something only within its account.
  const table = (name: string): CreateTableBuilder<string, string> =>
    db.schema
      .createTable(name)
      .addColumn('accountId', id, required)
      .addColumn('id', id, required)
      .addPrimaryKeyConstraint(`${name}_key`, ['accountId', 'id']);
  const index = (name: string, ...columns: string[]) =>
    db.schema
      .createIndex([name, ...columns].join('_'))
      .on(name)
      .columns(['accountId', ...columns]);

  const statements = [
    db.schema
      .createTable('accounts')
      .addColumn('id', id, primaryKey)
      .addColumn('seq', integer, (column) => column.notNull().defaultTo(0))
      .addColumn('companyName', text, required)
      .addColumn('status', text, required)
      .addColumn('trialEndsAt', time, required)
      .addColumn('ownerUserId', id, required)
      .addColumn('country', text, required)
      .addColumn('currency', text, required)
      .addColumn('timeZone', text, required)
      .addColumn('ownLeadsOnly', flag, required)
      .addColumn('workingHours', json)
      .addColumn('waitAlertMinutes', integer)
      .addColumn('rotation', json, required)
      .addColumn('restoredAt', time, required)
      .addColumn('resumedAt', time, required)
      .addColumn('createdAt', time, required),

    table('members')
      .addColumn('userId', id)
      .addColumn('name', text, required)
      .addColumn('email', text, required)
      .addColumn('away', flag, required)
      .addColumn('signature', text)
      .addColumn('role', text, required)
      .addColumn('status', text, required),
    db.schema.createIndex('members_userId').on('members').column('userId'),

    table('pipelines').addColumn('name', text, required).addColumn('order', integer, required),

    table('stages')
      .addColumn('pipelineId', id, required)
      .addColumn('name', text, required)
      .addColumn('order', integer, required)
      .addColumn('kind', text, required),

    table('connections')
      .addColumn('name', text, required)
      .addColumn('channel', text, required)
      .addColumn('provider', text, required)
      .addColumn('createdAt', time, required),

    table('customFields')
      .addColumn('name', text, required)
      .addColumn('type', text, required)
      .addColumn('choices', json, required)
      .addColumn('order', integer, required),

    table('templates').addColumn('name', text, required).addColumn('body', text, required),

    table('contacts')
      .addColumn('name', text, required)
      .addColumn('phones', json, required)
      .addColumn('emails', json, required)
      .addColumn('identities', json, required)
      .addColumn('matchKeys', json, required)
      .addColumn('company', text)
      .addColumn('source', text, required)
      .addColumn('deviceContactId', text)
      .addColumn('standing', text, required)
      .addColumn('doNotContact', flag, required)
      .addColumn('duplicateOfContactId', id)
      .addColumn('createdAt', time, required)
      .addColumn('editedAt', json, required),

    db.schema
      .createTable('contactKeys')
      .addColumn('accountId', id, required)
      .addColumn('key', id, required)
      .addColumn('contactId', id, required)
      .addPrimaryKeyConstraint('contactKeys_key', ['accountId', 'key', 'contactId']),
    index('contactKeys', 'contactId'),

    table('leads')
      .addColumn('contactId', id, required)
      .addColumn('pipelineId', id, required)
      .addColumn('stageId', id, required)
      .addColumn('ownerMemberId', id)
      .addColumn('title', text)
      .addColumn('value', integer, required)
      .addColumn('currency', text, required)
      .addColumn('source', text, required)
      .addColumn('tags', json, required)
      .addColumn('fields', json, required)
      .addColumn('movedAt', time, required)
      .addColumn('closedAt', time)
      .addColumn('closedOwnerMemberId', id)
      .addColumn('lostReason', text)
      .addColumn('continuesLeadId', id)
      .addColumn('firstReply', json)
      .addColumn('unreadCount', integer, required)
      .addColumn('notASale', flag, required)
      .addColumn('deleted', flag, required)
      .addColumn('historyVersion', integer, required)
      .addColumn('createdAt', time, required)
      .addColumn('updatedAt', time, required)
      .addColumn('editedAt', json, required),
    index('leads', 'contactId'),
    index('leads', 'stageId'),

    table('conversations')
      .addColumn('leadId', id, required)
      .addColumn('connectionId', id, required)
      .addColumn('channel', text, required)
      .addColumn('externalId', text, required)
      .addColumn('inboundCount', integer, required)
      .addColumn('readCount', integer, required)
      .addColumn('handledCount', integer, required)
      .addColumn('waitingSince', time)
      .addColumn('lastInboundAt', time)
      .addColumn('lastReply', json)
      .addColumn('envelope', json)
      .addColumn('botRunId', id)
      .addColumn('heldBy', json, required)
      .addColumn('lastMessageAt', time, required)
      .addColumn('lastMessage', json),
    index('conversations', 'leadId'),
    index('conversations', 'lastMessageAt', 'id'),

    table('tasks')
      .addColumn('leadId', id)
      .addColumn('assigneeMemberId', id, required)
      .addColumn('text', text, required)
      .addColumn('dueAt', time, required)
      .addColumn('done', flag, required)
      .addColumn('doneAt', time)
      .addColumn('createdAt', time, required)
      .addColumn('editedAt', json, required),
    index('tasks', 'leadId'),

    table('timeline')
      .addColumn('seq', integer, required)
      .addColumn('leadId', id, required)
      .addColumn('kind', text, required)
      .addColumn('at', time, required)
      .addColumn('conversationId', id)
      .addColumn('providerKey', id)
      .addColumn('details', json, required),
    index('timeline', 'seq'),
    index('timeline', 'leadId', 'at', 'id'),
    index('timeline', 'conversationId', 'at', 'id'),
    index('timeline', 'providerKey').unique(),

    table('layouts').addColumn('widgets', json, required).addColumn('editedAt', json, required),

    table('bots')
      .addColumn('name', text, required)
      .addColumn('active', flag, required)
      .addColumn('steps', json, required),

    table('botRuns')
      .addColumn('botId', id, required)
      .addColumn('conversationId', id, required)
      .addColumn('botName', text, required)
      .addColumn('steps', json, required)
      .addColumn('stepIndex', integer, required)
      .addColumn('state', text, required)
      .addColumn('wakeAt', time)
      .addColumn('stepProgress', text, required)
      .addColumn('seenCount', integer, required)
      .addColumn('startedAt', time, required),

    table('rules')
      .addColumn('name', text, required)
      .addColumn('stageId', id, required)
      .addColumn('active', flag, required)
      .addColumn('trigger', json, required)
      .addColumn('conditions', json, required)
      .addColumn('action', json, required)
      .addColumn('order', integer, required),

    table('ruleChains')
      .addColumn('firedIds', json, required)
      .addColumn('quiet', flag, required)
      .addColumn('wroteAt', json, required),

    table('redirects').addColumn('toId', id, required),

    db.schema
      .createTable('stamps')
      .addColumn('accountId', id, required)
      .addColumn('table', id, required)
      .addColumn('id', id, required)
      .addColumn('seq', integer, required)
      .addColumn('dormant', flag, required)
      .addPrimaryKeyConstraint('stamps_key', ['accountId', 'table', 'id']),
    index('stamps', 'seq'),

    table('devices')
      .addColumn('memberId', id, required)
      .addColumn('counter', integer, required)
      .addColumn('lastEditAt', time, required)
      .addColumn('refusals', json, required),
  ];
  for (const statement of statements) await statement.execute();
};
