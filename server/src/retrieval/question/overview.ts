import { words, wordSet } from '@clinical-record/clinical/text';
import { FUNCTION_WORDS } from './wording.ts';

export type Overview = keyof typeof OVERVIEWS;

const FILLER = wordSet(`
  medical clinical full complete whole brief briefly quick short key main major significant important relevant active ongoing
  regular prn otc repeat usual chronic term moment need see describe provide write man woman lady gentleman child person case please`);

/** Each has the words that name it, and those that may stand beside them. */
const OVERVIEWS = {
  summary: [
    'summary summarise summarize overview background synopsis recap rundown handover',
    'problems medications medicines allergies events catch speed bring',
  ],
  allergies: [
    'allergy allergies allergic hypersensitivity hypersensitivities intolerance intolerances intolerant sensitivities nkda adr adrs reactions',
    'drug drugs medication medications medicine medicines adverse serious severe reaction status',
  ],
  medicines: [
    'medication medications medicine medicines med meds rx drug drugs tablets pills prescription prescriptions repeats taking take takes prescribed',
    'dose doses dosage daily regularly regimen home use using',
  ],
  problems: [
    'problem problems condition conditions diagnoses comorbidities morbidities pmh pmhx illnesses',
    'health co diagnosed suffer',
  ],
  events: [
    'happened happening events new news plan seen decide decided changed',
    'visit visits appointment appointments consultation consultations lately us',
  ],
  age: ['old age dob birth born', 'sex'],
  results: ['results bloods labs', 'blood lab laboratory test tests work'],
} as const;

const BY_OTHER_WORDS: [RegExp, Overview][] = [
  [
    /^what(?:'s| is) (?:he|she|the patient) (?:currently )?on(?: now| at the moment)?\W*$|^what(?:'s| is) on (?:his |her |the )?repeat/i,
    'medicines',
  ],
  [
    /^(?:what is |list )?(?:his |her |the (?:patient's )?)?(?:past )?medical history\W*$/i,
    'problems',
  ],
  [
    /^(?:tell me|what (?:do|should) (?:i|we) (?:need to )?know) about (?:him|her|this patient|the patient)\W*$/i,
    'summary',
  ],
];
const INCLUDING = /\bincl(?:uding)?\b.*/i;
const NARROWER = /\b(?:why|when|who|not|no)\b|n't/i;
const REFERS_BACK =
  /\b(?:it|its|that|them|those|then|after|afterwards|next|later|how(?! old)|where)\b/i;
const IN_THE_PAST = /\b(?:was|were|did|had|previous(?:ly)?|ever|first)\b/i;

/** Whether a query asks for a whole list, such as every current medicine, and for nothing narrower. */
export function overviewOf(
  text: string,
  hasPeriod: boolean,
): Overview | undefined {
  const content = words(text.replace(INCLUDING, ''))
    .map(({ word }) => word)
    .filter((word) => !FUNCTION_WORDS.has(word) && !FILLER.has(word));
  const named = (Object.keys(OVERVIEWS) as Overview[]).find((overview) => {
    const [names, others] = OVERVIEWS[overview].map(wordSet);
    return (
      content.some((word) => names!.has(word)) &&
      content.every((word) => names!.has(word) || others!.has(word))
    );
  });
  if (named === 'events' || named === 'age')
    return REFERS_BACK.test(text) ? undefined : named;
  if (hasPeriod || NARROWER.test(text) || REFERS_BACK.test(text))
    return undefined;
  if (named === 'medicines' && IN_THE_PAST.test(text)) return undefined;
  return named ?? BY_OTHER_WORDS.find(([phrase]) => phrase.test(text))?.[1];
}
