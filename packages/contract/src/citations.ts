import { z } from 'zod';
import { Id, Span } from './common.ts';

export const Citation = Span.extend({
  sourceType: z.enum(['entry', 'allergy', 'transcript', 'input', 'finding']),
  sourceId: z.string(),
  /** Set when the source is an entry; the span then lies in its body. */
  entryId: Id.optional(),
  excerpt: z.string(),
  title: z.string(),
  date: z.string().optional(),
  page: z.int().optional(),
});
export type Citation = z.infer<typeof Citation>;

/** One claim of an answer, draft or entry. */
export const Statement = z.object({
  text: z.string(),
  /** Its section, in a draft. */
  section: z.int(),
  /** Positions in the owner's `citations`. */
  citations: z.array(z.int()),
  /** Why its sources do not bear it out. Empty when they do. */
  doubts: z.array(z.string()),
});
export type Statement = z.infer<typeof Statement>;

export const WhatWasRead = z.object({
  history: z.object({
    entries: z.int(),
    from: z.string().optional(),
    to: z.string().optional(),
  }),
  allergies: z.array(Citation),
  facts: z.array(Citation),
  passages: z.array(Citation),
  recentEntries: z.array(Citation),
  /** What did not fit a language model's budget. */
  leftOut: z.array(Citation),
});
export type WhatWasRead = z.infer<typeof WhatWasRead>;
