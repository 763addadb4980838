import { ALLERGY_HEADING } from '../data/allergy-cues.ts';
import type { ReadSentence } from '../reading.ts';
import type { MedicineAction, MedicineFact } from '../types.ts';

const MEDICINES = String.raw`(?:medications?|medicines?|meds|drugs?|prescriptions?|therapy|treatment|regimen)`;

const AROUND = `(?:${MEDICINES}|the|these|following|taking|to|be|been|have|were|on|in|this|during|admission|hospital|today|temporarily)`;

/** A label made of these verbs and nothing particular: "Medicines stopped", but not "Warfarin stopped". */
const labelled = (verbs: string) =>
  new RegExp(`^(?:${AROUND} )*(?:${verbs})(?: ${AROUND})*$`);

/** What a heading or label says of the medicines under it. The first that matches decides. */
const LABELS: [RegExp, MedicineAction, MedicineFact['list']?][] = [
  [ALLERGY_HEADING, 'allergy'],
  [
    /^allerg(?:y|ies) (?:list|status|record|review|check|confirm|update)/,
    'allergy',
  ],
  [labelled('stop|stopped|discontinued?|ceased'), 'stopped'],
  [labelled('held|hold|withheld|paused|suspended'), 'held'],
  [
    new RegExp(
      `(?:previous|prior|past|former) ${MEDICINES}|(?:therapy|treatment) (?:history|to date)|tried`,
    ),
    'past',
  ],
  [
    new RegExp(
      `(?:inpatient|administered|given|an(?:a)?esthe|premedication|hospital course)`,
    ),
    'given',
  ],
  [
    new RegExp(`^(?:new|acute) ${MEDICINES}|prescribed|^started$|^rx$`),
    'started',
  ],
  [
    new RegExp(
      `discharge ${MEDICINES}|${MEDICINES} (?:on|at|upon|for) discharge|^tt[oa]s?$|to take home`,
    ),
    'taking',
    'discharge',
  ],
  [
    /^(?:current|regular|repeat|active|all) (?:medications?|medicines|meds)(?: list)?$|^(?:medications?(?: list)?|repeats?|rpts?)$/,
    'taking',
    'complete',
  ],
  [
    /medications?\b|medicines?\b|\bmeds\b|^(?:scripts?|med rec|refills?|refilled|taking(?: as \w+)?)$|^dhx?$|drug history|^(?:current|regular) (?:therapy|treatment)|^continue|^unchanged/,
    'taking',
    'partial',
  ],
  [/\bplan\b|^p$|^a\/p$|^management|^treatment$|^recommendations?$/, 'started'],
];

/** "DH amlodipine 5 mg" needs no colon. */
const BARE_LABEL = /^(?:dhx?|meds|medications?|repeats|rpts)$/;

export function listOf({ label, section, tokens, kind }: ReadSentence) {
  if (kind === 'heading') return undefined;
  const opening = tokens[0]?.word ?? '';
  for (const name of [
    label,
    section,
    BARE_LABEL.test(opening) ? opening : '',
  ]) {
    const row = name
      ? LABELS.find(([pattern]) => pattern.test(name))
      : undefined;
    if (row) return { action: row[1], list: row[2] };
  }
  return undefined;
}

const OTHERS_GO_ON = new RegExp(
  String.raw`\b(?:(?:other|usual|regular|remaining|home) ${MEDICINES} (?:\w+ ){0,2}(?:unchanged|continued?|as before)|(?:plus|continue|resume|in addition to|no change to) (?:all |her |his )?(?:other|usual|regular|home) ${MEDICINES}(?!:))\b`,
  'i',
);
const AROUND_LIST = 400;

/** Beside "other medicines unchanged", a list does not name everything. */
export function listKindOf(text: string, sentence: ReadSentence) {
  const list = listOf(sentence)?.list;
  if (!list) return undefined;
  const around = text.slice(
    Math.max(0, sentence.start - AROUND_LIST),
    sentence.end + AROUND_LIST,
  );
  return OTHERS_GO_ON.test(around) ? 'additions' : list;
}
