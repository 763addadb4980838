import { z } from 'zod';
import { Citation } from './citations.ts';
import { Id, optionalText, Span } from './common.ts';
import type { Endpoints } from './endpoint.ts';
import { limits } from './limits.ts';

export const Flag = z.enum([
  'Allergy conflict',
  'Allergy not checked',
  'Red flag',
  'Critical result',
  'Dangerous combination',
  'Model escalation',
  'Early warning score',
  'Adult scale',
  'Unsupported statement',
  'Check transcript',
  'Source corrected',
  'Check incomplete',
]);
export type Flag = z.infer<typeof Flag>;

export const Finding = z.object({
  /** The same for the same concern, wherever it stands in the text. */
  key: z.string(),
  flag: Flag,
  level: z.enum(['urgent', 'caution', 'info']),
  escalate: z.boolean(),
  reason: z.string(),
  /** The words that raised it. With a `section` they lie in that section of the draft, otherwise in the checked input. */
  spans: z.array(
    Span.extend({ text: z.string(), section: z.int().optional() }),
  ),
  /** What in the record makes it a concern. */
  citations: z.array(Citation),
});
export type Finding = z.infer<typeof Finding>;

export const Flagged = z.object({
  findings: z.array(Finding),
  flags: z.array(Flag),
  escalate: z.boolean(),
});
export type Flagged = z.infer<typeof Flagged>;

export const flaggedBy = (findings: Finding[]): Flagged => ({
  findings,
  flags: [...new Set(findings.map(({ flag }) => flag))],
  escalate: findings.some(({ escalate }) => escalate),
});

export const checkEndpoints = {
  checkText: {
    method: 'POST',
    path: '/checks',
    summary: 'The safety findings that a draft with this text would get',
    body: z.object({ patientId: Id, text: optionalText(limits.entryChars) }),
    reply: Flagged,
  },
} as const satisfies Endpoints;
