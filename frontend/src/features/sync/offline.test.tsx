import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { advanceTime, confirmBooking, getButton, pressButton, runAction } from '../../../jest/actions';
import { buildBooking, buildNewsItem, buildPass, buildSession, buildTransaction, NOW } from '../../../jest/builders';
import { emitAppState, emitNetworkState } from '../../../jest/device';
import { ALL_ROUTES, buildErrorResponse, failInTransport, MockApi } from '../../../jest/MockApi';
import { closeApp, renderApp, renderSignedInApp } from '../../../jest/renderApp';
import { t } from '../../i18n';

async function disconnectNetwork(api: MockApi) {
  api.setHandler(ALL_ROUTES, failInTransport);
  await runAction(() => emitNetworkState({ isConnected: false }));
}

afterEach(() => onlineManager.setOnline(true));

test.each([
  ['sessions/session-1', 'Serve and receive.'],
  ['my-sessions', 'Sokolniki, 4 Park Street'],
  ['passes', 'Regular'],
  ['transactions', 'Regular pass'],
  ['news/news-1', 'Teams of six can enter.'],
])('/%s opens offline although it was never opened online', async (path, content) => {
  const api = new MockApi({
    bookings: [buildBooking()],
    passes: [buildPass()],
    transactions: [buildTransaction()],
    news: [buildNewsItem()],
  });
  await renderSignedInApp();
  await closeApp();
  api.setHandler(ALL_ROUTES, failInTransport);

  await renderApp({ path });

  expect(screen.getByText(content)).toBeVisible();
});

test('the banner adds the date when the data is from an earlier day', async () => {
  const api = new MockApi();
  await renderApp();
  await closeApp();
  api.setHandler(ALL_ROUTES, failInTransport);
  jest.setSystemTime(NOW + 13 * 3_600_000);

  await renderApp();

  expect(screen.getByText('Offline – updated 11 Jan, 12:00')).toBeVisible();
});

test.each([
  ['Book', t('offline.book'), []],
  ['Cancel booking', t('offline.cancel'), [buildBooking()]],
])('%s is disabled with the explanation "%s"', async (label, explanation, bookings) => {
  const api = new MockApi({ bookings, passes: [buildPass()] });
  await renderSignedInApp({ path: 'sessions/session-1' });

  await disconnectNetwork(api);

  expect(getButton(label)).toBeDisabled();
  expect(screen.getByText(explanation)).toBeVisible();
});

test('Pay is disabled with an explanation', async () => {
  const api = new MockApi();
  await renderSignedInApp({ path: 'catalogue' });
  await pressButton('Starter');

  await disconnectNetwork(api);

  expect(getButton(t('payment.pay', { amount: '4 400 ₽' }))).toBeDisabled();
  expect(screen.getByText(t('offline.pay'))).toBeVisible();
});

test('a booking that fails in transport is neither queued nor replayed', async () => {
  const api = new MockApi({ passes: [buildPass()] });
  await renderSignedInApp({ path: 'sessions/session-1' });
  api.setHandler(ALL_ROUTES, failInTransport);
  // In this state TanStack Query's default is to pause a mutation until it is online.
  onlineManager.setOnline(false);
  await confirmBooking();
  expect(screen.getByText(t('errors.offline'))).toBeVisible();

  api.removeHandler(ALL_ROUTES);
  await runAction(() => onlineManager.setOnline(true));
  await advanceTime(60_000);
  await closeApp();
  await renderApp();

  expect(api.listRequests('POST /bookings')).toHaveLength(1);
});

test('the app recovers by itself when the API is back', async () => {
  const api = new MockApi();
  api.setHandler(ALL_ROUTES, failInTransport);
  await renderApp();
  await advanceTime(10_000);

  api.removeHandler(ALL_ROUTES);
  await advanceTime(3_000);

  expect(screen.getByText('3 of 12 free')).toBeVisible();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('a restored connection refetches at once', async () => {
  const api = new MockApi();
  await renderApp();
  await disconnectNetwork(api);
  api.removeHandler(ALL_ROUTES);
  api.data.sessions = [buildSession({ bookedCount: 5, version: 2 })];

  await runAction(() => emitNetworkState({ isConnected: true }));

  expect(screen.getByText('7 of 12 free')).toBeVisible();
});

test('a slow recovery refetches once', async () => {
  const api = new MockApi();
  await renderApp();
  await disconnectNetwork(api);
  api.removeHandler(ALL_ROUTES);
  const deliverResponses = api.delayResponses('GET /school');

  await advanceTime(10_000);
  await runAction(deliverResponses);

  expect(api.listRequests('GET /news')).toHaveLength(2);
});

test('no probe is sent in the background', async () => {
  const api = new MockApi();
  await renderApp();
  await disconnectNetwork(api);

  await runAction(() => emitAppState('background'));
  await advanceTime(60_000);

  expect(api.listRequests('GET /school')).toHaveLength(1);
});

test('a refetch that fails on the server keeps the content and offers Retry', async () => {
  const api = new MockApi();
  await renderApp();
  api.setHandler('GET /sessions', () => buildErrorResponse(500, 'server_error'));

  await runAction(() => emitAppState('background'));
  await runAction(() => emitAppState('active'));

  expect(screen.getByText('3 of 12 free')).toBeVisible();
  expect(getButton(t('common.retry'))).toBeEnabled();
});
