import type { DrugMention } from '../../drugs/index.ts';
import { indexAt, overlapsAny, type Span } from '../../text/index.ts';
import { conceptOf, isA } from '../../vocabulary/index.ts';
import type { Named, Reading } from '../reading.ts';

/** What follows these is a subtype, a count of something else, or another test's value. */
const NOT_MEASURED = new Set([
  'investigation',
  'blood test',
  'vital signs',
  'full blood count',
  'kidney function',
  'electrolytes',
  'ecg',
  'urinalysis',
  'histology',
  'idh mutation',
]);
const WORDY_KINDS = ['imaging', 'genetic test'];
const MEASURED_ANYWAY = new Set([
  't-score',
  'fibroscan',
  'oncotype dx',
  'pd-l1',
  'bcr-abl',
]);
/** After another test's name these only qualify it: "tTG IgA". */
const QUALIFIERS = new Set(['immunoglobulins', 'serology', 'drug level']);

export const isMeasurable = (id: string) =>
  conceptOf(id)!.kind === 'test' &&
  !NOT_MEASURED.has(id) &&
  (MEASURED_ANYWAY.has(id) || !WORDY_KINDS.some((kind) => isA(id, kind)));

/** The tests that a text names and that can have a value, in order. */
export function findTests(
  { text, concepts }: Reading,
  drugs: DrugMention[],
  levels: Named[],
): Named[] {
  // The chloride of "potassium chloride" is no test.
  const isPartOfDrug = ({ start, end }: Span) => {
    const drug = drugs[indexAt(drugs, start)];
    return drug && end <= drug.end && end - start < drug.end - drug.start;
  };
  const named = concepts.filter(
    (each) =>
      isMeasurable(each.id) &&
      !isPartOfDrug(each) &&
      !overlapsAny(levels, each),
  );
  const tests: Named[] = [];
  for (const test of [...named, ...levels].sort((a, b) => a.start - b.start)) {
    const last = tests.at(-1);
    const gap = last && text.slice(last.end, test.start);
    if (gap === ' ' && QUALIFIERS.has(test.id))
      tests[tests.length - 1] = { ...last!, end: test.end };
    // A name in brackets only explains the one before it.
    else if (
      test.start !== last?.start &&
      !/^[ \t]*\([^()\d]*$/.test(gap ?? '')
    )
      tests.push(test);
  }
  return tests;
}
