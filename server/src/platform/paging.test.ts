import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { pageOfIds } from './paging.ts';

const ids = Array.from({ length: 5 }, () => randomUUID());
const next = { limit: 2, cursor: pageOfIds(ids, { limit: 2 }).nextCursor };

test.each([
  ['is unchanged', ids],
  ['has gained an earlier item', [randomUUID(), ...ids]],
  ['has lost the last item shown', ids.toSpliced(1, 1)],
])('the next page follows on when the list %s', (_, now) => {
  expect(pageOfIds(now, next).ids).toEqual(ids.slice(2, 4));
});
