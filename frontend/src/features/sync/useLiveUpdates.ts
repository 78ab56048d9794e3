import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '../../api/account';
import { useIsOffline } from '../../api/connectivity';
import { queryKeys } from '../../api/queryKeys';
import { LiveSocket, type LiveEvent } from '../../api/socket';
import { useIsForeground } from '../../services/appState';
import { useServices } from '../../services/ServicesContext';
import { cacheSession } from '../schedule/api';

function applyLiveEvent(queryClient: QueryClient, event: LiveEvent): void {
  switch (event.type) {
    case 'session_changed':
      cacheSession(queryClient, event.session);
      break;
    case 'member_changed':
      void queryClient.invalidateQueries({ queryKey: queryKeys.member });
      break;
    case 'notification_created':
      void queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
      void queryClient.invalidateQueries({ queryKey: queryKeys.news });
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
      onReconnected: () => void queryClient.invalidateQueries(),
    });
    return () => socket.close();
  }, [apiUrl, queryClient, tokenSource, isForeground, isOffline]);
}
