import { createStore, type StoreApi } from 'zustand';

import { openAccount, type Account } from '../../api/account';
import { logUnexpectedFailure } from '../../api/errors';
import { logFailure } from '../../services/logging';
import type { Credentials, Services } from '../../services/types';

/** Why the current account was opened. It decides which screen shows first. */
export type AccountChange =
  { reason: 'launch' | 'signOut' | 'expiry' } | { reason: 'signIn'; returnSessionId: string | undefined };

export interface AuthState {
  account: Account | null;
  change: AccountChange;
  restoreAccount: () => Promise<void>;
  signIn: (credentials: Credentials, returnSessionId?: string) => Promise<void>;
  signOut: () => Promise<void>;
}

export function createAuthStore(services: Pick<Services, 'environment' | 'tokenStore'>): StoreApi<AuthState> {
  const { tokenStore } = services;
  let refreshToken: string | undefined;
  let pendingSwitch: Promise<void> | null = null;

  return createStore<AuthState>((setState, getState) => {
    async function replaceAccount(credentials: Credentials | null, change: AccountChange): Promise<void> {
      const previousAccount = getState().account ?? undefined;
      // Closing comes first: it aborts a token refresh that could otherwise write the old tokens back.
      await previousAccount?.close().catch((error: unknown) => logFailure('account.close', error));
      if (change.reason !== 'launch') {
        const write = credentials ? tokenStore.save(credentials) : tokenStore.clear();
        await write.catch((error: unknown) => logFailure('tokenStore write', error));
      }
      refreshToken = credentials?.refreshToken;
      const account = await openAccount({
        services,
        credentials,
        previousAccount,
        onExpired: () => void switchAccount(null, { reason: 'expiry' }),
      });
      setState({ account, change });
    }

    /** A sign-out and an expiry can coincide. They share one switch, so that only one account is opened. */
    function switchAccount(credentials: Credentials | null, change: AccountChange): Promise<void> {
      pendingSwitch ??= replaceAccount(credentials, change).finally(() => (pendingSwitch = null));
      return pendingSwitch;
    }

    return {
      account: null,
      change: { reason: 'launch' },

      async restoreAccount() {
        const credentials = await tokenStore.load().catch((error: unknown) => {
          logFailure('tokenStore.load', error);
          return null;
        });
        await switchAccount(credentials, { reason: 'launch' });
      },

      signIn: (credentials, returnSessionId) => switchAccount(credentials, { reason: 'signIn', returnSessionId }),

      async signOut() {
        const revokedToken = refreshToken;
        await switchAccount(null, { reason: 'signOut' });
        if (revokedToken !== undefined) {
          // Revoking also unregisters the device.
          await getState()
            .account?.api.post('/auth/logout', { body: { refreshToken: revokedToken } })
            .catch((error: unknown) => logUnexpectedFailure('POST /auth/logout', error));
        }
      },
    };
  });
}
