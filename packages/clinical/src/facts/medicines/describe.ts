import {
  drugIdsOf,
  usualCourseOf,
  type DrugMention,
} from '../../drugs/index.ts';
import type { Span } from '../../text/index.ts';
import { bounds, daysBetween, statedDateOf, type Reading } from '../reading.ts';
import type { Dosage, MedicineAction, MedicineFact } from '../types.ts';
import { dateWithoutYear } from '../vague-dates.ts';
import { IN_USE, isInPastTense } from './action.ts';
import type { MedicineSentence, Verb } from './clause.ts';
import { listOf } from './lists.ts';
import { maintenanceOf } from './maintenance.ts';
import {
  dosageOf,
  hasSetEnd,
  isOpenEnded,
  isSingleDose,
  isStandby,
  lengthOf,
  type Stretch,
} from './particulars.ts';
import { indicationIn, reasonIn } from './reasons.ts';

/** What a sentence says of one medicine, before its particulars are read. */
export type Said = {
  mention: DrugMention;
  stretch: Stretch;
  action: MedicineAction;
  verb?: Verb;
};

const HAS_REASON = new Set<MedicineAction>([
  'stopped',
  'held',
  'changed',
  'avoided',
  'not-taking',
]);
const BEDSIDE_ROUTES = new Set([
  'intravenous',
  'nebulised',
  'into the joint',
  'intrathecal',
]);
const FOR_A_TIME =
  /(?<!\b(?:after|because|due to|following) [^,;]*)\b(?:for now|whil(?:e|st)(?! \w+ was)|until|pending|temporar|for (?:\d+ ?[hdw/]|(?:a|one|two|three|four|five|a few) (?:day|week)s?\b))(?!.*\bthen replaced)/i;
const FOR_GOOD = /\b(?:again|in future)\b/i;
const ANY_MORE = /\bany ?(?:more|longer)\b(?! than)/i;
const UNTIL_LATELY = /^(?: was taken)? (?:up )?until (?!now|today)/i;
const SLOW_RELEASE =
  /\b(?:[mscxe]r|xl|m\/r|retard|(?:modified|extended|sustained|prolonged|controlled|slow)[- ]release)\b/i;
const SOON: [RegExp, number][] = [
  [/\b(?:tomorrow|this week)\b/i, 7],
  [/\bnext week\b/i, 14],
  [/\b(?:this|the) month\b/i, 30],
  [/\bnext month\b/i, 60],
];
const TITRATED =
  /^(?!.*\b(?:taper|wean|reduc|course))[^.;]{0,40}\bover (?:\d|a |two|three|four|six|eight)/i;
const SUPPLY =
  /(?<!\b(?:no|0) )\brefills?\b|\b(?:months?|\/12) (?:issued|supplied)|\bruns out\b|\bcontinue if\b/i;
const SO_FAR = /^(?:been|on|taking|using|takes|uses)\b/i;

const AT_HAND =
  /\b(?:kit|(?:spray|pens?|injectors?) prescribed|trained|for the house|(?:rescue|emergency) (?:plan|treatment|medication|medicine|use|supply)|for (?:any |a |prolonged )?(?:seizure|fit|convulsion)s? (?:over|longer|lasting more)|expir\w+|take[- ]home|keeps?|kept|carr(?:y|ies)|(?:on (?:her |his )?|to )repeats?|will repeat|renewed|in date|(?:in )?(?:her|his) (?:bag|pocket)|at (?:home|school))\b/i;
const SPACED_OUT = /(?:weekly|monthly|weeks|\d\d days)$/;

const isGivenOnce = (mention: DrugMention) =>
  drugIdsOf(mention).every((id) => usualCourseOf(id) === 'once');

/** A rescue medicine such as naloxone is a single dose, unless it is prescribed to be kept. */
const isKeptAtHand = (
  text: string,
  sentence: MedicineSentence,
  mention: DrugMention,
) =>
  (isGivenOnce(mention) || mention.ingredients.includes('adrenaline')) &&
  (listOf(sentence)?.list !== undefined ||
    AT_HAND.test(text.slice(sentence.start, sentence.end)));

const ENDS_A_DOSE = new Set(['stopped', 'completed']);
const ONE_OF_ITS_DOSES =
  /\b(?:(?:morning|evening|night(?:-?time)?|bedtime|extra|higher|increased) dose of|(?:lunchtime|midday|noon|afternoon|teatime)(?: dose of)?) (?:the )?$/i;

/** "Stop the midday furosemide" and "amiodarone loading is complete" leave the rest of it going. */
const isPartOfDosage = (text: string, sentence: Span, mention: Span) =>
  ONE_OF_ITS_DOSES.test(text.slice(sentence.start, mention.start)) ||
  /^ (?:loading|titration)\b.*\bnow\b/i.test(
    text.slice(mention.end, sentence.end),
  );

