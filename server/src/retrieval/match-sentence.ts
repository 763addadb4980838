import type { Span } from '@clinical-record/clinical/text';
import type { Term } from '../indexing/terms.ts';
import { T, type Candidate, type WeighedNeed } from './candidates.ts';
import { RELATED, type Need } from './question/needs.ts';
import type { Query } from './question/parse-question.ts';
import { contextOf, sentencesOf, type RecordSentence } from './sentences.ts';
import { phraseStrength } from './term-index.ts';

/** How a sentence bears on one need. */
export interface Mention {
  need: Need;
  weight: number;
  /** The terms that stand for the need, if the sentence itself has any. */
  terms: Term[];
  own: number;
  /** In its heading, or its entry's title or date. */
  label: number;
  inPassage: number;
  nearby: number;
}

export interface SentenceMatch {
  sentence: RecordSentence;
  mentions: Mention[];
  coverage: number;
}

const SOMEONE_ELSES = 0.4;
const ONLY_SUPPOSED = 0.7;

function strengthIn(
  sentence: RecordSentence,
  need: Need,
  discount: (span: Span) => number,
): Pick<Mention, 'own' | 'terms'> {
  const terms = sentence.terms.filter(({ key }) => need.keys.has(key));
  const strengths = terms.map(
    (term) => need.keys.get(term.key)! * discount(term),
  );
  const pieces = need.pieces.map((piece) =>
    strengthIn(sentence, piece, discount),
  );
  const best = Math.max(0, ...strengths);
  const asPhrase = phraseStrength(pieces.map(({ own }) => own));
  return asPhrase > best
    ? { own: asPhrase, terms: pieces.flatMap((piece) => piece.terms) }
    : { own: best, terms: terms.filter((_, i) => strengths[i] === best) };
}

export const strengthOf = ({ own, label, inPassage, nearby }: Mention) =>
  Math.max(own, T.label * label, T.passage * inPassage, T.passage * nearby);

export function matchSentences(
  query: Query,
  needs: WeighedNeed[],
  { passage, position }: Candidate,
): SentenceMatch[] {
  const sentences = sentencesOf(passage);
  const discountFor = (need: Need) => (span: Span) => {
    if (need.role !== 'term') return 1;
    const { otherPerson, hypothetical } = contextOf(passage.entry)(span);
    if (otherPerson && !query.asks.has('family')) return SOMEONE_ELSES;
    return hypothetical ? ONLY_SUPPOSED : 1;
  };
  const owns = needs.map(({ need }) =>
    sentences.map((sentence) => strengthIn(sentence, need, discountFor(need))),
  );

  return sentences.map((sentence, at) => {
    const mentions = needs.map(
      ({ need, weight, label, nearby }, n): Mention => ({
        need,
        weight,
        ...owns[n]![at]!,
        label: label[position]!,
        inPassage: Math.max(...owns[n]!.map(({ own }) => own)),
        nearby: nearby[position]!,
      }),
    );
    const coverage = mentions.reduce(
      (sum, mention) => sum + mention.weight * strengthOf(mention),
      0,
    );
    return { sentence, mentions, coverage };
  });
}

/** The reranker knows no shorthand, so it reads the question's own word beside the record's: "TAH (womb)". */
export function glossed({ sentence, mentions }: SentenceMatch): string {
  const { body } = sentence.passage.entry;
  const lower = sentence.text.toLowerCase();
  const glosses = mentions
    .filter(
      ({ need, own }) =>
        need.role === 'term' &&
        own >= RELATED &&
        !lower.includes(need.label.toLowerCase()),
    )
    .map(({ need, terms }) => ({
      at: terms[0]!.end - sentence.start,
      label: need.label,
    }))
    .sort((a, b) => b.at - a.at);
  return glosses.reduce(
    (text, { at, label }) => `${text.slice(0, at)} (${label})${text.slice(at)}`,
    body.slice(sentence.start, sentence.end),
  );
}
