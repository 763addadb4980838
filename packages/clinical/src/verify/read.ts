import { readContext, type Assertion } from '../context/index.ts';
import { drugIdsOf, findDrugs, isDrugA } from '../drugs/index.ts';
import { extractFacts, findDetails, type Fact } from '../facts/index.ts';
import {
  indexAt,
  overlaps,
  spanOf,
  splitSentences,
  tidy,
  within,
  words,
  type Sentence,
  type Span,
  type Word,
} from '../text/index.ts';
import { conceptOf, findConcepts, isA } from '../vocabulary/index.ts';
import { readDates, type ReadDate } from './dates.ts';
import { findQuantities, type Quantity } from './quantities.ts';

/** A drug or a concept. A term with several meanings, or a product with several ingredients, has several ids. */
export type Subject = Span & { ids: string[]; kind: string };

/** A number, length of time, frequency or route, with the drug or test that it belongs to. */
export type Attribute = Span & { owner?: Subject } & (
    | ({ kind: 'number' } & Quantity)
    | { kind: 'period' | 'frequency' | 'route'; value: string }
  );

/** A statement or a source, read in the same way so that they can be compared. */
export type Read = {
  text: string;
  date?: string;
  looksBack?: boolean;
  /** Where the text proper begins, after a title and a heading. */
  bodyStart: number;
  sentences: Sentence[];
  words: Word[];
  subjects: Subject[];
  attributes: Attribute[];
  dates: ReadDate[];
  facts: Fact[];
  assertionOf: (span: Span) => Assertion;
};

// A value that fell is not a fall.
const TREND = /^(?:fell|fallen|fall) (?:from|to|by) \d/i;
// After a drug's name these are no X-ray, creatinine or mitral regurgitation.
const RELEASE_FORM = /^ (?:[CDEIMSX]R|XL|LA|CD|EC)$/;
const WINDOW = 8;

function findSubjects(text: string): Subject[] {
  const drugs = findDrugs(text).map((drug) => ({
    start: drug.start,
    end: drug.end,
    ids: drugIdsOf(drug),
    kind: 'drug',
  }));
  const concepts = new Map<number, Subject>();
  for (const { start, end, id } of findConcepts(text)) {
    if (
      drugs.some(
        (drug) =>
          drug.start <= start &&
          (end <= drug.end || RELEASE_FORM.test(text.slice(drug.end, end))),
      ) ||
      TREND.test(text.slice(start, end + WINDOW))
    )
      continue;
    if (!concepts.has(start))
      concepts.set(start, { start, end, ids: [], kind: conceptOf(id)!.kind });
    concepts.get(start)!.ids.push(id);
  }
  return [...drugs, ...concepts.values()].sort((a, b) => a.start - b.start);
}

const COUNTS_OCCASIONS = /\b(?:day|week|cycle|stage|grade) $/i;
const LEADS_TO_OWNER = /^(?: (?:dose|course))?(?: of)?\s+(?:oral |iv )?$/i;
const RESPECTIVELY = /^(?:[^.]|\.\d)*respectively/;
const NEXT_ITEM = /, |; | and /;
const DOSE_ALONE = /^\s[\d.]+\s?\w+\s$/;
const TWO_WEEKS = /\b(?:fortnight|2ww)\b/gi;

function ownerOf(
  attribute: Attribute,
  { text, sentences, subjects }: Omit<Read, 'attributes'>,
): Subject | undefined {
  if (
    COUNTS_OCCASIONS.test(textBefore({ text }, attribute)) ||
    RESPECTIVELY.test(textAfter({ text }, attribute))
  )
    return undefined;
  const sentence = sentences[indexAt(sentences, attribute.start)];
  const near = sentence ? within(subjects, sentence) : [];
  const isMeasure = attribute.kind === 'number';
  const owners = near.filter(
    ({ kind }) => kind === 'drug' || (isMeasure && kind === 'test'),
  );
  const previous = owners.findLast(({ end }) => end <= attribute.start);
  const next = owners.find(({ start }) => start >= attribute.end);
  if (next?.kind !== 'drug') return previous;
  const behind = text.slice(previous?.end ?? sentence?.start, attribute.start);
  const gap = text.slice(attribute.end, next.start);
  const isLeading = LEADS_TO_OWNER.test(gap)
    ? !previous || gap.includes('of') || behind.length > 2
    : NEXT_ITEM.test(behind) && DOSE_ALONE.test(gap);
  return isLeading ? next : previous;
}

function findAttributes(read: Omit<Read, 'attributes'>): Attribute[] {
  const { text, dates, subjects } = read;
  const { frequencies, routes, periods } = findDetails(text, {
    start: 0,
    end: text.length,
  });
  periods.push(
    ...Array.from(text.matchAll(TWO_WEEKS), (match) => ({
      ...spanOf(match),
      days: 14,
    })),
  );
  const taken = [
    ...dates.filter(({ isSure }) => isSure),
    ...frequencies,
    ...periods,
    ...subjects,
  ];
  const attributes: Attribute[] = [
    ...findQuantities(text)
      .filter(
        (quantity) =>
          !taken.some(
            (span) => span.start <= quantity.start && quantity.start < span.end,
          ),
      )
      .map((quantity) => ({ ...quantity, kind: 'number' as const })),
    ...periods.map(({ start, end, days }) => ({
      start,
      end,
      kind: 'period' as const,
      value: String(days),
    })),
    ...frequencies.map((found) => ({ ...found, kind: 'frequency' as const })),
    ...routes
      .filter(
        (found) =>
          !subjects.some(
            (subject) => subject.kind !== 'drug' && overlaps(subject, found),
          ),
      )
      .map((found) => ({ ...found, kind: 'route' as const })),
  ];
  return attributes.map((attribute) => ({
    ...attribute,
    owner: ownerOf(attribute, read),
  }));
}

export function read(text: string, date?: string, bodyStart = 0): Read {
  const parts = {
    text,
    date,
    bodyStart,
    sentences: splitSentences(text),
    words: words(text),
    subjects: findSubjects(text),
    dates: readDates(text, date),
    facts: extractFacts(text, { date }),
    assertionOf: readContext(text, { date }),
  };
  return { ...parts, attributes: findAttributes(parts) };
}

export const quoted = ({ text }: Read, { start, end }: Span) =>
  `“${tidy(text.slice(start, end))}”`;

const NEARBY = 40;

export const textBefore = ({ text }: Pick<Read, 'text'>, { start }: Span) =>
  text.slice(Math.max(0, start - NEARBY), start);

export const textAfter = ({ text }: Pick<Read, 'text'>, { end }: Span) =>
  text.slice(end, end + NEARBY);

/** Whether a source that names `found` has named `claimed`: a statin is named by atorvastatin, but not the reverse. */
export function entails(found: Subject, claimed: Subject): boolean {
  if ((found.kind === 'drug') !== (claimed.kind === 'drug')) return false;
  if (claimed.kind === 'drug')
    return claimed.ids.every((id) =>
      found.ids.some((other) => isDrugA(other, id)),
    );
  return claimed.ids.some((id) => found.ids.some((other) => isA(other, id)));
}

export const sameSubject = (a: Subject, b: Subject) =>
  entails(a, b) || entails(b, a);
