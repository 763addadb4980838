import {
  classesOf,
  isDrugClass,
  isDrugGroup,
} from '@clinical-record/clinical/drugs';
import { words } from '@clinical-record/clinical/text';
import {
  allConcepts,
  conceptOf,
  descendantsOf,
  relatedFrom,
  type ConceptKind,
} from '@clinical-record/clinical/vocabulary';
import dayjs from 'dayjs';
import {
  ANY_MEDICINE,
  conceptIdOf,
  drugIdOf,
  conceptKey,
  dateKey,
  drugKey,
  memberKey,
  treatsKey,
} from '../../indexing/terms.ts';
import {
  BROADER,
  RELATED,
  SAME,
  SYNONYM,
  type KeyGroup,
  type Need,
} from './need.ts';
import { datesOf, type Period } from './period.ts';

/** A letter is often written some weeks after what it describes. */
const MONTHS_TO_WRITE = 2;

/** "Is he still smoking?" is answered as well by "ex-smoker". */
const STATES = [
  ['smoking', 'current smoker', 'ex-smoker', 'never smoked'],
  ['alcohol', 'teetotal', 'heavy drinking'],
  ['resuscitation status', 'do not resuscitate', 'full code'],
];

const isCondition = (id: string) => conceptOf(id)!.kind === 'condition';
const withKinds = (id: string) => [id, ...descendantsOf(id)];

export function conceptKeys(id: string): KeyGroup[] {
  const { related, parents } = conceptOf(id)!;
  const kinds = withKinds(id);
  const neighbours = [...related, ...kinds.flatMap(relatedFrom)];
  return [
    [
      [...kinds, ...(STATES.find((states) => states.includes(id)) ?? [])].map(
        conceptKey,
      ),
      SAME,
    ],
    [neighbours.flatMap(withKinds).map(conceptKey), RELATED],
    [kinds.map(treatsKey), RELATED],
    [parents.map(conceptKey), BROADER],
  ];
}

export const keysOfKind = (kind: ConceptKind) =>
  allConcepts()
    .filter((concept) => concept.kind === kind)
    .map(({ id }) => conceptKey(id));

/** Its own class, and no grouping by effect. */
export const nearestClassKeys = (drug: string) =>
  [...classesOf(drug)]
    .filter((id) => !isDrugGroup(id))
    .slice(0, 1)
    .map(drugKey);

export const drugKeys = (id: string): KeyGroup[] => [
  [[drugKey(id), memberKey(id)], SAME],
  // In "lithium level" the name is only a word.
  [words(id).length === 1 ? [words(id)[0]!.stem] : [], SYNONYM],
  [nearestClassKeys(id), BROADER],
];

export function periodKeys(period: Period): KeyGroup[] {
  const end = dayjs(period.to).endOf(
    period.to.includes('-') ? 'month' : 'year',
  );
  const soonAfter = Array.from({ length: MONTHS_TO_WRITE + 1 }, (_, months) =>
    end.add(months, 'month').format('YYYY-MM'),
  );
  return [
    [datesOf(period).map(dateKey), SAME],
    [soonAfter.map(dateKey), RELATED],
  ];
}

/** A condition and its kinds, or the conditions that a measurement tracks. */
export const treatableAs = (id: string) =>
  [
    id,
    ...[...conceptOf(id)!.related, ...relatedFrom(id)].filter(
      (other) => !isCondition(id) && isCondition(other),
    ),
  ].flatMap(withKinds);

/** "Ramipril" is one of the ACE inhibitors; "ACEi" is not. */
export function isMember(category: Need, key: string) {
  const drug = drugIdOf(key);
  if (drug)
    return (
      !isDrugClass(drug) &&
      (category.keys.has(ANY_MEDICINE) ||
        [...classesOf(drug)].some((id) => category.keys.has(memberKey(id))))
    );
  const id = conceptIdOf(key);
  return (
    !!id &&
    !category.concepts.includes(id) &&
    (category.keys.get(key) ?? 0) >= SYNONYM
  );
}
