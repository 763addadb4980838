import type { Chart, Passage } from '../record/chart.ts';
import { isMember } from './question/need-keys.ts';
import { isSubject, SYNONYM, type Need } from './question/need.ts';
import type { Query } from './question/parse-question.ts';
import { spreadOf, type Spread } from './term-index.ts';

export type WeighedNeed = Spread & {
  need: Need;
  weight: number;
  isBackground: boolean;
};

export const T = {
  hint: 0.45,
  word: 0.8,
  period: 1,
  term: 1,
  background: 0.6,
  label: 0.8,
  dense: 1,
  passage: 0.6,
  pl: 0.22,
  fact: 3,
  follow: 3,
  neg: 0.7,
  head: 1.3,
  a: 3,
  b: 2,
  c: 1,
  d: 1,
  e: 2,
  g: 2,
  r: 0.08,
  th: -1.2,
  margin: 1.5,
  room: 330,
  lroom: 650,
  lm: 0.75,
  lroom2: 450,
  lm2: 0.95,
  rel: 0.7,
  far: 0.25,
  dep: 0.5,
  near: 1.5,
  lead: 2,
  adds: 0.3,
  pres: 2,
  other: 0.5,
  rx: 3,
  rp: 0,
  short: 3,
  rivals: 1,
  tr: 0.8,
  trn: 4,
  dm: 1,
  kinds: ['test', 'condition', 'procedure'],
  asked: 2,
  later: 0.7,
  bgp: 0.85,
  block: 450,
  item: 2,
  farthest: 2.5,
  more: 0.3,
  concl: 1,
  link: 0.5,
  cont: 0.75,
  want: 0.4,
  old: 1,
  fw: 0.6,
  fade: 0.85,
  bw: 0.4,
  cov: 10,
  kind: 3,
  time: 5,
  sim: 0,
  doubt: 1.5,
  corr: 2,
  rec: 0.5,
  n: 20,
  ns: 12,
  pcov: 2,
};

/** Weights add up to 1. */
export function weighNeeds(
  chart: Chart,
  { needs, background, subject, asked }: Query,
): WeighedNeed[] {
  const weighed = [...needs, ...background].map((need) => {
    const spread = spreadOf(chart, need);
    const isBackground = background.includes(need);
    const weight =
      Math.sqrt(spread.rarity) *
      (need === asked ? T.term : T[need.role]) *
      (isBackground ? T.background : 1) *
      (need === subject ? T.head : 1);
    return { ...spread, need, weight, isBackground };
  });
  const total = weighed.reduce((sum, { weight }) => sum + weight, 0);
  return weighed.map((each) => ({ ...each, weight: each.weight / total }));
}

export interface Candidate {
  passage: Passage;
  /** In `chart.passages`. */
  position: number;
  /** The weighted share of the needs that it names. */
  coverage: number;
  similarity: number;
}

const FUSION_DAMPING = 10;
const NEAR_COPY = 0.8;
/** How many of the newest or oldest good matches are read whatever their rank. */
const ENDS = 3;
const GOOD_MATCH = 0.8;

function dot(a: Float32Array, b: Float32Array) {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i]! * b[i]!;
  return sum;
}

function fuse(rankings: Candidate[][]) {
  const scores = new Map<Candidate, number>();
  for (const ranking of rankings)
    ranking.forEach((candidate, rank) =>
      scores.set(
        candidate,
        (scores.get(candidate) ?? 0) + 1 / (FUSION_DAMPING + rank),
      ),
    );
  return [...scores.keys()].sort((a, b) => scores.get(b)! - scores.get(a)!);
}

function endsOf(byWords: Candidate[], { order }: Query) {
  const good = byWords
    .filter(({ coverage }) => coverage >= GOOD_MATCH * byWords[0]!.coverage)
    .sort((a, b) => a.position - b.position);
  return [
    ...(order === 'latest' || order === 'trend'
      ? good.slice(-ENDS).reverse()
      : []),
    ...(order === 'first' || order === 'trend' ? good.slice(0, ENDS) : []),
  ];
}

/** For a list to be complete, each member of its category needs a passage, however it ranks. */
function newMembers(byWords: Candidate[], { category, asks }: Query) {
  if (!category || !asks.has('list')) return [];
  const seen = new Set<string>();
  return byWords
    .filter(({ coverage }) => coverage >= GOOD_MATCH * byWords[0]!.coverage)
    .filter(({ passage }) => {
      const before = seen.size;
      for (const key of passage.terms)
        if (!seen.has(key) && isMember(category, key)) seen.add(key);
      return seen.size > before;
    });
}

/** An approved letter that repeats older entries is read only for what none of them names. */
function withoutEchoes(all: Candidate[], needs: WeighedNeed[]) {
  const originals = all.filter(({ passage }) => !passage.restated);
  const unmet = needs.filter(
    ({ need, body }) =>
      isSubject(need) &&
      originals.every(({ position }) => body[position]! < SYNONYM),
  );
  return all.filter(
    ({ passage, position }) =>
      !passage.restated || unmet.some(({ body }) => body[position]! >= SYNONYM),
  );
}

/** Text that is pasted from note to note is read once, unless a copy names more of what is asked. */
function withoutCopies(ranked: Candidate[], count: number) {
  const kept: { candidate: Candidate; terms: Set<string> }[] = [];
  for (const candidate of ranked) {
    if (kept.length === count) break;
    const { terms } = candidate.passage;
    const isCopy = kept.some(
      (other) =>
        candidate.coverage <= other.candidate.coverage &&
        terms.filter((term) => other.terms.has(term)).length >=
          NEAR_COPY * Math.max(terms.length, other.terms.size),
    );
    if (!isCopy) kept.push({ candidate, terms: new Set(terms) });
  }
  return kept.map(({ candidate }) => candidate);
}

/** The passages worth reading closely: those nearest in words and in meaning, fused by rank. */
export function findCandidates(
  chart: Chart,
  query: Query,
  needs: WeighedNeed[],
  vector: Float32Array,
  count: number,
  pinned: Passage[],
) {
  const scored = chart.passages.map((passage, position): Candidate => ({
    passage,
    position,
    coverage: needs.reduce(
      (sum, { weight, body, label, nearby }) =>
        sum +
        weight *
          Math.max(
            body[position]!,
            T.label * label[position]!,
            nearby[position]!,
          ),
      0,
    ),
    similarity: passage.vector ? dot(passage.vector, vector) : 0,
  }));
  const all = withoutEchoes(scored, needs);
  const byMeaning = all
    .filter(({ passage }) => passage.vector)
    .reverse()
    .sort((a, b) => b.similarity - a.similarity);
  const byWords = all
    .filter(({ coverage }) => coverage > 0)
    .reverse()
    .sort((a, b) => b.coverage - a.coverage || b.similarity - a.similarity);
  const ranked = [
    ...new Set([
      ...all.filter(({ passage }) => pinned.includes(passage)),
      ...endsOf(byWords, query),
      ...newMembers(byWords, query).slice(0, count / 2),
      ...fuse([byWords, byMeaning]),
    ]),
  ];
  return withoutCopies(ranked, count);
}
