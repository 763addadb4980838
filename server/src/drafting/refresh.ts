import type { Scope } from '../platform/index.ts';
import { DECIDED, moveDraft, updateDraft, type OpenDraft } from './drafts.ts';
import { review } from './review.ts';
import type { DraftingServices } from './services.ts';
import { TIME_LIMIT_MS, TOO_SLOW } from './time-limit.ts';

export const isOutOfTime = ({ state, startedAt }: OpenDraft, now: Date) =>
  state === 'generating' &&
  startedAt !== null &&
  now.getTime() - startedAt.getTime() > TIME_LIMIT_MS;

export const failDraft = (scope: Scope, draft: OpenDraft, reason: string) =>
  moveDraft(scope, draft, 'fail', { details: { failureReason: reason } });

/** Nobody is shown a draft that is past its time, or checked against an older record. */
export async function refreshDraft(
  scope: Scope,
  draft: OpenDraft,
  { charts }: DraftingServices,
) {
  if (isOutOfTime(draft, scope.now)) return failDraft(scope, draft, TOO_SLOW);
  const { text } = draft.details;
  if (!text || DECIDED.includes(draft.state)) return draft;

  const chart = await charts.load(scope, draft.patientId);
  if (chart.version === text.review.recordVersion) return draft;
  const fresh = review(text.manuscript, text.content, text.byMeaning, chart);
  return updateDraft(scope, draft, {
    details: { text: { ...text, review: fresh } },
  });
}
