import { ABDOMEN_AND_PELVIS_SIGNS } from './abdomen-and-pelvis.ts';
import { NARROWED_CONCEPTS } from './narrowed.ts';
import { CHILD_AND_INJURY_SIGNS } from './children-and-injury.ts';
import { CLINICIAN_VIEW_SIGNS } from './clinician-view.ts';
import { FRAMING } from './framing.ts';
import { GENERAL_SIGNS } from './general.ts';
import { HEART_AND_LUNG_SIGNS } from './heart-and-lungs.ts';
import { HISTORY_SIGNS } from './history.ts';
import { MIND_AND_HARM_SIGNS } from './mind-and-harm.ts';
import { NERVE_AND_SENSE_SIGNS } from './nerves-and-senses.ts';
import { REPORT_SIGNS } from './reports.ts';
import { RESULT_FRAMING } from './result-framing.ts';
import { HARMLESS_SIGNS } from './harmless.ts';

export const SIGN_TABLE = [
  GENERAL_SIGNS,
  HEART_AND_LUNG_SIGNS,
  NERVE_AND_SENSE_SIGNS,
  ABDOMEN_AND_PELVIS_SIGNS,
  CHILD_AND_INJURY_SIGNS,
  MIND_AND_HARM_SIGNS,
  REPORT_SIGNS,
  CLINICIAN_VIEW_SIGNS,
  HISTORY_SIGNS,
  NARROWED_CONCEPTS,
  HARMLESS_SIGNS,
  FRAMING,
  RESULT_FRAMING,
].join('');
