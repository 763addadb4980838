import {
  classesOf,
  drugIdsOf,
  findDrugs,
  isOrdinaryWord,
} from '@clinical-record/clinical/drugs';
import {
  contains,
  overlaps,
  words,
  type Span,
  type Word,
} from '@clinical-record/clinical/text';
import {
  conceptOf,
  correctSlip,
  descendantsOf,
  findConcepts,
  relatedFrom,
} from '@clinical-record/clinical/vocabulary';
import dayjs from 'dayjs';
import {
  ANY_MEDICINE,
  conceptKey,
  dateKey,
  drugKey,
  memberKey,
  treatsKey,
} from '../../indexing/terms.ts';
import { datesOf, type Period } from './period.ts';
import { familyOf, FUNCTION_WORDS, MEDICINE_WORDS } from './wording.ts';

/** One thing that a question names, and every way in which a record might name it. */
export interface Need extends Span {
  /** As typed. */
  label: string;
  /** `term` is in the clinical vocabulary, `word` is not, and `hint` is everyday wording. */
  role: 'term' | 'word' | 'hint' | 'period';
  concepts: string[];
  drugs: string[];
  /** How well each term of the index stands for it, up to 1. */
  keys: Map<string, number>;
  /** For a phrase, its words: a sentence that has them all names it too. */
  pieces: Need[];
}

export const SAME = 1;
export const SYNONYM = 0.8;
export const RELATED = 0.5;
const BROADER = 0.3;
/** A letter is often written some weeks after what it describes. */
const MONTHS_TO_WRITE = 2;

const JOINT = /^[-*(;:]?$/;

type Weighted = [keys: Iterable<string>, strength: number];

function strongest(...groups: Weighted[]) {
  const keys = new Map<string, number>();
  for (const [group, strength] of groups)
    for (const key of group)
      keys.set(key, Math.max(strength, keys.get(key) ?? 0));
  return keys;
}

const withKinds = (id: string) => [id, ...descendantsOf(id)];

function conceptKeys(id: string): Weighted[] {
  const { related, parents } = conceptOf(id)!;
  const kinds = withKinds(id);
  const neighbours = [...related, ...kinds.flatMap(relatedFrom)];
  return [
    [kinds.map(conceptKey), SAME],
    [neighbours.flatMap(withKinds).map(conceptKey), RELATED],
    [[...kinds, ...neighbours].map(treatsKey), RELATED],
    [parents.map(conceptKey), BROADER],
  ];
}

const drugKeys = (id: string): Weighted[] => [
  [[drugKey(id), memberKey(id)], SAME],
  [[...classesOf(id)].slice(0, 1).map(drugKey), BROADER],
];

const isContent = ({ word }: Word) => !FUNCTION_WORDS.has(word);

const blank = (text: string, { start, end }: Span) => ({
  start,
  end,
  label: text.slice(start, end),
  concepts: [],
  drugs: [],
  pieces: [],
});

function wordNeed(text: string, word: Word): Need {
  const family = MEDICINE_WORDS.has(word.stem)
    ? [ANY_MEDICINE, ...MEDICINE_WORDS]
    : familyOf(word.stem);
  return {
    ...blank(text, word),
    role: family.length > 0 ? 'hint' : 'word',
    keys: strongest([[word.stem], SAME], [family, SYNONYM]),
  };
}

/** Words with no space between them, as in "HLA-B27", are one name. */
function compounds(text: string, plain: Word[]) {
  const groups: Word[][] = [];
  plain.forEach((word, i) => {
    const isJoined =
      i > 0 && JOINT.test(text.slice(plain[i - 1]!.end, word.start));
    if (isJoined) groups.at(-1)!.push(word);
    else groups.push([word]);
  });
  return groups;
}

function compoundNeed(text: string, group: Word[]): Need {
  const pieces = group.map((word) => wordNeed(text, word));
  if (pieces.length === 1) return pieces[0]!;
  const span = { start: group[0]!.start, end: group.at(-1)!.end };
  const closedUp = words(group.map(({ word }) => word).join(''));
  return {
    ...blank(text, span),
    role: pieces.some(({ role }) => role === 'word') ? 'word' : 'hint',
    keys: strongest([closedUp.slice(0, 1).map(({ stem }) => stem), SAME]),
    pieces,
  };
}

type Mention = Span & { concepts: string[]; drugs: string[] };

function findMentions(text: string): Mention[] {
  const found: Mention[] = [
    ...findConcepts(text, { question: true }).map(({ id, ...span }) => ({
      ...span,
      concepts: [id],
      drugs: [],
    })),
    ...findDrugs(text, { fuzzy: true, loose: true }).map((drug) => ({
      ...drug,
      concepts: [],
      drugs: drugIdsOf(drug),
    })),
  ].sort((a, b) => b.end - b.start - (a.end - a.start));

  const mentions: Mention[] = [];
  for (const mention of found) {
    const rival = mentions.find((other) => overlaps(other, mention));
    if (!rival) mentions.push(mention);
    else if (contains(mention, rival)) {
      rival.concepts.push(...mention.concepts);
      rival.drugs.push(...mention.drugs);
    }
  }
  return mentions;
}

function termNeed(text: string, mention: Mention): Need {
  const { concepts, drugs } = mention;
  const label = text.slice(mention.start, mention.end);
  const content = words(label).filter(isContent);
  const isPhrase = content.length > 1;
  return {
    ...blank(text, mention),
    role: 'term',
    concepts,
    drugs,
    keys: strongest(
      [isPhrase ? [] : content.map(({ stem }) => stem), SAME],
      ...concepts.flatMap(conceptKeys),
      ...drugs.flatMap(drugKeys),
    ),
    pieces: isPhrase ? content.flatMap(({ word }) => findNeeds(word)) : [],
  };
}

function periodNeed(text: string, periods: Period[]): Need {
  const dates = periods.flatMap(datesOf);
  const soonAfter = periods.flatMap(({ to }) =>
    Array.from({ length: MONTHS_TO_WRITE + 1 }, (_, months) =>
      dayjs(to)
        .endOf(to.includes('-') ? 'month' : 'year')
        .add(months, 'month')
        .format('YYYY-MM'),
    ),
  );
  return {
    ...blank(text, periods[0]!),
    role: 'period',
    keys: strongest(
      [dates.map(dateKey), SAME],
      [soonAfter.map(dateKey), RELATED],
    ),
  };
}

/** Mends mistyped clinical words, and leaves alone any word of the dictionary. */
export const withoutSlips = (text: string) =>
  text.replace(/\p{L}+/gu, (word) =>
    isOrdinaryWord(word) || findDrugs(word, { fuzzy: true }).length > 0
      ? word
      : (correctSlip(word) ?? word),
  );

export function findNeeds(text: string, periods: Period[] = []): Need[] {
  const isFree = (taken: Span[]) => (span: Span) =>
    !taken.some((other) => overlaps(other, span));
  const mentions = findMentions(text).filter(isFree(periods));
  const plain = words(text)
    .filter(isContent)
    .filter(isFree([...periods, ...mentions]));
  const needs = [
    ...mentions.map((mention) => termNeed(text, mention)),
    ...compounds(text, plain).map((pieces) => compoundNeed(text, pieces)),
    ...(periods.length > 0 ? [periodNeed(text, periods)] : []),
  ].sort((a, b) => a.start - b.start);
  return [...new Map(needs.map((n) => [n.label.toLowerCase(), n])).values()];
}

/** How well the best of these keys stands for the need. */
export const strengthAmong = (need: Need, keys: string[]) =>
  Math.max(0, ...keys.map((key) => need.keys.get(key) ?? 0));
