import { isEvents, isMedicines, type Focus } from './focus.ts';
import type { Ask } from './intent.ts';
import { isKind } from './need.ts';
import { anyOf } from './wording.ts';

export const ANSWER_KINDS = [
  'date',
  'duration',
  'level',
  'dose',
  'quantity',
  'size',
  'age',
  'name',
  'site',
  'result',
  'reason',
  'reaction',
  'medicine',
  'treatment',
] as const;
export type AnswerKind = (typeof ANSWER_KINDS)[number];

/** Kinds that the wording alone shows. */
const BY_WORDING: [AnswerKind, RegExp][] = [
  ['age', anyOf('how old | what age')],
  [
    'size',
    anyOf(
      'how (?:big|large|wide|thick|deep) | size | diameter | length(?! of (?:stay|time|treatment)) | thickness',
    ),
  ],
  [
    'name',
    anyOf(`
    ^(?:by )?whom? (?!(?:in|else|lives)\\b|does .* live) | name of | name(?=\\W*$) | brand | make (?:of|and) | make(?=\\W*$) | manufactur\\w+
    (?:which|what) (?:hospital|clinic|surgeon|doctor|consultant|specialist|school|agency|company|pharmacy|facility|care home|dentist|\\w+(?:olog|iatr|ped|thet|rap)ist)`),
  ],
  [
    'site',
    anyOf(
      '^where (?:in|was|were|is) | (?:which|what) (?:side|sites?) | location',
    ),
  ],
];

const HOW_MUCH = anyOf('how much | how many (?:units|mg|milligrams)');
const STRENGTH = anyOf('strength');
const WHAT_IT_SHOWED =
  /^what did\b.*\b(?:show|reveal|find|grow)\b|\bresults?\b(?<!as a result)/i;
const WAS_TREATED = anyOf('treated');
const REACTION = anyOf(
  'react\\w* | allerg\\w+ | intoleran\\w+ | side.effects? | adverse',
);
const LEVEL = anyOf('levels?');
const TAKING_FOR = anyOf(
  '(?:taking|on) (?:anything|something) | ^what\\b.*\\b(?:taking|take|on) for',
);
const TREATMENT = anyOf(`
  treat\\w* | therap\\w+ | regimens? | prophyla\\w+ | prescribed? | agents? | managed | replaced | instead | worked | helped
  what\\b.*\\b(?:give|given|take|taking|(?:on|used|getting) for|on(?=\\W*$))`);
/** "PSA before treatment" asks for no treatment. */
const TREATMENT_AS_A_TIME =
  /\b(?:before|after|during|on|of|since|pre|to|under|with)[ -](?:\w+ )?(?:treatment|therapy)\b/gi;

/** The kind of thing that an answer must hold, where the question shows it. */
export function kindAsked(
  text: string,
  asks: ReadonlySet<Ask>,
  { subject, category, counted }: Focus,
): AnswerKind | undefined {
  const isDrug = subject && subject.drugs.length > 0;
  const isHabit = subject && isKind(subject, 'social');
  const isTest =
    subject &&
    (isKind(subject, 'test') ||
      (asks.has('result') &&
        (isKind(subject, 'procedure') || WHAT_IT_SHOWED.test(text))));

  if (
    (category && isMedicines(category)) ||
    (TAKING_FOR.test(text) && !asks.has('dose'))
  )
    return 'medicine';
  if (/^why\b/i.test(text)) return 'reason';
  if (
    asks.has('dose') ||
    (isDrug && STRENGTH.test(text)) ||
    (HOW_MUCH.test(text) && (isDrug || !subject))
  )
    return 'dose';
  if (isDrug && subject.concepts.length === 0 && LEVEL.test(text))
    return 'level';
  const [worded] = BY_WORDING.find(([, wording]) => wording.test(text)) ?? [];
  if (worded) return worded;
  if (isEvents(counted)) return undefined;
  if (asks.has('reason') && !category) return 'reason';
  // "A sherry at Christmas" says how much without a figure.
  if (
    asks.has('quantity') &&
    !(isHabit && HOW_MUCH.test(text)) &&
    !(asks.has('yesOrNo') && isDrug)
  )
    return 'quantity';
  if (asks.has('duration')) return 'duration';
  if (asks.has('date')) return 'date';
  if (asks.has('yesOrNo') && isDrug && REACTION.test(text)) return 'reaction';
  if (asks.has('yesOrNo'))
    return WAS_TREATED.test(text) ? 'treatment' : undefined;
  if (TREATMENT.test(text.replace(TREATMENT_AS_A_TIME, ''))) return 'treatment';
  return isTest && !category ? 'result' : undefined;
}
