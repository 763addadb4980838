import { overlaps } from '../../text/index.ts';
import { statedDateOf, wordsBetween, type Reading } from '../reading.ts';
import type { AllergyFact, MedicineAction, MedicineFact } from '../types.ts';
import { actionOf, IN_USE, moodOf } from './action.ts';
import type { MedicineSentence, Mention, Verb } from './clause.ts';
import { describe } from './describe.ts';
import { leaningOf } from './leaning.ts';
import { listKindOf, listOf } from './lists.ts';
import { carriedOver, markFormer, shareCourses } from './neighbours.ts';
import { dosageOf, lengthOf, type Stretch } from './particulars.ts';
import { readSwitches } from './switches.ts';
import { verbsAfter, verbsBefore } from './verbs.ts';

type Decision = { verb: Verb; action: MedicineAction };

const WEAK_VERBS = new Set(['take', 'past', 'consider', 'give']);
const WEAK_ACTIONS = new Set<MedicineAction>([
  'past',
  'considered',
  'mentioned',
]);
const FURTHEST_DOSAGE = 50;
const PAST_TENSE = new Set(['was', 'were', 'had', 'used', 'needing']);
const WHICH_WAS = /(?:\(|which was|which had been|previously)$/;
const OWN = new Set(['her', 'his', 'my']);

function stretchOf(sentence: MedicineSentence, index: number): Stretch {
  const { mentions, tokens, isFiller } = sentence;
  const [previous, mention, following] = [
    mentions[index - 1],
    mentions[index]!,
    mentions[index + 1],
  ];
  function leadStart({ first }: Mention, floor: number) {
    let at = first;
    while (at > floor && isFiller[at - 1]) at--;
    // Details that run straight on from the medicine before are that medicine's.
    return tokens[at === floor && floor > 0 ? first : at]!.start;
  }
  const stop =
    following &&
    tokens
      .slice(mention.next, following.first)
      .find(({ word }) => word === ';');
  const end =
    stop && sentence.kind !== 'row'
      ? stop.start
      : following
        ? leadStart(following, mention.next)
        : sentence.end;
  return {
    lead: {
      start: leadStart(mention, previous?.next ?? 0),
      end: mention.start,
    },
    tail: { start: mention.end, end },
  };
}

/** The verb that has the last word: "started in May, stopped in June" is a stop, but "start 5 mg, increase to 10 mg" a start. */
function decide(
  sentence: MedicineSentence,
  mention: Mention,
  before: Verb | undefined,
  after: Verb[],
): Decision | undefined {
  let decided = before && {
    verb: before,
    ...actionOf(sentence, before, { first: before.first, next: mention.next }),
  };
  for (const verb of after) {
    const next = { verb, ...actionOf(sentence, verb) };
    const isStrong =
      !WEAK_VERBS.has(verb.role) ||
      (decided && WEAK_ACTIONS.has(decided.action) && verb.role !== 'past');
    const isTitration =
      decided?.action === 'started' &&
      next.action === 'changed' &&
      verb.role !== 'taper' &&
      (verb.role === 'switch' || !sentence.dates.length);
    const isRefusal =
      next.action === 'not-taking' ||
      (next.action === 'avoided' && decided?.action === 'considered');
    const staysStopped =
      (decided?.action === 'stopped' &&
        (next.action === 'avoided' ||
          next.action === 'completed' ||
          verb.role === 'switch')) ||
      (decided?.action === 'completed' && verb.role === 'taper');
    const staysHeld =
      decided?.action === 'held' &&
      verb.role === 'restart' &&
      ['to', 'be'].includes(sentence.tokens[verb.first - 1]!.word) &&
      next.action !== 'stopped';
    const isBackground =
      decided?.action === 'restarted' &&
      decided.verb === before &&
      !sentence.tokens[before.first]!.word.endsWith('ed') &&
      WHICH_WAS.test(
        wordsBetween(sentence.tokens, mention.next, verb.first).join(' '),
      );
    if (staysHeld || isBackground) continue;
    // "Stopping it is not recommended."
    if (
      staysStopped &&
      next.action === 'avoided' &&
      before?.first === 0 &&
      sentence.tokens[0]!.word.endsWith('ing') &&
      sentence.tokens[mention.next]?.word === 'is'
    )
      return { verb, action: 'taking' };
    if (
      !decided ||
      isRefusal ||
      (next.isPlain && isStrong && !isTitration && !staysStopped)
    )
      decided = next;
  }
  return decided;
}

/** "Since May 2022: gemcitabine" still goes on. */
const isSince = (
  { tokens, dates: [date] }: MedicineSentence,
  mention: Mention,
) =>
  date !== undefined &&
  date.end < mention.start &&
  tokens.find(({ word }) => word !== '-')?.word === 'since' &&
  tokens.find(({ start }) => start >= date.end)?.word === ':';

/** With no verb, the heading or a dosage has to speak for the medicine. */
function unspoken(
  reading: Reading,
  sentence: MedicineSentence,
  mention: Mention,
  stretch: Stretch,
): MedicineAction {
  const { negated, historical, hypothetical } = reading.assertionOf(mention);
  const listed = listOf(sentence)?.action;
  if (negated) return 'avoided';
  // A dosage far down the sentence is about something else.
  const near = {
    ...stretch,
    tail: {
      start: mention.end,
      end: Math.min(stretch.tail.end, mention.end + FURTHEST_DOSAGE),
    },
  };
  const { dose, frequency } = dosageOf(reading, sentence, near, 'taking');
  if (listed === 'allergy' && frequency) return 'taking';
  if (listed && listed !== 'started') return listed;
  const mood = moodOf(sentence, mention);
  const isDiscussed =
    sentence.verbs.findLast(({ next }) => next <= mention.first)?.role ===
    'consider';
  if (mood === 'tentative' || (isDiscussed && !dose)) return 'considered';
  if (mood === 'conditional') return 'planned';
  if (isSince(sentence, mention)) return 'taking';
  // "PMH: migraine, sumatriptan 50 mg prn" gives today's prescription.
  const isStanding =
    dose !== undefined &&
    frequency === 'as needed' &&
    !sentence.dates.length &&
    !sentence.tokens.some(({ word }) => PAST_TENSE.has(word));
  if (historical && !isStanding) return 'past';
  if (dose && sentence.tokens[mention.next]?.word === 'to') return 'changed';
  if (hypothetical && !dose) return 'mentioned';
  if (lengthOf(reading, sentence, stretch) !== undefined) return 'started';
  return listed ?? (dose || frequency ? 'taking' : 'mentioned');
}

/** In "her husband stopped his tablets" the pronoun has changed, so they are the husband's. */
const isRelativesOwn = (before: string[]) =>
  OWN.has(before[0]!) && before[0] !== 'my' && before[0] !== before.at(-1);

/** Whose medicine it is, and when, can overrule what is done with it. */
function inContext(
  reading: Reading,
  sentence: MedicineSentence,
  mention: Mention,
  action: MedicineAction,
  verb?: Verb,
): MedicineAction {
  const { otherPerson, historical } = reading.assertionOf(mention);
  const before = wordsBetween(sentence.tokens, 0, mention.first);
  // In "wife stopped his tablets" the relative acts for the patient.
  if (
    otherPerson &&
    !(verb && OWN.has(before.at(-1) ?? '') && !isRelativesOwn(before))
  )
    return 'other-person';
  if (!historical || listOf(sentence)?.list || verb?.role === 'confirm')
    return action;
  const isPastUse =
    action === 'taking' && before.some((word) => PAST_TENSE.has(word));
  const isUndatedStart =
    action === 'started' &&
    !statedDateOf(sentence, mention) &&
    before.some((word) => word === 'previously' || word === 'past');
  return isPastUse || isUndatedStart ? 'past' : action;
}

export function readSentence(
  reading: Reading,
  sentence: MedicineSentence,
  allergies: AllergyFact[],
): MedicineFact[] {
  const before = verbsBefore(sentence);
  const after = verbsAfter(sentence, before);
  const switches = readSwitches(sentence, before);
  const list = listKindOf(reading.text, sentence);
  const facts: MedicineFact[] = [];
  sentence.mentions.forEach((mention, i) => {
    const stretch = stretchOf(sentence, i);
    const decided = decide(sentence, mention, before[i], after[i]!);
    const verb = decided?.verb;
    // On a list, "hold if the pulse is slow" is said of a medicine that is taken.
    const isListed =
      list !== undefined &&
      verb !== before[i] &&
      ['mentioned', 'planned'].includes(decided?.action ?? '') &&
      verb?.role !== 'start';
    const own =
      switches[i]?.action ??
      (isListed ? 'taking' : decided?.action) ??
      unspoken(reading, sentence, mention, stretch);
    const isUnsaid = own === 'mentioned' && !decided && !switches[i];
    const said =
      (isUnsaid && carriedOver(sentence, i, facts.at(-1)?.action)) || own;
    // "Rash on penicillin" and "hives after taking it" tell of the allergy, not of today's medicines.
    const isOnlyCause =
      !switches[i] &&
      (!verb ||
        ['past', 'give'].includes(verb.role) ||
        sentence.tokens[verb.first]!.word === 'on');
    const isAllergy =
      isOnlyCause && allergies.some((allergy) => overlaps(allergy, mention));
    const action = isAllergy
      ? 'allergy'
      : inContext(reading, sentence, mention, said, verb);
    const fact = describe(reading, sentence, {
      mention,
      stretch,
      action,
      verb,
    });
    facts.push({
      ...fact,
      leaning: leaningOf(reading, sentence, i, fact.action),
      list: IN_USE.has(action) ? list : undefined,
      confirmed: (action === 'taking' && verb?.role === 'confirm') || undefined,
      replaces: switches[i]?.replaces,
    });
  });
  return markFormer(reading.text, sentence, shareCourses(sentence, facts));
}
