import { expect, it } from 'vitest';
import { parseTable } from './table.ts';

it('reads sections, nesting, links and lay terms', () => {
  const rows = parseTable(
    'heart',
    `
# condition, long-term < disease > heart
Arrhythmia, ?flutter = an uneven beat
 fibrillation, AF < risk > ecg
murmur
`,
  );
  expect(rows).toMatchObject([
    {
      id: 'arrhythmia',
      name: 'Arrhythmia',
      course: 'long-term',
      parents: ['disease'],
      lay: 'an uneven beat',
    },
    {
      id: 'fibrillation',
      parents: ['arrhythmia', 'risk'],
      related: ['heart', 'ecg'],
    },
    { id: 'murmur', kind: 'condition', system: 'heart', parents: ['disease'] },
  ]);
  expect(rows[0].terms).toMatchObject([
    { exactCase: false },
    { text: 'flutter', onlyInQuestions: true },
  ]);
  expect(rows[1].terms[1]).toMatchObject({ text: 'AF', exactCase: true });
});

it.each([
  ['asthma', 'no heading or parent'],
  ['# condition\n  asthma', 'no heading or parent'],
  ['# illness', 'unknown kind or course'],
  ['# condition, brief', 'unknown kind or course'],
])('refuses %j', (table, message) => {
  expect(() => parseTable('lungs', table)).toThrow(message);
});
