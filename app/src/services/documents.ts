import { limits } from '@clinical-record/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';
import { create } from 'zustand';
import { t } from '@/localization';
import { useSessionState } from '@/store/session';
import { formatInstant } from '@/utils/dates';
import { toUpload, type Picked } from '@/utils/pickers';
import { shrinkPhoto } from '@/utils/shrink-photo';
import { transit } from '@/utils/transit';
import { call } from './api';
import { ApiFailure, failedWith } from './failure';
import { itemsOf, refreshAll, useRead } from './hooks';
import { queryClient } from './query-client';

const READING_POLL_MS = 1_500;
const MEGABYTE = 1024 * 1024;

export const MAX_MEGABYTES = limits.documentBytes / MEGABYTE;

export const formatSize = (bytes: number) =>
  bytes < MEGABYTE
    ? `${Math.ceil(bytes / 1024)} KB`
    : `${Math.ceil((bytes / MEGABYTE) * 10) / 10} MB`;

export function useDocuments(id: string) {
  const query = useRead(
    'listDocuments',
    { params: { id } },
    {
      keepFor: id,
      select: itemsOf,
      refetchInterval: ({ state }) =>
        Boolean(
          state.data?.items.some(({ state }) => state === 'processing'),
        ) && READING_POLL_MS,
    },
  );
  // A newly indexed document changes the timeline, the medicines and the escalations.
  const indexed = query.data?.filter(({ state }) => state === 'indexed').length;
  const before = useRef(indexed);
  useEffect(() => {
    if (before.current !== undefined && before.current !== indexed)
      refreshAll();
    before.current = indexed;
  }, [indexed]);
  return query;
}

/** A file that the server does not have yet, or would not take. */
export type Upload = {
  id: string;
  patientId: string;
  file: Picked;
  state: 'waiting' | 'uploading' | 'unsent' | 'duplicate';
  progress?: number;
  reason?: string;
  retryable?: boolean;
};

export const useDocumentUploads = create<Upload[]>(() => []);

const replaceAll = (change: (uploads: Upload[]) => Upload[]) =>
  useDocumentUploads.setState(change, true);

const update = (id: string, changes: Partial<Upload>) =>
  replaceAll((uploads) =>
    uploads.map((one) => (one.id === id ? { ...one, ...changes } : one)),
  );

const findUpload = (id: string) =>
  useDocumentUploads.getState().find((one) => one.id === id);

export function dismissUpload({ id, file }: Pick<Upload, 'id' | 'file'>) {
  transit.remove(file.uri);
  replaceAll((uploads) => uploads.filter((one) => one.id !== id));
}

async function send({ id, patientId, file: picked }: Upload) {
  let file = picked;
  try {
    update(id, { state: 'uploading', progress: 0 });
    file = await shrinkPhoto(picked);
    update(id, { file });
    if (file.size && file.size > limits.documentBytes) {
      throw new ApiFailure(
        'too_large',
        t('documents.tooLarge', {
          size: formatSize(file.size),
          megabytes: MAX_MEGABYTES,
        }),
      );
    }
    const { duplicate, fileName, uploadedAt } = await call(
      'uploadDocument',
      { form: { patientId } },
      {
        file: await toUpload(file),
        onProgress: (progress) => update(id, { progress }),
      },
    );
    await queryClient.invalidateQueries({ queryKey: ['listDocuments'] });
    if (!duplicate) return dismissUpload({ id, file });
    transit.remove(file.uri);
    update(id, {
      state: 'duplicate',
      reason: t('documents.duplicate', {
        fileName,
        date: formatInstant(uploadedAt),
      }),
    });
  } catch (error) {
    const retryable = !failedWith(
      error,
      'too_large',
      'unsupported_type',
      'invalid',
    );
    if (!retryable) transit.remove(file.uri);
    update(id, {
      state: 'unsent',
      retryable,
      reason:
        error instanceof ApiFailure
          ? error.message
          : t('documents.pickFailed.file'),
    });
  }
}

let queue: Promise<unknown> = Promise.resolve();

/** Files go one at a time, since each photo is decoded whole. */
export function retryUpload(id: string) {
  update(id, { state: 'waiting', reason: undefined, retryable: false });
  queue = queue.then(() => {
    const upload = findUpload(id);
    return upload && send(upload);
  });
}

export function uploadDocuments(patientId: string, files: Picked[]) {
  const added = files.map((file): Upload => ({
    id: randomUUID(),
    patientId,
    file,
    state: 'waiting',
  }));
  replaceAll((uploads) => [...added, ...uploads]);
  added.forEach(({ id }) => retryUpload(id));
}

// At launch and at sign-out, no file of the last sign-in stays.
useSessionState.subscribe(({ session }, before) => {
  if (session?.token === before.session?.token) return;
  useDocumentUploads.getState().forEach(dismissUpload);
  transit.sweep();
});
