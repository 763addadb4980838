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

/** Where the last item shown has since left the list, the next has moved up into its place. */
function startAfter(ids: string[], cursor: string) {
  const [, id = '', position] = /^(.+)@(\d+)$/.exec(cursor) ?? [];
  return ids.indexOf(readCursor(id)!) + 1 || Number(position);
}

/** The page of an ordered list of ids that follows `cursor`, which here also holds a position. */
export function pageOfIds(
  ids: string[],
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const start = cursor === undefined ? 0 : startAfter(ids, cursor);
  const end = start + limit;
  const nextCursor =
    ids.length > end ? `${ids[end - 1]}@${end - 1}` : undefined;
  return { ids: ids.slice(start, end), nextCursor };
}

export const inOrderOf = <Row extends { id: string }>(
  ids: string[],
  rows: Row[],
) => rows.toSorted((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
