import { useQuery } from '@tanstack/react-query';

import { useApi, useIsSignedIn } from '../../api/account';
import type { ApiClient } from '../../api/client';
import { useMemberMutation, type Mutation } from '../../api/mutations';
import { queryKeys } from '../../api/queryKeys';
import type { QueryState } from '../../api/queryState';
import type { Member } from '../../api/types';

type ProfileChanges = Pick<Member, 'name' | 'phone'>;

export function useProfile(): QueryState<Member> {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.profile, queryFn: () => api.get('/me'), enabled: useIsSignedIn() });
}

export function useProfileUpdate(): Mutation<Member, ProfileChanges> {
  return useMemberMutation({ sendRequest: (api, body: ProfileChanges) => api.patch('/me', { body }) });
}

async function findProfileByDeletionState(api: ApiClient, isRequested: boolean): Promise<Member | undefined> {
  const member = await api.get('/me');
  return (member.deletionRequestedAt !== null) === isRequested ? member : undefined;
}

export function useDeletionRequest(): Mutation<Member> {
  return useMemberMutation({
    sendRequest: (api) => api.post('/me/deletion'),
    findResult: (api) => findProfileByDeletionState(api, true),
  });
}

export function useDeletionWithdrawal(): Mutation<Member> {
  return useMemberMutation({
    sendRequest: (api) => api.delete('/me/deletion'),
    findResult: (api) => findProfileByDeletionState(api, false),
  });
}
