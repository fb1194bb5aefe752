export const shelves = ['meta', 'outbox', 'rows', 'units', 'timelines', 'fetched'] as const;

export type Shelf = (typeof shelves)[number];

/** Keys and values are text. Work inside a transaction awaits nothing but the transaction. */
export interface DiskTransaction {
  get(shelf: Shelf, key: string): Promise<string | undefined>;
  getAll(shelf: Shelf): Promise<string[]>;
  put(shelf: Shelf, records: [key: string, value: string][]): Promise<void>;
  delete(shelf: Shelf, keys: string[]): Promise<void>;
  clear(shelf: Shelf): Promise<void>;
}

/** `durable` resolves only once the write would survive a power cut. A cache needs no more than `write`. */
export type Access = 'read' | 'write' | 'durable';

/** One database for each server, account and member. Browser tabs share it. */
export interface Disk {
  transaction<Result>(
    access: Access,
    shelves: readonly Shelf[],
    work: (transaction: DiskTransaction) => Promise<Result>,
  ): Promise<Result>;
  /** Lets the tabs that share this disk tell each other that the outbox changed. */
  tabs?: { announce(): void; listen(listener: () => void): void };
  close(): Promise<void>;
  destroy(): Promise<void>;
}
