import { z } from 'zod';
import {
  ById,
  CalendarDate,
  Done,
  Id,
  Instant,
  listOf,
  optionalText,
  PageQuery,
  PastDate,
  requiredText,
} from './common.ts';
import type { Endpoints } from './endpoint.ts';
import { limits } from './limits.ts';

export const Sex = z.enum(['female', 'male', 'other', 'unknown']);
export const Severity = z.enum(['mild', 'moderate', 'severe']);

export const AllergyInput = z.object({
  substance: requiredText(limits.nameChars, 'Name the substance.'),
  reaction: optionalText(limits.commentChars).default(''),
  severity: Severity,
});
export type AllergyInput = z.infer<typeof AllergyInput>;

export const Allergy = AllergyInput.extend({
  id: Id,
  reaction: z.string(),
  recordedAt: Instant,
  retiredAt: Instant.optional(),
});
export type Allergy = z.infer<typeof Allergy>;

export const PatientInput = z.object({
  fullName: requiredText(limits.nameChars, "Enter the patient's name."),
  dob: PastDate,
  sex: Sex,
  identifier: optionalText(limits.nameChars).optional(),
  allergies: z.array(AllergyInput).max(limits.allergies).default([]),
});
export type PatientInput = z.infer<typeof PatientInput>;

export const PatientEdit = PatientInput.extend({
  /** The whole list. One left out is retired, and stays in `retiredAllergies`. */
  allergies: z
    .array(AllergyInput.extend({ id: Id.optional() }))
    .max(limits.allergies),
  /** As last read, so that a colleague's new allergy is never retired unseen. */
  updatedAt: Instant,
});
export type PatientEdit = z.infer<typeof PatientEdit>;

export const Patient = z.object({
  id: Id,
  fullName: z.string(),
  dob: CalendarDate,
  sex: Sex,
  identifier: z.string().optional(),
  allergies: z.array(Allergy),
  retiredAllergies: z.array(Allergy),
  pendingDrafts: z.int(),
  openEscalations: z.int(),
  createdBy: Id,
  createdAt: Instant,
  updatedAt: Instant,
});
export type Patient = z.infer<typeof Patient>;

/** Letters that Unicode does not take apart into a plain one and its accent. */
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', ı: 'i',
};

/** A name's words without case, accents or punctuation. */
export const nameWords = (name: string) =>
  name
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase()
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .match(/[\p{L}\p{N}]+/gu) ?? [];

export const sameName = (a: string, b: string) =>
  nameWords(a).sort().join(' ') === nameWords(b).sort().join(' ');

type Named = Pick<Patient, 'fullName' | 'identifier'>;

export const searchKey = ({ fullName, identifier = '' }: Named) =>
  `${nameWords(fullName).join('')} ${nameWords(identifier).join('')}`;

/** Tests search keys, ignoring case, accents, spacing and name order. */
export function matchesSearch(query: string) {
  const wanted = nameWords(query);
  return (key: string) => wanted.every((word) => key.includes(word));
}

/** Whole years between two calendar dates. */
export const ageOn = (dob: string, today: string) =>
  Number(today.slice(0, 4)) -
  Number(dob.slice(0, 4)) -
  Number(today.slice(5, 10) < dob.slice(5, 10));

export const patientEndpoints = {
  listPatients: {
    method: 'GET',
    path: '/patients',
    summary: 'Patients in name order, searched by name or identifier',
    query: PageQuery.extend({ q: optionalText(limits.nameChars).default('') }),
    reply: listOf(Patient),
  },
  createPatient: {
    method: 'POST',
    path: '/patients',
    summary: 'Create a patient',
    body: PatientInput,
    reply: Patient,
  },
  getPatient: {
    method: 'GET',
    path: '/patients/:id',
    summary: 'A patient, with their allergies',
    params: ById,
    reply: Patient,
  },
  editPatient: {
    method: 'PUT',
    path: '/patients/:id',
    summary: "Change a patient's details and allergies",
    params: ById,
    body: PatientEdit,
    reply: Patient,
  },
  deletePatient: {
    method: 'POST',
    path: '/patients/:id/delete',
    summary: 'Hide a patient now and purge their record after 30 days',
    params: ById,
    body: z.object({ confirmName: optionalText(limits.nameChars) }),
    reply: Done,
  },
} as const satisfies Endpoints;
