import { primaryKey, required, type Migration } from './columns.ts';

export const createTeamTables: Migration = async ({ schema }, column) => {
  await schema
    .createTable('links')
    .addColumn('tokenHash', column.id, primaryKey)
    .addColumn('subject', column.id, (subject) => subject.notNull().unique())
    .addColumn('expiresAt', column.time, required)
    .execute();

  await schema.alterTable('sessions').addColumn('apiKeyName', column.text).execute();

  await schema
    .createTable('sentMail')
    .addColumn('number', column.serial)
    .addColumn('accountId', column.id, required)
    .addColumn('messageId', column.id)
    .addColumn('raw', column.text, required)
    .addColumn('sentAt', column.time, required)
    .execute();
  await schema
    .createIndex('sentMailByMessage')
    .on('sentMail')
    .columns(['accountId', 'messageId'])
    .execute();

  await schema
    .createTable('purchases')
    .addColumn('accountId', column.id, primaryKey)
    .addColumn('planId', column.text, required)
    .addColumn('purchasedAt', column.time, required)
    .execute();
};
