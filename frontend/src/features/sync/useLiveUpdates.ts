import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '../../api/account';
import { useIsOffline } from '../../api/connectivity';
import { refreshQueries } from '../../api/invalidation';
import { queryKeys } from '../../api/queryKeys';
import { LiveSocket, type LiveEvent } from '../../api/socket';
import { useIsForeground } from '../../services/appState';
import { useServices } from '../../services/ServicesContext';
import { applySessionChange } from '../schedule/sessionChanges';

function applyLiveEvent(queryClient: QueryClient, event: LiveEvent): void {
  switch (event.type) {
    case 'session_changed':
      void applySessionChange(queryClient, event.session);
      break;
    case 'member_changed':
      void refreshQueries(queryClient, queryKeys.member);
      break;
    case 'notification_created':
      void refreshQueries(queryClient, queryKeys.notifications);
      void refreshQueries(queryClient, queryKeys.news);
      break;
  }
}

/** Keeps the socket open while the app is in the foreground and the API is reachable. */
export function useLiveUpdates(): void {
  const { apiUrl } = useServices().environment;
  const { queryClient, tokenSource } = useAccount();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isForeground || isOffline) {
      return;
    }
    const socket = new LiveSocket({
      apiUrl,
      tokenSource,
      onEvent: (event) => applyLiveEvent(queryClient, event),
      onReconnected: () => void refreshQueries(queryClient),
    });
    return () => socket.close();
  }, [apiUrl, queryClient, tokenSource, isForeground, isOffline]);
}
