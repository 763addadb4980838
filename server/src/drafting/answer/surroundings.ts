import { contains } from '@clinical-record/clinical/text';
import { conceptOf } from '@clinical-record/clinical/vocabulary';
import { conceptIdOf } from '../../indexing/terms.ts';
import { T } from '../../retrieval/candidates.ts';
import { mentionOf } from '../../retrieval/match-sentence.ts';
import type { Inquiry } from '../../retrieval/evidence.ts';
import { sentencesOf, type RecordSentence } from '../../retrieval/sentences.ts';

export interface Neighbour {
  sentence: RecordSentence;
  distance: number;
}

const SIGNATURE =
  /^(?:Dr\.? )?(?:\p{Lu}[\p{L}'-]*\.? ?){1,3}(?:[,(][\p{L} ()-]{2,25})?\)?$|^(?:\w+ regards|(?:yours )?(?:sincerely|faithfully)),?$/iu;
const STEP = 1;
const STEP_BACK = 1.4;
const NEW_PARAGRAPH = 1.5;

function around({ passage }: RecordSentence) {
  const { passages } = passage.entry;
  const at = passages.indexOf(passage);
  return passages
    .slice(Math.max(0, at - 1), at + 3)
    .filter((each) => each === passage || !each.restated)
    .flatMap(sentencesOf);
}

/** What a heading or a line such as "He was given:" introduces. */
export function introducedBy(
  leadIn: RecordSentence,
  room: number,
): RecordSentence[] {
  const all = around(leadIn);
  const isBare = room === 0;
  const block: RecordSentence[] = [];
  for (const sentence of all.slice(all.indexOf(leadIn) + 1)) {
    room -= sentence.text.length;
    const hasBody = block.some((each) => !each.leadsIn);
    if (
      (room < 0 && (hasBody || isBare)) ||
      (hasBody && sentence.kind === 'heading')
    )
      break;
    block.push(sentence);
  }
  return block;
}

const isSignature = ({ text, end, passage }: RecordSentence) =>
  end === passage.entry.passages.at(-1)!.end &&
  !text.endsWith('.') &&
  SIGNATURE.test(text);

const isResultRow = (sentence: RecordSentence) =>
  sentence.opens &&
  !sentence.text.endsWith('.') &&
  sentence.passage.entry.facts.some(
    (fact) => fact.kind === 'result' && contains(sentence, fact),
  );

const thingsIn = ({ terms }: RecordSentence) =>
  terms.flatMap(({ key }) => {
    const id = conceptIdOf(key) ?? /^treats:(.*)/.exec(key)?.[1];
    return id
      ? [id, ...(conceptOf(id)?.related ?? [])]
      : key.startsWith('drug:')
        ? key
        : [];
  });

/** Two sentences speak of the same thing, or of a condition and its test or treatment. */
const isLinked = (a: RecordSentence, b: RecordSentence) =>
  thingsIn(a).some((thing) => thingsIn(b).includes(thing));

/** The sentences of its section that a key sentence is best read with, each with how far off it is. */
export function neighboursOf(key: RecordSentence, { query, hits }: Inquiry) {
  const all = around(key);
  const at = all.indexOf(key);
  const hitOf = (sentence: RecordSentence) =>
    hits.find((hit) => hit.sentence === sentence);
  const isWanted = (sentence: RecordSentence) =>
    (query.answerKind &&
      query.answerKind !== 'result' &&
      hitOf(sentence)?.holdsAnswerKind) ||
    (query.answerKind === 'result' &&
      (mentionOf(hitOf(sentence) ?? { mentions: [] }, query.subject)?.label ??
        0) >= 0.8);
  const found: Neighbour[] = [];
  for (const step of [1, -1]) {
    let distance = 0;
    for (let i = at + step; all[i] && all[i]!.kind !== 'heading'; i += step) {
      const sentence = all[i]!;
      const later = step > 0 ? sentence : all[i + 1]!;
      distance +=
        (step > 0 ? STEP : STEP_BACK) +
        (later.opens === 'paragraph' && later.kind === 'prose'
          ? NEW_PARAGRAPH
          : 0);
      const mentions = hitOf(sentence)?.mentions ?? [];
      const named = mentions.reduce(
        (sum, { own, weight }) => sum + own * weight,
        0,
      );
      const isAsked =
        named > 0 ||
        mentions.some(({ label, need }) => label > 0.7 && need.role === 'term');
      if (isSignature(sentence) || (isResultRow(sentence) && !isAsked))
        continue;
      found.push({
        sentence,
        distance:
          distance *
          (1 - named) ** 2 *
          (isWanted(sentence) ? T.want : 1) *
          (isLinked(key, sentence) ? T.link : 1),
      });
    }
  }
  return found;
}
