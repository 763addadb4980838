import {
  daysSince,
  isAny,
  isInUse,
  isNamedBy,
  patternOf,
  useInRecord,
  usesInNote,
  usesInRecord,
  type Use,
} from '../drug-use/index.ts';
import type { Signs } from '../signs/index.ts';
import { STAND_INS, WASHOUT_DAYS } from './data/groups.ts';
import type { Party } from './party.ts';

export type DrugParty = Party & { use: Use };

/** These act on the whole body even as drops or gel. */
const ABSORBED = [
  'beta blocker',
  'miconazole',
  'nasal fluticasone',
  'oestrogen',
  'testosterone',
  'nitrate',
];
const SELF_STARTED =
  /\b(?:otc|over.the.counter|bought|buying|self.(?:medicat|treat)\w+|borrow\w+|online|health (?:food )?(?:shop|store)|st\.? john\S*|(?:for|past|last) (?:a|the (?:last|past)|a few|\d|two|three) (?:days|weeks?|fortnight))\b/i;
const WASHOUT = patternOf(String.raw`
  (?<!\b(?:no|without|without a) )(?:wash.?out|gap\b), drug.free, (?:weeks|months) (?:ago|later|after),
  (?:after|wait|in|for) (?:at least )?(?:(?:[2-9]|two|three|five|six) (?:full |clear )?weeks|\d\d (?:full |clear )?days|a fortnight)`);
const SHORT_WASHOUT = patternOf(String.raw`
  (?:36|48|72).?h, days (?:ago|later|after), (?:after|wait|in) \w+ days, last (?:week|month), (?:mon|tues|wednes|thurs|fri|satur|sun)day`);
const SHORT_WASHOUT_DAYS = 2;

const isSystemic = (use: Use) => !use.isLocal || isAny(use, ABSORBED);

/** "Avoid further anticoagulants" does not stop the one being taken. */
const isAboutOthers = (use: Use, { id, intent, sentence }: Use) =>
  intent === 'avoided' &&
  id !== use.id &&
  /\b(?:other|further|additional|more|extra)\b/i.test(sentence);

const washoutDays = (use: Use) =>
  Object.entries(WASHOUT_DAYS).find(([name]) => use.keys.has(name))?.[1] ?? 0;

const withStandIns = (use: Use): Use =>
  use.id in STAND_INS
    ? { ...use, keys: new Set([...use.keys, ...STAND_INS[use.id]!]) }
    : use;

function partyOf(uses: Use[], recorded: Use | undefined): DrugParty {
  const use = uses.find(({ intent }) => intent === 'new') ?? uses[0]!;
  const isStarted =
    use.intent === 'new' ||
    (!recorded &&
      (!uses.some(({ isHabit }) => isHabit) ||
        uses.some(({ sentence }) => SELF_STARTED.test(sentence))));
  return {
    id: use.id,
    label: use.label,
    news: isStarted ? 'started' : recorded ? undefined : 'learnt',
    spans: uses.flatMap(({ spans }) => spans),
    facts: recorded?.facts ?? [],
    use: withStandIns(use),
  };
}

/** What the patient will be taking if the text is acted on, and what was stopped but still lingers. */
export function drugsInPlay(signs: Signs): {
  taken: DrugParty[];
  lingering: DrugParty[];
} {
  const { medicines, today } = signs.context;
  const mentioned = usesInNote(signs).filter(isSystemic);
  const ended = mentioned.filter(({ intent }) => intent === 'ended');
  const dropped = [
    ...ended,
    ...mentioned.filter(({ intent }) => intent === 'avoided'),
  ];
  const record = medicines.map((medicine) => ({
    use: useInRecord(medicine),
    since: medicine.since,
  }));
  const current = usesInRecord(signs.context).filter(isSystemic);

  const all = [
    ...mentioned.filter(isInUse),
    ...current.filter(
      (use) =>
        !dropped.some(
          (drop) => isNamedBy(use, drop) && !isAboutOthers(use, drop),
        ),
    ),
  ];
  // "On a statin" adds nothing to the statin that is named elsewhere.
  const distinct = [...new Map(all.map((use) => [use.id, use])).values()];
  const specific = distinct.filter(
    (use) => !distinct.some((other) => other !== use && isNamedBy(other, use)),
  );
  const taken = specific.map(({ id }) =>
    partyOf(
      all.filter((use) => use.id === id),
      current.find((use) => use.id === id),
    ),
  );

  const daysWaited = WASHOUT.test(signs.text)
    ? Infinity
    : SHORT_WASHOUT.test(signs.text)
      ? SHORT_WASHOUT_DAYS
      : 0;
  const lingering = [
    ...ended.filter((use) => washoutDays(use) > daysWaited),
    ...record
      .filter(
        ({ use, since }) =>
          !isInUse(use) && daysSince(since, today) < washoutDays(use),
      )
      .map(({ use }) => use),
  ].map((use) => ({
    ...partyOf([use], use),
    label: `recently stopped ${use.label}`,
  }));
  return { taken, lingering };
}
