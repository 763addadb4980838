import type { Fact } from '@clinical-record/clinical/facts';
import { contains } from '@clinical-record/clinical/text';
import type { Inquiry } from '../../retrieval/evidence.ts';
import { SYNONYM } from '../../retrieval/question/need.ts';
import { sentencesOf, type RecordSentence } from '../../retrieval/sentences.ts';

export interface Neighbour {
  sentence: RecordSentence;
  /** About one for each sentence in between; less for a sentence that bears on the query. */
  distance: number;
}

const DISTANCE = { next: 1, previous: 1.8, paragraph: 1.5 };
/** A terse note's fragments count as half a sentence each. */
const FRAGMENT = 35;
const IF_OF_THE_KIND_ASKED = 0.4;
const PASSAGES_AFTER = 2;
const NAME_AND_ROLE =
  /^(?:Dr\.? )?(?:\p{Lu}[\p{L}'-]*\.? ){0,2}\p{Lu}[\p{L}'-]*(?:(?:,| \()[\p{L}\d ()-]{2,30})?$/u;
const TABLE_HEAD =
  /^(?:(?:parameter|test|results?|value|units?|reference|range|medication|drug|dos(?:e|age)|frequency)\W*){2,}$/i;
const FAREWELL = /^(?:\w+ regards|(?:yours )?(?:sincerely|faithfully))\b/i;

/** A letter's restated parts may repeat an entry that has since been withdrawn. */
function sentencesAround({ passage }: RecordSentence) {
  const { passages } = passage.entry;
  const at = passages.indexOf(passage);
  return passages
    .slice(Math.max(0, at - 1), at + 1 + PASSAGES_AFTER)
    .filter((each) => each === passage || !each.restated)
    .flatMap(sentencesOf);
}

export const isSignature = ({ text, end, passage }: RecordSentence) =>
  FAREWELL.test(text) ||
  (end === passage.entry.passages.at(-1)!.end && NAME_AND_ROLE.test(text));

const statesA = (kind: Fact['kind'], sentence: RecordSentence) =>
  sentence.passage.entry.facts.some(
    (fact) => fact.kind === kind && contains(sentence, fact),
  );

const isResultRow = (sentence: RecordSentence) =>
  sentence.opens && !sentence.text.endsWith('.') && statesA('result', sentence);

/** What a heading or a line such as "He was given:" introduces, up to about `room` characters. */
export function introducedBy(leadIn: RecordSentence, room: number) {
  const all = sentencesAround(leadIn);
  const block: RecordSentence[] = [];
  for (const sentence of all.slice(all.indexOf(leadIn) + 1)) {
    room -= sentence.text.length;
    const body = block.find(({ leadsIn }) => !leadsIn);
    if (
      body &&
      (room < 0 ||
        sentence.kind === 'heading' ||
        sentence.heading !== body.heading ||
        isSignature(sentence))
    )
      break;
    block.push(sentence);
  }
  return block;
}

/** How much nearer a sentence seems for what it says. Other tests' rows and signatures are never context. */
function pullOf(sentence: RecordSentence, { query, hits }: Inquiry) {
  const { mentions = [], holdsAnswerKind } =
    hits.find((hit) => hit.sentence === sentence) ?? {};
  const named = mentions.reduce(
    (sum, { own, weight }) => sum + own * weight,
    0,
  );
  const isInReport = mentions.some(
    ({ need, label }) => need.role === 'term' && label >= SYNONYM,
  );
  if (
    isSignature(sentence) ||
    TABLE_HEAD.test(sentence.text) ||
    (sentence.kind === 'heading' && named === 0) ||
    (isResultRow(sentence) && named === 0 && !isInReport)
  )
    return Infinity;
  const isOfKind =
    query.answerKind === 'result'
      ? isInReport
      : query.answerKind !== 'date' && query.answerKind && holdsAnswerKind;
  const mayExplain =
    query.answerKind === 'reason' && statesA('problem', sentence);
  return (1 - named) ** 2 * (isOfKind || mayExplain ? IF_OF_THE_KIND_ASKED : 1);
}

/** A section's own heading belongs to it, and the next one does not. */
const endsSection = (all: RecordSentence[], at: number, step: number) =>
  all[step > 0 ? at : at + 1]!.kind === 'heading';

/** The other sentences of a key sentence's section. */
export function neighboursOf(
  key: RecordSentence,
  inquiry: Inquiry,
): Neighbour[] {
  const all = sentencesAround(key);
  const neighbours: Neighbour[] = [];
  for (const step of [1, -1]) {
    let distance = 0;
    for (
      let at = all.indexOf(key) + step;
      all[at] && !endsSection(all, at, step);
      at += step
    ) {
      const { opens, kind } = all[step > 0 ? at : at + 1]!;
      distance +=
        (all[at]!.text.length < FRAGMENT ? 0.5 : 1) *
        (step > 0 ? DISTANCE.next : DISTANCE.previous);
      if (opens === 'paragraph' && kind === 'prose')
        distance += DISTANCE.paragraph;
      neighbours.push({
        sentence: all[at]!,
        distance: distance * pullOf(all[at]!, inquiry),
      });
    }
  }
  return neighbours;
}
