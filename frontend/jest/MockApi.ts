import axios, { AxiosError, type AxiosRequestConfig } from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { Platform } from 'react-native';

import { CREDENTIALS } from './builders';
import { buildServerData, findResource, type ServerData } from './serverData';

export const API_URL = 'https://api.school.test';
/** As a route, it matches every request. */
export const ALL_ROUTES = '*';

interface MockRequest {
  /** The method and the path, such as 'GET /passes'. */
  route: string;
  query: Record<string, unknown>;
  body: unknown;
  headers: Record<string, unknown>;
  timeout: number | undefined;
}

type MockResponse = [status: number, body?: unknown];
type Handler = (request: MockRequest) => MockResponse | Promise<MockResponse>;

export function buildErrorResponse(status: number, code: string, message = 'The request was refused.'): MockResponse {
  return [status, { code, message }];
}

export function failInTransport(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** Fails when the request's timeout expires. React Native on Android reports that as a network error. */
export async function failAfterTimeout({ timeout }: MockRequest): Promise<never> {
  await new Promise((resolve) => setTimeout(resolve, timeout));
  throw new AxiosError('timeout', Platform.OS === 'android' ? AxiosError.ERR_NETWORK : AxiosError.ETIMEDOUT);
}

/** Answers every axios request. Reads come from `data`, and a test sets the handler of each write that it expects. */
export class MockApi {
  readonly requests: MockRequest[] = [];
  data: ServerData;
  /** The only tokens that the server accepts. */
  credentials = CREDENTIALS;
  private readonly delays = new Map<string, Promise<void>>();
  private readonly handlers = new Map<string, Handler>([
    ['POST /auth/login', () => [200, this.credentials]],
    ['POST /auth/refresh', () => [200, this.credentials]],
    ['POST /auth/logout', () => [204]],
    ['POST /me/device', () => [204]],
  ]);

  constructor(data: Partial<ServerData> = {}) {
    this.data = buildServerData(data);
    new MockAdapter(axios).onAny().reply((config) => this.handleRequest(config));
  }

  setHandler(route: string, handler: Handler): void {
    this.handlers.set(route, handler);
  }

  removeHandler(route: string): void {
    this.handlers.delete(route);
  }

  /** Makes a request to `route` apply `changes` to the server's data before it is answered. */
  setWrite(route: string, response: MockResponse | Handler, changes: Partial<ServerData> = {}): void {
    this.setHandler(route, (request) => {
      Object.assign(this.data, changes);
      return typeof response === 'function' ? response(request) : response;
    });
  }

  /** Responses are computed on arrival, and delivered when the returned function is called. */
  delayResponses(route: string): () => void {
    let resolveDelay: () => void;
    this.delays.set(route, new Promise((resolve) => (resolveDelay = resolve)));
    return () => resolveDelay();
  }

  /** Later responses are delivered at once, and overtake the delayed ones. */
  stopDelaying(route: string): void {
    this.delays.delete(route);
  }

  expireAccessToken(): void {
    this.credentials = { ...this.credentials, accessToken: 'access-refreshed' };
  }

  listRequests(route: string): MockRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  private async handleRequest({
    method,
    url,
    params,
    data,
    headers,
    timeout,
  }: AxiosRequestConfig): Promise<MockResponse> {
    const route = `${method?.toUpperCase()} ${url}`;
    const request = { route, query: { ...params }, body: data && JSON.parse(data), headers: { ...headers }, timeout };
    this.requests.push(request);
    const delay = this.delays.get(ALL_ROUTES) ?? this.delays.get(route);
    const response = await (this.handlers.get(ALL_ROUTES)?.(request) ?? this.buildResponse(request));
    await delay;
    return response;
  }

  private buildResponse(request: MockRequest): MockResponse | Promise<MockResponse> {
    const { Authorization: authorization } = request.headers;
    if (authorization !== undefined && authorization !== `Bearer ${this.credentials.accessToken}`) {
      return buildErrorResponse(401, 'not_authenticated');
    }
    const handler = this.handlers.get(request.route);
    if (handler !== undefined) {
      return handler(request);
    }
    const [method, path = ''] = request.route.split(' ');
    if (method !== 'GET') {
      console.error(`MockApi has no handler for route=${request.route}`);
    }
    const body = findResource(this.data, path, request.query);
    return body === undefined ? buildErrorResponse(404, 'not_found') : [200, body];
  }
}
