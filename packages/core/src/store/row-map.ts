/** Rows by id, with a list that keeps its identity until one of them changes. */
class Bucket<Row extends { id: string }> {
  readonly rows = new Map<string, Row>();
  #list: readonly Row[] | undefined;

  get list(): readonly Row[] {
    return (this.#list ??= [...this.rows.values()]);
  }

  set(row: Row): void {
    this.rows.set(row.id, row);
    this.#list = undefined;
  }

  delete(id: string): void {
    if (this.rows.delete(id)) this.#list = undefined;
  }
}

const NONE: readonly never[] = [];

class FieldIndex<Row extends { id: string }> {
  readonly #buckets = new Map<string, Bucket<Row>>();
  readonly #field: string;

  constructor(field: string, rows: Iterable<Row>) {
    this.#field = field;
    for (const row of rows) this.add(row);
  }

  find(key: string): readonly Row[] {
    return this.#buckets.get(key)?.list ?? NONE;
  }

  add(row: Row): void {
    for (const key of this.#keysOf(row)) {
      const bucket = this.#buckets.get(key) ?? new Bucket<Row>();
      bucket.set(row);
      this.#buckets.set(key, bucket);
    }
  }

  delete(row: Row): void {
    for (const key of this.#keysOf(row)) {
      const bucket = this.#buckets.get(key);
      bucket?.delete(row.id);
      if (bucket?.rows.size === 0) this.#buckets.delete(key);
    }
  }

  #keysOf(row: Record<string, unknown>): readonly string[] {
    const value = row[this.#field] as string | string[] | null | undefined;
    return typeof value === 'string' ? [value] : (value ?? NONE);
  }
}

/** One table in memory. An index is built when first used, so loading pays for none. */
export class RowMap<Row extends { id: string }> {
  readonly #all = new Bucket<Row>();
  readonly #indexes = new Map<string, FieldIndex<Row>>();

  get(id: string): Row | undefined {
    return this.#all.rows.get(id);
  }

  all(): readonly Row[] {
    return this.#all.list;
  }

  find(field: string, key: string): readonly Row[] {
    const index = this.#indexes.get(field) ?? new FieldIndex(field, this.#all.rows.values());
    this.#indexes.set(field, index);
    return index.find(key);
  }

  set(row: Row): void {
    const previous = this.get(row.id);
    this.#all.set(row);
    for (const index of this.#indexes.values()) {
      if (previous) index.delete(previous);
      index.add(row);
    }
  }

  delete(id: string): void {
    const row = this.get(id);
    if (!row) return;
    this.#all.delete(id);
    for (const index of this.#indexes.values()) index.delete(row);
  }
}
