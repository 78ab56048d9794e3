import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount, useIsSignedIn } from '../../api/account';
import { refreshMemberAndSessions } from '../../api/invalidation';
import { useMemberMutation, type Mutation } from '../../api/mutations';
import { usePagedQuery, type PagedQueryState } from '../../api/pagination';
import { useMemberList } from '../../api/queries';
import { queryKeys } from '../../api/queryKeys';
import type { QueryState } from '../../api/queryState';
import type { Order, Schemas, Transaction } from '../../api/types';

const POLL_INTERVAL_MS = 3_000;

export type OrderItem = Schemas['NewOrderRequest'];

export function useOpenOrders(): QueryState<Order[]> {
  return useMemberList(queryKeys.openOrders, (api) => api.get('/orders'));
}

export function useOrderCreation(): Mutation<Order, OrderItem> {
  return useMemberMutation({
    sendRequest: (api, body: OrderItem) => api.post('/orders', { body }),
    findResult: async (api, item) => (await api.get('/orders')).find(({ refId }) => refId === item.refId),
  });
}

export function useOrder(orderId: string, { isPolling }: { isPolling: boolean }): QueryState<Order> {
  const { api, queryClient } = useAccount();
  const query = useQuery({
    queryKey: queryKeys.order(orderId),
    queryFn: () => api.get('/orders/{id}', { id: orderId }),
    initialData: () => queryClient.getQueryData<Order[]>(queryKeys.openOrders)?.find(({ id }) => id === orderId),
    initialDataUpdatedAt: () => queryClient.getQueryState(queryKeys.openOrders)?.dataUpdatedAt,
    refetchInterval: ({ state }) => (isPolling && state.data?.status === 'pending' ? POLL_INTERVAL_MS : false),
    staleTime: 0,
    gcTime: 0,
  });

  // The socket reports the new pass or booking too, but the result must be right without it.
  const status = query.data?.status;
  useEffect(() => {
    if (status !== undefined && status !== 'pending') {
      void refreshMemberAndSessions(queryClient);
    }
  }, [queryClient, status]);

  return query;
}

export function useTransactions(month: string | null): PagedQueryState<Transaction> {
  return usePagedQuery({
    queryKey: queryKeys.transactions(month),
    fetchPage: (api, cursor) => api.get('/transactions', { query: { month: month ?? undefined, cursor } }),
    enabled: useIsSignedIn(),
  });
}
