import type { DrugMention } from '../../drugs/index.ts';
import {
  contains,
  cueFinder,
  isNumber,
  type Cue,
  type Span,
} from '../../text/index.ts';
import {
  FILLERS,
  MEDICINE_MOODS,
  MEDICINE_VERBS,
} from '../data/medicine-cues.ts';
import {
  rangeOf,
  wordsBetween,
  type ReadSentence,
  type TokenRange,
} from '../reading.ts';
import { findDetails, type Details } from './dosage.ts';

export type VerbRole = keyof typeof MEDICINE_VERBS;
export type Verb = Cue<VerbRole> & { role: VerbRole };
export type Mention = DrugMention & TokenRange;

/** A sentence, marked up for what it says about medicines. */
export type MedicineSentence = ReadSentence & {
  mentions: Mention[];
  verbs: Verb[];
  moods: Cue<keyof typeof MEDICINE_MOODS>[];
  details: Details;
  /** For each token: whether it is only part of a medicine's name, dosage or trimmings. */
  isFiller: boolean[];
};

const IN_CONTENTS = new Set([',', '/', '+', 'and', 'with', 'mg', 'mcg']);

const QUANTITY = /^(?:#|x\d+)$/;
const AS_A = /^(?:\w+ )?as(?: an?| her| his)?$/;

const findVerbs = cueFinder(MEDICINE_VERBS);
const findMoods = cueFinder(MEDICINE_MOODS);

/** In "atorvastatin (Lipitor)" and "Epaderm as emollient" the second name repeats the first. */
function withoutAliases(
  mentions: Mention[],
  { tokens }: ReadSentence,
): Mention[] {
  return mentions.filter((mention, i) => {
    const previous = mentions[i - 1];
    if (
      previous &&
      mention.isClass &&
      previous.classes.includes(mention.classes[0]!)
    )
      return !AS_A.test(
        wordsBetween(tokens, previous.next, mention.first).join(' '),
      );
    if (
      !previous ||
      mention.isClass ||
      String(mention.ingredients) !== String(previous.ingredients)
    )
      return true;
    return (
      mention.first - previous.next > 2 ||
      tokens[mention.first - 1]?.word === 'to'
    );
  });
}

/** In "Movicol (macrogol, sodium chloride)" the brackets list what the product holds. */
function withoutContents(
  mentions: Mention[],
  { tokens }: ReadSentence,
): Mention[] {
  const lists = mentions.flatMap((product, i) => {
    const opening = mentions[i + 1];
    const isList =
      opening &&
      opening.first - product.next <= 2 &&
      tokens[opening.first - 1]?.word === '(' &&
      opening.ingredients.some((id) => product.ingredients.includes(id));
    if (!isList) return [];
    const next = tokens.findIndex(
      ({ word }, at) => at > opening.first && word === ')',
    );
    const isOnlyNames = tokens
      .slice(opening.first, next)
      .every(
        (token) =>
          IN_CONTENTS.has(token.word) ||
          isNumber(token) ||
          mentions.some((each) => contains(each, token)),
      );
    return isOnlyNames ? { first: opening.first, next } : [];
  });
  return mentions.filter(
    ({ first }) =>
      !lists.some((list) => list.first <= first && first < list.next),
  );
}

export function markUp(
  text: string,
  sentence: ReadSentence,
  drugs: DrugMention[],
): MedicineSentence {
  const { tokens } = sentence;
  const mentions = drugs.map((drug) => ({ ...drug, ...rangeOf(tokens, drug) }));
  const details = findDetails(text, sentence, tokens);
  const isFiller = tokens.map(
    (token) =>
      FILLERS.has(token.word) || isNumber(token) || QUANTITY.test(token.word),
  );
  const trimmings: Span[] = [
    ...mentions,
    ...Object.values(details).flat(),
    ...sentence.dates,
  ];
  for (const { first, next } of trimmings.map((span) => rangeOf(tokens, span)))
    isFiller.fill(true, first, next);

  const isOutsideNames = (cue: TokenRange) =>
    !mentions.some(({ first, next }) => cue.first < next && first < cue.next);
  return {
    ...sentence,
    mentions: withoutAliases(withoutContents(mentions, sentence), sentence),
    verbs: findVerbs(tokens)
      .map((cue) => ({ ...cue, role: cue.roles[0]! }))
      .filter((verb) => verb.role !== 'inert' && isOutsideNames(verb)),
    moods: findMoods(tokens),
    details,
    isFiller,
  };
}

/** The words in a range that are more than trimmings. */
export const substanceOf = (
  { tokens, isFiller }: MedicineSentence,
  from: number,
  to: number,
) =>
  tokens
    .slice(from, to)
    .flatMap((token, i) => (isFiller[from + i] ? [] : token.word));
