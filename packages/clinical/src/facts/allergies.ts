import { findDrugs, type DrugMention } from '../drugs/index.ts';
import {
  cueFinder,
  overlaps,
  within,
  wordSet,
  type Span,
} from '../text/index.ts';
import { conceptOf } from '../vocabulary/index.ts';
import {
  ALLERGY_CUES,
  ALLERGY_HEADING,
  CAUSE_FOLLOWS,
  CAUSE_PRECEDES,
  PATIENT_LEADS,
  TESTED_FOR_EFFECT,
} from './data/allergy-cues.ts';
import { treatsReactions } from './medicines/reactions.ts';
import { belongsTo } from './medicines/timeline.ts';
import {
  bounds,
  quote,
  rangeOf,
  statedDateOf,
  wordsBetween,
  type Reading,
  type ReadSentence,
  type TokenRange,
} from './reading.ts';
import type { AllergyFact } from './types.ts';

type Substance = Span &
  TokenRange &
  Pick<DrugMention, 'ingredients' | 'classes' | 'isClass'>;
type AllergyCue = ReturnType<typeof findCues>[number];

const findCues = cueFinder(ALLERGY_CUES);

const JOINERS = wordSet(', and or & / + ; all other also including incl');
const OPENS_REACTION = wordSet('( - : causes caused gives gave gets');
const ENDS_LIST =
  /^(?:so|but|therefore|instead|however|tolerat\w+|start\w*|giv\w+|gave|prescrib\w+|us\w+|tak\w+|on|continu\w+|tr(?:y|ied|eat\w*)|switch\w*|chang\w+|for|plan|rx|will|meds|medications?|dh|needs?|has|had|fine|ok)$/;
const PRESCRIPTION =
  /^[^,;(]{0,12}\d\s?(?:mg|mcg|g|units)\b|^\s+(?:instead|started|given|prescribed|commenced|issued|tds|bd|od|qds|for|is|was|tolerated)\b/i;
const DOSING =
  /\d\s?(?:mg|mcg|g|units)\b.{0,20}\b(?:od|bd|tds|qds|bid|tid|daily|nocte|prn)\b/i;
const NO_ALLERGY =
  /(?<!(?:probably|possibly|likely|may be|or) )\bnot (?:an allergy|allergic in nature|drug[- ]related)\b/i;
/** "ALL:" may head the treatment of a leukaemia. */
const SHORT_HEADING = /^(?:All|Allg|Algy):/;
const REACTED_AFTER_ALL =
  /\b(?:but|however|then)\b[^.;]*(?<!\b(?:no|not|never) )\b(?:reacted|positive|failed)\b/i;
const LONGEST_GAP = 3;
const LONGEST_STORY = 9;

function substancesIn(
  { text, concepts }: Reading,
  sentence: ReadSentence,
): Substance[] {
  const drugs = findDrugs(text.slice(sentence.start, sentence.end), {
    loose: true,
    fuzzy: true,
  }).map((drug) => ({
    ...drug,
    start: drug.start + sentence.start,
    end: drug.end + sentence.start,
  }));
  const others = within(concepts, sentence)
    .filter(
      (found) =>
        conceptOf(found.id)!.kind === 'substance' &&
        !drugs.some((drug) => overlaps(drug, found)),
    )
    .map((found) => ({
      ...bounds(found),
      ingredients: [],
      classes: [],
      isClass: false,
    }));
  return [...drugs, ...others]
    .sort((a, b) => a.start - b.start)
    .map((each) => ({ ...each, ...rangeOf(sentence.tokens, each) }));
}

/** The substances listed from a place onwards: "penicillin (rash), codeine and latex". */
function listedFrom(
  { text }: Reading,
  { tokens, end }: ReadSentence,
  from: number,
  substances: Substance[],
): Substance[] {
  const listed: Substance[] = [];
  for (const substance of substances.filter(({ first }) => first >= from)) {
    const gap = wordsBetween(
      tokens,
      listed.at(-1)?.next ?? from,
      substance.first,
    );
    const outside = gap
      .join(' ')
      .replace(/\([^)]*\)/g, '')
      .split(' ')
      .filter(Boolean);
    const isJoined = listed.length
      ? JOINERS.has(outside.at(-1) ?? '') || outside.at(-1) === '('
      : outside.length <= LONGEST_GAP || JOINERS.has(outside.at(-1)!);
    const isPrescribed =
      listed.length > 0 && PRESCRIPTION.test(text.slice(substance.end, end));
    if (
      !isJoined ||
      isPrescribed ||
      outside.length > LONGEST_STORY ||
      outside.some((word) => ENDS_LIST.test(word))
    )
      break;
    listed.push(substance);
  }
  return listed;
}

