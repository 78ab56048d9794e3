import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInDay } from 'date-fns/constants';

import { NOW } from '../../jest/builders';
import { takeConsoleMessages } from '../../jest/consoleMessages';
import { openAccountCache } from './cache';
import { queryKeys } from './queryKeys';

const STORAGE_KEY = 'setka.account.member-1.cache.v1';

async function openQueryClient() {
  return (await openAccountCache('member-1')).queryClient;
}

async function storePasses() {
  const queryClient = await openQueryClient();
  queryClient.setQueryData(queryKeys.passes, ['pass']);
  await jest.runAllTimersAsync();
  return queryClient;
}

test('data survives a failed refetch, and is restored without the error', async () => {
  const queryClient = await storePasses();
  await queryClient.prefetchQuery({
    queryKey: queryKeys.passes,
    queryFn: () => Promise.reject(new Error('500')),
    staleTime: 0,
  });
  await jest.runAllTimersAsync();

  const state = (await openQueryClient()).getQueryState(queryKeys.passes);

  expect(state).toMatchObject({ data: ['pass'], dataUpdatedAt: NOW, error: null, isInvalidated: true });
});

test.each([
  [29.99, ['pass']],
  [30.01, undefined],
])('after %d days, the restored data is %j', async (dayCount, expected) => {
  await storePasses();

  jest.setSystemTime(NOW + dayCount * millisecondsInDay);

  expect((await openQueryClient()).getQueryData(queryKeys.passes)).toEqual(expected);
});

test('a later write of other data does not extend the 30 days', async () => {
  const queryClient = await storePasses();
  jest.setSystemTime(NOW + 20 * millisecondsInDay);
  queryClient.setQueryData(queryKeys.schedule, ['session']);
  await jest.runAllTimersAsync();

  jest.setSystemTime(NOW + 31 * millisecondsInDay);

  expect((await openQueryClient()).getQueriesData({})).toEqual([[queryKeys.schedule, ['session']]]);
});

test.each([
  ['truncated JSON', '{"buster":"","timest'],
  ['JSON of another shape', `{"buster":"","timestamp":${NOW},"clientState":{"queries":[null]}}`],
])('a cache with %s is dropped', async (_name, text) => {
  await AsyncStorage.setItem(STORAGE_KEY, text);

  const queryClient = await openQueryClient();

  expect(queryClient.getQueriesData({})).toEqual([]);
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
  expect(takeConsoleMessages()).toContainEqual(expect.stringContaining('persistQueryClientRestore failed'));
});

test('the next account gets only the public data', async () => {
  const previousClient = await storePasses();
  previousClient.setQueryData(queryKeys.schedule, ['session']);

  const { queryClient } = await openAccountCache(null, previousClient);

  expect(queryClient.getQueriesData({})).toEqual([[queryKeys.schedule, ['session']]]);
});

test('a throttled write does not restore a destroyed cache', async () => {
  const cache = await openAccountCache('member-1');
  cache.queryClient.setQueryData(queryKeys.passes, ['pass']);
  await jest.advanceTimersByTimeAsync(100);
  cache.queryClient.setQueryData(queryKeys.profile, 'Anna');

  await cache.destroy();
  await jest.runAllTimersAsync();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
