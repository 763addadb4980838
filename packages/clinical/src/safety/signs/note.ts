import { readContext, type Assertion } from '../../context/index.ts';
import { extractFacts, type Fact, type ResultFact } from '../../facts/index.ts';
import {
  indexAt,
  splitSentences,
  within,
  type Sentence,
  type Span,
} from '../../text/index.ts';
import { findConcepts } from '../../vocabulary/index.ts';
import type { SafetyContext } from '../types.ts';
import { createFinder, matchAt, type ConceptMention } from './find-wordings.ts';
import { NEGATIVES, type Match } from './proximity.ts';
import { statedAge } from './stated-age.ts';
import { termsOf, type Term } from './terms.ts';

/** A text, read once for all the rules, with what is known of its patient. */
export type Note = {
  text: string;
  context: SafetyContext;
  /** An age that the text states wins over the date of birth. */
  age: number | undefined;
  sentences: Span[];
  terms: Term[];
  concepts: ConceptMention[];
  facts: Fact[];
  /** In the order of the text. */
  results: ResultFact[];
  find: (name: string) => Match[];
  /** Matches of a sign in the sentence of another match. */
  findBeside: (name: string, match: Span) => Match[];
  /** Matches of a sign in the line that introduces the list which another match is in. */
  findAbove: (name: string, match: Span) => Match[];
  sharesPhrase: (a: Span, b: Span) => boolean;
  opensPhrase: (match: Span) => boolean;
  assertionOf: (match: Match) => Assertion;
  /** From terms to characters. */
  spanOf: (match: Span) => Span;
  /** The line or two on either side of some terms, with the words that terms leave out. */
  textBefore: (match: Span) => string;
  textAfter: (match: Span) => string;
  sentenceAt: (offset: number) => Span;
  /** From characters to terms. */
  matchAt: (span: Span) => Match;
};

const LOOK_AROUND = 200;

/** For each item of a list, the unfinished sentence that opens the list. */
function introductionsOf(text: string, sentences: Sentence[]) {
  let open: number | undefined;
  return sentences.map(({ kind, end }, at) => {
    if (kind === 'item') return open;
    open = /[:\p{L}]/u.test(text[end - 1]!) ? at : undefined;
    return undefined;
  });
}

/** Turns dictated punctuation into marks, without moving any other word. */
const punctuated = (text: string) =>
  text
    .replaceAll(/ (?:full stop|new paragraph)\b/g, ({ length }) =>
      '.'.padEnd(length, '\n'),
    )
    .replaceAll(/ comma\b/g, ({ length }) => ','.padEnd(length));

export function readNote(written: string, context: SafetyContext): Note {
  const text = punctuated(written);
  const sentences = splitSentences(text);
  const terms = termsOf(text, sentences);
  const termsOfSentence = sentences.map((sentence) => matchAt(terms, sentence));
  const concepts = findConcepts(text);
  const facts = extractFacts(text, { date: context.today, fuzzy: true });
  const medicines = facts
    .filter(({ kind }) => kind === 'medicine')
    .map(({ start, end }) => ({ id: 'a medicine', start, end }));
  const find = createFinder(terms, [...concepts, ...medicines]);
  const assertionAt = readContext(text, { date: context.today });
  const spanOf = ({ start, end }: Span) => ({
    start: terms[start]!.start,
    end: terms[end - 1]!.end,
  });

  const introductions = introductionsOf(text, sentences);

  function findIn(name: string, sentence = -1) {
    const range = termsOfSentence[sentence];
    return range ? within(find(name), range) : [];
  }

  function assertionOf({ parts }: Match): Assertion {
    const ordered = parts.toSorted((a, b) => a.start - b.start);
    const each = ordered.map((part) => assertionAt(spanOf(part)));
    // In "not passed urine for hours" the "not" is the sign, and denies nothing after it.
    const negative = ordered.findIndex(({ start, end }) =>
      terms.slice(start, end).some(({ word }) => NEGATIVES.has(word)),
    );
    const deniable = negative < 0 ? each : each.slice(0, negative + 1);
    return {
      ...each[0]!,
      negated: deniable.some(
        (part, i) =>
          part.negated ||
          (i > 0 && terms[ordered[i]!.start - 1]?.word === 'not'),
      ),
      hypothetical: each.some((part) => part.hypothetical),
      historical: each.some((part) => part.historical),
      resolved: each.some((part) => part.resolved),
    };
  }

  return {
    text,
    context,
    age: statedAge(text, terms) ?? context.age,
    sentences,
    terms,
    concepts,
    facts,
    results: facts
      .filter((fact) => fact.kind === 'result')
      .sort((a, b) => a.start - b.start),
    find,
    findBeside: (name, { start }) => findIn(name, terms[start]!.sentence),
    findAbove: (name, { start }) =>
      findIn(name, introductions[terms[start]!.sentence]),
    opensPhrase: ({ start }) =>
      terms[start]!.phrase !== terms[start - 1]?.phrase,
    sharesPhrase: (a, b) => terms[a.start]!.phrase === terms[b.start]!.phrase,
    assertionOf,
    spanOf,
    textBefore(match) {
      const { start } = spanOf(match);
      return text.slice(Math.max(0, start - LOOK_AROUND), start);
    },
    textAfter(match) {
      const { end } = spanOf(match);
      return text.slice(end, end + LOOK_AROUND);
    },
    sentenceAt: (offset) => sentences[Math.max(0, indexAt(sentences, offset))]!,
    matchAt: (span) => matchAt(terms, span),
  };
}
