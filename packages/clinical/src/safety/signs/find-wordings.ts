import { indexAt, overlaps, within, type Span } from '../../text/index.ts';
import { isA } from '../../vocabulary/index.ts';
import { SIGN_TABLE } from './data/index.ts';
import { WORD_SETS } from './data/word-sets.ts';
import { areLinked, NEGATIVES, type Match } from './proximity.ts';
import type { Term } from './terms.ts';
import {
  parseDefinitions,
  type Choice,
  type Slot,
  type Wording,
} from './wording.ts';

export const DEFINITIONS = new Map([
  ...parseDefinitions(WORD_SETS, '$'),
  ...parseDefinitions(SIGN_TABLE),
]);

export type ConceptMention = Span & { id: string };

const LONGEST_GAP = 3;
const FARTHEST_LINK = 30;
/** "32F, 35 weeks" still opens with the weeks. */
const OPENING = 2;

const whole = (start: number, end: number): Match => ({
  start,
  end,
  parts: [{ start, end }],
});

export const matchAt = (terms: Term[], { start, end }: Span) =>
  whole(indexAt(terms, start - 1) + 1, indexAt(terms, end - 1) + 1);

function inOrder(matches: Match[]): Match[] {
  if (matches.length < 2) return matches;
  const distinct = new Map(matches.map((m) => [`${m.start} ${m.end}`, m]));
  return [...distinct.values()].sort((a, b) => a.start - b.start);
}

/** Finds a sign, by its wordings and as a concept of the vocabulary. Positions count terms, not characters. */
export function createFinder(terms: Term[], mentions: ConceptMention[]) {
  const places = new Map<string, number[]>();
  for (const [i, { stem }] of terms.entries()) {
    if (!places.has(stem)) places.set(stem, []);
    places.get(stem)!.push(i);
  }
  const numbers = [...terms.keys()].filter(
    (i) => terms[i]!.value !== undefined,
  );
  const concepts = mentions.map((mention) => ({
    id: mention.id,
    ...matchAt(terms, mention),
  }));
  const found = new Map<string, Match[]>();

  function matchChoice(choice: Choice): Match[] {
    if (choice.kind === 'reference') return find(choice.name);
    if (choice.kind === 'number') {
      const fits = (value: number) =>
        value >= choice.least && value <= choice.most;
      return numbers
        .filter((i) => fits(terms[i]!.value!))
        .map((i) => whole(i, i + 1));
    }
    const { terms: wanted, compare } = choice;
    return places
      .get(wanted[0]!.stem)!
      .filter((at) =>
        wanted.every((term, i) => {
          const here = terms[at + i];
          return (
            here?.[compare] === term[compare] &&
            here.phrase === terms[at]!.phrase
          );
        }),
      )
      .map((at) => whole(at, at + wanted.length));
  }

  const mayMatch = (choice: Choice) =>
    choice.kind !== 'words' || places.has(choice.terms[0]!.stem);

  const mayFill = (slots: Slot[]) =>
    slots.every(({ choices }) => choices.some(mayMatch));

  const matchSlot = ({ choices }: Slot) =>
    inOrder(choices.filter(mayMatch).flatMap(matchChoice));

  const follows = (before: Span, after: Span) =>
    terms[before.end - 1]!.phrase === terms[after.start]!.phrase &&
    !terms.slice(before.end, after.start).some((t) => NEGATIVES.has(t.word));

  function matchSlots([first, ...rest]: Slot[]): Match[] {
    let matches = matchSlot(first!);
    for (const slot of rest) {
      if (matches.length === 0) break;
      const next = matchSlot(slot);
      const reach = 1 + (slot.afterGap ? LONGEST_GAP : 0);
      matches = matches.flatMap((before) =>
        within(next, { start: before.end, end: before.end + reach })
          .filter((after) => follows(before, after))
          .map((after) => whole(before.start, after.end)),
      );
    }
    return matches;
  }

  function matchWording({ opensText, first, linked }: Wording): Match[] {
    if (!mayFill(first) || !linked.every(({ slots }) => mayFill(slots)))
      return [];
    let matches = matchSlots(first).filter(
      ({ start }) => !opensText || start <= OPENING,
    );
    for (const { link, slots } of linked) {
      if (matches.length === 0) break;
      const others = inOrder(matchSlots(slots));
      const sites = link === '@' ? find('$site') : [];
      matches = inOrder(
        matches.flatMap((one) =>
          within(others, {
            start: one.start - FARTHEST_LINK,
            end: one.end + FARTHEST_LINK,
          })
            .filter((other) => areLinked(link, one, other, { terms, sites }))
            .map((other) => ({
              start: Math.min(one.start, other.start),
              end: Math.max(one.end, other.end),
              parts: [...one.parts, ...other.parts],
            })),
        ),
      );
    }
    return matches;
  }

  function find(name: string): Match[] {
    const known = found.get(name);
    if (known) return known;
    const { wordings = [], exceptions = [] } = DEFINITIONS.get(name) ?? {};
    // A sign with wordings of its own is not every kind of its namesake: sunburn is no "burn".
    const isMeant = (id: string) =>
      wordings.length > 0 ? id === name : isA(id, name);
    const candidates = [
      ...concepts.filter(({ id, start, end }) => end > start && isMeant(id)),
      ...wordings.flatMap(matchWording),
    ];
    const excepted = candidates.length ? exceptions.flatMap(matchWording) : [];
    const matches = inOrder(candidates).filter(
      (match) => !excepted.some((exception) => overlaps(exception, match)),
    );
    found.set(name, matches);
    return matches;
  }

  return find;
}
