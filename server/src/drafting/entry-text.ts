import { setImmediate } from 'node:timers/promises';
import { draftAllows } from '@clinical-record/contract';
import { LRUCache } from 'lru-cache';
import { prepareIndex, type EntryIndex } from '../indexing/entry-index.ts';
import type { IndexableText } from '../indexing/index-text.ts';
import type { Models } from '../models/index.ts';
import { forgetWhenIdle } from '../record/cache-policy.ts';
import { dayOf } from '../record/entries.ts';
import { bodyOf } from './body.ts';
import type { OpenDraft } from './drafts.ts';
import { whatWasKept, type Kept } from './kept.ts';
import { vitalsIn } from './vitals-in.ts';

export function entryTextOf({ details }: OpenDraft, body: string, kept: Kept) {
  const { request, title, occurredAt } = details;
  return {
    title,
    body,
    occurredAt,
    date: dayOf(occurredAt),
    restated: kept.restatements,
    reportFormat: request.tool === 'report' ? request.input.format : undefined,
    vitals:
      request.tool === 'vitals' ? vitalsIn(body, request.input) : undefined,
  };
}

/** By draft, in this process's memory only: nothing can be retrieved from here. */
const ahead = new LRUCache<string, Promise<EntryIndex | undefined>>({
  ...forgetWhenIdle,
  max: 200,
});

/** Embeds a draft while the clinician reads it, so that approval waits only for what they changed. */
export function indexAhead(draft: OpenDraft, models: Models) {
  if (!draftAllows(draft.state, 'approve') || ahead.has(draft.id)) return;
  const { manuscript, content } = draft.details.text!;
  const index = async () => {
    const kept = whatWasKept(manuscript.written, content);
    return prepareIndex(entryTextOf(draft, bodyOf(content).body, kept), models);
  };
  // A failure shows again at approval, where it can be reported.
  ahead.set(
    draft.id,
    setImmediate()
      .then(index)
      .catch(() => undefined),
  );
}

export async function indexForApproval(
  id: string,
  text: IndexableText,
  models: Models,
) {
  const earlier = ahead.get(id);
  ahead.delete(id);
  return prepareIndex(text, models, await earlier);
}
