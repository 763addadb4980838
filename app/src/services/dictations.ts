import { useEffect } from 'react';
import { create } from 'zustand';
import { t } from '@/localization';
import type { Account, Dictation } from '@/store/account';
import { isOnline, useOnline } from '@/store/connection';
import { currentSession, type Session } from '@/store/session';
import { audioFile } from '@/utils/audio-file';
import { reportError } from '@/utils/crash-reports';
import { toast } from '@/utils/toast';
import { call } from './api';
import { failedWith } from './failure';
import { refreshAll } from './hooks';

type Queue = Pick<Account, 'dictations' | 'vault'>;

const RETRY_MS = 30_000;
const AUDIO = 'audio';
const folderOf = ({ id }: Dictation) => `dictations/${id}`;

export const oldestFirst = (dictations: Record<string, Dictation>) =>
  Object.values(dictations).sort(
    (a, b) => Date.parse(a.recordedAt) - Date.parse(b.recordedAt),
  );

/** How much of each upload under way has gone, from 0 to 1. */
export const useUploads = create<Record<string, number | undefined>>(
  () => ({}),
);

/** Encrypts what the recorder wrote, and only then removes the recorder's file. */
export async function queueDictation(
  queue: Queue,
  { looseFile, ...dictation }: Dictation & { looseFile: string },
) {
  const audio = await audioFile.read(looseFile);
  if (audio) await queue.vault.writeFile(folderOf(dictation), AUDIO, audio);
  await queue.dictations.put(dictation.id, dictation);
  audioFile.remove(looseFile);
}

export async function discardDictation(
  { dictations, vault }: Queue,
  dictation: Dictation,
) {
  if (dictation.looseFile) audioFile.remove(dictation.looseFile);
  await dictations.remove(dictation.id);
  await vault.removeFolder(folderOf(dictation));
}

/**
 * Uploads a dictation and starts its draft, whose id it returns. Both calls can
 * be repeated safely, and the audio stays on the device until both have passed.
 */
export async function sendDictation(session: Session, id: string) {
  const { dictations, vault, token } = session;
  const queued = dictations.getState()[id];
  if (!queued || !isOnline() || useUploads.getState()[id] !== undefined)
    return undefined;
  const { patientId, recordedAt } = queued;
  const onProgress = (fraction?: number) =>
    useUploads.setState({ [id]: fraction });

  onProgress(0);
  try {
    if (queued.failure)
      await dictations.put(id, { ...queued, failure: undefined });
    const audio = await vault.readFile(folderOf(queued), AUDIO);
    if (!audio) throw new Error(t('scribe.lost'));
    const recording = await audioFile.lend(audio, (file) =>
      call(
        'uploadRecording',
        { form: { patientId, uploadId: id, recordedAt } },
        { file, token, onProgress },
      ),
    );
    const body = {
      tool: 'scribe',
      patientId,
      input: { recordingId: recording.id },
    } as const;
    const draft = await call('createDraft', { body }, { token });
    await discardDictation(session, queued);
    refreshAll();
    return draft.id;
  } catch (error) {
    const passing = failedWith(
      error,
      'offline',
      'timeout',
      'signed_out',
      'subscription_inactive',
      'unavailable',
      'too_many_requests',
    );
    if (failedWith(error, 'not_found')) {
      await discardDictation(session, queued);
      toast.problem(t('scribe.patientGone'));
    } else if (!passing && id in dictations.getState())
      await dictations.put(id, {
        ...queued,
        failure: (error as Error).message,
      });
    return undefined;
  } finally {
    onProgress(undefined);
  }
}

async function sendWaiting() {
  const session = currentSession();
  if (!session?.profile.subscriptionActive) return;
  for (const { id, looseFile, failure } of oldestFirst(
    session.dictations.getState(),
  )) {
    if (!looseFile && !failure && (await sendDictation(session, id)))
      toast.done(t('scribe.sent'));
  }
}

/** Recovers recordings that a crash cut off, and sends the queue whenever it can. */
export function useDictationSender({ dictations, vault }: Queue) {
  const online = useOnline();

  useEffect(() => {
    for (const { looseFile, ...cutOff } of Object.values(
      dictations.getState(),
    )) {
      if (!looseFile) continue;
      queueDictation({ dictations, vault }, { ...cutOff, looseFile })
        .then(sendWaiting)
        .catch(reportError);
    }
  }, [dictations, vault]);

  useEffect(() => {
    if (!online) return;
    void sendWaiting();
    const timer = setInterval(sendWaiting, RETRY_MS);
    return () => clearInterval(timer);
  }, [online]);
}
