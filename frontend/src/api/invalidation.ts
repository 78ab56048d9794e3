import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';

/**
 * Refetches the queries under `queryKey`, or all of them, after a change on the server. `invalidateQueries` alone
 * would reuse a first fetch that is in flight, whose response may predate the change.
 */
export function refreshQueries(queryClient: QueryClient, queryKey?: QueryKey): Promise<void> {
  // With `silent`, a caller that awaits a cancelled fetch waits for its replacement.
  void queryClient.cancelQueries({ queryKey }, { silent: true });
  return queryClient.invalidateQueries({ queryKey });
}

/** Refetches everything that a member's write or payment can change. */
export async function refreshMemberAndSessions(queryClient: QueryClient): Promise<void> {
  await Promise.all([refreshQueries(queryClient, queryKeys.member), refreshQueries(queryClient, queryKeys.sessions)]);
}
