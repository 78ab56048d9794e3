import { create, type AxiosInstance } from 'axios';

import { getLanguage } from '../i18n';
import { useIsOffline } from './connectivity';
import { convertToApiError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpOptions {
  apiUrl: string;
  /** Aborts every request in flight, and refuses later ones. */
  signal: AbortSignal;
}

export function createHttpClient({ apiUrl, signal }: HttpOptions): AxiosInstance {
  const http = create({
    baseURL: `${apiUrl}/api/v1`,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    signal,
  });

  http.interceptors.request.use((request) => {
    request.headers.set('Accept-Language', getLanguage());
    return request;
  });
  http.interceptors.response.use(
    (response) => {
      useIsOffline.setState(false);
      return response;
    },
    (error: unknown) => {
      const { code } = convertToApiError(error);
      if (code !== 'aborted' && code !== 'timeout') {
        useIsOffline.setState(code === 'offline');
      }
      throw error;
    },
  );
  return http;
}
