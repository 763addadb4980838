import type { Chart, Passage } from '../record/chart.ts';
import { phraseStrength, SYNONYM, type Need } from './question/need.ts';
import { T } from './candidates.ts';

type Postings = Map<string, number[]>;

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

const indexes = new WeakMap<Chart, { body: Postings; label: Postings }>();

function indexOf(chart: Chart) {
  if (!indexes.has(chart))
    indexes.set(chart, {
      body: postingsOf(chart.passages.map(({ terms }) => terms)),
      label: postingsOf(chart.passages.map(({ labelTerms }) => labelTerms)),
    });
  return indexes.get(chart)!;
}

function strengthsIn(
  postings: Postings,
  need: Need,
  count: number,
): Float64Array {
  const pieces = need.pieces.map((piece) =>
    strengthsIn(postings, piece, count),
  );
  const strengths = new Float64Array(count).map((_, position) =>
    phraseStrength(
      need,
      pieces.map((piece) => piece[position]!),
    ),
  );
  for (const [key, strength] of need.keys)
    for (const position of postings.get(key) ?? [])
      strengths[position] = Math.max(strengths[position]!, strength);
  return strengths;
}

const NEXT_PASSAGE = 0.5;
const FADING = 0.8;

/** A long letter names its subject once and goes on about it, so a mention carries to the passages around it. */
function carried(passages: Passage[], strengths: Float64Array) {
  const nearby = new Float64Array(passages.length);
  for (const step of [1, -1]) {
    let carry = 0;
    for (
      let at = step > 0 ? 0 : passages.length - 1;
      passages[at];
      at += step
    ) {
      if (passages[at]!.entry !== passages[at - step]?.entry) carry = 0;
      nearby[at] = Math.max(nearby[at]!, carry);
      carry = Math.max(
        carry * T.fade,
        strengths[at]! * (step > 0 ? T.fw : T.bw),
      );
    }
  }
  return nearby;
}

/** How strongly each passage of a chart names a need. The arrays follow `chart.passages`. */
export interface Spread {
  body: Float64Array;
  label: Float64Array;
  nearby: Float64Array;
  /** Inverse document frequency, as in BM25. */
  rarity: number;
  /** In the passage that names it best. */
  anywhere: number;
}

export function spreadOf(chart: Chart, need: Need): Spread {
  const index = indexOf(chart);
  const count = chart.passages.length;
  const body = strengthsIn(index.body, need, count);
  const label = strengthsIn(index.label, need, count);
  const either = body.map((strength, at) => Math.max(strength, label[at]!));
  const holders = Math.max(1, either.filter((s) => s >= SYNONYM).length);
  return {
    body,
    label,
    anywhere: either.reduce((a, b) => Math.max(a, b), 0),
    nearby: carried(chart.passages, either),
    rarity: Math.log(1 + (count - holders + 0.5) / (holders + 0.5)),
  };
}
