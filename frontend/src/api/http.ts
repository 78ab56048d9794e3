import axios, {
  AxiosError,
  create,
  getAdapter,
  isAxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { getLanguage } from '../i18n';
import { useIsOffline } from './connectivity';
import { convertToApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpOptions {
  apiUrl: string;
  /** Aborts every request in flight, and refuses later ones. */
  signal: AbortSignal;
}

/**
 * React Native on Android sets OkHttp's call timeout but recognizes only socket timeouts, so a request that times out
 * is reported as a network error. Its duration tells the two apart.
 */
async function sendRequest(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const startTime = Date.now();
  try {
    return await getAdapter(axios.defaults.adapter)(request);
  } catch (error) {
    if (isAxiosError(error) && error.code === AxiosError.ERR_NETWORK && Date.now() - startTime >= REQUEST_TIMEOUT_MS) {
      error.code = AxiosError.ETIMEDOUT;
    }
    throw error;
  }
}

export function createHttpClient({ apiUrl, signal }: HttpOptions): AxiosInstance {
  const http = create({
    baseURL: `${apiUrl}/api/v1`,
    adapter: sendRequest,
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
