import { useMutation } from '@tanstack/react-query';

import { useApi } from '../../api/account';
import type { ApiClient } from '../../api/client';
import type { Mutation } from '../../api/mutations';
import type { Schemas } from '../../api/types';
import type { Credentials } from '../../services/types';
import { useAuth } from './AuthProvider';

function useSignInMutation<Body>(
  requestCredentials: (api: ApiClient, body: Body) => Promise<Credentials>,
  returnSessionId: string | undefined,
): Mutation<void, Body> {
  const api = useApi();
  const { signIn } = useAuth();
  return useMutation({
    mutationFn: async (body: Body) => signIn(await requestCredentials(api, body), returnSessionId),
  });
}

export function useLogin(returnSessionId?: string): Mutation<void, Schemas['LoginRequest']> {
  return useSignInMutation((api, body) => api.post('/auth/login', { body }), returnSessionId);
}

export function useRegistration(returnSessionId?: string): Mutation<void, Schemas['RegistrationRequest']> {
  return useSignInMutation((api, body) => api.post('/auth/register', { body }), returnSessionId);
}

export function usePasswordReset(returnSessionId?: string): Mutation<void, Schemas['PasswordResetRequest']> {
  return useSignInMutation((api, body) => api.post('/auth/reset/confirm', { body }), returnSessionId);
}

export function useResetCodeRequest(): Mutation<undefined, Schemas['EmailRequest']> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.post('/auth/reset', { body }) });
}
