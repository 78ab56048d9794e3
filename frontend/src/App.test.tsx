import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { pressButton, runAction } from '../jest/actions';
import { buildSession } from '../jest/builders';
import { takeConsoleMessages } from '../jest/consoleMessages';
import { emitUrl } from '../jest/device';
import { ALL_ROUTES, MockApi } from '../jest/MockApi';
import { renderApp, renderSignedInApp } from '../jest/renderApp';
import { t } from './i18n';

const CACHE_KEY = 'setka.account.member-1.cache.v1';
// The text that version 1 wrote. A format that cannot read it needs a new storage key, not a new fixture.
const STORED_CACHE = readFileSync(require.resolve('../jest/cache.v1.txt'), 'utf8');

beforeEach(() => void jest.mocked(useLocales).mockReturnValue([{ languageCode: 'en' }]));

test.each([
  ['', '3 of 12 free'],
  ['sessions/session-1', 'Cancel booking'],
  ['passes', 'Regular'],
  ['transactions', 'Regular pass'],
  ['news', 'Winter cup'],
])('a cold start opens /%s from a version 1 cache, with no request answered', async (path, content) => {
  new MockApi().delayResponses(ALL_ROUTES);
  await AsyncStorage.setItem(CACHE_KEY, STORED_CACHE);

  await renderSignedInApp({ path });

  expect(screen.getByText(content)).toBeVisible();
});

test('a launch requests each resource once', async () => {
  const api = new MockApi();

  await renderSignedInApp();

  const requests = api.requests.map(({ route, query }) => JSON.stringify([route, query]));
  expect(requests).toEqual([...new Set(requests)]);
});

test('cached data that breaks rendering shows the error screen, and a restart discards it', async () => {
  const deliverResponses = new MockApi({ sessions: [buildSession({ bookedCount: 5 })] }).delayResponses(ALL_ROUTES);
  await AsyncStorage.setItem(CACHE_KEY, STORED_CACHE.replaceAll('startsAt', 'start'));
  await renderSignedInApp();
  expect(screen.getByText(t('errors.crashTitle'))).toBeVisible();
  expect(takeConsoleMessages()).toContainEqual(expect.stringContaining('TypeError'));

  await pressButton(t('errors.restart'));
  await runAction(deliverResponses);

  expect(screen.getByText('7 of 12 free')).toBeVisible();
});

test("the app and its requests follow the phone's language", async () => {
  const api = new MockApi();
  jest.mocked(useLocales).mockReturnValue([{ languageCode: 'ru' }]);

  await renderApp();

  expect(screen.getByRole('heading', { name: 'Расписание' })).toBeVisible();
  expect(api.listRequests('GET /sessions')).toMatchObject([{ headers: { 'Accept-Language': 'ru' } }]);
});

test('a link that arrives while the app runs opens its screen', async () => {
  new MockApi();
  await renderApp();

  await runAction(() => emitUrl('setka://coaches/coach-1'));

  expect(screen.getByText('A former setter.')).toBeVisible();
});

test.each(['sessions/missing', 'sessions/schedule', 'passes/past', 'news/missing', 'coaches/missing'])(
  'a link to /%s says that there is nothing',
  async (path) => {
    new MockApi();
    await renderSignedInApp();

    await runAction(() => emitUrl(`setka://${path}`));

    expect(screen.getByText(t('errors.notFoundTitle'))).toBeVisible();
  },
);

test.each(['payment-return?orderId=order-1', 'unknown', 'sessions/%E0'])(
  'a launch from /%s opens Schedule',
  async (path) => {
    new MockApi();

    await renderSignedInApp({ path });

    expect(screen.getByRole('heading', { name: 'Schedule' })).toBeVisible();
  },
);
