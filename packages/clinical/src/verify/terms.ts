import {
  overlaps,
  within,
  type Sentence,
  type Span,
  type Word,
} from '../text/index.ts';
import { ORDINALS } from './data/quantities.ts';
import type { ReadDate } from './dates.ts';
import {
  choicesOf,
  EMPTY,
  keyOf,
  keysOf,
  phraseAt,
  saidBy,
  type Choice,
} from './lexicon.ts';
import { findMarks } from './marks.ts';
import { quoted, type Attribute, type Read, type Subject } from './read.ts';

/** A word or a set phrase has a `key`, and may be part of a subject's name. */
type Token = Span & {
  key?: string;
  subject?: Subject;
  attribute?: Attribute;
  date?: ReadDate;
};

/** The unit in which a statement is compared with its sources: a word, a figure or a date, in its place. */
export type Term = Token & {
  read: Read;
  clause: Clause;
  says: Set<string>;
  choices: Choice[];
  /** It claims nothing by itself. */
  isEmpty: boolean;
};

/** A term of the statement, with the terms of the sources that say the same. */
export type Claim = Term & {
  found: Term[];
  /** A source names its whole subject, in whatever words. */
  isEntailed: boolean;
};

export type Clause = Span & {
  sentence: Sentence;
  /** Those that claim something, or choose between contrasts. */
  terms: Term[];
  /** Those of all its words. */
  keys: string[];
  /** All the clauses of its sentence. */
  siblings: Clause[];
};

const BREAK =
  /,(?!\d)|;|\n(?=\p{Lu})|\b(?:and|but|because|so|due to|owing to|which|while|whereas|despite|although|then|without|rather than|with(?= no\b))\b/gu;

/** In words. Every two terms of a clause are compared, so text without punctuation is cut up. */
const LONGEST_CLAUSE = 40;

function wordTokens(words: Word[], subjects: Subject[]): Token[] {
  const tokens: Token[] = [];
  for (let first = 0; first < words.length;) {
    const phrase = phraseAt(words, first);
    const span = { start: phrase[0]!.start, end: phrase.at(-1)!.end };
    const subject = subjects.find((each) => overlaps(each, span));
    tokens.push({ ...span, key: phrase.map(keyOf).join(' '), subject });
    first += phrase.length;
  }
  return tokens;
}

function tokensOf({
  text,
  sentences,
  words,
  subjects,
  attributes,
  dates,
}: Read): Token[] {
  const ordinals = words.flatMap(({ word, start, end }) => {
    const figure = ORDINALS.split(' ').indexOf(word) + 1;
    return figure
      ? { start, end, kind: 'number' as const, figure, amount: figure }
      : [];
  });
  const special: Token[] = [
    ...[...attributes, ...ordinals].map((attribute) => ({
      start: attribute.start,
      end: attribute.end,
      attribute,
    })),
    ...dates.map((date) => ({ start: date.start, end: date.end, date })),
    ...findMarks(text).map(({ meaning, ...span }) => ({
      ...span,
      key: keysOf(meaning)[0],
    })),
  ];
  const plain = sentences
    .flatMap((sentence) => wordTokens(within(words, sentence), subjects))
    .filter(
      (token) =>
        token.subject ?? !special.some((each) => overlaps(each, token)),
    );
  return [...special, ...plain].sort((a, b) => a.start - b.start);
}

function clausesIn(read: Read, sentence: Sentence): Clause[] {
  const whole = [...read.subjects, ...read.attributes, ...read.dates];
  const breaks = Array.from(
    read.text.slice(sentence.start, sentence.end).matchAll(BREAK),
    ({ index }) => sentence.start + index,
  );
  const cuts = [sentence.start, ...breaks]
    .flatMap((start, i) => [
      start,
      ...within(read.words, { start, end: breaks[i] ?? sentence.end })
        .filter((_, count) => count > 0 && count % LONGEST_CLAUSE === 0)
        .map((word) => word.start),
    ])
    .slice(1)
    .filter((at) => !whole.some(({ start, end }) => start < at && at < end));
  const siblings: Clause[] = [];
  for (const [i, start] of [sentence.start, ...cuts].entries())
    siblings.push({
      start,
      end: cuts[i] ?? sentence.end,
      sentence,
      siblings,
      terms: [],
      keys: [],
    });
  return siblings;
}

export const clausesOf = (read: Read) =>
  read.sentences.flatMap((sentence) => clausesIn(read, sentence));

function termOf(token: Token, clause: Clause, read: Read): Term {
  const { key, subject } = token;

  const text = read.text.slice(token.start, token.end);
  const spelt = keysOf(text);
  const choices = choicesOf(key ?? spelt.join(' '));
  const isEmpty =
    key !== undefined &&
    EMPTY.has(key) &&
    !choices.some(({ isStated }) => isStated) &&
    // "ALL" and "MS" are not grammar.
    !(subject && /^\p{Lu}{2}/u.test(text));
  const says = new Set(
    key ? [...saidBy(key), ...spelt] : spelt.flatMap(saidBy),
  );
  return { ...token, read, clause, choices, isEmpty, says };
}

export function termsOf(read: Read): Term[] {
  const tokens = tokensOf(read);
  return clausesOf(read).flatMap((clause) => {
    const terms = within(tokens, clause).map((token) =>
      termOf(token, clause, read),
    );
    clause.terms = terms.filter(
      ({ isEmpty, choices }) => !isEmpty || choices.length > 0,
    );
    clause.keys = terms.flatMap(({ key }) => key ?? []);
    return terms;
  });
}

export const written = ({ read, start, end }: Term) =>
  read.text.slice(start, end);

export const nameOf = (term: Term) => quoted(term.read, term.subject ?? term);

export const sentenceTerms = ({ clause }: Term) =>
  clause.siblings.flatMap(({ terms }) => terms);

/** A title or a heading speaks for every sentence under it. */
export const isLabel = ({ read, clause, end }: Term) =>
  end <= read.bodyStart || clause.sentence.kind === 'heading';

export const inOneSentence = (a: Term, b: Term) =>
  a.clause.sentence === b.clause.sentence;

/** Whether it names a drug, a condition, a test or the like, and no mere topic or part of the body. */
export const isNamed = ({ subject }: Term) =>
  subject !== undefined &&
  !['topic', 'anatomy', 'social'].includes(subject.kind);

/** The claims among some terms of the statement that a source has too. */
export const traced = (terms: Term[]) =>
  terms
    .filter((term): term is Claim => 'found' in term)
    .filter(({ found, isEmpty }) => found.length > 0 && !isEmpty);

const FAMILIES: Record<string, string> = {
  symptom: 'condition',
  finding: 'condition',
  organism: 'condition',
  procedure: 'test',
};

/** Names of one family can be mistaken for each other. */
export const familyOf = ({ subject }: Term) =>
  subject && (FAMILIES[subject.kind] ?? subject.kind);

export const isDrug = (term: Term) => familyOf(term) === 'drug';

export const isCondition = (term: Term) => familyOf(term) === 'condition';

export const isRelative = ({ choices }: Term) =>
  choices.some(({ contrast }) => contrast.startsWith('mother'));
