import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/account';
import { useMemberMutation, type Mutation } from '../../api/mutations';
import { useMemberList } from '../../api/queries';
import { queryKeys } from '../../api/queryKeys';
import type { QueryState } from '../../api/queryState';
import type { Pass, PassProduct, RefundPreview } from '../../api/types';

export function usePasses(): QueryState<Pass[]> {
  return useMemberList(queryKeys.passes, (api) => api.get('/passes'));
}

export function usePass(passId: string | null): Pass | undefined {
  return usePasses().data?.find(({ id }) => id === passId);
}

export function useProducts(): QueryState<PassProduct[]> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.products, queryFn: () => api.get('/pass-products'), staleTime: 0 });
}

/** Never cached: the player confirms the amount that it shows. */
export function useRefundPreview(passId: string): QueryState<RefundPreview> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.refundPreview(passId),
    queryFn: () => api.get('/passes/{id}/refund-preview', { id: passId }),
    gcTime: 0,
  });
}

/** Takes the previewed refund amount, and resolves to the refunded one. */
export function usePassCancellation(passId: string): Mutation<{ refundAmount: number }, number> {
  return useMemberMutation({
    sendRequest: (api, expectedRefundAmount: number) =>
      api.post('/passes/{id}/cancel', { id: passId, body: { expectedRefundAmount } }),
    async findResult(api, refundAmount) {
      const pass = (await api.get('/passes')).find(({ id }) => id === passId);
      return pass?.status === 'cancelled' ? { refundAmount } : undefined;
    },
  });
}
