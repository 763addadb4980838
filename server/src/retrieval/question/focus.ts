import { isDrugClass } from '@clinical-record/clinical/drugs';
import { words } from '@clinical-record/clinical/text';
import { descendantsOf } from '@clinical-record/clinical/vocabulary';
import { ANY_MEDICINE } from '../../indexing/terms.ts';
import type { Ask } from './intent.ts';
import {
  isBroad,
  isKind,
  isOrdinal,
  isSubject,
  isTechnical,
  isVerb,
  runsOf,
  type Need,
} from './need.ts';
import { KIND_WORDS } from './wording.ts';

/** What a query is about, as its grammar shows it. */
export interface Focus {
  subject?: Need;
  /** The other needs of the subject's noun phrase: "trough" in "trough cortisol". */
  describers: Need[];
  /** The first noun phrase: "lot number" in "Lot number of her coil?". */
  opening: Need[];
  /** Further subjects in their own right: "ferritin" in "Hb and ferritin". */
  alongside: Need[];
  /** What the answer is one of: "statins" in "Which statins…?". */
  category?: Need;
  /** The noun after "which", whether or not its kinds are known. */
  asked?: Need;
  /** The noun after "how many". */
  counted?: Need;
  isList: boolean;
}

const SAME_PHRASE = /^(?: |-|'s )$/;
const COORDINATED = /^(?:,|,? and| [&+]) (?:(?:his|her|their|the|an?) )?$/i;
const CHOICE =
  /\b(?:which|what|list|name)(?: (?:kind|type|sort)s? of| (?:are|were))?(?: all)?(?: (?:of )?(?:his|her|their|the))? (?:(?:other|previous|current|first|last) )?$/i;
const AFTER_SETTING =
  /(?<=^(?:on|in|at|after|before|during|given|for)\b.*), (?:what|which|how|was|were|did|is|has)\b/i;
const HOW_MUCH = /\bhow (?:much|many) $/i;
const HISTORY = /^\w+ (?:history|hx)\b|^psh\b/i;
/** "Is she allergic to latex?" is about latex. */
const LEADS_TO_SUBJECT = /^(?:allergic|intolerant|sensiti[sz]ed)\b/i;
const PLURAL = /[^sui]s$/;
const LIKE_A_VERB = /(?:ing|ed|ly)$/;
const WHERE_OR_WHEN =
  /\b(?:(?:on|in|at) (?:the|his|her|their)|(?:during|after|before|since|under|following)(?: the| his| her| their)?) $/i;

/** The likelier a need is to be what the question is about, the earlier the test that it passes. */
const SUBJECTS = [
  (need: Need) =>
    isTechnical(need) &&
    !isBroad(need) &&
    !isVerb(need) &&
    !LEADS_TO_SUBJECT.test(need.label),
  (need: Need) => isTechnical(need) && !isBroad(need),
  isTechnical,
  (need: Need) => isSubject(need) && !LIKE_A_VERB.test(need.label),
  isSubject,
];

export const isMedicines = ({ keys, drugs }: Need) =>
  keys.has(ANY_MEDICINE) || drugs.some(isDrugClass);

const hasMembers = (need: Need) =>
  isMedicines(need) ||
  (need.role === 'hint' && KIND_WORDS.has(words(need.label)[0]!.stem)) ||
  (!isKind(need, 'anatomy', 'condition') &&
    need.concepts.some((id) => descendantsOf(id).size > 0));

/** "Previous operations?" asks for a list as surely as "Which operations…?" does. */
const pluralIn = (text: string, [first = []]: Need[][]) =>
  first
    .filter((need) => !isVerb(need))
    .slice(-1)
    .find(
      (need) =>
        (PLURAL.test(need.label) || HISTORY.test(text.slice(need.start))) &&
        need.role === 'term' &&
        hasMembers(need) &&
        (isKind(need, 'procedure', 'vaccine') || need.drugs.some(isDrugClass)),
    );

const describes = ({ role, label }: Need) =>
  role === 'word' && !LIKE_A_VERB.test(label) && !label.endsWith("'s");

/** "How many admissions?" is answered by listing them: a count would be our number, not the record's. */
export const isEvents = (counted?: Need) =>
  !!counted &&
  PLURAL.test(counted.label) &&
  isKind(counted, 'condition', 'procedure', 'topic');

/** The thing asked about comes first and ends its noun phrase; what narrows it down comes after. */
export function focusOf(
  text: string,
  needs: Need[],
  asks: ReadonlySet<Ask>,
): Focus {
  const phrases = runsOf(
    text,
    needs.filter(({ role }) => role !== 'period'),
    SAME_PHRASE,
  );
  const nounOf = (phrase: Need[]) =>
    SUBJECTS.map((test) => phrase.findLast(test)).find(Boolean);
  const chosen =
    phrases.find(([first]) => CHOICE.test(text.slice(0, first!.start))) ?? [];
  const plural = pluralIn(text, phrases);
  const category = chosen.findLast(hasMembers) ?? plural;
  // "On examination, what…" sets the scene before it asks.
  const askedAt = Math.max(0, text.search(AFTER_SETTING));
  const asking = phrases.filter(([first]) => first!.start >= askedAt);
  // In "Where was the node on the CT?", the CT only says where to look.
  const outright = asking.filter(
    ([first]) => !WHERE_OR_WHEN.test(text.slice(0, first!.start)),
  );
  const firstWith = (among: Need[][], tests = SUBJECTS) =>
    tests.map((test) => among.find((each) => each.some(test))).find(Boolean);
  const phrase =
    firstWith(outright, SUBJECTS.slice(0, 3)) ??
    firstWith(asking) ??
    firstWith(phrases) ??
    [];
  const subject = nounOf(phrase);

  const ends = phrases.map((needs) => ({
    needs,
    start: needs[0]!.start,
    end: needs.at(-1)!.end,
  }));
  const list =
    runsOf(text, ends, COORDINATED).find((run) =>
      run.some(({ needs }) => needs === phrase),
    ) ?? [];
  // "Hospital admissions?" asks for them all.
  const isBare =
    needs.length === 1 && !asks.has('yesOrNo') && isKind(needs[0]!, 'topic');
  const counted = phrases
    .find(([first]) => isBare || HOW_MUCH.test(text.slice(0, first!.start)))
    ?.findLast(isSubject);
  return {
    subject,
    opening: asking[0] ?? [],
    category,
    isList:
      asks.has('list') ||
      !!plural ||
      (isBare && HISTORY.test(text)) ||
      isEvents(counted),
    counted,
    asked: category ?? chosen.findLast(({ label }) => !LIKE_A_VERB.test(label)),
    describers: needs.filter(
      (need) =>
        need !== subject &&
        (isOrdinal(need) || (phrase.includes(need) && describes(need))),
    ),
    alongside: list.flatMap(({ needs }) =>
      needs === phrase ? [] : (nounOf(needs) ?? []),
    ),
  };
}
