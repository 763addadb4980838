import { isNumber } from '../../text/index.ts';
import { OTHER_THINGS_STOPPED } from '../data/leaning-words.ts';
import { wordsBetween, type Reading } from '../reading.ts';
import type { MedicineFact } from '../types.ts';
import { actionOf, isInPastTense } from './action.ts';
import type { MedicineSentence, Mention } from './clause.ts';
import { describe } from './describe.ts';
import { hasUnit } from './doses.ts';
import { doSameJob } from './switches.ts';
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

const COUNTED: Record<number, RegExp> = {
  2: /^(?:both (?:\w+ )?(?:are|were|have|now|\w+ed)\b|(?:stop|restart|hold) both$)/,
  3: /^(?:all three\b|(?:stop|restart|hold) all three$)/,
};

/** What a verb with no medicine of its own can speak of: the only one just named, or "both" or "all three". */
function antecedentsOf(
  { tokens }: MedicineSentence,
  { mentions }: MedicineSentence,
): Mention[] {
  const named = mentions.filter(({ isClass }) => !isClass);
  const last = named.at(-1) ?? mentions.at(-1)!;
  if (named.every(({ name }) => name === last.name)) return [last];
  const words = wordsBetween(tokens, 0, tokens.length).join(' ');
  return COUNTED[named.length]?.test(words) ? named : [];
}

const PRESCRIBES = new Set(['start', 'change', 'step']);

function isPrescribedNow(source: MedicineSentence): boolean {
  const orders = source.verbs.filter(({ role }) => PRESCRIBES.has(role));
  return (
    !source.dates.length &&
    orders.some(
      (verb) =>
        (!isInPastTense(source, verb) &&
          !source.tokens[verb.first]!.word.endsWith('ing')) ||
        wordsBetween(source.tokens, verb.first - 2, verb.first).join(' ') ===
          'i have',
    )
  );
}

/** "Cough since ramipril. Stop it." */
function readFollowUp(
  reading: Reading,
  sentence: MedicineSentence,
  source: MedicineSentence,
  mention: Mention,
): MedicineFact | undefined {
  if (reading.assertionOf(mention).otherPerson) return undefined;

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
    OTHER_THINGS_STOPPED.test(reading.text.slice(sentence.start, verb.start)) ||
    (verb.role === 'restart' &&
      isNumber(sentence.tokens[verb.next]) &&
      !hasUnit(fact.dose ?? '')) ||
    (verb.role === 'switch' && sentence.tokens[verb.next]?.word !== 'to') ||
    (verb.role === 'avoid' &&
      sentence.isFiller[verb.next] &&
      sentence.tokens[verb.next]!.word !== 'this');
  // "Start lisinopril. It must be stopped before a pregnancy" is a warning.
  const isWarning =
    ['stop', 'hold'].includes(verb.role) &&
    !isInPastTense(sentence, verb) &&
    isPrescribedNow(source);
  if (
    isVague ||
    hasOtherObject ||
    isWarning ||
    (!isPlain && action !== 'not-taking')
  )
    return undefined;
  return { ...fact, sentence: { start: source.start, end: sentence.end } };
}

const NEVER_TAKEN = new Set(['considered', 'avoided']);

/** A medicine that was turned down has no dose to change. */
function canFollow(followUp: MedicineFact, facts: MedicineFact[]): boolean {
  const { action } = facts.findLast(({ start }) => start === followUp.start)!;
  return followUp.action !== 'changed' || !NEVER_TAKEN.has(action);
}

export const readFollowUps = (
  reading: Reading,
  sentence: MedicineSentence,
  source: MedicineSentence,
  facts: MedicineFact[],
) =>
  antecedentsOf(sentence, source)
    .flatMap(
      (mention) => readFollowUp(reading, sentence, source, mention) ?? [],
    )
    .filter((followUp) => canFollow(followUp, facts));

const GIVES_WAY = new Set(['taking', 'mentioned', 'allergy']);

/** "Cough on ramipril. Try losartan instead." The medicine just named gives way to one that does its job. */
export function readReplaced(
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
