import type { DraftContent } from '@clinical-record/contract';
import { openVault } from '@/utils/storage/vault';
import { openShelf } from './shelf';

export type Dictation = {
  id: string;
  patientId: string;
  recordedAt: string;
  seconds?: number;
  /** Where the recorder writes, until the audio has moved into the vault. */
  looseFile?: string;
  /** Why the server would not take it. It then waits for Retry. */
  failure?: string;
};

/** Text that the server does not have yet, and the text that it replaces. */
type DraftEdit = { patientId: string; base: DraftContent; mine: DraftContent };

/** One person's state on this device. It outlives an expired sign-in. */
export async function openAccount(userId: string) {
  const vault = await openVault(userId);
  return {
    vault,
    dictations: await openShelf<Dictation>(vault, 'dictations'),
    draftEdits: await openShelf<DraftEdit>(vault, 'draft-edits'),
  };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
