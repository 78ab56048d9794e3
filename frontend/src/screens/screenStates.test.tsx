import { screen } from '@testing-library/react-native';

import { getButton, pressButton, runAction } from '../../jest/actions';
import {
  buildBooking,
  buildMaterial,
  buildNewsItem,
  buildNotification,
  buildOrder,
  buildPass,
  buildSession,
  buildTransaction,
} from '../../jest/builders';
import { ALL_ROUTES, buildErrorResponse, failInTransport, MockApi } from '../../jest/MockApi';
import { closeApp, renderApp, renderSignedInApp } from '../../jest/renderApp';
import { t } from '../i18n';
import { linking } from '../navigation/linking';

// These screens have no deep link in the app. Giving them one lets the tables below open every screen alike.
Object.assign(linking.config.screens, {
  Reschedule: 'reschedule/:bookingId',
  PassCheckout: 'pass-checkout/:productId',
  SingleVisitCheckout: 'visit-checkout/:sessionId',
  Order: 'orders/:orderId',
  Deletion: 'deletion',
});

const DATA = {
  sessions: [buildSession(), buildSession({ id: 'session-2', startsInHours: 55, bookedCount: 5 })],
  bookings: [buildBooking()],
  passes: [buildPass()],
  orders: [buildOrder()],
  transactions: [buildTransaction()],
  notifications: [buildNotification()],
  news: [buildNewsItem()],
  materials: [buildMaterial()],
};

describe.each([
  ['', '7 of 12 free'],
  ['my-sessions', 'Sokolniki, 4 Park Street'],
  ['passes', 'Regular'],
  ['sessions/session-1', 'Serve and receive.'],
  ['reschedule/booking-1', '7 of 12 free'],
  ['passes/pass-1', 'Regular'],
  ['catalogue', 'Starter'],
  ['pass-checkout/product-1', '4 400 ₽'],
  ['visit-checkout/session-2', '1 200 ₽'],
  ['orders/order-1', 'Starter pass'],
  ['transactions', '−8 000 ₽'],
  ['notifications', 'Your session has moved'],
  ['news', 'Winter cup'],
  ['news/news-1', 'Teams of six can enter.'],
  ['materials', 'The float serve'],
  ['materials/material-1', 'Keep the wrist firm.'],
  ['coaches', 'Irina Volkova'],
  ['coaches/coach-1', 'A former setter.'],
  ['profile', 'anna@example.test'],
  ['deletion', t('deletion.introTitle')],
])('/%s', (path, content) => {
  test('shows a skeleton until its content has loaded', async () => {
    const deliverResponses = new MockApi(DATA).delayResponses(ALL_ROUTES);
    await renderSignedInApp({ path });
    expect(screen.getByLabelText(t('common.loading'))).toBeVisible();

    await runAction(deliverResponses);

    expect(screen.getByText(content)).toBeVisible();
    expect(screen.queryByLabelText(t('common.loading'))).toBeNull();
  });

  test('shows an error, from which Retry recovers', async () => {
    const api = new MockApi(DATA);
    api.setHandler(ALL_ROUTES, () => buildErrorResponse(503, 'unavailable', 'The server is busy.'));
    await renderSignedInApp({ path });
    expect(screen.getByText('The server is busy.')).toBeVisible();

    api.removeHandler(ALL_ROUTES);
    await pressButton(t('common.retry'));

    expect(screen.getByText(content)).toBeVisible();
  });

  test('offline without a cache, says so', async () => {
    new MockApi(DATA).setHandler(ALL_ROUTES, failInTransport);

    await renderSignedInApp({ path });

    expect(screen.getByText(t('offline.noData'))).toBeVisible();
  });

  test('offline after a restart, shows the cached content and its age', async () => {
    const api = new MockApi(DATA);
    await renderSignedInApp({ path });
    await closeApp();
    api.setHandler(ALL_ROUTES, failInTransport);

    await renderApp({ path });

    expect(screen.getByText(content)).toBeVisible();
    expect(screen.getByText('Offline – updated 12:00')).toBeVisible();
  });
});

test.each([
  ['', t('schedule.emptyTitle'), t('common.refresh')],
  ['my-sessions', t('bookings.emptyTitle'), t('bookings.findSession')],
  ['passes', t('passes.emptyTitle'), t('passes.buy')],
  ['reschedule/booking-1', t('reschedule.closedTitle'), t('common.goBack')],
  ['catalogue', t('catalogue.emptyTitle'), t('common.openSchedule')],
  ['transactions', t('transactions.emptyTitle'), t('passes.buy')],
  ['notifications', t('notifications.emptyTitle'), t('notifications.settings')],
  ['news', t('news.emptyTitle'), t('common.openSchedule')],
  ['materials', t('materials.emptyTitle'), t('common.openSchedule')],
  ['coaches', t('coaches.emptyTitle'), t('common.openSchedule')],
])('/%s without items says "%s" and offers "%s"', async (path, title, action) => {
  new MockApi({ sessions: [], products: [], coaches: [] });

  await renderSignedInApp({ path });

  expect(screen.getByText(title)).toBeVisible();
  expect(getButton(action)).toBeEnabled();
});

test.each(['sessions', 'passes', 'news', 'materials', 'coaches'])(
  '/%s/unknown says that nothing is there',
  async (listPath) => {
    new MockApi(DATA);

    await renderSignedInApp({ path: `${listPath}/unknown` });

    expect(screen.getByText(t('errors.notFoundTitle'))).toBeVisible();
  },
);

test.each(['my-sessions', 'passes', 'passes/pass-1', 'transactions', 'notifications', 'profile'])(
  "/%s invites a guest to sign in, and requests no member's data",
  async (path) => {
    const api = new MockApi(DATA);

    await renderApp({ path });

    expect(getButton(t('auth.signIn'))).toBeEnabled();
    expect(api.requests.filter(({ route }) => !/school|halls|levels|coaches|sessions|news/.test(route))).toEqual([]);
  },
);

test('/more offers its links offline without a cache', async () => {
  new MockApi().setHandler(ALL_ROUTES, failInTransport);

  await renderApp({ path: 'more' });

  expect(getButton(t('more.signIn'))).toBeEnabled();
  expect(getButton(t('materials.title'))).toBeEnabled();
});
