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
