import { AxiosError } from 'axios';

import { CREDENTIALS } from '../../jest/builders';
import { API_URL, buildErrorResponse, failAfterTimeout, failInTransport, MockApi } from '../../jest/MockApi';
import { buildPage } from '../../jest/serverData';
import { i18n } from '../i18n';
import { openAccount } from './account';
import { useIsOffline } from './connectivity';
import { fetchAllPages } from './pagination';

async function openMemberAccount() {
  const server = new MockApi();
  const tokenStore = { load: jest.fn(), save: jest.fn(async () => {}), clear: jest.fn() };
  const onExpired = jest.fn();
  const services = { environment: { apiUrl: API_URL, allowsPlainHttp: false }, tokenStore };
  return { server, tokenStore, onExpired, ...(await openAccount({ services, credentials: CREDENTIALS, onExpired })) };
}

async function getRejection(request: Promise<unknown>) {
  const rejection = request.then(
    () => null,
    (error: unknown) => error,
  );
  await jest.advanceTimersByTimeAsync(15_000);
  return rejection;
}

describe('requests', () => {
  test('carry the token, the language and a 15 s timeout', async () => {
    const { api, server } = await openMemberAccount();
    await i18n.changeLanguage('ru');

    await api.get('/me');

    expect(server.requests).toMatchObject([
      { headers: { Authorization: 'Bearer access-1', 'Accept-Language': 'ru' }, timeout: 15_000 },
    ]);
  });

  test('escape an id from a deep link', async () => {
    const { api, server } = await openMemberAccount();

    await getRejection(api.get('/news/{id}', { id: '../me?' }));

    expect(server.requests).toMatchObject([{ route: 'GET /news/..%2Fme%3F' }]);
  });

  test('take only the cursor from the URL of the next page', async () => {
    const { api, server } = await openMemberAccount();
    server.setHandler('GET /news', ({ query }) => [
      200,
      query.cursor === 'cD0+Mg=='
        ? buildPage(['second'])
        : buildPage(['first'], 'https://other.test/x?cursor=cD0%2BMg%3D%3D'),
    ]);

    expect(await fetchAllPages((cursor) => api.get('/news', { query: { cursor } }))).toEqual(['first', 'second']);
  });
});

describe('errors', () => {
  async function failLikeAndroidTimeout() {
    await new Promise((resolve) => setTimeout(resolve, 15_000));
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }

  test.each([
    ["the API's 409", 'full', false, () => buildErrorResponse(409, 'full')],
    ["the API's 502", 'gateway_unavailable', false, () => buildErrorResponse(502, 'gateway_unavailable')],
    ['an HTML 500', 'unexpected', false, () => [500, '<h1>Server Error</h1>']],
    ["the proxy's 502", 'offline', true, () => [502, '<h1>Bad Gateway</h1>']],
    ["the proxy's 504", 'timeout', false, () => [504, '']],
    ['a network error', 'offline', true, failInTransport],
    ['a timeout on iOS', 'timeout', false, failAfterTimeout],
    ['a timeout on Android', 'timeout', false, failLikeAndroidTimeout],
  ])('%s has the code "%s", and isOffline is %s', async (_name, code, isOffline, handler) => {
    const { api, server } = await openMemberAccount();
    useIsOffline.setState(false);
    server.setHandler('GET /me', handler);

    expect(await getRejection(api.get('/me'))).toMatchObject({ code });
    expect(useIsOffline.getState()).toBe(isOffline);
  });

  test('an error response ends the offline state', async () => {
    const { api } = await openMemberAccount();
    useIsOffline.setState(true);

    await getRejection(api.get('/news/{id}', { id: 'missing' }));

    expect(useIsOffline.getState()).toBe(false);
  });
});

describe('token refresh', () => {
  test('five parallel 401s cause one refresh', async () => {
    const { api, server } = await openMemberAccount();
    server.expireAccessToken();

    const members = await Promise.all(Array.from({ length: 5 }, () => api.get('/me')));

    expect(members).toEqual(Array(5).fill(server.data.member));
    expect(server.listRequests('POST /auth/refresh')).toMatchObject([{ body: { refreshToken: 'refresh-1' } }]);
  });

  test('a 401 that arrives after the refresh causes no second one', async () => {
    const { api, server } = await openMemberAccount();
    server.expireAccessToken();
    const deliverResponses = server.delayResponses('GET /passes');
    const slowRequest = api.get('/passes');
    await api.get('/me');

    deliverResponses();

    expect(await slowRequest).toEqual([]);
    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('the new token is stored', async () => {
    const { api, server, tokenStore } = await openMemberAccount();
    server.expireAccessToken();

    await api.get('/me');

    expect(tokenStore.save).toHaveBeenCalledWith({ ...CREDENTIALS, accessToken: 'access-refreshed' });
  });

  test('a write is repeated with the same body', async () => {
    const { api, server } = await openMemberAccount();
    server.expireAccessToken();
    server.setHandler('PATCH /me', ({ body }) => [200, body]);

    expect(await api.patch('/me', { body: { name: 'Анна' } })).toEqual({ name: 'Анна' });
  });

  test('a second 401 is final', async () => {
    const { api, server } = await openMemberAccount();
    server.setHandler('GET /me', () => buildErrorResponse(401, 'not_authenticated'));

    expect(await getRejection(api.get('/me'))).toMatchObject({ code: 'not_authenticated' });
    expect(server.listRequests('GET /me')).toHaveLength(2);
  });

  test.each([
    ['times out', failAfterTimeout],
    ['fails in transport', failInTransport],
    ['gets a 500', () => [500, '']],
    ['gets a 429', () => buildErrorResponse(429, 'throttled')],
  ])('a refresh that %s signs nobody out, and the next request repeats it', async (_name, handler) => {
    const { api, server, onExpired } = await openMemberAccount();
    server.expireAccessToken();
    server.setHandler('POST /auth/refresh', handler);
    await getRejection(api.get('/me'));

    server.setHandler('POST /auth/refresh', () => [200, server.credentials]);

    expect(await api.get('/me')).toEqual(server.data.member);
    expect(onExpired).not.toHaveBeenCalled();
  });

  test('a refresh that is answered after the account has closed stores nothing', async () => {
    const { api, server, tokenStore, close } = await openMemberAccount();
    server.expireAccessToken();
    const deliverResponses = server.delayResponses('POST /auth/refresh');
    const request = api.get('/me');
    await jest.advanceTimersByTimeAsync(0);

    await close();
    deliverResponses();

    await expect(request).rejects.toMatchObject({ code: 'aborted' });
    expect(tokenStore.save).not.toHaveBeenCalled();
  });
});
