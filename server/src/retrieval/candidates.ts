import { dot } from '../models/dot.ts';
import type { Chart, Passage } from '../record/chart.ts';
import { isMember } from './question/need-keys.ts';
import { isSubject, SYNONYM } from './question/need.ts';
import type { Query } from './question/parse-question.ts';
import type { WeighedNeed } from './term-index.ts';

export interface Candidate {
  passage: Passage;
  /** In `chart.passages`. */
  position: number;
  /** The weighted share of the needs that it names. */
  coverage: number;
  similarity: number;
}

interface Search {
  query: Query;
  needs: WeighedNeed[];
  vector: Float32Array;
  /** Read whatever their rank. */
  pinned: Passage[];
  count: number;
}

const FUSION_DAMPING = 10;
/** The share of their terms that two copies have in common. */
const NEAR_COPY = 0.8;
/** As a share of the best coverage. */
const GOOD_MATCH = 0.8;
const READ_AT_EACH_END = 3;

/** Reciprocal rank fusion. */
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

/** "Latest" wants the newest good match, even if a hundred older ones match a little better. */
function newestOrOldest(good: Candidate[], { order }: Query) {
  const inOrder = good.toSorted((a, b) => a.position - b.position);
  return [
    ...(order === 'latest' || order === 'trend'
      ? inOrder.slice(-READ_AT_EACH_END).reverse()
      : []),
    ...(order === 'first' || order === 'trend'
      ? inOrder.slice(0, READ_AT_EACH_END)
      : []),
  ];
}

/** For a list to be complete, each member of its category needs a passage. */
function newMembers(good: Candidate[], { category, isList }: Query) {
  if (!category || !isList) return [];
  const seen = new Set<string>();
  return good.filter(({ passage }) => {
    const members = passage.terms.filter(
      (key) => !seen.has(key) && isMember(category, key),
    );
    members.forEach((key) => seen.add(key));
    return members.length > 0;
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
function withoutCopies(
  ranked: Candidate[],
  pinned: Candidate[],
  count: number,
) {
  const kept = new Map<Candidate, Set<string>>();
  for (const candidate of new Set([...pinned, ...ranked])) {
    if (kept.size === count) break;
    const { terms } = candidate.passage;
    const isCopy = [...kept].some(
      ([other, others]) =>
        candidate.coverage <= other.coverage &&
        terms.filter((term) => others.has(term)).length >=
          NEAR_COPY * Math.max(terms.length, others.size),
    );
    if (!isCopy || pinned.includes(candidate))
      kept.set(candidate, new Set(terms));
  }
  return [...kept.keys()];
}

/** The passages worth reading closely: those nearest in words and in meaning. The newer of two equals comes first. */
export function findCandidates(
  chart: Chart,
  { query, needs, vector, pinned, count }: Search,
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
            SYNONYM * label[position]!,
            nearby[position]!,
          ),
      0,
    ),
    similarity: passage.vector ? dot(passage.vector, vector) : 0,
  }));
  const all = withoutEchoes(scored, needs).reverse();
  const byMeaning = all
    .filter(({ passage }) => passage.vector)
    .sort((a, b) => b.similarity - a.similarity);
  const byWords = all
    .filter(({ coverage }) => coverage > 0)
    .sort((a, b) => b.coverage - a.coverage || b.similarity - a.similarity);
  const good = byWords.filter(
    ({ coverage }) => coverage >= GOOD_MATCH * byWords[0]!.coverage,
  );
  return withoutCopies(
    [
      ...newestOrOldest(good, query),
      ...newMembers(good, query).slice(0, count / 2),
      ...fuse([byWords, byMeaning]),
    ],
    all.filter(({ passage }) => pinned.includes(passage)),
    count,
  );
}
