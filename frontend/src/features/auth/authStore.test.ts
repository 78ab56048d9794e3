import { unencryptedTokenStore } from '../../../dev/unencryptedTokenStore';
import { CREDENTIALS } from '../../../jest/builders';
import { takeConsoleMessages } from '../../../jest/consoleMessages';
import { API_URL, MockApi } from '../../../jest/MockApi';
import type { TokenStore } from '../../services/types';
import { createAuthStore } from './authStore';

async function restoreStore(overrides: Partial<TokenStore> = {}) {
  await unencryptedTokenStore.save(CREDENTIALS);
  const tokenStore = { ...unencryptedTokenStore, ...overrides };
  const store = createAuthStore({ environment: { apiUrl: API_URL, allowsPlainHttp: false }, tokenStore });
  await store.getState().restoreAccount();
  return store;
}

test('a slow write of refreshed tokens does not outlive the sign-out', async () => {
  new MockApi().expireAccessToken();
  const store = await restoreStore({
    async save(credentials) {
      await new Promise((resolve) => setTimeout(resolve, 500));
      await unencryptedTokenStore.save(credentials);
    },
  });
  await store.getState().account?.api.get('/me');

  await Promise.all([store.getState().signOut(), jest.runAllTimersAsync()]);

  expect(await unencryptedTokenStore.load()).toBeNull();
});

test('concurrent sign-outs open one guest account', async () => {
  new MockApi();
  const store = await restoreStore();
  const listener = jest.fn();
  store.subscribe(listener);

  await Promise.all([store.getState().signOut(), store.getState().signOut()]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('unreadable credentials open the guest account', async () => {
  const store = await restoreStore({ load: () => Promise.reject(new Error('Could not decrypt the value')) });

  expect(store.getState().account).toMatchObject({ memberId: null });
  expect(takeConsoleMessages()).toEqual([expect.stringContaining('tokenStore.load failed')]);
});
