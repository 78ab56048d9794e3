import type { Environment } from './types';

export function isUrlAllowed(url: string, { allowsPlainHttp }: Pick<Environment, 'allowsPlainHttp'>): boolean {
  return (allowsPlainHttp ? /^https?:\/\//i : /^https:\/\//i).test(url);
}

export function createEnvironment(apiUrl: string | undefined, options: { allowsPlainHttp: boolean }): Environment {
  if (apiUrl === undefined || !isUrlAllowed(apiUrl, options)) {
    throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl ?? ''} is not an https:// URL`);
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ''), ...options };
}
