import { Id } from '@clinical-record/contract';
import { AppError } from './errors.ts';

/** A cursor is the id of the last item of the page before. */
export function readCursor(cursor: string | undefined) {
  if (cursor === undefined || Id.safeParse(cursor).success) return cursor;
  throw new AppError('invalid', 'Send back the nextCursor of the last page.', {
    cursor: 'This is not a cursor.',
  });
}

/** Cuts a page from `rows`, which holds one more than `limit` if more follow. */
export const pageOf = <Row extends { id: string }>(
  rows: Row[],
  limit: number,
) => ({
  items: rows.slice(0, limit),
  nextCursor: rows.length > limit ? rows[limit - 1]!.id : undefined,
});

/** The page of an ordered list of ids that follows `cursor`. */
export function pageOfIds(
  ids: string[],
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const start = ids.indexOf(readCursor(cursor) ?? '') + 1;
  const page = ids.slice(start, start + limit);
  const more = ids.length > start + limit;
  return { ids: page, nextCursor: more ? page.at(-1) : undefined };
}

export const inOrderOf = <Row extends { id: string }>(
  ids: string[],
  rows: Row[],
) => rows.toSorted((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
