import type { ResultFact } from '../../facts/index.ts';
import { within, type Span } from '../../text/index.ts';
import { isA } from '../../vocabulary/index.ts';
import type { Note } from './note.ts';
import { isAffirmed } from './standing.ts';
import { inStandardUnit } from './units.ts';

/** Any other word next to a number makes it a count of something else. */
function standsAlone(note: Note, number: Span, test: string): boolean {
  const length = test === 'blood pressure' ? 2 : 1;
  const isPlain = (start: number) =>
    note.terms[start]?.phrase !== note.terms[number.start]!.phrase ||
    within(note.find('beside a repeat'), { start, end: start + 1 }).length > 0;
  return (
    note.terms[number.start + length - 1]?.value !== undefined &&
    (test === 'oxygen saturation' || !note.textAfter(number).startsWith('%')) &&
    isPlain(number.start - 1) &&
    isPlain(number.start + length)
  );
}

/** "Platelets 210, 140, 61" */
const SERIES = /^(?:(?:,| ?\/) ?\d+(?:\.\d+)?){2,}/;
const LONGEST_SERIES = 60;
/** These do not change the subject: "calcium 1.7, albumin 18, corrected 2.2", "repeated as a trough 0.9". */
const ASIDES = new Set(['albumin', 'drug level']);

/** "Potassium was 6.4, ramipril stopped, 4.7 today" gives a later value without naming the test again. */
export function unnamedRepeats(
  note: Note,
  fact: ResultFact,
  test: string,
): ResultFact[] {
  const match = note.matchAt(fact);
  const { sentence } = note.terms[match.end - 1]!;
  const { end } = note.sentences[sentence + 1] ?? note.sentences[sentence]!;
  const next = within(note.results, { start: fact.start, end }).find(
    (other) => other.end > fact.end && !ASIDES.has(other.id),
  );
  const reach = Math.max(fact.end, next?.start ?? end);
  const isSpurious = note
    .findBeside('spurious sample', match)
    .some((cue) => isAffirmed(note, cue));
  const series = isA(test, 'vital signs')
    ? null
    : SERIES.exec(note.text.slice(fact.end, fact.end + LONGEST_SERIES));
  const isCalled = (name: string, place: Span) =>
    note.findBeside(name, place).some((cue) => note.sharesPhrase(cue, place));
  const isLater = (number: Span) =>
    note.spanOf(number).end === fact.end + (series?.[0].length ?? 0) ||
    (standsAlone(note, number, test) &&
      !isCalled('earlier value', number) &&
      ((isSpurious && note.opensPhrase(number)) ||
        isCalled('truer value', number) ||
        (isCalled('later value', number) && !isCalled('later value', match))));
  return within(
    note.find('bare number'),
    note.matchAt({ start: fact.end, end: reach }),
  )
    .filter(isLater)
    .flatMap((number) => {
      const value = note.terms[number.start]!.value!;
      const diastolic = fact.diastolic && note.terms[number.end]!.value;
      const figure = diastolic ? `${value}/${diastolic}` : value;
      if (inStandardUnit(test, value, fact.unit).length === 0) return [];
      return {
        ...fact,
        ...note.spanOf(number),
        value,
        diastolic,
        comparator: undefined,
        statedDate: undefined,
        display: [figure, fact.unit].join(' ').trim(),
        earlier: false,
      };
    });
}
