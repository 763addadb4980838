import { isNumber } from '../../text/index.ts';
import { wordsBetween, type TokenRange } from '../reading.ts';
import type { MedicineAction } from '../types.ts';
import type { MedicineSentence, Verb, VerbRole } from './clause.ts';

type Mood =
  'plain' | 'denied' | 'unwilling' | 'tentative' | 'conditional' | 'later';

export const IN_USE = new Set<MedicineAction>([
  'started',
  'taking',
  'changed',
  'restarted',
]);

const BEGINNING = {
  denied: 'avoided',
  unwilling: 'avoided',
  tentative: 'considered',
  conditional: 'planned',
  later: 'planned',
} as const;
const ENDING = {
  denied: 'taking',
  unwilling: 'taking',
  tentative: 'mentioned',
  conditional: 'mentioned',
} as const;

/** What each verb means in each mood. A mood that is not listed changes nothing. */
const ACTIONS: Record<
  Exclude<VerbRole, 'inert'>,
  { plain: MedicineAction } & Partial<Record<Mood, MedicineAction>>
> = {
  start: { plain: 'started', ...BEGINNING },
  restart: { plain: 'restarted', ...BEGINNING },
  give: { plain: 'given', ...BEGINNING, later: 'given' },
  take: {
    plain: 'taking',
    ...BEGINNING,
    denied: 'not-taking',
    later: 'taking',
  },
  confirm: { plain: 'taking', denied: 'not-taking' },
  change: { plain: 'changed', ...ENDING, tentative: 'taking', later: 'taking' },
  step: { plain: 'changed', ...ENDING, later: 'taking' },
  taper: { plain: 'changed', ...ENDING, later: 'taking' },
  switch: { plain: 'changed', ...ENDING, later: 'mentioned' },
  hold: { plain: 'held', ...ENDING, later: 'taking' },
  stop: { plain: 'stopped', ...ENDING, later: 'taking' },
  complete: { plain: 'completed', ...ENDING, later: 'taking' },
  drop: { plain: 'stopped', ...ENDING, later: 'taking' },
  forgo: { plain: 'not-taking' },
  avoid: { plain: 'avoided', denied: 'mentioned' },
  past: { plain: 'past' },
  consider: { plain: 'considered', denied: 'avoided' },
};

/** "The oedema went, so that torasemide could be stopped" says that it was. */
const COULD_AND_WAS =
  /\b(?:so that|finally|eventually|subsequently)\b.* could (?:\w+ )?be$|\bcould (?:finally|eventually|subsequently|successfully) be$/;
/** So does "it could be stopped in September". */
const AT_A_TIME =
  /^(?:(?:in|on) (?:\d+ \/|\d{4}|day \d|(?:jan|feb|mar|apr|jun|jul|aug|sep|oct|nov|dec))|before discharge|without)/;
/** "A would have to be stopped, and B replaced." */
const SHARES_MODAL =
  /\b(?:would|could|might) (?:(?:have|need) to )?be \w+ed\b.{0,40} and \w+$/;

const ORDERS_A_STOP = /^(?:stop|discontinue|hold|omit|pause)$/;

const LONGEST_DENIAL = 3;
const LONGEST_HEDGE = 5;
const HABIT_WORDS = new Set([
  'regularly',
  'consistent',
  'compliant',
  'always',
  'consistently',
  'reliably',
  'properly',
  'as',
  'every',
  'much',
  'often',
  'missed',
  'correctly',
  'morning',
  'yesterday',
  'stomach',
  'food',
]);

/** The stretch between commas that holds the range. */
function clauseOf(
  { tokens }: MedicineSentence,
  { first, next }: TokenRange,
): TokenRange {
  const breaks = (word: string) =>
    word === ',' ||
    word === ';' ||
    word === 'but' ||
    word === 'so' ||
    word === '-' ||
    word === '(';
  const end = tokens.findIndex(
    ({ word }, i) =>
      i >= next && (breaks(word) || word === 'and' || word === 'then'),
  );
  return {
    first: tokens.findLastIndex(({ word }, i) => i < first && breaks(word)) + 1,
    next: end < 0 ? tokens.length : end,
  };
}

export const isInPastTense = (
  { tokens }: MedicineSentence,
  { first }: TokenRange,
) =>
  /ed$|^(?:held|began|took|came|gave|quit|went|withdrew|withdrawn|dcd)$/.test(
    tokens[first]?.word ?? '',
  ) && tokens[first - 1]?.word !== 'be';

