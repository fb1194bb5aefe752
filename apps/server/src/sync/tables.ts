export interface SyncTables {
  /** How far each device's outbox has been applied. */
  devices: {
    accountId: string;
    id: string;
    memberId: string;
    counter: number;
    lastEditAt: number;
    refusals: string;
  };
}
