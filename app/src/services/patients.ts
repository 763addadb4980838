import {
  matchesSearch,
  nameWords,
  sameName,
  searchKey,
  type PatientInput,
} from '@clinical-record/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useOnline } from '@/store/connection';
import { useSession } from '@/store/session';
import { call } from './api';
import { failedWith } from './failure';
import { freshOrKept, joinPages, paging } from './hooks';
import {
  forgetPatient,
  keepListed,
  keepOpened,
  keptPatients,
} from './offline-copies';

/** How often badges and inboxes are read again while the app is open. */
export const BADGE_POLL_MS = 15_000;

const FIRST_PAGE = 200;

function listPatients(q: string, cursor?: string) {
  const fetch = () =>
    call('listPatients', { query: { q, cursor, limit: FIRST_PAGE } });
  if (cursor) return fetch();
  return freshOrKept(fetch, {
    keep: async (vault, page) => q === '' && keepListed(vault, page),
    async kept(vault) {
      const all = await keptPatients(vault);
      const matches = matchesSearch(q);
      const items = all
        .filter((patient) => matches(searchKey(patient)))
        .sort((a, b) => a.fullName.localeCompare(b.fullName));
      return all.length > 0 ? { items } : undefined;
    },
  });
}

export function usePatients(search: string, watched: boolean) {
  return useInfiniteQuery({
    queryKey: ['listPatients', search],
    queryFn: ({ pageParam }) => listPatients(search, pageParam),
    select: joinPages,
    placeholderData: keepPreviousData,
    enabled: watched,
    refetchInterval: ({ state }) =>
      state.data?.pages.length === 1 && BADGE_POLL_MS,
    ...paging,
  });
}

/** Set `watched` in the one place that keeps the patient's badges current. */
export function usePatient(id: string, watched = false) {
  const { vault } = useSession();
  const online = useOnline();
  return useQuery({
    queryKey: ['getPatient', id],
    queryFn: () =>
      freshOrKept(() => call('getPatient', { params: { id } }), {
        keep: keepOpened,
        kept: async () =>
          (await keptPatients(vault)).find((patient) => patient.id === id),
      }).catch(async (error) => {
        if (failedWith(error, 'not_found')) await forgetPatient(vault, id);
        throw error;
      }),
    staleTime: watched ? 0 : BADGE_POLL_MS,
    refetchInterval: watched && online && BADGE_POLL_MS,
  });
}

/** Patients who share the name and date of birth, or the identifier. */
export async function findDuplicates({
  fullName,
  dob,
  identifier = '',
}: PatientInput) {
  const bare = (text = '') => nameWords(text).join('');
  const search = async (q: string) =>
    bare(q) === ''
      ? []
      : (await call('listPatients', { query: { q, limit: FIRST_PAGE } })).items;
  const [byName, byIdentifier] = await Promise.all([
    search(fullName),
    search(identifier),
  ]);
  const found = [
    ...byName.filter(
      (other) => other.dob === dob && sameName(other.fullName, fullName),
    ),
    ...byIdentifier.filter(
      (other) => bare(other.identifier) === bare(identifier),
    ),
  ];
  return [...new Map(found.map((patient) => [patient.id, patient])).values()];
}
