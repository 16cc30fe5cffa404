import { PAGE_SIZE } from '@contract/limits';

/** A paged query reads one row more than a page, to learn whether another follows. */
export const PAGE_LIMIT = `LIMIT ${PAGE_SIZE + 1}`;

export type Page<Row> = { rows: Row[]; nextCursor: string | null };

export function buildPage<Row extends { id: string }>(fetchedRows: Row[]): Page<Row> {
  const rows = fetchedRows.slice(0, PAGE_SIZE);
  const hasMore = fetchedRows.length > PAGE_SIZE;
  return { rows, nextCursor: hasMore ? (rows.at(-1)?.id ?? null) : null };
}
