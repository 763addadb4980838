import type { Chart, Passage } from '../record/chart.ts';
import { oncePer } from '@clinical-record/clinical/text';
import {
  phraseStrength,
  rewordingStrength,
  SYNONYM,
  type Need,
} from './question/need.ts';
import type { Query } from './question/parse-question.ts';

/** A need, and how strongly each passage names it. The arrays follow `chart.passages`. */
export interface WeighedNeed {
  need: Need;
  /** The weights of a query's needs add up to 1. */
  weight: number;
  body: Float64Array;
  /** In the passage's heading, or its entry's title or date. */
  label: Float64Array;
  /** Elsewhere in the entry, fading with distance. */
  nearby: Float64Array;
}

type Postings = Map<string, number[]>;

const IMPORTANCE = { subject: 1.3, hint: 0.45, background: 0.6 };
/** A long letter names its subject once and goes on about it, so a mention carries further down than up. */
const CARRY = { down: 0.6, up: 0.4, fading: 0.85 };

function postingsOf(termLists: string[][]): Postings {
  const postings: Postings = new Map();
  termLists.forEach((terms, position) => {
    for (const term of terms) {
      const positions = postings.get(term);
      if (positions) positions.push(position);
      else postings.set(term, [position]);
    }
  });
  return postings;
}

const indexOf = oncePer(({ passages }: Chart) => ({
  body: postingsOf(passages.map(({ terms }) => terms)),
  label: postingsOf(passages.map(({ labelTerms }) => labelTerms)),
}));

function strengthsIn(
  postings: Postings,
  need: Need,
  count: number,
): Float64Array {
  const pieces = need.pieces.map((piece) =>
    strengthsIn(postings, piece, count),
  );
  const strengths = new Float64Array(count).map((_, at) =>
    phraseStrength(
      need,
      pieces.map((piece) => piece[at]!),
    ),
  );
  for (const rewording of need.rewordings) {
    const parts = rewording.map((part) => strengthsIn(postings, part, count));
    strengths.forEach((strength, at) => {
      const found = rewordingStrength(parts.map((part) => part[at]!));
      strengths[at] = Math.max(strength, found);
    });
  }
  for (const [key, strength] of need.keys)
    for (const at of postings.get(key) ?? [])
      strengths[at] = Math.max(strengths[at]!, strength);
  return strengths;
}

function carried(passages: Passage[], strengths: Float64Array) {
  const nearby = new Float64Array(passages.length);
  const sweep = (first: number, step: number, share: number) => {
    let carry = 0;
    for (let at = first; passages[at]; at += step) {
      if (passages[at]!.entry !== passages[at - step]?.entry) carry = 0;
      nearby[at] = Math.max(nearby[at]!, carry);
      carry = Math.max(carry * CARRY.fading, strengths[at]! * share);
    }
  };
  sweep(0, 1, CARRY.down);
  sweep(passages.length - 1, -1, CARRY.up);
  return nearby;
}

/** BM25's inverse document frequency. Passages are short and of one size, so its other factors add nothing. */
function rarityOf(strengths: Float64Array) {
  const holders = Math.max(
    1,
    strengths.filter((strength) => strength >= SYNONYM).length,
  );
  return Math.log(
    1 + (Math.max(0, strengths.length - holders) + 0.5) / (holders + 0.5),
  );
}

const importanceOf = (need: Need, { subject, asked, background }: Query) =>
  (need === subject ? IMPORTANCE.subject : 1) *
  (need.role === 'hint' && !(subject && need === asked) ? IMPORTANCE.hint : 1) *
  (background.includes(need) ? IMPORTANCE.background : 1);

export const holdsTerm = (chart: Chart, key: string) =>
  indexOf(chart).body.has(key);

export const timesHeld = (chart: Chart, key: string) =>
  indexOf(chart).body.get(key)?.length ?? 0;

/** What the record names more often than this belongs to no one episode. */
const MOST_MENTIONS = 6;

export const isRare = (chart: Chart, key: string) =>
  timesHeld(chart, key) <= MOST_MENTIONS;

export const termsHeld = (chart: Chart) => indexOf(chart).body.keys();

export function weighNeeds(chart: Chart, query: Query): WeighedNeed[] {
  const index = indexOf(chart);
  const { passages } = chart;
  const weighed = [...query.needs, ...query.background].map((need) => {
    const body = strengthsIn(index.body, need, passages.length);
    const label = strengthsIn(
      index.label,
      { ...need, rewordings: [] },
      passages.length,
    );
    const either = body.map((strength, at) => Math.max(strength, label[at]!));
    const weight = Math.sqrt(rarityOf(either)) * importanceOf(need, query);
    return { need, weight, body, label, nearby: carried(passages, either) };
  });
  const total = weighed.reduce((sum, { weight }) => sum + weight, 0);
  return weighed.map((each) => ({ ...each, weight: each.weight / total }));
}
