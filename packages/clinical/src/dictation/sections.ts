import { findDrugs } from '../drugs/index.ts';
import { extractFacts } from '../facts/index.ts';
import { cueFinder, tokenize } from '../text/index.ts';
import { conceptOf, findConcepts } from '../vocabulary/index.ts';
import { INSTRUCTIONS, SECTION_CUES } from './data/section-cues.ts';
import { openers } from './patterns.ts';

export const SOAP = ['Subjective', 'Objective', 'Assessment', 'Plan'] as const;
export type SoapSection = (typeof SOAP)[number];

export interface Placeable {
  text: string;
  /** The only sections that it may go in, when the speaker has said. */
  allowed?: readonly SoapSection[];
  /** The patient's own account, which is subjective whenever it comes. */
  isAccount?: boolean;
}

/** The cost of going from one section (row) to another. Notes run forwards, but each problem may get its own plan. */
const MOVES = [
  [0, 1.2, 2, 2],
  [4, 0, 0.8, 1.2],
  [5, 4, 0, 0.3],
  [5, 5, 1.2, 0],
];
const OF_AN_ACCOUNT = [1.5, 0, 0, 0];
const OF_A_MEDICINE = 1;
const MOST_EVIDENCE = 6;
const LONGEST_DIAGNOSIS = 9;

const findCues = cueFinder(SECTION_CUES);
const OPENS_INSTRUCTION = openers(INSTRUCTIONS);
const DENIAL = openers('no, nil, not, denies');

/** How strongly a sentence's own words point to each section. */
function evidenceIn(text: string) {
  const tokens = tokenize(text);
  const weights = { S: 0, O: 0, A: 0, P: 0 };
  for (const role of findCues(tokens).flatMap(({ roles }) => roles))
    weights[role[0] as keyof typeof weights] += Number(role[1]);
  if (OPENS_INSTRUCTION.test(text)) weights.P += 4;
  // A medicine belongs to the history or to the plan, and the neighbours say which.
  if (findDrugs(text).some(({ isClass }) => !isClass)) {
    weights.S += OF_A_MEDICINE;
    weights.P += OF_A_MEDICINE;
  }
  const kinds = findConcepts(text).map(({ id }) => conceptOf(id)!.kind);
  if (kinds.includes('finding')) weights.O += 0.7;
  if (kinds.includes('symptom')) weights.S += 0.4;
  if (kinds.includes('condition') && !DENIAL.test(text))
    weights.A += tokens.length <= LONGEST_DIAGNOSIS ? 1.3 : 0.3;
  if (
    kinds.includes('test') &&
    extractFacts(text, {}).some(({ kind }) => kind === 'result')
  )
    weights.O += 2;
  return Object.values(weights).map((weight) =>
    Math.min(weight, MOST_EVIDENCE),
  );
}

const bestOf = (scores: number[]) => scores.indexOf(Math.max(...scores));

/** The likeliest section for each sentence, given its wording and its neighbours (Viterbi). */
export function placeInSections(sentences: Placeable[]): SoapSection[] {
  let scores = MOVES[0]!.map((cost) => -cost);
  const cameFrom = sentences.map(({ text, isAccount, allowed = SOAP }) => {
    const evidence = isAccount ? OF_AN_ACCOUNT : evidenceIn(text);
    const ways = SOAP.map((_, to) =>
      scores.map((score, from) => score - MOVES[from]![to]!),
    );
    scores = ways.map((way, to) =>
      allowed.includes(SOAP[to]!)
        ? Math.max(...way) + evidence[to]!
        : -Infinity,
    );
    return ways.map(bestOf);
  });
  let section = bestOf(scores);
  return cameFrom
    .toReversed()
    .map((previous) => {
      const placed = SOAP[section]!;
      section = previous[section]!;
      return placed;
    })
    .reverse()
    .map((placed, at) => (sentences[at]!.isAccount ? 'Subjective' : placed));
}