/** The particulars can overrule the verb: "give 500 mg stat" is one dose, and "stop while unwell" a pause. */
function refine(
  reading: Reading,
  sentence: MedicineSentence,
  { mention, stretch, action, verb }: Said,
  { frequency, route }: Dosage,
): MedicineAction {
  const { text } = reading;
  const isForOneOccasion =
    isGivenOnce(mention) && !isKeptAtHand(text, sentence, mention);
  const isOnce =
    isForOneOccasion ||
    isSingleDose(text, stretch) ||
    (BEDSIDE_ROUTES.has(route ?? '') && !listOf(sentence)?.list);
  if (ENDS_A_DOSE.has(action) && isPartOfDosage(text, sentence, mention))
    return action === 'completed' ? 'taking' : 'changed';
  if (action === 'stopped')
    return FOR_A_TIME.test(
      text.slice(
        Math.max(stretch.tail.start, verb?.start ?? 0),
        stretch.tail.end,
      ),
    )
      ? 'held'
      : action;
  if (
    action === 'completed' &&
    /\b(?:because|due to|owing to)\b/i.test(
      text.slice(sentence.start, sentence.end),
    )
  )
    return 'stopped';
  if (
    (action === 'avoided' || action === 'past') &&
    ANY_MORE.test(
      text.slice(verb?.start ?? stretch.lead.start, stretch.tail.end),
    )
  )
    return 'not-taking';
  if (
    (action === 'past' || action === 'given') &&
    !sentence.dates.length &&
    UNTIL_LATELY.test(text.slice(stretch.tail.start, stretch.tail.end))
  )
    return 'stopped';
  if (
    action === 'held' &&
    /\bpermanent/i.test(text.slice(stretch.lead.start, stretch.tail.end))
  )
    return 'stopped';
  if (action === 'held' && isForOneOccasion) return 'avoided';
  if (IN_USE.has(action) && isOnce && !frequency && verb?.role !== 'confirm')
    return 'given';
  if (
    action === 'given' &&
    !isOnce &&
    isOpenEnded(text, stretch) &&
    drugIdsOf(mention).every((id) => usualCourseOf(id) !== 'short')
  )
    return 'taking';
  const isCourse =
    !isOnce &&
    (frequency !== undefined ||
      lengthOf(reading, sentence, stretch) !== undefined);
  return action === 'given' &&
    isCourse &&
    !reading.assertionOf(mention).historical
    ? 'started'
    : action;
}

function courseOf(
  reading: Reading,
  sentence: MedicineSentence,
  { mention, stretch, verb }: Said,
  action: MedicineAction,
) {
  if (action === 'held')
    return { courseDays: lengthOf(reading, sentence, stretch, true) };
  const rest = reading.text.slice(stretch.tail.start, stretch.tail.end);
  const soon = SOON.find(([words]) => words.test(rest));
  if (action === 'taking' && verb?.role === 'complete' && soon)
    return { courseDays: soon[1], setEnd: true };
  const isWeanedOff = verb?.role === 'taper' && !/\bto \d/.test(rest);
  const setEnd = isWeanedOff || hasSetEnd(reading.text, stretch);
  // "On it for 3 years" gives the time so far, "90 days, 3 refills" that of a supply,
  // and "double it for a week" or "build up over a month" that of the change.
  const isOtherTime =
    action === 'changed' ||
    isStandby(sentence, stretch) ||
    (SUPPLY.test(rest) &&
      drugIdsOf(mention).every((id) => usualCourseOf(id) === 'long')) ||
    (!isWeanedOff && TITRATED.test(rest)) ||
    (verb !== undefined &&
      SO_FAR.test(reading.text.slice(verb.start, verb.end)));
  if (!IN_USE.has(action) || (isOtherTime && !setEnd)) return {};
  const courseDays = lengthOf(reading, sentence, stretch);
  return courseDays === undefined ? {} : { courseDays, setEnd };
}

export function describe(
  reading: Reading,
  sentence: MedicineSentence,
  said: Said,
): MedicineFact {
  const { text } = reading;
  const { mention, stretch, verb } = said;
  const dosage = dosageOf(reading, sentence, stretch, said.action);
  const action = refine(reading, sentence, said, dosage);
  const dated: Span = verb && verb.start > mention.start ? verb : mention;
  const statedDate =
    statedDateOf(sentence, dated) ??
    (verb && isInPastTense(sentence, verb)
      ? dateWithoutYear(text, dated, reading.date)
      : undefined);
  const isProphylaxis =
    sentence.label === 'suppression' ||
    (mention.classes.includes('antibiotic') &&
      SPACED_OUT.test(dosage.frequency ?? ''));
  const fact: MedicineFact = {
    kind: 'medicine',
    ...bounds(mention),
    sentence: bounds(sentence),
    statedDate,
    name: mention.name.toLowerCase(),
    ingredients: mention.ingredients,
    classes: mention.classes,
    isClass: mention.isClass,
    action,
    ...dosage,
    ...courseOf(reading, sentence, said, action),
    reason: HAS_REASON.has(action)
      ? reasonIn(reading, sentence, stretch, mention, verb)
      : undefined,
    indication:
      IN_USE.has(action) && !HAS_REASON.has(action)
        ? indicationIn(text, stretch)
        : undefined,
    maintenance: maintenanceOf(reading, sentence, stretch),
    isStandby: isStandby(sentence, stretch) || undefined,
    isSlowRelease:
      SLOW_RELEASE.test(text.slice(stretch.lead.start, stretch.tail.end)) ||
      undefined,
    longTerm:
      isOpenEnded(text, stretch) ||
      ((IN_USE.has(action) || action === 'mentioned') &&
        (isKeptAtHand(text, sentence, mention) || isProphylaxis)) ||
      (action === 'avoided' &&
        FOR_GOOD.test(text.slice(sentence.start, stretch.tail.end))) ||
      undefined,
  };
  // "Stop on 12 August" is taken until then.
  const daysLeft =
    action === 'stopped' && statedDate && reading.date
      ? daysBetween(reading.date, statedDate)
      : 0;
  return daysLeft > 0 && verb && !isInPastTense(sentence, verb)
    ? { ...fact, action: 'taking', courseDays: daysLeft, setEnd: true }
    : fact;
}
