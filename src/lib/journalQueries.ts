import {
  keepPreviousData,
  MutationCache,
  QueryCache,
  QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { PAGE_SIZE } from './database/paging';
import type { SqlExecutor } from './database/types';
import { type AppDependencies, useDependencies } from './dependencies';

/** `onError` sees the failure of every query and mutation. */
export function createQueryClient(onError: (error: Error) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // Local data changes only through mutations, and is available offline.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function getJournalQueryKey(key: readonly unknown[]): unknown[] {
  return ['journal', ...key];
}

type JournalQueryOptions<Data> = Pick<UseQueryOptions<Data>, 'subscribed' | 'placeholderData'>;

/** Reads from the database, and reads again after every useJournalMutation. */
export function useJournalQuery<Data>(
  key: readonly unknown[],
  readData: (executor: SqlExecutor) => Promise<Data>,
  options?: JournalQueryOptions<NoInfer<Data>>,
): UseQueryResult<Data> {
  const { database } = useDependencies();
  return useQuery<Data>({
    queryKey: getJournalQueryKey(key),
    queryFn: () => readData(database),
    ...options,
  });
}

export interface PagedQuery<Row> {
  query: UseInfiniteQueryResult<Row[]>;
  loadNextPage: () => void;
}

/**
 * Pages by keyset. `readPage` returns up to PAGE_SIZE rows in descending sortKey order, all below
 * `cursor`, which is null for the first page.
 */
export function usePagedJournalQuery<Row extends { sortKey: string }>(
  key: readonly unknown[],
  readPage: (executor: SqlExecutor, cursor: string | null) => Promise<Row[]>,
): PagedQuery<Row> {
  const { database } = useDependencies();
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    queryKey: getJournalQueryKey(key),
    queryFn: ({ pageParam }: { pageParam: string | null }) => readPage(database, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page[PAGE_SIZE - 1]?.sortKey,
    select: (data) => data.pages.flatMap((page) => page),
    placeholderData: keepPreviousData,
  });

  function loadNextPage(): void {
    // A hidden list measures its items as zero high, and would reach its end after every page.
    if (!isFocused || !query.hasNextPage) return;
    // cancelRefetch would discard the refetch that follows a mutation, and keep stale pages.
    void query.fetchNextPage({ cancelRefetch: false });
  }

  return { query, loadNextPage };
}

export function useJournalMutation<Variables = void, Result = void>(
  writeData: (dependencies: AppDependencies, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => writeData(dependencies, variables),
    onSettled: () => {
      // Not awaited: the caller does not wait for other screens to reload.
      void queryClient.invalidateQueries({ queryKey: getJournalQueryKey([]) });
    },
  });
}
