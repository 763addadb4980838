import { within, type Span } from '../../text/index.ts';
import { conceptOf } from '../../vocabulary/index.ts';
import {
  BARE_ENDING,
  BARE_LONG_TERM,
  ENDING_WORDS,
  KEEPING_WORDS,
  OTHER_THINGS_STOPPED,
  TROUBLE_WORDS,
  USE_WORDS,
} from '../data/leaning-words.ts';
import type { Reading } from '../reading.ts';
import type { MedicineAction, MedicineFact } from '../types.ts';
import { IN_USE, moodOf } from './action.ts';
import type { MedicineSentence, Mention } from './clause.ts';
import { areListed } from './verbs.ts';

const UNDECIDED = new Set<MedicineAction>([
  'mentioned',
  'given',
  'past',
  'avoided',
  'allergy',
]);
const REPORTS = new Set<MedicineAction>(['taking', 'changed', 'other-person']);
const BLAMING = new Set(['on', 'with', 'from', 'since']);
const COMPLAINTS = new Set(['symptom', 'finding']);
const FOR_A_TIME =
  /DRUG.*\b(?:until|till|for the duration|as long as|ends with|whil(?:e|st) (?:on|taking)|trimester)\b(?! (?:further|review|seen|next))/i;
const UNSURE =
  /\b(?:whether|consider\w*|may|might|could|would|wants?|not|never|\w+n['’]t)\b(?: \w+){0,3} (?:stop|d\/c|discontinu|ceas|drop|withdraw|come)|\b(?:if|unless)\b|\?/i;
const PLURAL = /\b(?:both|them|all|these)\b/i;
const CLAUSE_BREAK = /^(?:[,;]|and|but|so|then|while|with)$/;
const TELLS_OF_PAST = /\b(?:was|were|came|responded|cycles?|after|courses?)\b/i;
const SHORTEST_LIST = 3;

/** The list that a medicine stands in, and the words that are about that list and no other medicine. */
function surroundingsOf(
  text: string,
  sentence: MedicineSentence,
  index: number,
) {
  const { mentions, tokens, verbs } = sentence;
  const joins = (at: number) =>
    at > 0 &&
    at < mentions.length &&
    areListed(sentence, mentions[at - 1]!, mentions[at]!, true) &&
    !verbs.some(
      ({ first }) =>
        first >= mentions[at - 1]!.next && first < mentions[at]!.first,
    );
  const breakBefore = (at: number) =>
    at > 0 && at < mentions.length
      ? (tokens
          .slice(mentions[at - 1]!.next, mentions[at]!.first)
          .findLast(({ word }) => CLAUSE_BREAK.test(word))?.start ??
        mentions[at]!.start)
      : undefined;
  let [first, next] = [index, index + 1];
  while (joins(first)) first--;
  while (joins(next)) next++;
  const before = text.slice(
    breakBefore(first) ?? sentence.start,
    mentions[first]!.start,
  );
  const after = text.slice(
    mentions[next - 1]!.end,
    breakBefore(next) ?? sentence.end,
  );
  return { listed: next - first, words: `${before}DRUG${after}` };
}

/** In "headaches with amlodipine" a complaint is laid at the medicine's door. */
function followsComplaint(
  { concepts, assertionOf }: Reading,
  { tokens, start }: MedicineSentence,
  mention: Mention,
): boolean {
  return (
    BLAMING.has(tokens[mention.first - 1]?.word ?? '') &&
    within(concepts, { start, end: mention.start }).some(
      (named) =>
        COMPLAINTS.has(conceptOf(named.id)!.kind) &&
        !assertionOf(named).negated,
    )
  );
}

/** Where no verb settles what is done with a medicine, which way the words around it point. */
export function leaningOf(
  reading: Reading,
  sentence: MedicineSentence,
  index: number,
  action: MedicineAction,
): MedicineFact['leaning'] {
  const mention = sentence.mentions[index]!;
  const { hypothetical, historical, negated } = reading.assertionOf(mention);
  const isUnsure = sentence.moods.some(({ roles }) =>
    roles.some((role) => role === 'condition' || role === 'tentative'),
  );
  const isKeptOn = sentence.verbs.some(
    (verb) =>
      verb.role === 'stop' &&
      ['denied', 'unwilling'].includes(moodOf(sentence, verb)),
  );
  if (isUnsure || isKeptOn) return undefined;

  const { listed, words } = surroundingsOf(reading.text, sentence, index);
  const isKept = KEEPING_WORDS.test(words);
  const hasEnding = !isKept && ENDING_WORDS.test(words);
  const hasTrouble = !isKept && TROUBLE_WORDS.test(words);
  const hasUse = isKept || USE_WORDS.test(words);
  if (UNDECIDED.has(action) && hasEnding) return 'end';
  if (mention.isClass || hypothetical) return undefined;
  if (IN_USE.has(action) && FOR_A_TIME.test(words) && !isKept) return 'doubt';
  if (REPORTS.has(action)) {
    if (hasEnding || hasTrouble) return 'doubt';
    return action === 'taking' &&
      !hasUse &&
      followsComplaint(reading, sentence, mention)
      ? 'unclear'
      : undefined;
  }
  if (!UNDECIDED.has(action)) return undefined;
  if (hasTrouble || action === 'allergy') return 'doubt';
  const isPresent =
    (action === 'mentioned' || action === 'given') &&
    !negated &&
    !historical &&
    !TELLS_OF_PAST.test(words);
  if (isPresent && hasUse) return 'use';
  if (isPresent && action === 'mentioned' && listed >= SHORTEST_LIST)
    return 'company';
  return action === 'given' || hasUse ? undefined : 'unclear';
}

/** "Niacin and fish oil. No benefit, d/c both." Marks the list that such words look back to. */
export function markEnded(
  { text }: Reading,
  source: MedicineSentence,
  following: Span,
  facts: MedicineFact[],
): void {
  const words = text.slice(following.start, following.end);
  if (
    !BARE_ENDING.test(words) ||
    UNSURE.test(words) ||
    OTHER_THINGS_STOPPED.test(words)
  )
    return;
  const { listed } = surroundingsOf(text, source, source.mentions.length - 1);
  if (listed > 1 && !PLURAL.test(words)) return;
  for (const { start } of source.mentions.slice(-listed)) {
    const fact = facts.findLast((each) => each.start === start)!;
    if (fact.action === 'taking' || UNDECIDED.has(fact.action))
      fact.leaning = 'end';
  }
}

/** "Start allopurinol. This is for life." */
export function markLongTerm(
  { text }: Reading,
  { start, end }: Span,
  fact: MedicineFact,
): void {
  if (IN_USE.has(fact.action) && BARE_LONG_TERM.test(text.slice(start, end)))
    fact.longTerm = true;
}
