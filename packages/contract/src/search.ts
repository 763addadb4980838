import { z } from 'zod';
import { Id, listOf, requiredText, Span } from './common.ts';
import type { Endpoints } from './endpoint.ts';
import { limits } from './limits.ts';

export const SearchHit = Span.extend({
  chunkId: z.string(),
  entryId: Id,
  documentId: Id.optional(),
  page: z.int().optional(),
  title: z.string(),
  date: z.string().optional(),
  text: z.string(),
});
export type SearchHit = z.infer<typeof SearchHit>;

export const searchEndpoints = {
  search: {
    method: 'GET',
    path: '/search',
    summary: 'The 12 best passages of the whole record, as drafting gets them',
    query: z.object({
      patientId: Id,
      q: requiredText(limits.questionChars, 'Type something to search for.'),
    }),
    reply: listOf(SearchHit),
  },
} as const satisfies Endpoints;
