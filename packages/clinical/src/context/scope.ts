import { isNumber, type Cue, type Token } from '../text/index.ts';
import type { ContextRole } from './data/cues.ts';
import {
  ASSERTING_WORDS,
  CLAUSE_WORDS,
  LINKING_WORDS,
  SYMPTOM_QUALITIES,
  TEST_WORDS,
} from './data/words.ts';

export type ContextCue = Cue<ContextRole>;

/** A mention's place in its sentence: the tokens from `first` up to but not including `next`. */
export type Place = {
  text: string;
  tokens: Token[];
  cues: ContextCue[];
  first: number;
  next: number;
};

const LONGEST_REACH = 60;
const LONGEST_FIRST_ITEM = 10;
const LONGEST_BARE_ITEM = 4;
const SEPARATORS = new Set([',', 'and', '&', '-', ':']);

export const plays = (cue: ContextCue, ...roles: ContextRole[]) =>
  roles.some((role) => cue.roles.includes(role));

export const cuesBefore = ({ cues, first }: Place, ...roles: ContextRole[]) =>
  cues.filter(
    (cue) =>
      cue.next <= first &&
      first - cue.next < LONGEST_REACH &&
      plays(cue, ...roles),
  );

export const cuesAfter = ({ cues, next }: Place, ...roles: ContextRole[]) =>
  cues.filter(
    (cue) =>
      cue.first >= next &&
      cue.first - next < LONGEST_REACH &&
      plays(cue, ...roles),
  );

export const wordsIn = ({ tokens }: Place, from: number, to: number) =>
  tokens.slice(Math.max(0, from), to).map((token) => token.word);

/** Whether a cue of these roles, or the end of the cue's brackets, stands between cue and mention. */
export function isCutOff(
  place: Place,
  cue: ContextCue,
  ...roles: ContextRole[]
): boolean {
  const [from, to] =
    cue.next <= place.first ? [cue.next, place.first] : [place.next, cue.first];
  let depth = 0;
  for (const word of wordsIn(place, from, to)) {
    if (word === '(') depth++;
    if (word === ')' && --depth < 0 && cue.next <= place.first) return true;
  }
  return place.cues.some(
    (other) =>
      other.first >= from && other.next <= to && plays(other, ...roles),
  );
}

type Item = { separator?: string; from: number; tokens: Token[] };

/** What follows a cue, as the items of a list. */
function itemsAfter({ tokens, cues }: Place, cue: ContextCue): Item[] {
  const end =
    cues.find((other) => other.first >= cue.next && plays(other, 'turn'))
      ?.first ?? tokens.length;
  const items: Item[] = [{ from: cue.next, tokens: [] }];
  for (let i = cue.next; i < Math.min(end, cue.next + 2 * LONGEST_REACH); i++) {
    const token = tokens[i]!;
    const open = items.at(-1)!;
    if (!SEPARATORS.has(token.word)) open.tokens.push(token);
    else if (open.tokens.length)
      items.push({ separator: token.word, from: i + 1, tokens: [] });
    else open.from = i + 1;
  }
  return items;
}

const offersChoice = (item: Item) =>
  item.tokens.some(({ word }) => word === 'or' || word === 'nor');
const opensClause = (item: Item) =>
  CLAUSE_WORDS.has(item.tokens[0]?.word ?? '');
const asserts = (item: Item) =>
  item.tokens.some(
    (token) =>
      isNumber(token) ||
      /^x\d/.test(token.word) ||
      ASSERTING_WORDS.has(token.word) ||
      CLAUSE_WORDS.has(token.word),
  );

/** "Stiff neck" names something that can be denied, where "neck stiff" and "stiff" state it. */
const namesSymptom = ({ tokens: [first, ...rest], from }: Item) =>
  SYMPTOM_QUALITIES.has(first?.word ?? '') &&
  rest.length === 1 &&
  !asserts({ from, tokens: rest });

