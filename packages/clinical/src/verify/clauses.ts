import { overlaps, within, type Sentence, type Span } from '../text/index.ts';
import { RELATIVES } from './data/wording.ts';
import type { Read, Subject } from './read.ts';
import { isEmptyWord, stemsOf, synonymsOf } from './stems.ts';
import { sameSubject } from './subjects.ts';
import { isJudgement, valuesIn, yearOf, type Value } from './values.ts';

/** What a clause speaks of. Things of one sort can be mistaken for each other. */
export type Thing = Span & {
  sort: string;
  stems: string[];
  subject?: Subject;
  isOthers: boolean;
};

export type Clause = Span & {
  sentence: Sentence;
  things: Thing[];
  values: Value[];
};

const BREAK =
  /,(?!\d)|[;()]|\b(?:and|but|because|so|due to|owing to|which|while|whereas|despite|although|then)\b/gi;

const SORTS: Record<string, string> = {
  symptom: 'condition',
  finding: 'condition',
  procedure: 'test',
  topic: 'word',
  social: 'word',
};
const KIN = new Set(stemsOf(RELATIVES));
const APPOINTMENTS = new Set(stemsOf('review appointment'));
function thingAt(read: Read, { start, end }: Span, subject?: Subject): Thing {
  const stems = within(read.words, { start, end }).map(({ stem }) => stem);
  const kind = subject?.kind ?? 'word';
  const isKin = stems.every((stem) => KIN.has(stem));
  return {
    start,
    end,
    stems,
    subject,
    isOthers: read.assertionOf({ start, end }).otherPerson,
    sort: isKin ? 'relative' : (SORTS[kind] ?? kind),
  };
}

function readClause(read: Read, span: Span, sentence: Sentence): Clause {
  const subjects = within(read.subjects, span);
  const attributes = within(read.attributes, span);
  const taken = [...subjects, ...attributes, ...read.dates];
  const free = within(read.words, span).filter(
    (word) =>
      !/^\d/.test(word.word) && !taken.some((each) => overlaps(each, word)),
  );
  const things = [
    ...subjects.map((subject) => thingAt(read, subject, subject)),
    ...free
      .filter(
        (word) =>
          APPOINTMENTS.has(word.stem) ||
          (!isEmptyWord(word) && !isJudgement(word)),
      )
      .map((word) => thingAt(read, word)),
  ];
  return { ...span, sentence, things, values: valuesIn(read, span, free) };
}

/** A clause that names nothing goes with the one before: "ramipril 5 mg, increased". */
export function clausesOf(read: Read): Clause[] {
  const clauses: Clause[] = [];
  const attributes = read.attributes.toSorted((a, b) => a.start - b.start);
  const whole = [...read.subjects, ...attributes, ...read.dates];
  for (const sentence of read.sentences) {
    const cuts = Array.from(
      read.text.slice(sentence.start, sentence.end).matchAll(BREAK),
      ({ index }) => sentence.start + index,
    ).filter((at) => !whole.some(({ start, end }) => start < at && at < end));
    [sentence.start, ...cuts].forEach((start, i) => {
      const span = { start, end: cuts[i] ?? sentence.end };
      const clause = readClause({ ...read, attributes }, span, sentence);
      if (clause.things.length || !clauses.length) clauses.push(clause);
      else clauses.at(-1)!.values.push(...clause.values);
    });
  }
  return clauses;
}

const isSubject = ({ sort }: Thing) => sort !== 'word' && sort !== 'anatomy';

/** A source's clauses, with what they leave unsaid: the subject of "42 at discharge", and the year of the entry. */
export function evidenceIn(source: Read): Clause[] {
  const clauses = clausesOf(source);
  clauses.forEach((clause, i) => {
    const { things, values, start, sentence } = clause;
    const lacksSubject =
      start > sentence.start &&
      !things.some(isSubject) &&
      values.some((value) =>
        things.every((thing) => value.start < thing.start),
      );
    if (lacksSubject)
      things.push(...(clauses[i - 1]?.things.filter(isSubject) ?? []));
    if (source.date && !values.some(({ sort }) => sort === 'year'))
      values.push(yearOf(source.date, clause));
  });
  return clauses;
}

export function sameThing(a: Thing, b: Thing): boolean {
  if (a.subject && b.subject && sameSubject(a.subject, b.subject)) return true;
  const [short, long] = a.stems.length > b.stems.length ? [b, a] : [a, b];
  return short.stems.every((stem) =>
    synonymsOf(stem).some((other) => long.stems.includes(other)),
  );
}
