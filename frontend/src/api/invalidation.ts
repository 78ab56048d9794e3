import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Refetches the queries under `queryKey`, or all of them, after a change on the server. `invalidateQueries` alone
 * would reuse a first fetch that is in flight, whose response may predate the change.
 */
export function refreshQueries(queryClient: QueryClient, queryKey?: QueryKey): Promise<void> {
  // With `silent`, a caller that awaits a cancelled fetch waits for its replacement.
  void queryClient.cancelQueries({ queryKey }, { silent: true });
  return queryClient.invalidateQueries({ queryKey });
}
