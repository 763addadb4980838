import type { MedicineFact } from '../../facts/index.ts';
import { DRUG, LIST, REST_OF_LIST, type Surroundings } from './ruled-out.ts';
import { anyOf, patternOf } from './wording.ts';

const SUPPLIED =
  anyOf(`given, prescribed, issued, dispensed, supplied, administered, ordered, started, starting, prescribing,
  giving, taken, bought, collected, filled, used, hung, signed, sent, chosen, going ahead, proceeding, pursued, actioned`);
/** The verb has no object of its own, so it speaks of the drug. */
const NO_OBJECT = String.raw`(?: (?:it|this|that|them|any|either|one))?(?=\s*(?:[.,;:)–—-]|$)| (?:as|because|since|given|due|owing|in view|with|on account|before|and|so|by|from the (?:order|chart)|for (?:her|him|that)|today|here|after|once|when)\b)`;
/** Nor has it a subject of its own, as it has in "admission declined". */
const NO_SUBJECT = String.raw`(?:^|[.;]|(?<!\. (?:(?!allerg|interact).)*)[,:(–—-]|\b(?:so|but|and|which|therefore|hence)\b)\s*(?:(?:i|we|she|he|patient|pt|pharmacy|pharmacist|it|this|that|these|both|request|order|script|prescription|rx|dose|the|has|have|had|was|were|is|are|am|having|been|will|now|then|therefore|politely) )*`;

