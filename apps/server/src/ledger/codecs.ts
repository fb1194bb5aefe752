import type { Rows, Table } from '@crm/core/store';
import type { TimelineEntry } from '@crm/core/timeline';

export type SqlRow = Record<string, unknown>;

type Encoding<Value> = Value extends boolean ? 'flag' : Value extends object ? 'json' : never;

/** Names each field that SQL cannot hold as it is. The compiler notices a missing one. */
type Encodings<Row> = {
  [Field in keyof Row as Encoding<Row[Field]> extends never ? never : Field]: Encoding<Row[Field]>;
};

const encodings: { [T in Exclude<Table, 'timeline'>]: Encodings<Rows[T]> } = {
  accounts: { ownLeadsOnly: 'flag', workingHours: 'json', rotation: 'json' },
  members: { away: 'flag' },
  pipelines: {},
  stages: {},
  connections: {},
  customFields: { choices: 'json' },
  templates: {},
  layouts: { widgets: 'json', editedAt: 'json' },
  bots: { active: 'flag', steps: 'json' },
  botRuns: { steps: 'json' },
  rules: { active: 'flag', trigger: 'json', conditions: 'json', action: 'json' },
  ruleChains: { firedIds: 'json', quiet: 'flag', wroteAt: 'json' },
  contacts: {
    doNotContact: 'flag',
    phones: 'json',
    emails: 'json',
    identities: 'json',
    matchKeys: 'json',
    editedAt: 'json',
  },
  leads: {
    tags: 'json',
    fields: 'json',
    firstReply: 'json',
    notASale: 'flag',
    deleted: 'flag',
    editedAt: 'json',
  },
  conversations: { lastReply: 'json', envelope: 'json', heldBy: 'json', lastMessage: 'json' },
  tasks: { done: 'flag', editedAt: 'json' },
  redirects: {},
};

export function encodeRow(table: Table, row: Rows[Table]): SqlRow {
  if (table === 'timeline') return encodeEntry(row as TimelineEntry);
  const encoded: SqlRow = { ...row };
  for (const [field, encoding] of Object.entries(encodings[table])) {
    const value = encoded[field];
    if (value !== null)
      encoded[field] = encoding === 'flag' ? Number(value) : JSON.stringify(value);
  }
  return encoded;
}

export function decodeRow<T extends Table>(table: T, sqlRow: object): Rows[T] {
  const { accountId: _accountId, seq: _seq, ...row } = sqlRow as SqlRow;
  return (table === 'timeline' ? decodeEntry(row) : decodeFields(table, row)) as Rows[T];
}

function decodeFields(table: Exclude<Table, 'timeline'>, row: SqlRow): object {
  for (const [field, encoding] of Object.entries(encodings[table])) {
    const value = row[field] as string | number | null | undefined;
    // Undefined where a query selected only some of the columns.
    if (value !== null && value !== undefined)
      row[field] = encoding === 'flag' ? value === 1 : JSON.parse(String(value));
  }
  return row;
}

function encodeEntry({ id, leadId, kind, at, ...fields }: TimelineEntry): SqlRow {
  const { conversationId = null, providerKey = null, ...details } = fields as SqlRow;
  return { id, leadId, kind, at, conversationId, providerKey, details: JSON.stringify(details) };
}

function decodeEntry({ details, conversationId, providerKey, ...common }: SqlRow): object {
  return {
    ...common,
    ...(conversationId !== null && { conversationId, providerKey }),
    ...(JSON.parse(details as string) as SqlRow),
  };
}
