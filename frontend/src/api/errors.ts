import { AxiosError, HttpStatusCode, isAxiosError } from 'axios';
import { z } from 'zod';

import { t } from '../i18n';
import { logFailure } from '../services/logging';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.array(z.string())).optional(),
});

/** A failed request. `code` is the server's, or 'offline', 'timeout' or 'aborted'; `message` is for the player. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly fields: Record<string, string[]> = {},
  ) {
    super(message);
  }
}

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    return new ApiError('unexpected', t('errors.unexpected'));
  }
  const body = errorBodySchema.safeParse(error.response?.data);
  if (body.success) {
    return new ApiError(body.data.code, body.data.message, body.data.fields);
  }
  if (error.code === AxiosError.ERR_CANCELED) {
    return new ApiError('aborted', t('errors.unexpected'));
  }
  // A 502 or 504 without the API's error body comes from the proxy in front of it.
  const status: HttpStatusCode | undefined = error.response?.status;
  if (error.code === AxiosError.ETIMEDOUT || status === HttpStatusCode.GatewayTimeout) {
    return new ApiError('timeout', t('errors.timeout'));
  }
  if (status === undefined || status === HttpStatusCode.BadGateway) {
    return new ApiError('offline', t('errors.offline'));
  }
  return new ApiError('unexpected', t('errors.unexpected'));
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** No response arrived, so the server may or may not have applied the request. */
export function isResponseLost(error: unknown): boolean {
  return hasErrorCode(error, 'timeout', 'offline');
}

/** For background requests, where being offline or signing out meanwhile is normal. */
export function logUnexpectedFailure(operation: string, error: unknown): void {
  if (!isResponseLost(error) && !hasErrorCode(error, 'aborted')) {
    logFailure(operation, error);
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : t('errors.unexpected');
}
