import { and, eq } from 'drizzle-orm';
import { defineJob, type Scope, type Worker } from '../platform/index.ts';
import type { Chart } from '../record/chart.ts';
import { findRecording } from '../record/recordings/index.ts';
import { lockDraft, moveDraft, updateDraft, type OpenDraft } from './drafts.ts';
import { runPath, type Outcome } from './path.ts';
import { failDraft, isOutOfTime } from './refresh.ts';
import { review } from './review.ts';
import type { DraftingServices } from './services.ts';
import { drafts } from './tables.ts';
import { explanationOf, TOO_SLOW, withinTimeLimit } from './time-limit.ts';
import { assignmentFor } from './tools/index.ts';

export const draftJob = defineJob<{ draftId: string }>('draft', {
  concurrency: 2,
  timeoutSeconds: 120,
});

const WENT_WRONG = 'Something went wrong while drafting.';

/** Called as a transcription ends, well or badly. */
export async function resumeDraftOf(scope: Scope, recordingId: string) {
  const waiting = await scope.tx
    .select({ draftId: drafts.id })
    .from(drafts)
    .where(
      and(eq(drafts.recordingId, recordingId), eq(drafts.state, 'generating')),
    );
  for (const data of waiting) scope.enqueue(draftJob, data);
}

export function settleDraft(
  scope: Scope,
  draft: OpenDraft,
  { writer, manuscript, evidence, refusal }: Outcome,
  chart: Chart,
) {
  const { content } = manuscript.written;
  const checked = review(manuscript, content, [], chart);
  return moveDraft(scope, draft, refusal ? 'refuse' : 'finish', {
    evidence: scope.seal(draft.id, evidence),
    details: {
      refusalReason: refusal,
      text: { writer, manuscript, content, byMeaning: [], review: checked },
    },
  });
}

/** Starts the clock, unless the draft needs no writing or must still wait. */
async function begin(scope: Scope, id: string, { charts }: DraftingServices) {
  const waiting = await lockDraft(scope, id);
  if (waiting.state !== 'generating') return;
  if (isOutOfTime(waiting, scope.now))
    return void (await failDraft(scope, waiting, TOO_SLOW));

  const { recordingId, startedAt, patientId } = waiting;
  const recording = recordingId
    ? await findRecording(scope, recordingId)
    : null;
  if (recording?.state === 'failed')
    return void (await failDraft(
      scope,
      waiting,
      recording.reason ?? WENT_WRONG,
    ));
  if (recording && !recording.transcript) return;

  const transcript = recording?.transcript;
  const draft = await updateDraft(scope, waiting, {
    startedAt: startedAt ?? scope.now,
    details: transcript && { transcript },
  });
  return { draft, transcript, chart: await charts.load(scope, patientId) };
}

export const draftWorker: Worker<DraftingServices, { draftId: string }> = {
  job: draftJob,

  async run({ data: { draftId }, inPractice, signal }, services) {
    const begun = await inPractice((scope) => begin(scope, draftId, services));
    if (!begun) return;
    const { draft, transcript, chart } = begun;

    const outcome = await withinTimeLimit(signal, (limited) =>
      runPath(
        assignmentFor(draft, chart, transcript),
        chart,
        services,
        limited,
      ),
    ).catch((err: unknown) => {
      // At shutdown the job goes back to the queue.
      signal.throwIfAborted();
      const explanation = explanationOf(err);
      if (explanation) return explanation;
      services.log.error({ err, draftId }, 'drafting failed');
      return WENT_WRONG;
    });

    await inPractice(async (scope) => {
      const now = await lockDraft(scope, draftId);
      if (now.state !== 'generating' || now.version !== draft.version) return;
      await (typeof outcome === 'string'
        ? failDraft(scope, now, outcome)
        : settleDraft(scope, now, outcome, chart));
    });
  },

  giveUp: ({ data: { draftId }, inPractice }) =>
    inPractice(async (scope) => {
      const draft = await lockDraft(scope, draftId);
      if (draft.state === 'generating')
        await failDraft(scope, draft, WENT_WRONG);
    }),
};
