import { ALLERGENS } from './allergens.ts';
import { ANATOMY } from './anatomy.ts';
import { CARDIOVASCULAR } from './cardiovascular.ts';
import { CARE } from './care.ts';
import { DIGESTIVE } from './digestive.ts';
import { EAR_NOSE_THROAT } from './ear-nose-throat.ts';
import { ENDOCRINE } from './endocrine.ts';
import { EYES } from './eyes.ts';
import { GENERAL } from './general.ts';
import { GENETICS } from './genetics.ts';
import { HAEMATOLOGY } from './haematology.ts';
import { IMAGING } from './imaging.ts';
import { IMMUNISATIONS } from './immunisations.ts';
import { INFECTIONS } from './infections.ts';
import { INJURIES } from './injuries.ts';
import { MEASUREMENTS } from './measurements.ts';
import { MENTAL_HEALTH } from './mental-health.ts';
import { MUSCULOSKELETAL } from './musculoskeletal.ts';
import { NEUROLOGY } from './neurology.ts';
import { ONCOLOGY } from './oncology.ts';
import { PAEDIATRICS } from './paediatrics.ts';
import { PROCEDURES } from './procedures.ts';
import { RENAL } from './renal.ts';
import { REPRODUCTIVE } from './reproductive.ts';
import { RESPIRATORY } from './respiratory.ts';
import { SKIN } from './skin.ts';
import { SOCIAL } from './social.ts';
import { SYMPTOMS } from './symptoms.ts';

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
  neurology: NEUROLOGY,
  'mental-health': MENTAL_HEALTH,
  musculoskeletal: MUSCULOSKELETAL,
  skin: SKIN,
  eyes: EYES,
  'ear-nose-throat': EAR_NOSE_THROAT,
  reproductive: REPRODUCTIVE,
  paediatrics: PAEDIATRICS,
  haematology: HAEMATOLOGY,
  oncology: ONCOLOGY,
  infections: INFECTIONS,
  immunisations: IMMUNISATIONS,
  injuries: INJURIES,
  procedures: PROCEDURES,
  imaging: IMAGING,
  genetics: GENETICS,
  allergens: ALLERGENS,
  care: CARE,
  social: SOCIAL,
};
