import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { playHaptic } from '../services/haptics';
import { useAccount } from './account';
import type { ApiClient } from './client';
import { hasErrorCode, isResponseLost } from './errors';
import { refreshMemberAndSessions } from './invalidation';

export type Mutation<Result, Variables = void> = UseMutationResult<Result, Error, Variables>;

interface MemberMutationOptions<Result, Variables> {
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>;
  /** Reads the server's state to find the result of a request whose response was lost. */
  findResult?: (api: ApiClient, variables: Variables) => Promise<Result | undefined>;
}

/** A write to the member's data. It stays pending until that data has been refetched, so screens show its effect. */
export function useMemberMutation<Result, Variables = void>({
  sendRequest,
  findResult,
}: MemberMutationOptions<Result, Variables>): Mutation<Result, Variables> {
  const { api, queryClient } = useAccount();
  return useMutation({
    async mutationFn(variables: Variables) {
      try {
        return await sendRequest(api, variables);
      } catch (error) {
        // 'already_booked' is the answer to a retry whose first attempt succeeded.
        const mayHaveSucceeded = isResponseLost(error) || hasErrorCode(error, 'already_booked');
        const result = mayHaveSucceeded ? await findResult?.(api, variables) : undefined;
        if (result === undefined) {
          throw error;
        }
        return result;
      }
    },
    async onSettled(_result, error) {
      if (!isResponseLost(error)) {
        await refreshMemberAndSessions(queryClient);
      }
      playHaptic(error === null ? 'success' : 'warning');
    },
  });
}
