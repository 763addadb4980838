import type { DraftContent } from '@clinical-record/contract';
import { audit } from '../accounts/index.ts';
import { checkByMeaning } from '../escalation/findings.ts';
import type { Chart } from '../record/chart.ts';
import type { Transact } from '../record/services.ts';
import { bodyOf, masked } from './body.ts';
import { viewDraft } from './draft-views.ts';
import {
  assertAllowed,
  assertUnchanged,
  hasContent,
  lockDraft,
  moveDraft,
  type OpenDraft,
} from './drafts.ts';
import { whatWasKept } from './kept.ts';
import { review } from './review.ts';
import type { DraftingServices } from './services.ts';

/** The part of checking an edit that waits for a model, and so runs outside any transaction. */
export function prepareEdit(
  draft: OpenDraft,
  content: DraftContent,
  chart: Chart,
  services: DraftingServices,
) {
  const text = draft.details.text!;
  const kept = whatWasKept(text.manuscript.written, content);
  const { body, inBody } = bodyOf(content);
  // The writer's lines were weighed as input, or only repeat the record.
  const ownWords = masked(
    body,
    kept.kept.map((piece) => inBody(piece.section, piece)),
  );
  const byMeaning = hasContent(draft, content)
    ? Promise.resolve(text.byMeaning)
    : checkByMeaning(chart, ownWords, services);
  return { kept, body, byMeaning };
}

interface Edit {
  id: string;
  content: DraftContent;
  version: number;
  userId: string;
}

export async function editDraft(
  { id, content, version, userId }: Edit,
  inPractice: Transact,
  services: DraftingServices,
) {
  const { charts } = services;
  const read = await inPractice(async (scope) => {
    const draft = await lockDraft(scope, id);
    await assertAllowed(scope, draft, 'edit');
    return { draft, chart: await charts.load(scope, draft.patientId) };
  });
  const prepared = prepareEdit(read.draft, content, read.chart, services);
  const byMeaning = await prepared.byMeaning;

  return inPractice(async (scope) => {
    const draft = await lockDraft(scope, id);
    // A save that is sent again, its reply having been lost, is no conflict.
    const repeated = hasContent(draft, content);
    if (!repeated) await assertUnchanged(scope, draft, version);
    const { patientId } = draft;
    const text = draft.details.text!;
    const chart = await charts.load(scope, patientId);
    const { kept } = prepared;
    const checked = review(text.manuscript, content, byMeaning, chart, kept);
    const edited = await moveDraft(scope, draft, 'edit', {
      ...(!repeated && { version: draft.version + 1, editedBy: userId }),
      details: { text: { ...text, content, byMeaning, review: checked } },
    });
    await audit(scope, 'draft.edited', { patientId, subjectId: id });
    return viewDraft(scope, edited);
  });
}
