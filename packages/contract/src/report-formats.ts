import { z } from 'zod';
import type { Span } from './common.ts';

export const reportTitles = {
  referral_letter: 'Referral letter',
  discharge_summary: 'Discharge summary',
  consultation_summary: 'Consultation summary',
  sick_note: 'Sick note',
  medical_certificate: 'Medical certificate',
  specialist_reply: 'Specialist reply letter',
  handover_summary: 'Handover summary',
  chronic_care_review: 'Chronic care review',
  medication_list: 'Medication list',
  problem_list: 'Problem list',
  insurance_report: 'Insurance/claim report',
  fitness_to_work: 'Fitness-to-work report',
  transfer_letter: 'Transfer letter',
  patient_summary: 'Patient-friendly summary',
} as const;

export type ReportFormat = keyof typeof reportTitles;
export const ReportFormat = z.enum(Object.keys(reportTitles) as ReportFormat[]);

/** What a report leaves for the clinician to fill in. */
export const blank = (what: string) => `[to complete: ${what}]`;
const BLANK = /\[to complete: [^\]\n]{1,200}\]/g;

export const findBlanks = (text: string): Span[] =>
  [...text.matchAll(BLANK)].map(({ index, 0: found }) => ({
    start: index,
    end: index + found.length,
  }));
