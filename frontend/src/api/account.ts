import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { logFailure } from '../services/logging';
import { removeOtherAccountsData } from '../services/storage';
import type { Credentials, Services } from '../services/types';
import { createAuthenticatedHttpClient, createTokenSource, type TokenSource } from './authentication';
import { openAccountCache } from './cache';
import { createApiClient, type ApiClient } from './client';
import { createHttpClient } from './http';

/** The client and the cache of one member, or of the guest. Nothing in it is shared with the next account. */
export interface Account {
  memberId: string | null;
  api: ApiClient;
  tokenSource: TokenSource | null;
  queryClient: QueryClient;
  /** Discards the responses in flight and removes the cached data. */
  close: () => Promise<void>;
  /** The account's screens stay mounted for a moment after it has closed. */
  isClosed: () => boolean;
}

interface AccountOptions {
  services: Pick<Services, 'environment' | 'tokenStore'>;
  credentials: Credentials | null;
  previousAccount?: Account;
  onExpired: () => void;
}

export async function openAccount({
  services,
  credentials,
  previousAccount,
  onExpired,
}: AccountOptions): Promise<Account> {
  const memberId = credentials?.memberId ?? null;
  const cache = await openAccountCache(memberId, previousAccount?.queryClient);
  await removeOtherAccountsData(memberId).catch((error: unknown) => logFailure('removeOtherAccountsData', error));

  const abortController = new AbortController();
  const httpOptions = { apiUrl: services.environment.apiUrl, signal: abortController.signal };
  let credentialsWrite = Promise.resolve();
  function saveCredentials(refreshedCredentials: Credentials): void {
    credentialsWrite = services.tokenStore
      .save(refreshedCredentials)
      .catch((error: unknown) => logFailure('tokenStore.save', error));
  }
  const tokenSource =
    credentials && createTokenSource({ ...httpOptions, credentials, onRefreshed: saveCredentials, onExpired });
  const http = tokenSource ? createAuthenticatedHttpClient(httpOptions, tokenSource) : createHttpClient(httpOptions);

  return {
    memberId,
    api: createApiClient(http),
    tokenSource,
    queryClient: cache.queryClient,
    isClosed: () => abortController.signal.aborted,
    async close() {
      // Cancelling first keeps the aborted requests from showing as errors on the outgoing screens.
      void cache.queryClient.cancelQueries();
      abortController.abort();
      // A write of refreshed tokens must not finish after sign-out has cleared them.
      await credentialsWrite;
      await cache.destroy();
    },
  };
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (account === null) {
    throw new Error('useAccount was called outside AccountContext');
  }
  return account;
}

export function useApi(): ApiClient {
  return useAccount().api;
}

export function useIsSignedIn(): boolean {
  return useAccount().memberId !== null;
}
