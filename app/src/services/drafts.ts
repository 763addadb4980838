import {
  limits,
  type Draft,
  type DraftRequest,
} from '@clinical-record/contract';
import { useMutation } from '@tanstack/react-query';
import { t } from '@/localization';
import { usePatientId, useStack } from '@/navigation/routes';
import { currentSession } from '@/store/session';
import { reportError } from '@/utils/crash-reports';
import { localNow } from '@/utils/dates';
import { toast } from '@/utils/toast';
import { call } from './api';
import { itemsOf, refreshAll, useRead } from './hooks';
import { keepReply } from './offline-copies';
import { queryClient } from './query-client';

const POLL_MS = limits.draftPollSeconds * 1000;
// Most drafts are written within a second, so the first look comes early.
const FIRST_POLL_MS = 800;

export const useDraft = (patientId: string, id: string) =>
  useRead(
    'getDraft',
    { params: { id } },
    {
      keepFor: patientId,
      gcTime: 0,
      refetchInterval: ({ state }) =>
        state.data?.state === 'generating' &&
        (state.dataUpdateCount > 1 ? POLL_MS : FIRST_POLL_MS),
    },
  );

export const draftKey = (id: string) => ['getDraft', { params: { id } }];

/** Shows the draft that a write returned, in place of any older read under way. */
export async function showDraft(draft: Draft) {
  const queryKey = draftKey(draft.id);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, draft);
  const vault = currentSession()?.vault;
  if (vault)
    keepReply(vault, draft.patientId, queryKey, draft).catch(reportError);
}

export const usePendingDrafts = (id: string) =>
  useRead(
    'listPendingDrafts',
    { params: { id } },
    {
      keepFor: id,
      select: itemsOf,
      refetchInterval: ({ state }) =>
        Boolean(
          state.data?.items.some((draft) => draft.state === 'generating'),
        ) && POLL_MS,
    },
  );

type ToolInput<Request = DraftRequest> = Request extends unknown
  ? Omit<Request, 'patientId'>
  : never;

/** Starts a draft for the screen's patient, and opens it in Draft review. */
export function useStartDraft() {
  const stack = useStack();
  const patientId = usePatientId();
  return useMutation({
    mutationFn: (request: ToolInput) =>
      call('createDraft', {
        body: { patientId, occurredAt: localNow(), ...request },
      }),
    onSuccess: ({ id }) =>
      stack.isFocused()
        ? stack.navigate('DraftReview', { patientId, draftId: id })
        : toast.done(t('drafts.started')),
    onSettled: refreshAll,
  });
}

export async function whenWritten(id: string) {
  while ((await call('getDraft', { params: { id } })).state === 'generating') {
    await new Promise((resolve) => setTimeout(resolve, FIRST_POLL_MS));
  }
}
