import { overlaps, oncePer } from '@clinical-record/clinical/text';
import { isWordKey, treatsKey } from '../../indexing/terms.ts';
import {
  introducesList,
  isConclusion,
  itemsIn,
  prescribesFor,
} from '../answer-kind.ts';
import { mentionOf, type Mention } from '../match-sentence.ts';
import { treatableAs } from '../question/need-keys.ts';
import { isSubject, SYNONYM } from '../question/need.ts';
import type { Query } from '../question/parse-question.ts';
import type { Hit } from '../rank-sentences.ts';
import { contextOf } from '../sentences.ts';
import { lackOf, lacksAnswerKind } from '../support.ts';
import {
  eachOf,
  least,
  mean,
  roughly,
  sum,
  type Features,
} from './features.ts';
import { PARTS, playing } from './parts.ts';

const MEANINGS = [
  'negated',
  'hypothetical',
  'otherPerson',
  'historical',
  'uncertain',
  'resolved',
] as const;
const REACHES = ['own', 'inPassage', 'label', 'nearby'] as const;

const own = (mention: Mention) => mention.own;
const around = (mention: Mention) => 1 - lackOf(mention);

export const ownCoverage = ({ mentions }: Hit) =>
  sum(mentions, ({ own, weight }) => own * weight);

const treatmentKeys = oncePer(
  ({ needs, background }: Query) =>
    new Set(
      [...needs, ...background]
        .flatMap(({ concepts }) => concepts)
        .flatMap(treatableAs)
        .map(treatsKey),
    ),
);

/** How the sentence, and the text around it, names each part of the query. */
export function namingFeatures(query: Query, hit: Hit): Features {
  const { mentions, sentence } = hit;
  const subject = mentionOf(hit, query.subject);
  const named =
    subject?.terms[0] ??
    mentions.find(({ own, need }) => own >= SYNONYM && isSubject(need))
      ?.terms[0];
  const meant = named && contextOf(sentence.passage.entry)(named);
  const ofClause = mentions.filter(({ need }) => query.needs.includes(need));
  const asked = mentions.flatMap(({ terms }) => terms);
  const unasked = sentence.terms.filter(
    (term) =>
      isWordKey(term.key) && !asked.some((each) => overlaps(each, term)),
  );
  return {
    coverage: hit.coverage,
    support: hit.support,
    ...eachOf('coverage', REACHES, (reach) =>
      sum(mentions, (mention) => mention.weight * mention[reach]),
    ),
    meanOwn: mean(ofClause, own),
    leastOwn: least(ofClause, own),
    leastAround: least(ofClause, around),
    ...eachOf('names', PARTS, (part) => {
      const ofPart = playing(part, query, mentions);
      return ofPart.length > 0 && mean(ofPart, own);
    }),
    ...eachOf('is near', PARTS, (part) =>
      least(playing(part, query, mentions), around),
    ),
    subjectInLabel: subject?.label ?? 0,
    subjectInPassage: subject?.inPassage ?? 0,
    subjectIsSpokenTo: !!subject?.isSpokenTo,
    ...eachOf('meant as', MEANINGS, (meaning) => !!meant?.[meaning]),
    holdsAnswerKind: hit.holdsAnswerKind,
    holdsItOfSubject: hit.holdsAnswerKind && (subject?.own ?? 0),
    lacksAnswerKind: lacksAnswerKind(query, hit),
    members: !!query.category && roughly(itemsIn(query, hit).length),
    lacksMembers: !!query.category && !hit.holdsAnswerKind,
    introducesList: introducesList(query, hit),
    isConclusion: isConclusion(query, hit),
    prescribesForIt: prescribesFor(query, hit),
    treatsIt: sentence.terms.some(({ key }) => treatmentKeys(query).has(key)),
    tellsEvent: hit.tellsEvent,
    saysMore: roughly(unasked.length),
  };
}