/**
 * How far a cue carries over a list: `any` covers every item that is not a statement of its own,
 * `short` needs the items to be brief or to end in "or", and `choice` needs the "or".
 */
export type Reach = 'any' | 'short' | 'choice';

export function reaches(place: Place, cue: ContextCue, reach: Reach): boolean {
  const items = itemsAfter(place, cue);
  const at = items.findLastIndex((item) => item.from <= place.first);
  if (at <= 0)
    return (
      place.first - cue.next <= (reach === 'any' ? 2 : 1) * LONGEST_FIRST_ITEM
    );
  const crossed = items.slice(1, at + 1);
  if (
    crossed.some(
      (item) =>
        item.separator === '-' || item.separator === ':' || opensClause(item),
    )
  )
    return false;

  const deniesAgain = (item: Item) =>
    place.cues.some(
      (other) =>
        other.first === item.from && plays(other, 'no', 'not', 'denies'),
    );
  if (crossed.some(deniesAgain)) return false;
  const end = items.findIndex(
    (item, i) => i > at && (opensClause(item) || deniesAgain(item)),
  );
  const rest = items.slice(at, end < 0 ? undefined : end);
  const closing = rest.findIndex(offersChoice);
  if (
    closing >= 0 &&
    rest
      .slice(0, closing)
      .every((item) => item.tokens.length <= 2 * LONGEST_BARE_ITEM)
  )
    return true;

  const isWholeList =
    reach === 'any' &&
    at > 1 &&
    rest.some(({ separator }) => separator === 'and');
  const isStatement = (item: Item) =>
    asserts(item) && !(isWholeList && namesSymptom(item));
  if (reach === 'choice' || crossed.some(isStatement)) return false;
  if (reach === 'any') return true;
  // In "febrile, no rash, drowsy" each item stands alone.
  const isMidList = place.tokens[cue.first - 1]?.word === ',';
  if (
    isMidList &&
    plays(cue, 'no') &&
    crossed.some((item) => item.separator === ',')
  )
    return false;
  const listed = items.slice(0, at + 1);
  return (
    listed.every((item) => item.tokens.length <= LONGEST_BARE_ITEM) &&
    !listed.slice(0, -1).some(offersChoice)
  );
}

const LONGEST_SUBJECT_LIST = 8;

/** Whether the mention is what a later cue speaks of: "DVT was ruled out", "DVT and PE excluded". */
export function isSubjectOf(place: Place, cue: ContextCue): boolean {
  const between = wordsIn(place, place.next, cue.first);
  const others = between.filter(
    (word, i) =>
      !LINKING_WORDS.has(word) &&
      !TEST_WORDS.has(word) &&
      !(word === '/' && TEST_WORDS.has(between[i - 1] ?? '')),
  );
  if (
    others.length === 0 ||
    (String(others) === ',' && place.tokens[cue.first]!.word === 'which')
  )
    return true;
  if (
    others.length > LONGEST_SUBJECT_LIST ||
    others.some((word) => CLAUSE_WORDS.has(word))
  )
    return false;
  if (isCutOff(place, cue, 'turn', 'aside')) return false;
  const isPlural = between.some(
    (word) =>
      ['were', 'are', 'have', 'both', 'all', ':'].includes(word) ||
      TEST_WORDS.has(word),
  );
  const [joiner] = between;
  if (joiner === ',')
    return isPlural && others.some((word) => word === 'and' || word === 'or');
  return (
    !others.includes(',') &&
    (joiner === 'or' || joiner === '/' || (joiner === 'and' && isPlural))
  );
}

/** Whether no comma parts the mention from a place in its sentence. */
export function sharesPhrase(
  place: Place,
  other: { first: number; next: number },
): boolean {
  const between =
    other.next <= place.first
      ? wordsIn(place, other.next, place.first)
      : wordsIn(place, place.next, other.first);
  return (
    between.length <= LONGEST_FIRST_ITEM &&
    !between.some((word) => word === ',' || word === ';')
  );
}
