import { idSchema, type Page } from '@tiltwatch/contracts';
import type * as z from 'zod';
import { ApiError } from './apiError';

/** The sort key of a row in a list that is ordered by time, then by id. */
export interface PageKey {
  at: Date;
  id: string;
}

// 14 digits of epoch milliseconds stay within the range of both Date and timestamptz.
const CURSOR_PATTERN = /^(\d{1,14})_(.+)$/;

/** Returns the key of the previous page's last row, or null for the first page. Throws a 400. */
export function decodeCursor(
  cursor: string | undefined,
  rowIdSchema: z.ZodType<string> = idSchema,
): PageKey | null {
  if (cursor === undefined) return null;
  const [, timeMs, rawId] = CURSOR_PATTERN.exec(cursor) ?? [];
  const id = rowIdSchema.safeParse(rawId);
  if (!id.success)
    throw new ApiError('invalid_request', 'cursor must be the nextCursor of an earlier page.');
  return { at: new Date(Number(timeMs)), id: id.data };
}

/** `rows` must be read with `LIMIT limit + 1`: the extra row shows that another page follows. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getKey: (row: Row) => PageKey,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  if (rows.length <= limit || lastRow === undefined) return { items, nextCursor: null };
  const { at, id } = getKey(lastRow);
  return { items, nextCursor: `${at.getTime()}_${id}` };
}
