import { useEffect } from 'react';

import { useAccount, useIsSignedIn } from '../../api/account';
import { useIsOffline } from '../../api/connectivity';
import { logUnexpectedFailure } from '../../api/errors';
import { refreshQueries } from '../../api/invalidation';
import { usePagedQuery, type PagedQueryState } from '../../api/pagination';
import { queryKeys } from '../../api/queryKeys';
import type { Notification } from '../../api/types';

export function useNotifications(): PagedQueryState<Notification> {
  return usePagedQuery({
    queryKey: queryKeys.notifications,
    fetchPage: (api, cursor) => api.get('/notifications', { query: { cursor } }),
    enabled: useIsSignedIn(),
  });
}

export function useLatestUnreadId(): string | undefined {
  return useNotifications().data?.find(({ readAt }) => readAt === null)?.id;
}

/** Marks the listed notifications as read while the calling screen is mounted. */
export function useMarkNotificationsRead(): void {
  const { api, queryClient } = useAccount();
  const isOffline = useIsOffline();
  const latestId = useLatestUnreadId();
  useEffect(() => {
    if (latestId !== undefined && !isOffline) {
      api
        .post('/notifications/read', { body: { latestId } })
        .then(() => refreshQueries(queryClient, queryKeys.notifications))
        .catch((error: unknown) => logUnexpectedFailure('POST /notifications/read', error));
    }
  }, [api, queryClient, latestId, isOffline]);
}
