import type { DrugMention } from '../../drugs/index.ts';
import { overlapsAny, within } from '../../text/index.ts';
import type { Reading, ReadSentence } from '../reading.ts';
import type { Level } from '../results/levels.ts';
import type { AllergyFact, MedicineFact } from '../types.ts';
import { markUp, type MedicineSentence } from './clause.ts';
import { readFollowUps, readReplaced } from './follow-ups.ts';
import { asImplied, findImplied } from './implied.ts';
import { markEnded, markLongTerm } from './leaning.ts';
import { markReactions } from './reactions.ts';
import { readSentence } from './read-sentence.ts';
import { asUnlisted, findUnlisted } from './unlisted.ts';

const FURTHEST_ANTECEDENT = 2;
/** An order such as "Stop it." can only mean a medicine, so it reaches further back. */
const BARE_ORDER =
  /^(?:(?:so|plan:|will|agreed to) )?(?:stop|d\/c|discontinue|cease)(?: it| this)?(?: today| now)?(?:[.;]|$|(?:,| and) (?:start|try|trial|switch|change))/i;
const FURTHEST_FOR_ORDER = 6;

const changesSubject = ({ opens, kind }: ReadSentence) =>
  opens === 'paragraph' || (opens === 'line' && kind !== 'prose');

export function extractMedicines(
  reading: Reading,
  drugs: DrugMention[],
  levels: Level[],
  allergies: AllergyFact[],
  fuzzy = false,
): MedicineFact[] {
  const implied = findImplied(reading.text, drugs, levels);
  const unlisted = fuzzy ? findUnlisted(reading, drugs) : [];
  const mentions = [
    ...unlisted,
    ...drugs.filter((drug) => !overlapsAny(implied, drug)),
    ...implied,
  ].sort((a, b) => a.start - b.start);
  const facts: MedicineFact[] = [];
  let lastNamed: { sentence: MedicineSentence; index: number } | undefined;
  reading.sentences.forEach((plain, index) => {
    const named = within(mentions, plain);
    if (changesSubject(plain)) lastNamed = undefined;
    const reach = BARE_ORDER.test(reading.text.slice(plain.start, plain.end))
      ? FURTHEST_FOR_ORDER
      : FURTHEST_ANTECEDENT;
    const source =
      lastNamed && index - lastNamed.index <= reach ? lastNamed : undefined;
    if (!named.length && !source) return;
    const sentence = markUp(reading.text, plain, named);
    const followUps = source
      ? readFollowUps(reading, sentence, source.sentence, facts)
      : [];
    facts.push(...followUps, ...readSentence(reading, sentence, allergies));
    const replaced = source && readReplaced(sentence, source.sentence, facts);
    if (replaced) facts.push(replaced);
    const last = sentence.mentions.at(-1);
    if (last)
      markEnded(
        reading,
        sentence,
        { start: last.end, end: sentence.end },
        facts,
      );
    else if (source && !followUps.length)
      markEnded(reading, source.sentence, sentence, facts);
    if (!last && source) markLongTerm(reading, sentence, facts.at(-1)!);
    if (named.length) lastNamed = { sentence, index };
  });
  return markReactions(
    reading,
    facts.flatMap((fact) => {
      if (overlapsAny(unlisted, fact)) return asUnlisted(fact);
      return overlapsAny(implied, fact) ? asImplied(fact) : fact;
    }),
  );
}
