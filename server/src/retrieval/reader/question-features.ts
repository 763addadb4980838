import { ANSWER_KINDS } from '../question/kind-asked.ts';
import {
  isBroad,
  isKind,
  isTechnical,
  RELATED,
  SYNONYM,
} from '../question/need.ts';
import type { Query } from '../question/parse-question.ts';
import { anyOf, PAST_TENSE, WHAT_FOLLOWED } from '../question/wording.ts';
import type { WeighedNeed } from '../term-index.ts';
import { eachOf, least, roughly, type Features } from './features.ts';
import { PARTS, playing } from './parts.ts';

const ORDERS = ['latest', 'first', 'trend'] as const;
const ASKS = ['yesOrNo', 'present', 'family', 'result'] as const;
const SUBJECT_KINDS = ['test', 'condition', 'symptom', 'procedure'] as const;
const EVER = anyOf('ever | previous(?:ly)? | history | in the past');

const bestIn = ({ body, label }: WeighedNeed) =>
  body.reduce((best, own, at) => Math.max(best, own, label[at]!), 0);

/** What is asked, and how well the record as a whole names it. */
export function questionFeatures(query: Query, needs: WeighedNeed[]): Features {
  const { subject, text } = query;
  const [ofSubject] = playing('subject', query, needs);
  return {
    ...eachOf('wants', ANSWER_KINDS, (kind) => query.answerKind === kind),
    ...eachOf('wants', ORDERS, (order) => query.order === order),
    ...eachOf('asks', ASKS, (ask) => query.asks.has(ask)),
    asksEver: EVER.test(text),
    asksOfThePast: PAST_TENSE.test(text),
    asksWhatFollowed: WHAT_FOLLOWED.test(text),
    asksWhich: !!query.asked,
    asksWhichSubject: !!subject && query.asked === subject,
    isList: query.isList,
    hasCategory: !!query.category,
    hasPeriod: query.periods.length > 0,
    followsOn: query.background.length > 0,
    needs: roughly(query.needs.length),
    hasSubject: !!subject,
    ...(subject && {
      ...eachOf('subject is', SUBJECT_KINDS, (kind) => isKind(subject, kind)),
      subjectIsTerm: subject.role === 'term',
      subjectIsTechnical: isTechnical(subject),
      subjectIsBroad: isBroad(subject),
      subjectIsDrug: subject.drugs.length > 0,
    }),
    ...eachOf('record has', PARTS, (part) =>
      least(playing(part, query, needs), bestIn),
    ),
    passagesOnSubject: roughly(
      ofSubject?.body.filter((strength) => strength >= SYNONYM).length ?? 0,
    ),
    needsAbsent: roughly(needs.filter((need) => bestIn(need) < RELATED).length),
  };
}
