import { z } from 'zod';

export const DraftState = z.enum([
  'generating',
  'ready',
  'refused',
  'approved',
  'rejected',
  'escalated',
  'failed',
]);
export type DraftState = z.infer<typeof DraftState>;

/** For each action, the states that allow it and the state that follows. */
const moves = {
  finish: { generating: 'ready' },
  refuse: { generating: 'refused' },
  fail: { generating: 'failed' },
  retry: { failed: 'generating' },
  edit: { ready: 'ready', escalated: 'escalated' },
  approve: { ready: 'approved', escalated: 'approved' },
  reject: { ready: 'rejected', escalated: 'rejected' },
  escalate: { ready: 'escalated', escalated: 'escalated', refused: 'refused' },
  dismiss: { refused: 'refused', failed: 'failed' },
} satisfies Record<string, Partial<Record<DraftState, DraftState>>>;

export type DraftAction = keyof typeof moves;

export const stateAfter = (state: DraftState, action: DraftAction) =>
  (moves[action] as Partial<Record<DraftState, DraftState>>)[state];

export const draftAllows = (state: DraftState, action: DraftAction) =>
  stateAfter(state, action) !== undefined;
