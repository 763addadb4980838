import { z } from 'zod';
import { ById, Id, OccurredAt } from './common.ts';
import type { Endpoints } from './endpoint.ts';

export const Recording = z.object({
  id: Id,
  patientId: Id,
  durationSec: z.int(),
  state: z.enum(['uploading', 'transcribing', 'done', 'failed']),
  /** From 0 to 1, while transcribing. */
  progress: z.number(),
  reason: z.string().optional(),
});
export type Recording = z.infer<typeof Recording>;

export const recordingEndpoints = {
  uploadRecording: {
    method: 'POST',
    path: '/recordings',
    summary:
      'Upload dictation as AAC, m4a, WebM or WAV. A draft may start on it at once',
    form: z.object({
      patientId: Id,
      /** Made by the device, so that a repeated upload gives the same recording. */
      uploadId: Id.optional(),
      recordedAt: OccurredAt.optional(),
    }),
    reply: Recording,
  },
  getRecording: {
    method: 'GET',
    path: '/recordings/:id',
    summary: 'A recording and its progress',
    params: ById,
    reply: Recording,
  },
} as const satisfies Endpoints;
