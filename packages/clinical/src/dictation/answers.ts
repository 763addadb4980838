import { findDrugs } from '../drugs/index.ts';
import { conceptOf, findConcepts } from '../vocabulary/index.ts';
import { anyOf, phrases } from './patterns.ts';
import type { Utterance } from './turns.ts';
import { aboutListener, inFull, reported, type Pronouns } from './voice.ts';

const HAVING =
  anyOf(`(?:do|did) you (?:ever )?(?:have|get|feel|notice|experience), have you (?:ever )?(?:had|got|noticed|experienced|felt|been having|been getting),
  are you (?:having|getting|experiencing|feeling|noticing), (?:is|was|are|has) there(?: been)?, (?:what|how) about(?= any)`);
const ASKS_OF_SYMPTOMS = new RegExp(
  `^(?:${HAVING} (?:any |some )?|any |(?<denied>no ))(?<items>.+)`,
  'i',
);
const ASKS_WHETHER =
  /^(?<verb>do|does|did|have|has|are|is|was|were|can|should) (?<subject>you|i|it|that|the \w+|your \w+) (?<rest>.+)/i;
const ASKS_OF_ANY = /^(?:have|do|did|are) you (?:\w+ ){1,3}any (.+)/i;
const ASKS_TO_CONFIRM =
  /^(?<claim>(?:you|your|i (?:know|see|understand|hear))\b.+?)(?:,? (?:is that )?(?:right|correct)|, \w+(?: not)? (?:you|it))?$/i;
const ASKS_HOW_LONG =
  /\bhow (?:long|many (?:days|weeks|months))\b.*\b(?:going on|had (?:it|this|that))/i;
const OPEN_QUESTION = phrases(
  'how(?! about), what(?! about), where(?:abouts)?, which, describe',
);
const LEAD_IN = new RegExp(
  `^(?!no |(?:do|does|did|have|has|is|are|can|should) (?:i|it|that|the|your)\\b).{0,80}?(?=\\b(?:${HAVING}|any|(?:do|did|have|are|were) you)\\b)`,
  'i',
);
const TRAILING =
  /,? (?:or )?(?:anything(?: else| like that)?|at all|or|or no|or not|things like that)$/i;
const ROUTINE = phrases(
  'questions?, concerns?, ideas?, i, your name, else, other, medications?, that, this, it, you',
);
/** A list of symptoms that runs on into other talk. */
const RAMBLES = phrases(
  'i, can you, you (?:said|mentioned), comes? to mind, ideas?, please',
);
const SMALL_TALK =
  /^how (?:was|is|are|were) (?:your|the) (?:holiday|vacation|trip|weekend|family|kids|wife|husband|journey)\b/i;
/** After these a yes or a no is not the whole answer. */
const QUALIFIES = phrases(
  'but, except, apart from, other than, only, used to, stopped, quit, ran out',
);
const UNSURE = phrases(
  "not sure, (?:don't|do not) (?:know|remember), no idea, maybe",
);
const NEGATES = /\b(?:no|not|never|nothing|none)\b|n't/i;
const CLINICAL_KINDS = [
  'condition',
  'symptom',
  'finding',
  'procedure',
  'social',
  'vaccine',
  'test',
  'substance',
];

const list = new Intl.ListFormat('en-GB');

/** The symptoms, drugs and habits that a text names, in its own words. */
function mattersIn(said: string) {
  const text = said
    .toLowerCase()
    .replace(/\bany /g, '')
    .replace(/\bmy\b/g, 'your');
  const concepts = findConcepts(text).filter(({ id }) =>
    CLINICAL_KINDS.includes(conceptOf(id)!.kind),
  );
  return [
    ...new Set(
      [...concepts, ...findDrugs(text)].map(({ start, end }) =>
        text.slice(start, end),
      ),
    ),
  ];
}

const coreOf = (question: string) =>
  inFull(question).replace(LEAD_IN, '').replace(TRAILING, '');

/** What a question is about, whether or not the vocabulary knows it. */
function mattersAskedIn({ text }: Utterance) {
  if (SMALL_TALK.test(text)) return [];
  const known = mattersIn(text);
  const core = coreOf(text);
  const items =
    ASKS_OF_SYMPTOMS.exec(core)?.groups!.items ?? ASKS_OF_ANY.exec(core)?.[1];
  return known.length === 0 && items && !ROUTINE.test(items) ? [items] : known;
}

