import { expect, test } from 'vitest';
import { isDrugId } from '../../drugs/index.ts';
import { conceptOf } from '../../vocabulary/index.ts';
import { cellsOf } from '../signs/index.ts';
import { MATERIALS, SHORTHAND } from './data/other-names.ts';
import { listOf } from './wording.ts';

test('every other name stands for something known', () => {
  const contents = [SHORTHAND, MATERIALS]
    .flatMap(cellsOf)
    .flatMap(([, ids]) => listOf(ids));
  expect(contents.filter((id) => !isDrugId(id) && !conceptOf(id))).toEqual([]);
});
