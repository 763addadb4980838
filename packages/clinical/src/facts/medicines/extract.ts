import {
  drugIdsOf,
  usualCourseOf,
  type DrugMention,
} from '../../drugs/index.ts';
import { overlaps, within, type Span } from '../../text/index.ts';
import { bounds, statedDateOf, type Reading } from '../reading.ts';
import type { AllergyFact, MedicineAction, MedicineFact } from '../types.ts';
import { actionOf, moodOf } from './action.ts';
import {
  markUp,
  type MedicineSentence,
  type Mention,
  type Verb,
} from './clause.ts';
import { listOf } from './lists.ts';
import {
  dosageOf,
  indicationIn,
  isOpenEnded,
  isSingleDose,
  lengthOf,
  reasonIn,
  type Stretch,
} from './particulars.ts';
import { readSwitches } from './switches.ts';
import { looksBack, verbsAfter, verbsBefore } from './verbs.ts';

const IN_USE = new Set<MedicineAction>([
  'started',
  'taking',
  'changed',
  'restarted',
]);
const HAS_REASON = new Set<MedicineAction>([
  'stopped',
  'held',
  'changed',
  'avoided',
  'not-taking',
]);

function stretchOf(sentence: MedicineSentence, index: number): Stretch {
  const { mentions, tokens, isFiller } = sentence;
  const mention = mentions[index]!;
  const previous = mentions[index - 1];
  const leadStart = ({ first }: Mention, floor: number) => {
    let at = first;
    while (at > floor && isFiller[at - 1]) at--;
    // Details that run straight on from the medicine before are that medicine's.
    return at === floor && floor > 0 ? first : at;
  };
  const following = mentions[index + 1];
  const stop =
    sentence.kind === 'row'
      ? undefined
      : tokens.find(
          ({ word }, i) => word === ';' && i >= mention.next && following,
        );
  const end = Math.min(
    following
      ? tokens[leadStart(following, mention.next)]!.start
      : sentence.end,
    stop?.start ?? Infinity,
  );
  return {
    lead: {
      start:
        tokens[leadStart(mention, previous?.next ?? 0)]?.start ?? mention.start,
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
) {
  let decided = before && {
    verb: before,
    ...actionOf(sentence, before, { first: before.first, next: mention.next }),
  };
  for (const verb of after) {
    const next = { verb, ...actionOf(sentence, verb) };
    const isWeak =
      ['take', 'past', 'consider', 'give'].includes(verb.role) &&
      next.action !== 'not-taking';
    const isTitration =
      decided?.action === 'started' &&
      next.action === 'changed' &&
      !sentence.dates.length;
    const yields =
      decided &&
      ['past', 'considered', 'mentioned'].includes(decided.action) &&
      verb.role !== 'past';
    if (
      !decided ||
      ((next.isPlain || next.action === 'not-taking') &&
        (!isWeak || yields) &&
        !isTitration)
    )
      decided = next;
  }
  return decided;
}

/** With no verb, the heading or a dosage has to speak for the medicine. */
function unspoken(
  reading: Reading,
  sentence: MedicineSentence,
  mention: Mention,
  stretch: Stretch,
): MedicineAction {
  const { negated, historical, hypothetical } = reading.assertionOf(mention);
  const listed = listOf(sentence)?.action;
  if (negated) return listed === 'started' ? 'avoided' : 'not-taking';
  if (listed && listed !== 'started') return listed;
  const mood = moodOf(sentence, mention);
  if (mood === 'tentative') return 'considered';
  const { dose, frequency } = dosageOf(sentence, stretch, 'taking');
  const isPrescription = Boolean(
    listed || dose || frequency || lengthOf(reading, sentence, stretch),
  );
  if (mood === 'conditional') return 'planned';
  if (historical) return 'past';
  if (!isPrescription || (hypothetical && !dose)) return 'mentioned';
  return listed ?? 'taking';
}

function describe(
  reading: Reading,
  sentence: MedicineSentence,
  mention: DrugMention,
  stretch: Stretch,
  said: MedicineAction,
  anchor: Span,
): MedicineFact {
  const { text } = reading;
  const isOnce =
    isSingleDose(text, stretch) ||
    drugIdsOf(mention).every((id) => usualCourseOf(id) === 'once');
  const dosage = dosageOf(sentence, stretch, said);
  const length = lengthOf(reading, sentence, stretch);
  let action = said;
  if (IN_USE.has(said) && isOnce && !dosage.frequency) action = 'given';
  if (
    said === 'given' &&
    !isOnce &&
    (dosage.frequency || length) &&
    !reading.assertionOf(mention).historical
  )
    action = 'started';
  if (
    said === 'stopped' &&
    /\b(?:for now|while|whilst|until|pending|temporar)|\bfor \d+ ?(?:h|d|w|\/)/i.test(
      text.slice(stretch.tail.start, stretch.tail.end),
    )
  )
    action = 'held';
  const isRunning = IN_USE.has(action) || action === 'held';
  return {
    kind: 'medicine',
    ...bounds(mention),
    sentence: bounds(sentence),
    statedDate: statedDateOf(sentence, anchor),
    name: mention.name.toLowerCase(),
    ingredients: mention.ingredients,
    classes: mention.classes,
    isClass: mention.isClass,
    action,
    ...dosage,
    reason: HAS_REASON.has(action) ? reasonIn(text, stretch) : undefined,
    indication: IN_USE.has(action) ? indicationIn(text, stretch) : undefined,
    courseDays:
      isRunning && action !== 'changed' && !isElapsed(sentence, mention)
        ? length
        : undefined,
    longTerm: isOpenEnded(text, stretch) || undefined,
  };
}

/** "Has been on it for 3 years" gives the time so far, not the length of a course. */
const isElapsed = ({ tokens }: MedicineSentence, mention: Span) =>
  tokens.some(
    ({ word, start }) =>
      start < mention.start &&
      mention.start - start < 30 &&
      ['been', 'on', 'taking', 'using'].includes(word),
  ) &&
  !tokens.some(({ word }) =>
    /^(?:start|commenc|continu|discharged|home|put|placed|stop)/.test(word),
  );

function readSentence(
  reading: Reading,
  sentence: MedicineSentence,
  allergies: AllergyFact[],
): MedicineFact[] {
  const before = verbsBefore(sentence);
  const after = verbsAfter(sentence, before);
  const switches = readSwitches(sentence, before);
  const listed = listOf(sentence);
  return sentence.mentions.map((mention, i) => {
    const stretch = stretchOf(sentence, i);
    const decided = decide(sentence, mention, before[i], after[i]!);
    const { otherPerson, historical } = reading.assertionOf(mention);
    let action =
      switches[i]?.action ??
      decided?.action ??
      unspoken(reading, sentence, mention, stretch);
    const isVerbless =
      !switches[i] &&
      (!decided || ['past', 'give'].includes(decided.verb.role));
    if (
      allergies.some((allergy) => overlaps(allergy, mention)) &&
      (isVerbless ||
        (action === 'taking' && decided?.verb.end === decided!.verb.start + 2))
    )
      action = 'allergy';
    else if (
      otherPerson &&
      !(
        decided &&
        sentence.tokens[decided.verb.next]?.word &&
        /^(?:her|his|my)$/.test(sentence.tokens[decided.verb.next]!.word)
      )
    )
      action = 'other-person';
    else if (
      action === 'taking' &&
      historical &&
      !listed?.list &&
      decided?.verb.role !== 'confirm' &&
      /\b(?:was|were|had|used)\b/i.test(
        reading.text.slice(sentence.start, mention.start),
      )
    )
      action = 'past';
    const isLookingBack = decided && decided.verb.start > mention.start;
    return {
      ...describe(
        reading,
        sentence,
        mention,
        stretch,
        action,
        isLookingBack ? decided.verb : mention,
      ),
      list: action === 'taking' ? listed?.list : undefined,
      confirmed:
        (action === 'taking' && decided?.verb.role === 'confirm') || undefined,
      replaces: switches[i]?.replaces,
    };
  });
}

const FOLLOW_UPS = new Set([
  'stop',
  'hold',
  'change',
  'restart',
  'avoid',
  'take',
]);
const FURTHEST_ANTECEDENT = 2;

/** "Cough since ramipril. Stop it." A verb with no medicine of its own belongs to the last one named. */
function readFollowUp(
  reading: Reading,
  sentence: MedicineSentence,
  source: MedicineSentence,
): MedicineFact | undefined {
  const named = source.mentions.at(-1)!;
  const isAmbiguous = source.mentions.some(
    (other) => other.name !== named.name && !other.isClass,
  );
  const limit = sentence.mentions[0]?.first ?? Infinity;
  const [object] = verbsBefore(sentence);
  const verb = sentence.verbs.find(
    (candidate) =>
      candidate.next <= limit &&
      candidate !== object &&
      FOLLOW_UPS.has(candidate.role) &&
      looksBack(sentence, candidate, 0),
  );
  if (!verb || isAmbiguous || reading.assertionOf(named).otherPerson)
    return undefined;
  const { action, isPlain } = actionOf(sentence, verb);
  const stretch = {
    lead: { start: verb.start, end: verb.start },
    tail: { start: verb.end, end: sentence.mentions[0]?.start ?? sentence.end },
  };
  const fact = describe(reading, sentence, named, stretch, action, verb);
  const isVague =
    (action === 'changed' || action === 'taking') &&
    !fact.dose &&
    !fact.frequency;
  if ((!isPlain && action !== 'not-taking') || isVague) return undefined;
  return { ...fact, sentence: { start: source.start, end: sentence.end } };
}

export function extractMedicines(
  reading: Reading,
  drugs: DrugMention[],
  allergies: AllergyFact[],
): MedicineFact[] {
  const facts: MedicineFact[] = [];
  let source: { sentence: MedicineSentence; index: number } | undefined;
  reading.sentences.forEach((plain, index) => {
    const named = within(drugs, plain);
    if (
      source &&
      (index - source.index > FURTHEST_ANTECEDENT ||
        plain.opens === 'paragraph' ||
        (plain.opens && plain.kind !== 'prose'))
    )
      source = undefined;
    if (!named.length && !source) return;
    const sentence = markUp(reading.text, plain, named);
    const followUp = source && readFollowUp(reading, sentence, source.sentence);
    if (followUp) facts.push(followUp);
    facts.push(...readSentence(reading, sentence, allergies));
    if (named.length) source = { sentence, index };
  });
  return facts;
}