const NEVER_REACHED = new RegExp(
  anyOf(String.raw`
    \b(?:none|neither|no doses?) (?:\w+ ){0,2}?${SUPPLIED}${NO_OBJECT},
    \b(?:took|taken|received|had) none\b,
    \bbefore (?:it|any|any doses?|a dose|the first dose) (?:was|were|had been|could be) ${SUPPLIED},
    ${NO_SUBJECT}never ${SUPPLIED}(?! (?:it )?before)${NO_OBJECT},
    ${NO_SUBJECT}(?:cancell?ed|voided|retracted|rescinded|intercepted|unchecked|unticked|deselected|deleted|(?:crossed|struck) (?:off|out|through))${NO_OBJECT},
    ^\s*[:?=–-]\s*(?:no|n|none|nil|denies|denied)\s*(?:[.,;(]|$),
    ^ (?:line|box|order|entry|section) (?:was |is )?(?:(?:crossed|struck|scored) (?:off|out|through)|deleted|unticked|unchecked|removed),
    \(inactive\),
    \bwrong (?:patient|chart|record), \b(?:scratch|strike|cancel|disregard) that\b`),
  'i',
);
const REFUSED = new RegExp(
  anyOf(String.raw`
    ${NO_SUBJECT}(?:not|never|\w+n.t) (?:be |been |being |to be )?${SUPPLIED}${NO_OBJECT},
    ${NO_SUBJECT}(?:declined|refused|rejected|denied|vetoed|overruled|discouraged|dissuaded|avoided|withheld|dropped|abandoned)${NO_OBJECT},
    \b(?:advised|decided|counsell?ed|warned|recommended|cautioned) (?:\w+ )?against${NO_OBJECT},
    \b(?:told|advised|asked|agrees?|agreed|knows|warned|decided) (?:her |him |them )?not to(?: (?:take|use|buy|start|have|try))?${NO_OBJECT},
    \b(?:said|answer is|answered|advised|told (?:her|him|them)) no${NO_OBJECT},
    \bso not (?:that|this)\b,
    \bnothing (?:\w+ )?(?:prescribed|issued|given|started|supplied), \bno (?:prescription|script|rx) (?:was )?(?:given|issued|written|sent),
    ^\W*(?:no|never|n)\s*(?:[.,;:(–—-]|$)`),
  'i',
);
/** "With her X" names what is taken already, and does not turn to another drug. */
const BACKGROUND = new RegExp(
  String.raw`\b(?:with|on|given|of|to|takes|taking) (?:(?:her|his|the) )?${DRUG}(?! ?\d)`,
  'gi',
);
/** "X 2 g is usual, but she is allergic so Y." */
const REPLACED_FOR_CAUSE = new RegExp(
  String.raw`^[^${DRUG}]*\b${anyOf(`(?:but|however),? (?:s?he is |s?he's |patient is )?allergic, (?:saw|noticed|spotted) (?:the|her|his) allergy, in error, by mistake`)}[^${DRUG}]{0,25}\b${anyOf(
    `so, therefore, (?:changed|switched|swapped|amended|corrected) (?:it )?to, replaced (?:with|by)`,
  )} ${DRUG}`,
  'i',
);
const LEFT_OUT = /(?:\banything but|\[ \]|☐) $/i;
const NOT_YET = /\b(?:yet|so far|until|stock|anyway|regardless|overrid\w+)\b/i;

const ANIMAL = anyOf(
  `vet, dog, cat, puppy, kitten, horse, pony, rabbit, pet, spaniel, terrier, labrador, collie, cattle, herd, sheep`,
);
const FOR_AN_ANIMAL = new RegExp(
  String.raw`\b(?:${ANIMAL}(?:['’]s| (?:is |was |has been )?(?:on|put on|started on|having|taking|takes|gets|needs|prescribed|given))) @|\bgiv\w+ (?:the|her|his) ${ANIMAL} (?:\w+ )?@|@[^.;,]{0,25}\b(?:from the vet|(?:for|to) (?:the|her|his|their) (?:\w+ )?${ANIMAL}\b(?! (?:bite|scratch|allerg)))`,
  'i',
);
/** The drug is a subject of talk, work or paperwork. */
const ONLY_A_TOPIC = patternOf(String.raw`
  (?:read|reading|heard|saw|seen) (?:\w+ ){0,2}(?:about|that|online), article, advert, newspaper, podcast, documentary, internet,
  works? (?:as|in|at|with|for)\b, factory, manufactur, handl(?:es|ing), dispens(?:es|ing)\b, (?:revising|studying|essay|lecture|teaching),
  insurance, solicitor, complain(?:t|ed) about, apolog, audit, yellow card, incident (?:form|report), coding,
  wristband, bracelet, necklace, (?:alert|warning) (?:card|sticker|added|for)`);
const GOT_RID_OF = patternOf(String.raw`
  returned (?:\S+ ){0,4}to (?:the )?(?:chemist|pharmacy), (?:handed|brought) (?:\S+ ){0,3}(?:back|for disposal), dispos(?:ed|al),
  discarded, binned, destroyed, thr(?:ew|own) (?:\S+ ){0,3}(?:away|out)`);
const NAMES_A_THING = new RegExp(
  String.raw`^${LIST}\b(?:alert|warning|label|flag|status|avoidance|reaction|rash|sensitivity|intolerance|leaflet|precautions|allergy|sparing|naive)\b`,
  'i',
);
const PUT_ON_ALLERGY_LIST = new RegExp(
  String.raw`^${LIST}(?:\w+ ){0,3}(?<!due |owing )(?:to|on|as|under) (?:(?:her|his|the|drug) )*(?:allergy (?:list|record)|allergies|an (?:allergy|intolerance|adr))`,
  'i',
);
const TO_ASK_FIRST = new RegExp(
  String.raw`\b(?:check|ask|ring|call|speak|consult|tell)\w* (?:\w+ ){0,2}(?:us|me|gp|doctor|pharmac\w+|clinic|team) before (?:\w+ )?${LIST}$`,
  'i',
);
const ASKED_ABOUT = patternOf(String.raw`
  ask, wonder, enquir, inquir, quer(?:y|ied), want, request, keen, hop(?:ed|ing), suggest, recommend, propos, consider, offer, should (?:be|take), read, heard`);
const OPENS_PHRASE = /(?:^|[,;:–—-])\s*$/;
const IS_ORDERED = patternOf(String.raw`
  today, tonight, tomorrow, now\b, stat\b, as directed, sent\b, issued, prescribed, started, continue, so ${DRUG}, \d ?(?:tab|cap|puff|drop|day|week|\/7)`);

/** Whether the words after a drug's name, in its sentence and the next, say that it is not to be had after all. */
export function isTakenBack(
  { action, dose, frequency }: MedicineFact,
  { before, after, next, later }: Surroundings,
) {
  const isAsked = ASKED_ABOUT.test(before.split(/;|, (?!§)| so /).at(-1)!);
  const [sequel = ''] =
    `${after.replace(REST_OF_LIST, '')} ${isAsked ? later : next}`
      .replace(BACKGROUND, 'with it')
      .split(DRUG);
  if (NOT_YET.test(sequel)) return false;
  if (LEFT_OUT.test(before)) return true;
  if (action !== 'given' && REPLACED_FOR_CAUSE.test(`${after} ${next}`))
    return true;
  const isOpenQuestion =
    isAsked ||
    (!dose && !frequency && !['started', 'given', 'taking'].includes(action));
  return NEVER_REACHED.test(sequel) || (isOpenQuestion && REFUSED.test(sequel));
}

/** Whether a drug that is named without a dose has nothing to do with this patient's treatment. */
export function isBesideThePoint(
  { action }: MedicineFact,
  { before, after }: Surroundings,
) {
  if (
    FOR_AN_ANIMAL.test(`${before}@${after}`) ||
    TO_ASK_FIRST.test(before) ||
    PUT_ON_ALLERGY_LIST.test(after)
  )
    return true;
  if (action !== 'mentioned' && action !== 'considered') return false;
  const sentence = `${before}${DRUG}${after}`;
  return (
    NAMES_A_THING.test(after) ||
    GOT_RID_OF.test(`${before.split(DRUG).at(-1)}@${after.split(DRUG)[0]}`) ||
    (ONLY_A_TOPIC.test(sentence) &&
      !IS_ORDERED.test(sentence) &&
      !OPENS_PHRASE.test(before))
  );
}