function subjectsOf(
  reading: Reading,
  sentence: ReadSentence,
  cue: AllergyCue,
  substances: Substance[],
): Substance[] {
  const { tokens } = sentence;
  const before = substances.findLast(({ next }) => next <= cue.first);
  const after = substances.find(({ first }) => first >= cue.next);
  const lead = before && wordsBetween(tokens, before.next, cue.first);
  const tail = after && wordsBetween(tokens, cue.next, after.first);
  const touches =
    lead && lead.every((word) => ['(', '-', ':', 'drug'].includes(word));
  switch (cue.roles[0]) {
    case 'allergicTo':
    case 'intolerantOf':
      return lead?.length === 0 && tokens[cue.next - 1]!.word !== 'to'
        ? [before!]
        : listedFrom(reading, sentence, cue.next, substances);
    case 'sensitiveTo': {
      if (
        tail?.length !== 0 ||
        !PATIENT_LEADS.test(wordsBetween(tokens, 0, cue.first).join(' '))
      )
        return [];
      const namesReaction = findCues(tokens).some(
        (other) =>
          other.roles[0] === 'reaction' &&
          other.first > cue.first &&
          wordsBetween(tokens, cue.next, other.first).some((word) =>
            OPENS_REACTION.has(word),
          ) &&
          !reading.assertionOf(other).negated,
      );
      return listedFrom(reading, sentence, cue.next, substances).filter(
        (each) => namesReaction || !belongsTo(each, TESTED_FOR_EFFECT),
      );
    }
    case 'allergy':
    case 'intolerance':
      if (touches)
        return substances.filter(
          (each) =>
            each === before ||
            (each.next === before!.first - 1 &&
              ['and', '/'].includes(tokens[each.next]!.word)),
        );
      return tail && tail.every((word) => word === '(')
        ? listedFrom(reading, sentence, after.first, substances)
        : [];
    case 'reaction': {
      const isTreatment = (words: string[]) =>
        words.some((word) =>
          /^(?:treat|improv|settl|resolv|respond|respons|clear|better|help|chang|switch|swap|for$|no$|start$|;)/.test(
            word,
          ),
        );
      const isTreated = wordsBetween(
        tokens,
        cue.first - LONGEST_GAP,
        cue.first,
      ).some((word) => word.startsWith('treat'));
      if (
        !isTreated &&
        tail &&
        tail.length <= LONGEST_STORY &&
        !isTreatment(tail) &&
        CAUSE_FOLLOWS.test(tail.join(' ')) &&
        !treatsReactions(after)
      )
        return [after];
      return lead &&
        lead.length <= LONGEST_STORY &&
        !isTreatment(lead) &&
        CAUSE_PRECEDES.test(lead.join(' ')) &&
        !treatsReactions(before)
        ? [before]
        : [];
    }
    default:
      return [];
  }
}

const STATED_REACTION =
  /^\s*(?:allergy\s*)?(?:\(([^()]{2,60})\)|[-–:]\s+([^,;.]{2,60}))/i;

