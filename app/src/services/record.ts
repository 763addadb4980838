import type { EntryKind } from '@clinical-record/contract';
import { useOnline } from '@/store/connection';
import { itemsOf, usePages, useRead } from './hooks';

/** The timeline. Offline, the filter works on the copy of the whole of it. */
export function useEntries(patientId: string, kind?: EntryKind) {
  const online = useOnline();
  const entries = usePages(
    'listEntries',
    { params: { id: patientId }, query: { kind: online ? kind : undefined } },
    { keepFor: patientId },
  );
  return {
    ...entries,
    data: entries.data?.filter((entry) => !kind || entry.kind === kind),
  };
}

export const useEntry = (patientId: string, id: string) =>
  useRead('getEntry', { params: { id } }, { keepFor: patientId });

export const useMedications = (id: string) =>
  useRead(
    'listMedications',
    { params: { id } },
    { keepFor: id, select: itemsOf },
  );

export const useProblems = (id: string) =>
  useRead('listProblems', { params: { id } }, { keepFor: id, select: itemsOf });

export const useWrittenAllergies = (id: string) =>
  useRead(
    'listWrittenAllergies',
    { params: { id } },
    { keepFor: id, select: itemsOf },
  );
