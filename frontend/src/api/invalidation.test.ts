import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { refreshQueries } from './invalidation';

/** The query resolves to the number of its request, after a second. */
function observeSlowQuery() {
  const queryClient = new QueryClient();
  let requestCount = 0;
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 1_000, (requestCount += 1)));
  new QueryObserver(queryClient, { queryKey: ['member'], queryFn }).subscribe(() => {});
  return queryClient;
}

test('a first fetch in flight is replaced', async () => {
  const queryClient = observeSlowQuery();

  void refreshQueries(queryClient, ['member']);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(queryClient.getQueryData(['member'])).toBe(2);
});

test('a refresh that a later one replaces resolves with the later data in the cache', async () => {
  const queryClient = observeSlowQuery();
  await jest.advanceTimersByTimeAsync(1_000);

  const dataAfterRefresh = refreshQueries(queryClient).then(() => queryClient.getQueryData(['member']));
  void refreshQueries(queryClient);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await dataAfterRefresh).toBe(3);
});
