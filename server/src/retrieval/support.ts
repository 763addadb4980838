import { conceptOf } from '@clinical-record/clinical/vocabulary';
import { mentionOf, type Mention } from './match-sentence.ts';
import { isKin } from './naming.ts';
import type { AnswerKind } from './question/kind-asked.ts';
import {
  isBroad,
  isKind,
  isOrdinal,
  isSubject,
  isTechnical,
  isVerb,
  RELATED,
  SYNONYM,
  type Need,
} from './question/need.ts';
import type { Query } from './question/parse-question.ts';
import type { Hit } from './rank-sentences.ts';

/** What it costs a sentence to lack each thing. Any of the first four rules it out for a topic; for a question, the reader weighs the sum. */
const COST = {
  subject: 3,
  name: 2,
  period: 2,
  answerKind: 2,
  otherWords: 1,
  /** "Which vessel was stented?" is answered by a sentence that never says "vessel". */
  asked: 0.8,
  describer: 0.6,
};
/** The more a sentence lacks, the surer the reranker must be. */
const LEAST_SUPPORT = -1.2;
const PER_LOGIT = 0.08;
/** The reranker rates any terse note very low, and any sentence that echoes the question very high. */
const LOGITS = { least: -7, most: 3 };
/** The most that a need may lack and still count as named. */
export const NAMED = 0.2;
const SPOKEN_TO = 0.7;
/** Any sentence may hold a reason or a date; these can be seen to be missing. */
const VISIBLE_KINDS: (AnswerKind | undefined)[] = [
  'dose',
  'duration',
  'reaction',
  'level',
  'quantity',
  'result',
  'medicine',
  'name',
  'age',
  'size',
];

type Unweighed = Omit<Hit, 'support'>;

export const lacksAnswerKind = ({ answerKind }: Query, hit: Unweighed) =>
  VISIBLE_KINDS.includes(answerKind) && !hit.holdsAnswerKind;

/** From 0, when the need is named at the sentence or around it, to 1, when its entry has no sign of it. */
export function lackOf({
  need,
  own,
  label,
  inPassage,
  nearby,
  isSpokenTo,
}: Mention) {
  const found = Math.max(
    own,
    label,
    inPassage,
    nearby,
    isSpokenTo ? SPOKEN_TO : 0,
  );
  return Math.max(0, 1 - found / (need.role === 'period' ? RELATED : SYNONYM));
}

const isCircumstance = (need: Need) =>
  isKind(need, 'social') ||
  (isKind(need, 'topic') &&
    need.concepts.some((id) => conceptOf(id)!.system === 'care'));

/** As "aneurysm screening" is in "aneurysm screening ultrasound". */
const isPartOfItsName = (need: Need, subject: Need) =>
  need.end + 1 === subject.start;

/** A record has many ways to tell of travel or a waiting list, so beside a definite subject they need not be named. */
const isNameBeside = (subject: Need | undefined) => (need: Need) =>
  (isTechnical(need) || isOrdinal(need)) &&
  !isVerb(need) &&
  (isKin(need) ||
    !isCircumstance(need) ||
    !subject ||
    isBroad(subject) ||
    isPartOfItsName(need, subject));

export const isMissing = (need: Need, hits: Hit[]) =>
  !hits.some((hit) => lackOf(mentionOf(hit, need)!) <= NAMED);

export function supportOf(query: Query, hit: Unweighed) {
  const { subject, needs, alongside, describers, asked, order } = query;
  const costOfName = (need: Need) => (need === asked ? COST.asked : COST.name);
  const isName = isNameBeside(subject);
  const others = hit.mentions
    .filter(
      ({ need }) =>
        need !== subject && needs.includes(need) && !alongside.includes(need),
    )
    // A trend runs through the events that frame it, so no one sentence names them all.
    .filter(({ need }) => order !== 'trend' || describers.includes(need))
    .map((mention) => ({
      ...mention,
      isSpokenTo:
        mention.isSpokenTo ||
        (mention.need.role === 'term' && mention.inPassage >= RELATED),
    }));
  const worst = (costOf: (need: Need) => number) =>
    Math.max(0, ...others.map((other) => costOf(other.need) * lackOf(other)));
  const ofSubject = mentionOf(hit, subject);
  const plain = others.filter(({ need }) => isSubject(need) && !isName(need));
  const cost =
    COST.subject *
      (ofSubject
        ? lackOf(ofSubject)
        : Math.max(0, 1 - hit.coverage / RELATED)) +
    worst((need) => (isName(need) ? costOfName(need) : 0)) +
    worst(({ role }) => (role === 'period' ? COST.period : 0)) +
    worst((need) => (describers.includes(need) ? COST.describer : 0)) +
    COST.answerKind * Number(lacksAnswerKind(query, hit)) +
    COST.otherWords *
      plain.reduce((sum, mention) => sum + mention.weight * lackOf(mention), 0);
  return (
    PER_LOGIT * Math.min(Math.max(hit.relevance, LOGITS.least), LOGITS.most) -
    cost
  );
}

export const namesEnough = ({ support }: Hit) => support >= LEAST_SUPPORT;
