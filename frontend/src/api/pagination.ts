import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';

import { useApi } from './account';
import type { ApiClient } from './client';
import { replaceQueryData, type QueryState } from './queryState';

interface Page<Item> {
  next: string | null;
  results: Item[];
}

type Cursor = string | undefined;

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => void;
}

/** Only the cursor is taken from the `next` URL, so the token is never sent to a host that a response names. */
function getNextCursor({ next }: Page<unknown>): Cursor {
  return next === null ? undefined : (new URL(next).searchParams.get('cursor') ?? undefined);
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.results);
}

export async function fetchAllPages<Item>(fetchPage: (cursor: Cursor) => Promise<Page<Item>>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: Cursor;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.results);
    cursor = getNextCursor(page);
  } while (cursor !== undefined);
  return items;
}

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (api: ApiClient, cursor: Cursor) => Promise<Page<Item>>;
  enabled?: boolean;
}

export function usePagedQuery<Item>({ fetchPage, ...options }: PagedQueryOptions<Item>): PagedQueryState<Item> {
  const api = useApi();
  const query = useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, Cursor>({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(api, pageParam),
    initialPageParam: undefined,
    getNextPageParam: getNextCursor,
    select: flattenPages,
  });
  return {
    ...replaceQueryData(query, query.data),
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage() {
      if (query.hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
  };
}