function readSentence(reading: Reading, sentence: ReadSentence): AllergyFact[] {
  const { text } = reading;
  const cues = findCues(sentence.tokens);
  const isListed =
    sentence.kind !== 'heading' &&
    (ALLERGY_HEADING.test(sentence.section) ||
      SHORT_HEADING.test(quote(text, sentence))) &&
    !DOSING.test(text.slice(sentence.start, sentence.end));
  if (!cues.length && !isListed) return [];
  const substances = substancesIn(reading, sentence);
  const common = { kind: 'allergy', sentence: bounds(sentence) } as const;
  const has = (role: string) => cues.filter((cue) => cue.roles[0] === role);
  const isMeant = (span: Span) => {
    const { hypothetical, otherPerson } = reading.assertionOf(span);
    return !hypothetical && !otherPerson;
  };
  const isDisproved =
    !REACTED_AFTER_ALL.test(quote(text, sentence)) &&
    has('disproved').some(
      (cue) => isMeant(cue) && !reading.assertionOf(cue).negated,
    );

  const isExplainedAway = NO_ALLERGY.test(
    text.slice(sentence.start, sentence.end),
  );

  const statuses = new Map<Substance, AllergyFact['status']>();
  if (isListed && !has('noneKnown').length)
    for (const each of listedFrom(reading, sentence, 0, substances))
      statuses.set(each, 'allergic');
  for (const cue of cues.filter(isMeant)) {
    for (const substance of subjectsOf(reading, sentence, cue, substances)) {
      const isDenied =
        !/^(?:no|nkd?a)$/.test(sentence.tokens[cue.first]!.word) &&
        reading.assertionOf(cue.first < substance.first ? cue : substance)
          .negated;
      if ((isDenied || isExplainedAway) && cue.roles[0] === 'reaction')
        continue;
      if (!statuses.has(substance) || isDenied)
        statuses.set(
          substance,
          isDenied
            ? 'denied'
            : cue.roles[0]!.startsWith('intoleran')
              ? 'intolerant'
              : 'allergic',
        );
    }
  }
  if (
    isDisproved &&
    /allerg|hypersensitiv|challenge|label/i.test(
      text.slice(sentence.start, sentence.end),
    )
  ) {
    for (const substance of statuses.size
      ? [...statuses.keys()]
      : substances.slice(0, 1))
      statuses.set(substance, 'disproved');
  }

  const reaction = has('reaction').find(
    (cue) => !reading.assertionOf(cue).negated,
  );
  const facts = [...statuses].map(([substance, status]): AllergyFact => {
    const stated = STATED_REACTION.exec(
      text.slice(substance.end, sentence.end),
    );
    const { ingredients, classes, isClass } = substance;
    return {
      ...common,
      ...bounds(substance),
      statedDate: statedDateOf(sentence, substance),
      substance: quote(text, substance).toLowerCase(),
      ingredients,
      classes,
      isClass,
      status,
      reaction:
        stated?.[1] ??
        stated?.[2] ??
        (reaction && statuses.size === 1
          ? quote(text, reaction).toLowerCase()
          : undefined),
    };
  });
  const none = has('noneKnown').map((cue): AllergyFact => ({
    ...common,
    ...bounds(cue),
    substance: '',
    ingredients: [],
    classes: [],
    isClass: false,
    status: 'denied',
  }));
  return [...facts, ...none];
}

const CLEARS_THE_DRUG =
  /^\W*(?:not (?:drug[- ]related|a drug (?:rash|reaction))|de-?label+ed|(?:allergy|label|alert)(?: \w+)? (?:removed|deleted|retired))\b/i;

/** "Rash was scabies, and went while still on X. Not drug related." The verdict is on the medicine just named. */
function readVerdict(
  reading: Reading,
  sentence: ReadSentence,
  previous: ReadSentence | undefined,
): AllergyFact[] {
  const { text } = reading;
  if (!previous || !CLEARS_THE_DRUG.test(quote(text, sentence))) return [];
  const drug = substancesIn(reading, previous).at(-1);
  if (!drug || substancesIn(reading, sentence).length > 0) return [];
  const { ingredients, classes, isClass } = drug;
  return [
    {
      kind: 'allergy',
      ...bounds(drug),
      sentence: { start: previous.start, end: sentence.end },
      substance: quote(text, drug).toLowerCase(),
      ingredients,
      classes,
      isClass,
      status: 'disproved',
    },
  ];
}

export const extractAllergies = (reading: Reading): AllergyFact[] =>
  reading.sentences.flatMap((sentence, at, all) => [
    ...readSentence(reading, sentence),
    ...readVerdict(reading, sentence, all[at - 1]),
  ]);
