import { wordSet } from '../../text/index.ts';

/** After a comma or "and", these begin a new statement. */
export const CLAUSE_WORDS = wordSet(`
  he she they i we you it patient pt there hes shes im ive its theres
  is was are were has have had does did will would can remains remained appears seems looks feels felt feeling
  reports reported says said states complains complaining describes admits endorses presents presented
  developed develops noticed started start starting continue continues takes taking given needs need
  found showed shows revealed diagnosed treated prescribed plan advised refer referred try use uses on
  likely probable probably possible imp impression dx known now today currently`);

/** An item that holds one of these asserts something; it is not one more thing denied. */
export const ASSERTING_WORDS = wordSet(`
  + mild moderate severe slight marked some occasional intermittent constant persistent ongoing sudden
  worse worsening better improving improved stable normal clear soft intact present positive raised elevated
  reduced low high good well fine ok regular since for ago all very bit still otherwise
  drowsy confused floppy lethargic tired breathless dizzy sweaty clammy pale mottled tender stiff rigid
  swollen hot unwell febrile afebrile alert tachycardic hypotensive hypoxic unresponsive unable photophobic
  jaundiced cyanosed suicidal pregnant diabetic asthmatic allergic eating drinking`);

export const SYMPTOM_QUALITIES = wordSet(
  'suicidal stiff swollen severe sudden persistent reduced',
);

/** May stand between a mention and the cue after it: "DVT has now been ruled out". */
export const LINKING_WORDS = wordSet(`
  : - = ( ) ? is was are were has have had been being now since also all both then completely fully largely
  effectively essentially clinically definitively subsequently spontaneously very most thought felt considered deemed
  to be seems appears remains result results came back status
  sign signs symptom symptoms`);

/** The test for a condition speaks for it: "coeliac antibodies negative". */
export const TEST_WORDS = wordSet(`
  test tests testing screen screens swab swabs culture cultures serology serologies antibody antibodies ab ag antigen pcr igg igm iga ttg naat eia rna dna toxin workup`);

/** Before a relative, these make them a companion or an informant. */
export const COMPANION_WORDS = wordSet(
  `with by to from per for near nr via told tell at about`,
);

/** May stand between a preposition and a relative, or a relative and their verb. */
export const DETERMINERS = wordSet(`
  her his my their your the a an one two both patients pts maternal paternal older younger elder eldest late
  also who recently currently apparently sadly newly suddenly now just still never previously does did do indeed too later then since himself herself ( )`);

/** After a relative, these make them the subject of what follows. */
export const SUBJECT_WORDS = wordSet(`
  has had have having is was are were died d dead deceased passed diagnosed dx with suffers suffered takes
  took taking uses on developed got survived age aged and , unwell ill allergic treated started in
  develop went came broke gets reacted reacts collapsed needed needs underwent lost killed`);

/** "Father: MI" is a line of family history, but "Mum: floppy" is what she said. */
export const FORMAL_RELATIVES = wordSet(
  `mother father brother sister aunt uncle cousin grandmother grandfather mgm mgf pgm pgf`,
);

/** A relative who does one of these is telling us about the patient, or acting on them. */
export const INFORMANT_WORDS = wordSet(`
  says said say reports reported states stated tells told noticed notices noted found finds thinks thought feels felt
  concerned worried worries anxious rang called calls phoned phones brought brings present attends attended here
  rating ratings scale scales questionnaire questionnaires report describe describes described witnessed saw seen observed heard asks asked asking wonders wondered queries requests wants mentions giving given gave
  unable struggling hit hits hitting threatened threatening violent abusive controlling assaulted strangled trouble difficulty`);

/** After a relative's story, these return to the patient. */
export const PATIENT_WORDS = wordSet(
  `patient pt he she i hes shes im ive him herself himself myself own personal baby infant toddler`,
);

/** After "none" or "no", these add nothing to it: "none reported", "nil of note". */
export const AFTER_NONE = wordSet(`
  known reported noted elicited expressed voiced disclosed identified found seen evident apparent recorded
  today now currently current present at so far of note ever this time`);

export const QUESTION_OPENERS = wordSet(
  `any anything do does did have has had are is was were how what ever`,
);
export const YES_WORDS = wordSet(
  `yes yeah yep yup definitely sometimes occasionally`,
);
export const NO_WORDS = wordSet(`no nope none never not nothing nah`);

/** Advice that opens with one of these goes on to list more things to watch for. */
export const HAZARD_WORDS = wordSet(`
  risk risks signs symptoms flag flags effect effects complications toxicity precautions if when
  bleeding bruising rash nausea vomiting diarrhoea diarrhea constipation indigestion fever infection swelling
  drowsiness sedation dizziness headache headaches breathlessness hypos hypoglycaemia hypoglycemia dehydration`);
