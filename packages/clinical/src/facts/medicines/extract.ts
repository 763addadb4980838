import type { DrugMention } from '../../drugs/index.ts';
import { isNumber, overlapsAny, within } from '../../text/index.ts';
import type { Reading, ReadSentence } from '../reading.ts';
import type { Level } from '../results/levels.ts';
import type { AllergyFact, MedicineFact } from '../types.ts';
import { actionOf } from './action.ts';
import { markUp, type MedicineSentence } from './clause.ts';
import { describe } from './describe.ts';
import { hasUnit } from './doses.ts';
import { asImplied, findImplied } from './implied.ts';
import { markEnded } from './leaning.ts';
import { markReactions } from './reactions.ts';
import { readSentence } from './read-sentence.ts';
import { doSameJob } from './switches.ts';
import { asUnlisted, findUnlisted } from './unlisted.ts';
import { looksBack, verbsBefore } from './verbs.ts';

const FOLLOW_UPS = new Set([
  'stop',
  'hold',
  'change',
  'switch',
  'taper',
  'restart',
  'avoid',
  'take',
]);
const FURTHEST_ANTECEDENT = 2;

/** "Cough since ramipril. Stop it." A verb with no medicine of its own belongs to the only one just named. */
function readFollowUp(
  reading: Reading,
  sentence: MedicineSentence,
  source: MedicineSentence,
): MedicineFact | undefined {
  const named = source.mentions.filter(({ isClass }) => !isClass);
  const mention = named.at(-1) ?? source.mentions.at(-1)!;
  if (
    named.some(({ name }) => name !== mention.name) ||
    reading.assertionOf(mention).otherPerson
  )
    return undefined;

  const [first] = sentence.mentions;
  const [ownVerb] = verbsBefore(sentence);
  const verb = sentence.verbs.find(
    (each) =>
      each.end <= (first?.start ?? Infinity) &&
      each !== ownVerb &&
      FOLLOW_UPS.has(each.role) &&
      looksBack(sentence, each, 0),
  );
  if (!verb) return undefined;
  const { action, isPlain } = actionOf(sentence, verb);
  const stretch = {
    lead: { start: verb.start, end: verb.start },
    tail: { start: verb.end, end: first?.start ?? sentence.end },
  };
  const fact = describe(reading, sentence, { mention, stretch, action, verb });
  const isVague =
    (action === 'changed' || action === 'taking') &&
    !fact.dose &&
    !fact.frequency &&
    !fact.courseDays &&
    !fact.longTerm;
  // "Back on 20 a day" and "declines patches" are about something else.
  const hasOtherObject =
    (verb.role === 'restart' &&
      isNumber(sentence.tokens[verb.next]) &&
      !hasUnit(fact.dose ?? '')) ||
    (verb.role === 'switch' && sentence.tokens[verb.next]?.word !== 'to') ||
    (verb.role === 'avoid' &&
      sentence.isFiller[verb.next] &&
      sentence.tokens[verb.next]!.word !== 'this');
  if (isVague || hasOtherObject || (!isPlain && action !== 'not-taking'))
    return undefined;
  return { ...fact, sentence: { start: source.start, end: sentence.end } };
}

const GIVES_WAY = new Set(['taking', 'mentioned', 'allergy']);

/** "Cough on ramipril. Try losartan instead." The medicine just named gives way to one that does its job. */
function readReplaced(
  sentence: MedicineSentence,
  source: MedicineSentence,
  facts: MedicineFact[],
): MedicineFact | undefined {
  const [old, successor] = [source, sentence].map(({ mentions }) =>
    mentions.length === 1 ? mentions[0] : undefined,
  );
  if (!old || !successor || old.name === successor.name) return undefined;
  const [ended, begun] = [old, successor].map((mention) =>
    facts.findLast(({ start }) => start === mention.start),
  );
  const isReplacement = begun?.action === 'started' && begun.replaces;
  if (
    !ended ||
    !GIVES_WAY.has(ended.action) ||
    !isReplacement ||
    !doSameJob(old, successor)
  )
    return undefined;
  return {
    ...ended,
    action: 'stopped',
    list: undefined,
    confirmed: undefined,
    statedDate: begun.statedDate,
    sentence: { start: source.start, end: sentence.end },
  };
}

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
  let source: { sentence: MedicineSentence; index: number } | undefined;
  reading.sentences.forEach((plain, index) => {
    const named = within(mentions, plain);
    if (
      source &&
      (index - source.index > FURTHEST_ANTECEDENT || changesSubject(plain))
    )
      source = undefined;
    if (!named.length && !source) return;
    const sentence = markUp(reading.text, plain, named);
    const followUp = source && readFollowUp(reading, sentence, source.sentence);
    if (followUp) facts.push(followUp);
    facts.push(...readSentence(reading, sentence, allergies));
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
    else if (source && !followUp)
      markEnded(reading, source.sentence, sentence, facts);
    if (named.length) source = { sentence, index };
  });
  return markReactions(
    reading,
    facts.flatMap((fact) => {
      if (overlapsAny(unlisted, fact)) return asUnlisted(fact);
      return overlapsAny(implied, fact) ? asImplied(fact) : fact;
    }),
  );
}