/** How the verb is meant. `extent` covers the verb and, when it follows, its medicine. */
export function moodOf(sentence: MedicineSentence, extent: TokenRange): Mood {
  const { tokens, moods, mentions } = sentence;
  const clause = clauseOf(sentence, extent);
  const isPastTense = isInPastTense(sentence, extent);
  const cues = (role: (typeof moods)[number]['roles'][number]) =>
    moods.filter((cue) => cue.roles.includes(role));
  const leads = (cue: TokenRange, reach: number) =>
    cue.first >= clause.first &&
    cue.next <= extent.first &&
    extent.first - cue.next <= reach &&
    !wordsBetween(tokens, cue.next, extent.first).some(
      (word, i) => word === 'and' || (word === ':' && i > 0),
    ) &&
    !mentions.some(({ first }) => first >= cue.next && first < extent.first);
  const isBareNo = ({ first, next }: TokenRange) =>
    next - first === 1 && ['no', 'without'].includes(tokens[first]!.word);
  const isInClause = (cue: TokenRange) =>
    cue.first >= clause.first && cue.first < clause.next;
  const governs = (cue: TokenRange) =>
    cue.next <= extent.first &&
    !wordsBetween(tokens, cue.next, extent.first).includes(';');

  if (cues('unwilling').some((cue) => leads(cue, LONGEST_HEDGE)))
    return 'unwilling';
  if (
    !isPastTense &&
    cues('condition').some((cue) => governs(cue) || isInClause(cue))
  )
    return 'conditional';
  if (
    ORDERS_A_STOP.test(tokens[extent.first]?.word ?? '') &&
    cues('warning').some((cue) => isInClause(cue) && governs(cue))
  )
    return 'conditional';
  if (
    tokens[extent.first]?.word !== 'side' &&
    cues('not').some((cue) => leads(cue, isBareNo(cue) ? 0 : LONGEST_DENIAL))
  ) {
    const isAboutHabit =
      /^(?:tak|us)/.test(tokens[extent.first]!.word) &&
      wordsBetween(tokens, clause.first, clause.next).some((word) =>
        HABIT_WORDS.has(word),
      );
    return isAboutHabit ? 'plain' : 'denied';
  }
  const preamble = wordsBetween(tokens, 0, extent.first).join(' ');
  const isAgreed = /^agreed?$/.test(tokens.at(-1)!.word);
  if (
    !isPastTense &&
    !isAgreed &&
    !COULD_AND_WAS.test(preamble) &&
    !(
      /\bcould be$/.test(preamble) &&
      AT_A_TIME.test(wordsBetween(tokens, extent.next, clause.next).join(' '))
    ) &&
    cues('tentative').some((cue) => leads(cue, LONGEST_HEDGE))
  )
    return 'tentative';
  if (isPastTense && SHARES_MODAL.test(preamble)) return 'tentative';
  return !isPastTense && cues('later').some(isInClause) ? 'later' : 'plain';
}

const PLAIN_USE = /^(?:on$|tak|us|receiv|continu|need)/;
const HAS_NOT = /(?:has not|hasnt|never)$/;
const NEVER_BEGUN = new Set(['started', 'took', 'taken', 'commenced']);

export function actionOf(
  sentence: MedicineSentence,
  verb: Verb,
  extent: TokenRange = verb,
): { action: MedicineAction; isPlain: boolean } {
  const mood = moodOf(sentence, extent);
  const actions = ACTIONS[verb.role as keyof typeof ACTIONS];
  const word = sentence.tokens[verb.first]!.word;
  if (mood === 'denied' && NEVER_BEGUN.has(word))
    return { action: 'not-taking', isPlain: true };
  const isBrokenOff =
    /^(?:continu|stay|persist|persever)/.test(word) &&
    (mood === 'unwilling' ||
      (mood === 'denied' && sentence.tokens[verb.first - 1]?.word === 'to'));
  if (isBrokenOff && verb.role === 'take')
    return { action: 'stopped', isPlain: true };
  // "Not controlled on" and "not compliant with" still speak of a medicine in use.
  if (mood === 'denied' && verb.role === 'take' && !PLAIN_USE.test(word))
    return { action: 'taking', isPlain: false };
  // "Do not take" is advice; "does not take" is a report.
  const isAdvice = wordsBetween(
    sentence.tokens,
    verb.first - 3,
    verb.first,
  ).some((before) =>
    ['do', 'dont', 'to', 'must', 'should', 'cannot', 'cant'].includes(before),
  );
  if (mood === 'denied' && verb.role === 'take' && isAdvice) {
    return {
      action: word.startsWith('continu') ? 'stopped' : 'avoided',
      isPlain: true,
    };
  }
  if (
    mood === 'denied' &&
    verb.role === 'restart' &&
    (!word.endsWith('ed') || sentence.tokens[verb.first - 1]?.word === 'be')
  )
    return { action: 'stopped', isPlain: true };
  if (
    mood === 'denied' &&
    verb.role === 'restart' &&
    HAS_NOT.test(
      wordsBetween(sentence.tokens, verb.first - 2, verb.first).join(' '),
    )
  )
    return { action: 'not-taking', isPlain: true };
  if (
    mood === 'plain' &&
    verb.role === 'drop' &&
    sentence.tokens.some(
      (token, i) =>
        i >= verb.next &&
        ((token.word === 'to' && isNumber(sentence.tokens[i + 1])) ||
          (token.word === 'by' &&
            (i === verb.next || isNumber(sentence.tokens[i + 1])))),
    )
  )
    return { action: 'changed', isPlain: true };
  // "Complete the course" is said of one that is still running.
  if (
    verb.role === 'complete' &&
    ((['complete', 'finish', 'completing'].includes(word) && extent !== verb) ||
      ['finishes', 'ends'].includes(word))
  )
    return { action: 'taking', isPlain: false };
  // A start with its dose is a decision, even when it waits for a day or a result.
  const isSet =
    mood === 'later' &&
    (verb.role === 'start' || verb.role === 'restart') &&
    sentence.details.doses.some(({ start }) => start > verb.start);
  return {
    action: (!isSet && actions[mood]) || actions.plain,
    isPlain: mood === 'plain',
  };
}
