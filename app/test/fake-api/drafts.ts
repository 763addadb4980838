import {
  draftAllows,
  flaggedBy,
  seenIn,
  stateAfter,
  type Draft,
  type DraftAction,
} from '@clinical-record/contract';
import { File } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { addDraft, addEntry, allergyConflict, cannedDrafts } from './samples';
import { find, me, now, Refusal, server, type Handlers } from './server';

const GENERATING_MS = 2_000;

export const pendingDraftsOf = (patientId: string) =>
  server.drafts.filter(
    (draft) =>
      draft.patientId === patientId && !draft.dismissed && !draft.decidedBy,
  );

function generate(draft: Draft) {
  const { state = 'ready', findings = [] } = server.nextDraft;
  const written = {
    state,
    ...cannedDrafts[state],
    ...flaggedBy(findings),
    ...server.nextDraft,
  };
  setTimeout(() => Object.assign(draft, written), GENERATING_MS);
  return draft;
}

function move(id: string, action: DraftAction, version?: number) {
  const draft = find(server.drafts, id);
  if (!draftAllows(draft.state, action)) {
    throw new Refusal(
      'already_decided',
      `${draft.decidedBy?.displayName} has already decided.`,
    );
  }
  if (version !== undefined && version !== draft.version) {
    throw new Refusal('draft_changed', 'A colleague changed this draft.');
  }
  return { draft, state: stateAfter(draft.state, action) };
}

function apply(id: string, action: DraftAction, changes: Partial<Draft> = {}) {
  const { draft, state } = move(id, action);
  return Object.assign(draft, { state }, changes);
}

const textOf = ({ content }: Pick<Draft, 'content'>) =>
  content.sections
    .map(({ heading, text }) => `${heading}\n${text}`)
    .join('\n\n');

const evidence = () => ({
  history: {
    entries: server.entries.length,
    from: '2019-06-02',
    to: '2026-05-01',
  },
  allergies: [],
  facts: [],
  passages: server.drafts[0]?.citations ?? [],
  recentEntries: [],
  leftOut: [],
});

export const draftHandlers: Handlers = {
  uploadRecording({ form: { patientId, uploadId = '' }, file }) {
    const recording = server.recordings.get(uploadId) ?? {
      id: randomUUID(),
      audio: new File(file.uri).textSync(),
    };
    server.recordings.set(uploadId, recording);
    return {
      id: recording.id,
      patientId,
      durationSec: 60,
      state: 'transcribing',
      progress: 0,
    };
  },
  createDraft: ({ body: { patientId, tool } }) =>
    generate(addDraft(patientId, 'generating', { tool })),
  listPendingDrafts: ({ params }) => ({ items: pendingDraftsOf(params.id) }),
  getDraft: ({ params }) => find(server.drafts, params.id),
  getDraftEvidence: evidence,
  getAnswerEvidence: evidence,
  editDraft({ params, body: { content, version } }) {
    const { draft } = move(params.id, 'edit', version);
    const findings = /amoxicillin/i.test(textOf({ content }))
      ? [allergyConflict]
      : [];
    return Object.assign(
      draft,
      { content, version: version + 1, editedBy: me },
      flaggedBy(findings),
    );
  },
  approveDraft({ params, body }) {
    const { draft } = move(params.id, 'approve', body?.version);
    if (seenIn(draft).some((key) => !body?.seen?.includes(key))) {
      throw new Refusal(
        'record_changed',
        'Something new matters to this draft. Read it, then approve.',
      );
    }
    const { tool, title, content, reportFormat } = draft;
    const kind = tool === 'scribe' ? 'note' : tool;
    const entry = addEntry(draft.patientId, {
      kind,
      title,
      content,
      reportFormat,
      body: textOf(draft),
      occurredAt: now(),
    });
    return apply(draft.id, 'approve', {
      decidedBy: me,
      decidedAt: now(),
      entryId: entry.id,
    });
  },
  rejectDraft: ({ params, body }) =>
    apply(params.id, 'reject', {
      decidedBy: me,
      decidedAt: now(),
      rejectReason: body.reason,
    }),
  retryDraft: ({ params }) => generate(apply(params.id, 'retry')),
  dismissDraft: ({ params }) =>
    apply(params.id, 'dismiss', { dismissed: true }),
  escalateDraft({ params, body }) {
    const id = randomUUID();
    const draft = apply(params.id, 'escalate', { escalationId: id });
    server.escalations.push({
      ...body,
      id,
      draftId: draft.id,
      patientId: draft.patientId,
      patientName: find(server.patients, draft.patientId).fullName,
      raisedBy: me,
      assignedTo: find(server.team, body.assignedTo),
      findings: draft.findings,
      state: 'open',
      createdAt: now(),
      dueAt: now(),
      overdue: false,
      history: [],
    });
    return draft;
  },
  countEscalations: () => ({
    open: server.escalations.filter(
      ({ state, assignedTo }) => state === 'open' && assignedTo.id === me.id,
    ).length,
    overdue: 0,
  }),
};
