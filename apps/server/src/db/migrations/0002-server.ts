import { primaryKey, required, type Migration } from './columns.ts';

/** The tables that stay on the server: secrets, jobs, users and their sessions. */
export const createServerTables: Migration = async ({ schema }, column) => {
  await schema
    .createTable('secrets')
    .addColumn('name', column.id, primaryKey)
    .addColumn('value', column.text, required)
    .execute();

  await schema
    .createTable('jobs')
    .addColumn('id', column.serial)
    .addColumn('kind', column.id, required)
    .addColumn('accountId', column.id)
    .addColumn('payload', column.json, required)
    .addColumn('runAt', column.time, required)
    .addColumn('lane', column.id)
    .addColumn('key', column.id, (key) => key.unique())
    .addColumn('attempts', column.integer, (attempts) => attempts.notNull().defaultTo(0))
    .addColumn('lease', column.id)
    .addColumn('cancelled', column.flag, (cancelled) => cancelled.notNull().defaultTo(0))
    .execute();
  await schema.createIndex('jobsByRunAt').on('jobs').columns(['runAt', 'id']).execute();
  await schema.createIndex('jobsByLane').on('jobs').columns(['lane', 'id']).execute();

  await schema
    .createTable('users')
    .addColumn('id', column.id, primaryKey)
    .addColumn('email', column.id, (email) => email.notNull().unique())
    .addColumn('passwordHash', column.text, required)
    .addColumn('lastAccountId', column.id)
    .addColumn('createdAt', column.time, required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('id', column.id, primaryKey)
    .addColumn('userId', column.id, (userId) => userId.notNull().references('users.id'))
    .addColumn('accountId', column.id, required)
    .addColumn('memberId', column.id, required)
    .addColumn('userAgent', column.text)
    .addColumn('createdAt', column.time, required)
    .addColumn('lastSeenAt', column.time, required)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  await schema
    .createTable('throttles')
    .addColumn('key', column.id, primaryKey)
    .addColumn('attempts', column.integer, required)
    .addColumn('resetsAt', column.time, required)
    .execute();

  await schema
    .createTable('connectionSecrets')
    .addColumn('connectionId', column.id, primaryKey)
    .addColumn('accountId', column.id, required)
    .addColumn('sealed', column.text, required)
    .execute();

  // The order in which the REST API lists them.
  for (const table of ['leads', 'contacts', 'tasks']) {
    await schema
      .createIndex(`${table}ByCreatedAt`)
      .on(table)
      .columns(['accountId', 'createdAt', 'id'])
      .execute();
  }
};
