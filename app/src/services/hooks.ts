import type { EndpointName, RequestOf } from '@clinical-record/contract';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { currentSession, type Session } from '@/store/session';
import { reportError } from '@/utils/crash-reports';
import { call, type Reply } from './api';
import { serverUnreached } from './failure';
import { keepReply, keptReply } from './offline-copies';
import { queryClient } from './query-client';

type Copy<Value> = {
  keep: (vault: Session['vault'], value: Value) => Promise<unknown>;
  kept: (vault: Session['vault']) => Promise<Value | undefined>;
};

/** The server's answer, or the copy on the device when it cannot be reached. */
export async function freshOrKept<Value>(
  fetch: () => Promise<Value>,
  { keep, kept }: Copy<Value>,
) {
  const session = currentSession();
  try {
    const value = await fetch();
    // Kept first, so that whatever was on screen is there offline.
    if (session && session.token === currentSession()?.token)
      await keep(session.vault, value).catch(reportError);
    return value;
  } catch (error) {
    const value =
      session && serverUnreached(error) ? await kept(session.vault) : undefined;
    if (value === undefined) throw error;
    return value;
  }
}

type Keeping = {
  /** Keeps the reply on the device, as part of this patient's record. */
  keepFor?: string;
};

function read<Name extends EndpointName>(
  name: Name,
  request: RequestOf<Name>,
  patientId?: string,
) {
  if (!patientId) return call(name, request);
  const key = [name, request];
  return freshOrKept(() => call(name, request), {
    keep: (vault, reply) => keepReply(vault, patientId, key, reply),
    kept: (vault) =>
      keptReply(vault, patientId, key) as Promise<Reply<Name> | undefined>,
  });
}

/** Reads an endpoint. Its query key is `[name, request]`. */
export function useRead<Name extends EndpointName, Data = Reply<Name>>(
  name: Name,
  request: RequestOf<Name>,
  {
    keepFor,
    ...options
  }: Keeping &
    Omit<
      UseQueryOptions<Reply<Name>, Error, Data>,
      'queryKey' | 'queryFn'
    > = {},
) {
  return useQuery({
    queryKey: [name, request],
    queryFn: () => read(name, request, keepFor),
    ...options,
  });
}

type Page<Item = unknown> = { items: Item[]; nextCursor?: string };
type ListName = {
  [Name in EndpointName]: Reply<Name> extends Page ? Name : never;
}[EndpointName];
type ItemOf<Name extends ListName> =
  Reply<Name> extends Page<infer Item> ? Item : never;

export const itemsOf = <Item>({ items }: Page<Item>) => items;

export const paging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ nextCursor }: Page) => nextCursor,
};

export const joinPages = <Item>({ pages }: { pages: Page<Item>[] }) =>
  pages.flatMap(itemsOf);

/** Reads a list page by page. Its `data` is the items so far. */
export function usePages<Name extends ListName>(
  name: Name,
  request: RequestOf<Name>,
  {
    keepFor,
    ...options
  }: Keeping & { enabled?: boolean; refetchInterval?: number } = {},
) {
  return useInfiniteQuery({
    queryKey: [name, request, 'pages'],
    queryFn: ({ pageParam: cursor }) => {
      const paged = cursor
        ? {
            ...request,
            query: { ...(request as { query?: object }).query, cursor },
          }
        : request;
      return read(name, paged, keepFor) as Promise<Page<ItemOf<Name>>>;
    },
    select: joinPages<ItemOf<Name>>,
    ...paging,
    ...options,
  });
}

/** Reads again all that is on screen, so that no list misses a change. */
export const refreshAll = () => void queryClient.invalidateQueries();

export function useWrite<Name extends EndpointName>(
  name: Name,
  onSuccess?: (reply: Reply<Name>) => unknown,
) {
  return useMutation({
    mutationFn: (request: RequestOf<Name>) => call(name, request),
    onSuccess: (reply) => onSuccess?.(reply),
    onSettled: refreshAll,
  });
}
