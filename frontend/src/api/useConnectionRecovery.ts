import { focusManager, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsForeground } from '../services/appState';
import { useAccount } from './account';
import { useIsOffline, watchNetwork } from './connectivity';
import { refreshQueries } from './invalidation';
import { queryKeys } from './queryKeys';

const PROBE_INTERVAL_MS = 3_000;

/** Returns the function that stops probing. */
function startProbing(queryClient: QueryClient): () => void {
  // Only a probe triggers the refetch. If any response did, one endpoint failing in transport would cause a tight loop.
  let wasOffline = useIsOffline.getState();

  async function probeApi(): Promise<void> {
    if (!wasOffline) {
      return;
    }
    await queryClient.refetchQueries({ queryKey: queryKeys.school }, { cancelRefetch: false });
    // Several probes can wait for one slow response. The first of them refetches.
    if (wasOffline && !useIsOffline.getState()) {
      wasOffline = false;
      await refreshQueries(queryClient);
    }
  }

  const timer = setInterval(() => void probeApi(), PROBE_INTERVAL_MS);
  const unsubscribe = useIsOffline.subscribe((isOffline) => (wasOffline ||= isOffline));
  const stopWatchingNetwork = watchNetwork(() => void probeApi());
  return () => {
    clearInterval(timer);
    unsubscribe();
    stopWatchingNetwork();
  };
}

/** Refetches when the API becomes reachable again, and when the app returns to the foreground. */
export function useConnectionRecovery(): void {
  const { queryClient } = useAccount();
  const isForeground = useIsForeground();
  useEffect(() => {
    focusManager.setFocused(isForeground);
    return isForeground ? startProbing(queryClient) : undefined;
  }, [isForeground, queryClient]);
}
