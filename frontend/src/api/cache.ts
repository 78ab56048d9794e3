import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate, hydrate, matchQuery, QueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { logFailure } from '../services/logging';
import { getAccountKey } from '../services/storage';
import { queryKeys } from './queryKeys';

const CACHE_NAME = 'cache.v1';
const CACHE_MAX_AGE_MS = 30 * millisecondsInDay;

interface AccountCache {
  queryClient: QueryClient;
  /** Stops persisting, and removes the stored data. */
  destroy: () => Promise<void>;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: millisecondsInMinute,
        gcTime: Infinity,
        refetchOnWindowFocus: 'always',
      },
      // The default mode pauses a mutation while offline and replays it later. No action may be queued.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** The default keeps successful queries only, which would lose the data of one whose refetch has failed. */
function isPersistable(query: Query): boolean {
  return (
    query.gcTime > 0 && query.state.data !== undefined && Date.now() - query.state.dataUpdatedAt < CACHE_MAX_AGE_MS
  );
}

/** Restores the account's stored cache, and adds the public data of `previousClient`. */
export async function openAccountCache(memberId: string | null, previousClient?: QueryClient): Promise<AccountCache> {
  const queryClient = createQueryClient();
  const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: getAccountKey(memberId, CACHE_NAME) });
  const options = { queryClient, persister, dehydrateOptions: { shouldDehydrateQuery: isPersistable } };

  // The library removes a corrupt cache before it rejects.
  await persistQueryClientRestore({ ...options, maxAge: CACHE_MAX_AGE_MS }).catch((error: unknown) =>
    logFailure('persistQueryClientRestore', error),
  );
  if (previousClient !== undefined) {
    const publicState = dehydrate(previousClient, {
      shouldDehydrateQuery: (query) => isPersistable(query) && matchQuery({ queryKey: queryKeys.public }, query),
    });
    hydrate(queryClient, publicState);
    await persistQueryClientSave(options);
  }
  // Restored data is shown at once and refetched. An error that was stored with it is out of date.
  for (const query of queryClient.getQueryCache().getAll()) {
    // `maxAge` covers the time since the last write only, and a query can be older than that write.
    if (isPersistable(query)) {
      query.setState({ status: 'success', error: null, isInvalidated: true });
    } else {
      queryClient.getQueryCache().remove(query);
    }
  }

  const stopPersisting = persistQueryClientSubscribe(options);
  return {
    queryClient,
    async destroy() {
      stopPersisting();
      await persister.removeClient();
    },
  };
}
