import { HttpStatusCode, isAxiosError, type AxiosError, type AxiosInstance } from 'axios';

import type { Credentials } from '../services/types';
import { createHttpClient, type HttpOptions } from './http';
import type { Schemas } from './types';

const BEARER_PREFIX = 'Bearer ';

export interface TokenSource {
  getAccessToken: () => string;
  /** Replaces `rejectedToken`. Concurrent calls share one request. */
  refreshAccessToken: (rejectedToken: string) => Promise<void>;
}

interface TokenSourceOptions extends HttpOptions {
  credentials: Credentials;
  onRefreshed: (credentials: Credentials) => void;
  onExpired: () => void;
}

function isUnauthorized(error: unknown): error is AxiosError {
  return isAxiosError(error) && error.response?.status === HttpStatusCode.Unauthorized;
}

export function createTokenSource({
  credentials,
  onRefreshed,
  onExpired,
  ...options
}: TokenSourceOptions): TokenSource {
  const http = createHttpClient(options);
  let { accessToken } = credentials;
  let pendingRefresh: Promise<void> | null = null;

  async function requestAccessToken(): Promise<void> {
    try {
      const { refreshToken } = credentials;
      const response = await http.post<Schemas['TokenPair']>('/auth/refresh', { refreshToken });
      accessToken = response.data.accessToken;
      onRefreshed(response.data);
    } catch (error) {
      // A timeout or a 5xx says nothing about the refresh token, so only a 401 ends the sign-in.
      if (isUnauthorized(error)) {
        onExpired();
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return {
    getAccessToken: () => accessToken,
    async refreshAccessToken(rejectedToken) {
      // A slow request can be rejected for a token that has already been replaced.
      if (rejectedToken === accessToken) {
        pendingRefresh ??= requestAccessToken();
        await pendingRefresh;
      }
    },
  };
}

export function createAuthenticatedHttpClient(options: HttpOptions, tokenSource: TokenSource): AxiosInstance {
  const http = createHttpClient(options);
  // The retry uses a client without the interceptors below, so a second 401 is final.
  const retryHttp = createHttpClient(options);

  http.interceptors.request.use((request) => {
    request.headers.setAuthorization(BEARER_PREFIX + tokenSource.getAccessToken());
    return request;
  });
  http.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isUnauthorized(error) || error.config === undefined) {
      throw error;
    }
    const { headers } = error.config;
    await tokenSource.refreshAccessToken(String(headers.Authorization).slice(BEARER_PREFIX.length));
    headers.setAuthorization(BEARER_PREFIX + tokenSource.getAccessToken());
    return retryHttp.request(error.config);
  });
  return http;
}
