import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AccountContext } from '../../api/account';
import { useServices } from '../../services/ServicesContext';
import { createAuthStore, type AuthState } from './authStore';

const AuthContext = createContext<AuthState | null>(null);

/** Provides the current account. Its children remount when the account changes, so none of their state carries over. */
export function AuthProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [store] = useState(() => createAuthStore(services));
  const auth = useStore(store);

  useEffect(() => void store.getState().restoreAccount(), [store]);

  return (
    auth.account && (
      <AuthContext value={auth}>
        <AccountContext value={auth.account} key={auth.account.memberId}>
          <QueryClientProvider client={auth.account.queryClient}>{children}</QueryClientProvider>
        </AccountContext>
      </AuthContext>
    )
  );
}

export function useAuth(): AuthState {
  const auth = use(AuthContext);
  if (auth === null) {
    throw new Error('useAuth was called outside AuthProvider');
  }
  return auth;
}
