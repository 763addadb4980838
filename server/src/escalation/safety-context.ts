import type { SafetyContext } from '@clinical-record/clinical/safety';
import { DAY } from '../platform/index.ts';
import type { Chart } from '../record/chart.ts';

export const daysBetween = (earlier: string, later: string) =>
  (Date.parse(later) - Date.parse(earlier)) / DAY;

export const safetyContext = ({
  patient,
  today,
  allergies,
  facts,
  medicines,
  entries,
}: Chart): Required<SafetyContext> => ({
  age: Math.max(0, daysBetween(patient.dob, today)) / 365.25,
  sex: patient.sex,
  today,
  allergies,
  facts,
  medicines,
  entries,
});
