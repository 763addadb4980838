import type { MedicineAction, MedicineFact } from '../../facts/index.ts';
import { conceptOf, findConcepts } from '../../vocabulary/index.ts';
import { daysSince } from './days.ts';
import { isOnlyTalk } from './only-talk.ts';
import {
  DRUG,
  isBarred,
  isFirstThought,
  isRuledOut,
  type Surroundings,
} from './ruled-out.ts';
import { isBesideThePoint, isTakenBack } from './set-aside.ts';
import { isShortCourse } from './use.ts';
import { patternOf } from './wording.ts';

/** `spoken-of`: named in a warning, which neither gives the drug nor stops one that is being taken. */
export type RevisedAction = MedicineAction | 'spoken-of';

const TAKEN_UP = patternOf(String.raw`
  (?:will|so|to|we.ll|i.ll) (?:\w+ )?(?:repeat|(?:use|give|start|prescribe|go with) (?:it|this|that)\b),
  (?:happy|agree[sd]|keen|consent(?:s|ed)) to (?:start|proceed|try|take)(?: it)?\W*$, same again, yet\b[^.]*\b(?:begin|start)`);
const ISSUED = patternOf(`
  (?:script|prescription|rx) (?:sent|issued|done|given|written), (?:continue|finish|complete) the course`);
const CHOSEN =
  /(?<!\b(?:not|never|n.t) )\b(?:go for|go with|opt for|with (?:and|&) without(?: iv)?|treat [^.;]{0,30}with) $/i;
/** Dictation has no commas, so an earlier "no" or relative may seem to reach the order. */
const ORDERED =
  /\b(?:let.?s|we.ll|i.ll|(?:we|i) will|(?:i.?m|i am|we.?re|we are) (?:going to|gonna))(?: just| go ahead and)? (?:do|start|give|try|add|use|prescribe|send(?: in)?|put (?:him|her|you) on)(?: (?:him|her|you|on|some|the|a course of))* $/i;
const NOT_ORDERED =
  /\b(?:think|doubt|normally|usually|ordinarily) (?:\S+ ){1,4}$/i;
const DENIED_WORDS = /\b(?:no|nil|denies) ((?:[a-z]+ ){1,5})$/i;
const DENIABLE = ['symptom', 'finding', 'condition'];
const FIRST_TIME = /^[^.;§]{0,40}\bnever (?:\w+ ){1,2}before\b/i;
const ORDER_OPENS = /^\W*(?:start|give|prescribe|try|add|commence) $/i;
const ONLY_ADVICE = /^\W*not to be taken (?:with|if)\b/i;
const LEFT_BEHIND =
  /\b(?:(?:nearly|almost) (?:\w+ ){1,2}|(?:as an? |in )(?:substitut|replacement)\w* for (?:the |her |his )?|(?:blocked|rejected|intercepted|voided|deselected|unticked) (?:the )?|switched off |cancell?ed (?:the |her |his )?|bracelet for |would (?:\w+ )?have (?:\w+ ){1,2})$/i;
const TO_BE_HELD =
  /^[^.;§]{0,20}\b(?:which|that) (?:\w+ )?(?:will|(?:is|are|has been told|knows) to) (?:be )?(?:hold|held|pause|stop|omit|withh|suspend)|^ (?:break|pause) (?:until|for|while|during)/i;
const FOR_A_WHILE = /^ (?:while|whilst|until|during|meanwhile|for (?:the|\d))/i;
const STILL_TO_TAKE = /^[^.;§]{0,25}\bto (?:complete|finish)\b/i;
const WORN_IN_TURNS =
  /^[^.;§]{0,40}(?:\d ?(?:h|hours?|hrs?|days?|weeks?)? on\b[^.;§]{0,15}\boff\b|\boff (?:at night|overnight|at bedtime))/i;
const ENDS_NOW = /^ (?:course )?(?:ends|finishes|stops) (?:today|now|here)\b/i;
/** "Admission advised, declined" refuses no medicine. */
const DECLINES_ANOTHER_THING =
  /\. [^.§]*\b(?:admission|admit|referral|hospital|theatre|surgery|appointment|scan|x-ray|bloods|test|swab|chaperone|physio)\w*[^.§]*\b(?:declined|refused|cancell?ed)\W*$/i;
const LAST_HAD_DAYS_AGO =
  /^ (?:dose )?(?:was )?(?:taken )?\w+ (?:days|weeks) ago\b[^.§]*\b(?:discard|dispos|wash.?out|none since|stopped|binned|thrown)/i;
