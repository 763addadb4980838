import { ANATOMY } from './anatomy.ts';
import { CARDIOVASCULAR } from './cardiovascular.ts';
import { CARE } from './care.ts';
import { DIGESTIVE } from './digestive.ts';
import { ENDOCRINE } from './endocrine.ts';
import { GENERAL } from './general.ts';
import { MEASUREMENTS } from './measurements.ts';
import { RENAL } from './renal.ts';
import { RESPIRATORY } from './respiratory.ts';
import { SOCIAL } from './social.ts';
import { SYMPTOMS } from './symptoms.ts';
import { WARNING_SIGNS } from './warning-signs.ts';

/** Tables by body system. Where two hold the same concept, the earlier one decides its kind. */
export const TABLES: Record<string, string> = {
  measurements: MEASUREMENTS,
  general: GENERAL,
  anatomy: ANATOMY,
  symptoms: SYMPTOMS,
  cardiovascular: CARDIOVASCULAR,
  respiratory: RESPIRATORY,
  digestive: DIGESTIVE,
  renal: RENAL,
  endocrine: ENDOCRINE,
  care: CARE,
  social: SOCIAL,
  'warning-signs': WARNING_SIGNS,
};
