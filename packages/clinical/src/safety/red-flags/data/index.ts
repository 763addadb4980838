import { ABDOMEN_AND_PELVIS_RULES } from './abdomen-and-pelvis.ts';
import { CANCER_RULES } from './cancer.ts';
import { HEART_AND_LUNG_RULES } from './heart-and-lungs.ts';
import { INJURY_RULES } from './injury.ts';
import { MIND_AND_HARM_RULES } from './mind-and-harm.ts';
import { NERVE_AND_SENSE_RULES } from './nerves-and-senses.ts';
import { PREGNANCY_AND_CHILD_RULES } from './pregnancy-and-children.ts';
import { REPORT_RULES } from './reports.ts';
import { WHOLE_BODY_RULES } from './whole-body.ts';

export const RULE_TABLE = [
  HEART_AND_LUNG_RULES,
  NERVE_AND_SENSE_RULES,
  ABDOMEN_AND_PELVIS_RULES,
  PREGNANCY_AND_CHILD_RULES,
  MIND_AND_HARM_RULES,
  INJURY_RULES,
  WHOLE_BODY_RULES,
  CANCER_RULES,
  REPORT_RULES,
].join('');
