import {
  findDrugs,
  usesOf,
  type DrugMention,
} from '@clinical-record/clinical/drugs';
import {
  findDates,
  spanOf,
  words,
  type FoundDate,
  type Span,
} from '@clinical-record/clinical/text';
import { findConcepts } from '@clinical-record/clinical/vocabulary';

/** What a stretch of text can be found by. A word's key is its stem. */
export type Term = Span & { key: string };

const idAfter = (prefix: string) => (key: string) =>
  key.startsWith(prefix) ? key.slice(prefix.length) : undefined;

export const conceptKey = (id: string) => `concept:${id}`;
/** A medicine, or a class that is named itself. */
export const drugKey = (id: string) => `drug:${id}`;
/** Any medicine of the class. */
export const memberKey = (drugClass: string) => `member:${drugClass}`;
/** Any medicine that is used for the concept. */
export const treatsKey = (id: string) => `treats:${id}`;
export const dateKey = (date: string) => `date:${date}`;
export const ANY_MEDICINE = memberKey('*');

export const isWordKey = (key: string) => !key.includes(':');
export const conceptIdOf = idAfter(conceptKey(''));
export const drugIdOf = idAfter(drugKey(''));
export const dateIn = idAfter(dateKey(''));

const DATE_PRECISIONS = ['YYYY', 'YYYY-MM', 'YYYY-MM-DD'];
/** "03/15" in a treatment timeline. Without the leading zero it is more likely a score. */
const MONTH_AND_SHORT_YEAR = /(?<![\d/])(0[1-9])\/([0-4]\d)(?![\d/])/g;

export const dateKeys = (date: string) =>
  DATE_PRECISIONS.filter(({ length }) => length <= date.length).map(
    ({ length }) => dateKey(date.slice(0, length)),
  );

const keyed = ({ start, end }: Span, keys: string[]): Term[] =>
  keys.map((key) => ({ start, end, key }));

export function medicineKeys({
  ingredients,
  classes,
}: Pick<DrugMention, 'ingredients' | 'classes'>) {
  const isClass = ingredients.length === 0;
  return [
    ...ingredients.flatMap(usesOf).map(treatsKey),
    ...(isClass
      ? classes.map(drugKey)
      : [...ingredients.map(drugKey), ...classes.map(memberKey), ANY_MEDICINE]),
  ];
}

export const datesIn = (text: string): FoundDate[] =>
  [
    ...findDates(text),
    ...Array.from(text.matchAll(MONTH_AND_SHORT_YEAR), (match) => ({
      ...spanOf(match),
      date: `20${match[2]}-${match[1]}`,
    })),
  ].sort((a, b) => a.start - b.start);

export const findTerms = (text: string): Term[] => [
  ...words(text).flatMap((word) => keyed(word, [word.stem])),
  ...findConcepts(text).flatMap((found) =>
    keyed(found, [conceptKey(found.id)]),
  ),
  ...findDrugs(text).flatMap((drug) => keyed(drug, medicineKeys(drug))),
  ...datesIn(text).flatMap((found) =>
    keyed(found, [found.date, found.alternative ?? ''].flatMap(dateKeys)),
  ),
];

export const termsOf = (text: string) => [
  ...new Set(findTerms(text).map(({ key }) => key)),
];
