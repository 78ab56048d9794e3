import { useQuery, type QueryKey } from '@tanstack/react-query';

import { useApi, useIsSignedIn } from './account';
import type { ApiClient } from './client';
import { replaceQueryData, type QueryState } from './queryState';

const EMPTY_LIST_STATE: QueryState<never[]> = {
  data: [],
  error: null,
  dataUpdatedAt: Infinity,
  refetch: () => Promise.resolve(),
};

/** Queries one of the member's lists. For a guest the list is empty, and nothing is requested. */
export function useMemberList<Item>(
  queryKey: QueryKey,
  fetchList: (api: ApiClient) => Promise<Item[]>,
): QueryState<Item[]> {
  const api = useApi();
  const isSignedIn = useIsSignedIn();
  const query = useQuery({ queryKey, queryFn: () => fetchList(api), enabled: isSignedIn });
  return isSignedIn ? query : EMPTY_LIST_STATE;
}

interface ListItemOptions<Item> {
  list: QueryState<Item[]>;
  id: string;
  queryKey: QueryKey;
  fetchItem: (api: ApiClient) => Promise<Item>;
}

/** Reads an item from its cached list, so that it opens offline, and requests it only if the list lacks it. */
export function useListItem<Item extends { id: string }>({
  list,
  id,
  queryKey,
  fetchItem,
}: ListItemOptions<Item>): QueryState<Item> {
  const api = useApi();
  const listedItem = list.data?.find((item) => item.id === id);
  const query = useQuery({ queryKey, queryFn: () => fetchItem(api), enabled: listedItem === undefined });
  return listedItem === undefined ? query : replaceQueryData(list, listedItem);
}