const IN_VIEW_OF = /§[^.;,]* given (?:her |his |the )?$/i;
const NOT_AN_ORDER =
  /\b(?:no|(?:happens?|do) if s?he (?:ever |accidentally )?(?:took|takes|had|has|were given|was given|is given)) $/i;
const STOPS = /\b(?:stop|discontinu|ceas)/i;
const COME_OFF =
  /\b(?:once|since|now|been|coming|came|weeks|months|years?) off (?:the )?$/i;
const FOR_ANOTHER =
  /^ (?:is |was )?for (?:her|his) (?:grand)?(?:son|daughter|wife|husband|mother|father|child|dog|cat)\b(?!['’])/i;
const NEVER_TAKEN =
  /\b(?:never|not) (?:dispensed|collected)\b|\bwas never (?:prescribed|supplied|issued)\b(?! before)/i;
const TRIED_BEFORE =
  /^\W*(?:failed|previous|prior|past) (?:therap\w+|treatments?|medications?|agents|drugs):[^.;]*$/i;
const BORROWED =
  /\b(?:took|taken|taking|borrowed|using|helping|helped|tried)\b[^.;]*['’]s (?:\w+ )?$|['’]s (?:leftover|left-over|spare) $/i;

const MAY_TAKE_THEM =
  /\b(?:may(?: as well)?|can|(?:fine|ok|okay|her|him) to) (?:take|use|finish) (?:it|that|them|those|these)\b/i;
const IN_YOUTH =
  /^ (?:\w+ ){0,3}(?:in (?:her|his) (?:teens|\w+ties|\d0s)|as a (?:child|teenager|student)|(?:years|decades) ago)\b/i;

const QUESTION =
  /^\W*(?:is|are|(?:was|were)(?! going| about)|has|have|had|does|did|do|what|when|why|which|who|how|any)\b/i;
const ASKS_TO_GIVE = patternOf(String.raw`
  (?:can|could|should|may|shall|safe|ok|okay|suitable|fine|alright)\b, problem with,
  (?:what|how) about, interact, to (?:start|give|prescribe|try|add|take|use)\b`);
const BACKGROUND = /\b(?:on|taking|takes|with) $/i;

const OF_TODAY = patternOf(String.raw`
  (?:since|still|remains|now|today|currently|will|until|last|previous|continue\w*)\b,
  (?:start|give|prescribe|commence|restart|add|try|plan|rx)\b`);
const DATE_LEADS = /^\W*(?:(?:in|on) )?(?:\d{1,2} )?(?:[a-z]{3,9} )?\d{4}\b/i;
const YEAR = /\b(?:19|20)\d\d\b/;
const RECENT_DAYS = 60;

const USED_IN_PROCEDURES = ['local anaesthetic', 'antiseptic'];

const ENDINGS: MedicineAction[] = [
  'held',
  'stopped',
  'completed',
  'not-taking',
];
const UNSETTLED: MedicineAction[] = [
  'mentioned',
  'considered',
  'past',
  'allergy',
  'not-taking',
];
const DATED: MedicineAction[] = [
  'started',
  'changed',
  'restarted',
  'given',
  'taking',
  'mentioned',
];

/** "Started amoxicillin in March 2016" prescribes nothing today. */
function isLongAgo(
  { action, statedDate }: MedicineFact,
  { before, after }: Surroundings,
  today: string,
) {
  if (!statedDate || !DATED.includes(action) || today.startsWith(statedDate))
    return false;
  const isItsOwnDate = YEAR.test(after) || DATE_LEADS.test(before);
  return (
    isItsOwnDate &&
    !OF_TODAY.test(before + after) &&
    daysSince(statedDate, today) > RECENT_DAYS
  );
}

/** "Previously X, now Y", and the steps of a procedure: "after X, the lesion was excised". */
const isOfToday = (
  { classes, statedDate }: MedicineFact,
  { before }: Surroundings,
) =>
  /\bnow $/i.test(before) ||
  (!statedDate &&
    /^\W*(?:after|following)\b[^,;]*$/i.test(before) &&
    classes.some((id) => USED_IN_PROCEDURES.includes(id)));

/** Asking whether to give a drug is checked as a plan to; asking about its past is not. */
function actionAsked(action: MedicineAction, { before, after }: Surroundings) {
  const [opens, closes] = [QUESTION.test(before), after.endsWith('?')];
  if (!closes && (!opens || /[.!]$/.test(after))) return undefined;
  if (!ASKS_TO_GIVE.test(before + after))
    return opens && closes ? 'past' : undefined;
  const isProposed =
    action === 'mentioned' || (action === 'taking' && !BACKGROUND.test(before));
  return isProposed ? 'planned' : action;
}

/** In "no fever amoxicillin 500 mg" the denial has an object of its own. */
function deniesAnother(before: string) {
  const denied = DENIED_WORDS.exec(before)?.[1] ?? '';
  return (
    !/\b(?:with|on|from|to|after|or|of|for)\b/.test(denied) &&
    (/allergies/.test(denied) ||
      findConcepts(denied).some(({ id }) =>
        DENIABLE.includes(conceptOf(id)!.kind),
      ))
  );
}

/** "Sensitive to X. Script sent" prescribes X, if no other drug is named. */
function isTakenUp(
  action: MedicineAction,
  { before, after, next }: Surroundings,
) {
  if (ORDERED.test(before) && !NOT_ORDERED.test(before))
    return ['avoided', 'other-person', ...UNSETTLED].includes(action);
  if (action === 'avoided')
    return CHOSEN.test(before) || ONLY_ADVICE.test(after);
  if (!UNSETTLED.includes(action)) return false;
  if (CHOSEN.test(before)) return true;
  if (after.includes(DRUG)) return false;
  const rest = next.includes(DRUG) ? after : `${after} ${next}`;
  const issued = ISSUED.exec(rest)?.[0] ?? '';
  if (action === 'allergy')
    return issued.endsWith('course') && !/\bnot\b|n.t\b/.test(rest);
  return TAKEN_UP.test(after) || (action === 'mentioned' && issued !== '');
}

/**
 * The facts may leave a drug as merely mentioned, which suits a medication list. A safety check
 * must decide, so this looks for any further sign that the drug is given or ruled out.
 */
export function reviseAction(
  fact: MedicineFact,
  around: Surroundings,
  today: string,
): RevisedAction {
  const { action, dose, frequency } = fact;
  const { before, after } = around;
  const isBare = !dose && !frequency;
  const isDenied = ['avoided', 'not-taking', 'allergy'].includes(action);
  const isOrderedAnyway =
    (!isBare && deniesAnother(before) && !isBarred(around)) ||
    (ORDER_OPENS.test(before) && FIRST_TIME.test(after));
  if (isTakenUp(action, around) || (isDenied && isOrderedAnyway))
    return 'planned';
  if (
    ['avoided', 'stopped'].includes(action) &&
    DECLINES_ANOTHER_THING.test(after)
  )
    return 'spoken-of';
  if (action === 'allergy' || action === 'avoided') return action;
  const asked = actionAsked(action, around);
  if (asked) return asked;
  if (action === 'other-person')
    return BORROWED.test(before) ||
      (/['’]s (?:\w+ )?$/.test(before) &&
        MAY_TAKE_THEM.test(`${after} ${around.next}`))
      ? 'given'
      : action;
  if (LEFT_BEHIND.test(before) || NEVER_TAKEN.test(after.split(DRUG)[0]!))
    return 'avoided';
  if (
    TO_BE_HELD.test(after) ||
    (/\bno $/i.test(before) && FOR_A_WHILE.test(after))
  )
    return 'held';
  if (action === 'stopped' && WORN_IN_TURNS.test(after) && !STOPS.test(before))
    return 'taking';
  if (isBare && action === 'mentioned' && TRIED_BEFORE.test(before))
    return 'past';
  if (isBare && action === 'given' && IN_VIEW_OF.test(before)) return 'taking';
  if (action === 'past' && isOfToday(fact, around)) return 'given';
  if (action === 'given' && IN_YOUTH.test(after)) return 'past';
  if (isBare && COME_OFF.test(before)) return 'not-taking';
  if (action === 'completed' && STILL_TO_TAKE.test(after)) return 'taking';
  if (ENDS_NOW.test(after) || LAST_HAD_DAYS_AGO.test(after)) return 'stopped';
  if (isBare && isBarred(around)) return 'avoided';
  if (ENDINGS.includes(action)) return action;
  if (isTakenBack(fact, around) || (isBare && isBesideThePoint(fact, around)))
    return 'spoken-of';
  if (isBare && (isFirstThought(around) || NOT_AN_ORDER.test(before)))
    return 'spoken-of';
  if (FOR_ANOTHER.test(after)) return 'other-person';
  if (isLongAgo(fact, around, today)) {
    const isKeptOn =
      !isShortCourse(fact) &&
      action !== 'given' &&
      (!isBare || action === 'started');
    return isKeptOn ? 'taking' : 'past';
  }
  const isWeighed = action === 'mentioned' || action === 'considered';
  return isBare && isWeighed && (isRuledOut(around) || isOnlyTalk(around))
    ? 'spoken-of'
    : action;
}