function asStatement(question: string, isYes: boolean, pronouns: Pronouns) {
  const claim = ASKS_TO_CONFIRM.exec(inFull(question))?.groups!.claim;
  if (claim)
    return NEGATES.test(claim) !== isYes
      ? reported(claim, 'clinician', pronouns)
      : undefined;

  const symptoms = ASKS_OF_SYMPTOMS.exec(coreOf(question))?.groups;
  // "No fever?" "Yes." could mean either.
  if (symptoms?.denied && isYes) return undefined;
  if (symptoms && RAMBLES.test(symptoms.items!)) return undefined;
  if (symptoms)
    return aboutListener(
      `${isYes ? 'reports' : 'denies'} ${symptoms.items!.replace(/\bany /gi, '')}`,
      pronouns,
    );

  const { verb, subject, rest } =
    ASKS_WHETHER.exec(coreOf(question))?.groups ?? {};
  if (
    !rest ||
    /^can you/i.test(`${verb} ${subject}`) ||
    NEGATES.test(rest) ||
    (isYes && / or /.test(rest))
  )
    return undefined;
  const isPatients = /^i$/i.test(subject!);
  const auxiliary =
    isPatients && !isYes ? verb!.replace(/^can$/i, 'should') : verb!;
  const statement =
    `${subject} ${auxiliary.toLowerCase()} ${isYes ? rest.replace(/\b(?:any|ever) /g, '') : `not ${rest}`}`
      .replace(/^(you|i) do (?!not)/i, '$1 ')
      .replace(' does have ', ' has ');
  return isPatients
    ? reported(statement, 'patient', pronouns)
    : aboutListener(statement, pronouns);
}

/** In "Any cough? Fever? Rash?" the later questions borrow their opening. */
const inItsRun = ({ text }: Utterance, at: number) =>
  at > 0 && !/\b(?:you|your|how|what|when|where|any|no|is|does)\b/i.test(text)
    ? `any ${text}`
    : text;

/**
 * What a run of questions and the first words of its answer state together: "Any fever?" "No." is "Denies fever".
 * `isWhole` says that the answer adds nothing to them.
 */
export function settle(
  questions: Utterance[],
  answer: Utterance,
  pronouns: Pronouns,
) {
  const { text, reply, speaker } = answer;
  const asked = questions.filter(
    (question) => mattersAskedIn(question).length > 0,
  );
  const matters = [...new Set(asked.flatMap(mattersAskedIn))];
  const own = mattersIn(text);
  const isOnOtherMatters =
    own.length > 0 && own.every((matter) => !matters.includes(matter));
  const isPlain = !UNSURE.test(text) && !QUALIFIES.test(text);
  // A yes to several questions does not say which it answers.
  const isClear =
    reply === 'yes'
      ? isPlain &&
        !NEGATES.test(text) &&
        asked.length === 1 &&
        (own.length === 0 || matters.length === 1)
      : reply === 'no' &&
        (isOnOtherMatters ||
          (isPlain && (own.length === 0 || NEGATES.test(text))));
  const statements = isClear
    ? asked.flatMap(
        (question) =>
          asStatement(
            inItsRun(question, questions.indexOf(question)),
            reply === 'yes',
            pronouns,
          ) ?? [],
      )
    : [];
  if (statements.length > 0)
    return {
      statements,
      isWhole: reply === 'no' && NEGATES.test(text) && !isOnOtherMatters,
    };
  if (own.length > 0 || speaker === 'clinician')
    return { statements, isWhole: false };

  // A yes to "where is it?" only says that the question was heard.
  const isOpen = OPEN_QUESTION.test(questions.at(-1)!.text);
  const words = [!isOpen && reply, reported(text, speaker, pronouns)]
    .filter(Boolean)
    .join(', ');
  if (text && ASKS_HOW_LONG.test(questions.at(-1)!.text))
    statements.push(`Duration: ${words}`);
  else if (words && matters.length > 0)
    statements.push(
      `Asked about ${aboutListener(list.format(matters), pronouns)}: ${words}`,
    );
  return { statements, isWhole: statements.length > 0 };
}
