import { z } from 'zod';

const LIMIT_RULE = 'Enter a whole number from 1 to 500.';
const CURSOR = /^(\d{1,15})_([\w-]{1,200})$/;

/** A row's place in a list that is ordered by a number, then by id. */
export interface Position {
  rank: number;
  id: string;
}

export const pageQuery = z.object({
  limit: z.coerce
    .number(LIMIT_RULE)
    .int(LIMIT_RULE)
    .min(1, LIMIT_RULE)
    .max(500, LIMIT_RULE)
    .default(50),
  cursor: z
    .string()
    .regex(CURSOR, 'Use the value of `next` from the previous page.')
    .transform((cursor): Position => {
      const [, rank, id = ''] = CURSOR.exec(cursor) ?? [];
      return { rank: Number(rank), id };
    })
    .optional(),
});

export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({
    items: z.array(item),
    next: z.string().nullable().describe('The `cursor` of the next page, or null on the last.'),
  });
}

/** `rows` holds one more than the limit if there is a next page. */
export function toPage<Row extends { id: string }>(
  rows: Row[],
  { limit }: PageQuery,
  rankOf: (row: Row) => number,
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), next: last ? `${rankOf(last)}_${last.id}` : null };
}

/** Pages a small table that has been read whole, lowest rank first. */
export function pageInMemory<Row extends { id: string }>(
  rows: readonly Row[],
  query: PageQuery,
  rankOf: (row: Row) => number = () => 0,
): Page<Row> {
  const compare = (row: Row, { rank, id }: Position) =>
    rankOf(row) - rank || Number(row.id > id) - Number(row.id < id);
  const remaining = rows
    .filter((row) => !query.cursor || compare(row, query.cursor) > 0)
    .sort((first, second) => compare(first, { rank: rankOf(second), id: second.id }));
  return toPage(remaining, query, rankOf);
}

export function mapPage<Row, Item>(
  { items, next }: Page<Row>,
  present: (row: Row) => Item,
): Page<Item> {
  return { items: items.map(present), next };
}

export const searchText = z
  .string()
  .max(200, 'Use at most 200 characters.')
  .describe(
    'Matches the beginnings of words, whatever their case and accents, and any part of a phone.',
  );
