import type { Rows, Table } from '@crm/core/store';
import type { TimelineEntry } from '@crm/core/timeline';
import type { Generated } from 'kysely';

type Column<Value> = Value extends boolean ? number : Value extends object ? string : Value;

/** A row as SQL holds it: flags as 0 or 1, lists and objects as JSON. */
type Stored<Row> = { [Field in keyof Row]: Column<Row[Field]> };

type PlainTables = {
  [T in Exclude<Table, 'accounts' | 'timeline'>]: Stored<Rows[T]> & { accountId: string };
};

export interface LedgerTables extends PlainTables {
  /** `seq` is the last sequence number given out, and updating it is the account's lock. */
  accounts: Stored<Rows['accounts']> & { seq: Generated<number> };
  /** What only one kind of entry has, and nothing searches by, is in `details`. */
  timeline: {
    accountId: string;
    id: string;
    seq: number;
    leadId: string;
    kind: TimelineEntry['kind'];
    at: number;
    conversationId: string | null;
    providerKey: string | null;
    details: string;
  };
  /** The index over `contacts.matchKeys`. */
  contactKeys: { accountId: string; key: string; contactId: string };
  /**
   * When each lead unit and account-wide row last changed. A stamp outlives its row, as the
   * tombstone. `dormant` marks a lead that has left every device, so first loads pass it by.
   */
  stamps: { accountId: string; table: Table; id: string; seq: number; dormant: number };
}
