import { sql } from 'kysely';
import { required, type Migration } from './columns.ts';

export const createSearchTables: Migration = async (db, column, dialect) => {
  await db.schema
    .createTable('searchDocuments')
    .addColumn('number', column.serial)
    .addColumn('accountId', column.id, required)
    .addColumn('id', column.id, required)
    .addColumn('terms', column.text, required)
    .addUniqueConstraint('searchDocuments_key', ['accountId', 'id'])
    .execute();

  const add = 'insert into searchIndex (rowid, terms) values (new.number, new.terms);';
  const drop =
    "insert into searchIndex (searchIndex, rowid, terms) values ('delete', old.number, old.terms);";
  const statements = {
    postgres: [
      `create index "searchIndex" on "searchDocuments" using gin (array_to_tsvector(string_to_array(terms, ' ')))`,
    ],
    sqlite: [
      `create virtual table searchIndex using fts5(
        terms, content = searchDocuments, content_rowid = number, tokenize = ascii, detail = none, columnsize = 0
      )`,
      // Otherwise an erased contact's words would stay in the index until its next merge.
      "insert into searchIndex (searchIndex, rank) values ('secure-delete', 1)",
      `create trigger searchInsert after insert on searchDocuments begin ${add} end`,
      `create trigger searchUpdate after update on searchDocuments begin ${drop} ${add} end`,
      `create trigger searchDelete after delete on searchDocuments begin ${drop} end`,
    ],
  };
  for (const statement of statements[dialect]) await sql.raw(statement).execute(db);
};
