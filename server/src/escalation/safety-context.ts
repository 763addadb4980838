import type { SafetyContext } from '@clinical-record/clinical/safety';
import { DAY } from '../platform/index.ts';
import type { Chart } from '../record/chart.ts';

export const daysBetween = (earlier: string, later: string) =>
  (Date.parse(later) - Date.parse(earlier)) / DAY;

export const safetyContext = (chart: Chart): SafetyContext => ({
  ...chart,
  age: Math.max(0, daysBetween(chart.patient.dob, chart.today)) / 365.25,
  sex: chart.patient.sex,
});
