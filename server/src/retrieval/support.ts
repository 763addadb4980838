import { conceptOf } from '@clinical-record/clinical/vocabulary';
import type { Inquiry } from './evidence.ts';
import { mentionOf, type Mention } from './match-sentence.ts';
import { isKin, WORTH } from './naming.ts';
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
import { anyOf } from './question/wording.ts';
import type { Hit } from './rank-sentences.ts';

/** What it costs a sentence to lack each thing. Any of the first four is enough to rule it out. */
const COST = {
  subject: 3,
  name: 2,
  period: 2,
  answerKind: 2,
  otherWords: 1,
  /** "Which vessel was stented?" is answered by a sentence that never says "vessel". */
  asked: 0.8,
  describer: 0.6,
  setting: 0.6,
};
/** The similarity threshold. It is not fixed: the more a sentence lacks, the surer the reranker must be. */
const LEAST_SUPPORT = -1.2;
const PER_LOGIT = 0.08;
/** The reranker rates any terse note very low, and any sentence that echoes the question very high. */
const LOGITS = { least: -7, most: 3 };
/** A question that names nothing has only the reranker to go by. */
const UNRELATED = -10;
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
];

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

const BEFORE_A_SETTING = anyOf(
  '(?:after|since|following|from|with|during|for|on|at|in)(?: the| his| her| their)?(?= $)',
);

export const isMissing = (need: Need, hits: Hit[]) =>
  !hits.some((hit) => lackOf(mentionOf(hit, need)!) <= NAMED);

/**
 * In "Any nerve pain after the shingles?", the shingles only sets the scene, and an earlier entry may tell of it.
 * Only for a yes or a no: a figure or a name from another occasion would mislead.
 */
export const settingsOf = ({ query, hits }: Pick<Inquiry, 'query' | 'hits'>) =>
  query.answerKind || !query.asks.has('yesOrNo')
    ? []
    : query.needs.filter(
        (need) =>
          need !== query.subject &&
          need.role === 'term' &&
          BEFORE_A_SETTING.test(query.text.slice(0, need.start)) &&
          !isMissing(need, hits),
      );

function costOfName(need: Need, { asked }: Query, settings: Need[]) {
  if (need === asked) return COST.asked;
  return settings.includes(need) ? COST.setting : COST.name;
}

function supportOf(query: Query, hit: Hit, settings: Need[]) {
  const { subject, needs, alongside, describers, answerKind, order } = query;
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
    worst((need) => (isName(need) ? costOfName(need, query, settings) : 0)) +
    worst(({ role }) => (role === 'period' ? COST.period : 0)) +
    worst((need) => (describers.includes(need) ? COST.describer : 0)) +
    COST.answerKind *
      Number(VISIBLE_KINDS.includes(answerKind) && !hit.holdsAnswerKind) +
    COST.otherWords *
      plain.reduce((sum, mention) => sum + mention.weight * lackOf(mention), 0);
  return (
    PER_LOGIT * Math.min(Math.max(hit.relevance, LOGITS.least), LOGITS.most) -
    cost
  );
}

/** "His sister had a stroke" is never the answer to "Has he had a stroke?", whatever stands around it. */
const isSomeoneElses = (hit: Hit, { subject }: Query) =>
  mentionOf(hit, subject)?.own === WORTH.wrongPerson;

/** The hits that hold what is asked about, and the kind of answer that is asked for. Best first. */
export function supportingHits(
  inquiry: Pick<Inquiry, 'query' | 'hits'>,
): Hit[] {
  const settings = settingsOf(inquiry);
  const { query, hits } = inquiry;
  const toThePoint = hits.filter((hit) =>
    query.subject ? !isSomeoneElses(hit, query) : hit.relevance > UNRELATED,
  );
  const supported = (leniently: Need[]) =>
    toThePoint.filter(
      (hit) => supportOf(query, hit, leniently) >= LEAST_SUPPORT,
    );
  const inSetting = supported([]);
  return inSetting.length > 0 ? inSetting : supported(settings);
}
