import { contains, type Span } from '@clinical-record/clinical/text';
import { conceptOf, isA } from '@clinical-record/clinical/vocabulary';
import { conceptIdOf, isDateKey, type Term } from '../indexing/terms.ts';
import { T, type Candidate, type WeighedNeed } from './candidates.ts';
import {
  isBroad,
  isKind,
  phraseStrength,
  RELATED,
  strengthAmong,
  SYNONYM,
  type Need,
} from './question/need.ts';
import type { Query } from './question/parse-question.ts';
import { contextOf, sentencesOf, type RecordSentence } from './sentences.ts';

/** How strongly a sentence, and what surrounds it, names one need. */
export interface Mention {
  need: Need;
  weight: number;
  /** The sentence's terms that stand for the need. */
  terms: Term[];
  own: number;
  /** Its heading, and its entry's title and date. */
  label: number;
  inPassage: number;
  nearby: number;
  anywhere: number;
  /** The kinds of related thing that its passage names. */
  related: string[];
}

export interface SentenceMatch {
  sentence: RecordSentence;
  mentions: Mention[];
  coverage: number;
}

type Discount = (span: Span) => number;

const WRONG_PERSON = 0.4;
const ONLY_SUPPOSED = 0.8;

const isKin = ({ concepts }: Need) =>
  concepts.some((id) => isA(id, 'relative') || isA(id, 'family history'));

/** What a mention is worth once it is known whose it is, and whether it happened. */
function discountOf(
  query: Query,
  need: Need,
  { passage }: RecordSentence,
): Discount {
  if (need.role !== 'term' || isKin(need)) return () => 1;
  const isIllness = isKind(need, 'condition', 'symptom', 'finding');
  const isAboutKin = query.needs.some(isKin);
  return (span) => {
    const { otherPerson, hypothetical, negated } = contextOf(passage.entry)(
      span,
    );
    if (otherPerson ? !isAboutKin : isAboutKin && isIllness)
      return WRONG_PERSON;
    if (negated && isIllness && query.asks.has('date')) return T.neg;
    return hypothetical ? ONLY_SUPPOSED : 1;
  };
}

/** The "biopsy" of "liver biopsy" is no half of "kidney biopsy". */
function termsFreeFor(phrase: Need, terms: Term[]) {
  const rivals = terms.filter(({ key }) => {
    const id = conceptIdOf(key);
    return (
      id &&
      (phrase.keys.get(key) ?? 0) < RELATED &&
      isKind(phrase, conceptOf(id)!.kind)
    );
  });
  return terms.filter(
    (term) =>
      !rivals.some((rival) => contains(rival, term) && !contains(term, rival)),
  );
}

function strengthIn(
  terms: Term[],
  need: Need,
  discount: Discount,
): Pick<Mention, 'own' | 'terms'> {
  const named = terms.filter(({ key }) => need.keys.has(key));
  const strengths = named.map(
    (term) => need.keys.get(term.key)! * discount(term),
  );
  const best = Math.max(0, ...strengths);
  const free = need.pieces.length > 0 ? termsFreeFor(need, terms) : [];
  const pieces = need.pieces.map((piece) => strengthIn(free, piece, discount));
  const asPhrase = phraseStrength(
    need,
    pieces.map(({ own }) => own),
  );
  return asPhrase > best
    ? { own: asPhrase, terms: pieces.flatMap((piece) => piece.terms) }
    : { own: best, terms: named.filter((_, i) => strengths[i] === best) };
}

/** Under the heading "MR spine", "MRI" means MRI of the spine. */
function withHeading(
  need: Need,
  { terms, passage }: RecordSentence,
  discount: Discount,
) {
  const free = termsFreeFor(need, terms);
  return phraseStrength(
    need,
    need.pieces.map((piece) =>
      Math.max(
        strengthIn(free, piece, discount).own,
        strengthAmong(piece, passage.labelTerms),
      ),
    ),
  );
}

export const strengthOf = ({ own, label, inPassage, nearby }: Mention) =>
  Math.max(own, T.label * label, T.passage * inPassage, T.passage * nearby);

export function matchSentences(
  query: Query,
  needs: WeighedNeed[],
  { passage, position }: Candidate,
): SentenceMatch[] {
  const sentences = sentencesOf(passage);
  const byNeed = needs.map(({ need, weight, label, nearby, anywhere }) => {
    const discounts = sentences.map((sentence) =>
      discountOf(query, need, sentence),
    );
    const owns = sentences.map(({ terms }, at) =>
      strengthIn(terms, need, discounts[at]!),
    );
    const inPassage = Math.max(...owns.map(({ own }) => own));
    const related = owns
      .flatMap(({ terms, own }) => (own === RELATED ? terms : []))
      .map(({ key }) => conceptOf(conceptIdOf(key) ?? '')?.kind ?? 'medicine');
    const isOfKin = query.needs.some(isKin) && isKind(need, 'condition');
    const isOfAnotherTime = ({ terms }: RecordSentence, at: number) =>
      need.role === 'period' &&
      owns[at]!.own === 0 &&
      terms.some(({ key }) => isDateKey(key));
    return sentences.map((sentence, at): Mention =>
      isOfAnotherTime(sentence, at)
        ? {
            need,
            weight,
            terms: [],
            own: 0,
            label: T.other * label[position]!,
            inPassage: 0,
            nearby: 0,
            anywhere: 0,
            related: [],
          }
        : {
            need,
            weight,
            ...owns[at]!,
            label: isOfKin
              ? 0
              : Math.max(
                  label[position]!,
                  need.pieces.length > 0
                    ? withHeading(need, sentence, discounts[at]!)
                    : 0,
                ),
            inPassage,
            nearby: nearby[position]!,
            anywhere: need.role === 'period' ? 0 : anywhere,
            related,
          },
    );
  });
  return sentences.map((sentence, at) => {
    const mentions = byNeed.map((ofNeed) => ofNeed[at]!);
    const coverage = mentions.reduce(
      (sum, mention) =>
        sum +
        mention.weight *
          Math.max(
            strengthOf(mention),
            query.background.includes(mention.need)
              ? T.bgp * mention.inPassage
              : 0,
          ),
      0,
    );
    return { sentence, mentions, coverage };
  });
}

export const mentionOf = (
  { mentions }: Pick<SentenceMatch, 'mentions'>,
  need?: Need,
) => mentions.find((mention) => mention.need === need);

/** The reranker knows no shorthand, so it reads the question's own word beside the record's: "TAH (womb)". */
export function glossed({ sentence, mentions }: SentenceMatch): string {
  const { body } = sentence.passage.entry;
  const lower = sentence.text.toLowerCase();
  const glosses = mentions
    .filter(
      ({ need, own }) =>
        need.role === 'term' &&
        own >= (isBroad(need) ? RELATED : SYNONYM) &&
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
