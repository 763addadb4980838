import { z } from 'zod';
import { Citation } from './citations.ts';
import { ById, listOf } from './common.ts';
import type { Endpoints } from './endpoint.ts';

export const Medication = z.object({
  name: z.string(),
  dose: z.string().optional(),
  status: z.enum(['current', 'held', 'stopped', 'completed']),
  lastSeen: z.string(),
  citations: z.array(Citation),
  /** Entries that disagree about it. */
  conflict: z.array(Citation).optional(),
});
export type Medication = z.infer<typeof Medication>;

export const Problem = z.object({
  name: z.string(),
  status: z.enum(['active', 'past']),
  since: z.string(),
  /** An operation or the like, which cannot come back. */
  procedure: z.boolean().optional(),
  citations: z.array(Citation),
});
export type Problem = z.infer<typeof Problem>;

export const factEndpoints = {
  listMedications: {
    method: 'GET',
    path: '/patients/:id/medications',
    summary: 'Medicines as the entries give them, each with its sources',
    params: ById,
    reply: listOf(Medication),
  },
  listProblems: {
    method: 'GET',
    path: '/patients/:id/problems',
    summary: 'Problems as the entries give them, each with its sources',
    params: ById,
    reply: listOf(Problem),
  },
  listWrittenAllergies: {
    method: 'GET',
    path: '/patients/:id/written-allergies',
    summary: 'Allergies that the entries mention and the allergy list lacks',
    params: ById,
    reply: listOf(
      z.object({ substance: z.string(), citations: z.array(Citation) }),
    ),
  },
} as const satisfies Endpoints;
