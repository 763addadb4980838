import { sentencesOf, type RecordSentence } from '../../retrieval/sentences.ts';

const PASSAGES_AFTER = 2;
const NAME_AND_ROLE =
  /^(?:Dr\.? )?(?:\p{Lu}[\p{L}'-]*\.? ){0,2}\p{Lu}[\p{L}'-]*(?:(?:,| \()[\p{L}\d ()-]{2,30})?$/u;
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
