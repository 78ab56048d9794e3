import { screen } from '@testing-library/react-native';
import NativeWebBrowser from 'expo-web-browser/build/ExpoWebBrowser';
import { Platform } from 'react-native';

import {
  advanceTime,
  finishSheetAnimation,
  getButton,
  pressButton,
  pressControl,
  runAction,
} from '../../../jest/actions';
import { buildOrder, buildPass, buildTransaction } from '../../../jest/builders';
import { takeConsoleMessages } from '../../../jest/consoleMessages';
import { emitAppState, emitUrl } from '../../../jest/device';
import { buildErrorResponse, failInTransport, MockApi } from '../../../jest/MockApi';
import { renderSignedInApp } from '../../../jest/renderApp';
import { t } from '../../i18n';
import { nativeBrowser } from '../../services/native/browser';
import type { BrowserService } from '../../services/types';

// Only the native module is replaced. On Android its call returns as soon as the page has opened.
jest.mock('expo-web-browser/build/ExpoWebBrowser', () => ({
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
  openAuthSessionAsync: jest.fn(() => new Promise((resolve) => (mockCloseAuthSession = resolve))),
}));

let mockCloseAuthSession: (result: { type: string }) => void;

const POLL_ROUTE = 'GET /orders/order-1';
const PAID_DATA = { orders: [buildOrder({ status: 'paid' })], passes: [buildPass()] };

function createApi(order = buildOrder()) {
  const api = new MockApi();
  api.setWrite('POST /orders', [201, order], { orders: [order] });
  return api;
}

/** The default browser returns to the app at once. */
async function startPassPayment(browser?: BrowserService) {
  const services = await renderSignedInApp({ path: 'catalogue', browser });
  await pressButton('Starter');
  await pressButton(t('payment.pay', { amount: '4 400 ₽' }));
  return services;
}

describe("with the phone's browser", () => {
  test.each([
    ['closes the page', { ios: () => mockCloseAuthSession({ type: 'cancel' }), android: () => emitAppState('active') }],
    [
      'is redirected',
      {
        ios: () => mockCloseAuthSession({ type: 'success' }),
        android() {
          emitUrl('setka://payment-return?orderId=order-1');
          emitAppState('active');
        },
      },
    ],
  ])('a player who pays after 90 s and %s sees success', async (_name, returnToApp) => {
    const api = createApi();
    await startPassPayment(nativeBrowser);
    const nativeCall = Platform.select({
      ios: NativeWebBrowser.openAuthSessionAsync,
      android: NativeWebBrowser.openBrowserAsync,
    });
    expect(nativeCall.mock.calls.map(([url]) => url)).toEqual(['https://pay.school.test/order-1']);
    await runAction(() => emitAppState(Platform.select({ ios: 'active', android: 'background' })));
    await advanceTime(90_000);

    await runAction(Platform.select(returnToApp));
    await advanceTime(10_000);
    expect(screen.getByText(t('payment.result.checking.title'))).toBeVisible();
    Object.assign(api.data, PAID_DATA);
    await advanceTime(3_000);

    expect(screen.getByText(t('payment.result.success.title'))).toBeVisible();
    expect(screen.getByText('Regular')).toBeVisible();
  });
});

describe('after the return from the payment page', () => {
  test('the order is polled every 3 s for 60 s, and then shows as pending', async () => {
    const api = createApi();
    await startPassPayment();
    const initialCount = api.listRequests(POLL_ROUTE).length;
    await advanceTime(1_000);

    for (let pollCount = 1; pollCount < 20; pollCount += 1) {
      await advanceTime(3_000);
      expect(api.listRequests(POLL_ROUTE)).toHaveLength(initialCount + pollCount);
    }
    expect(screen.getByText(t('payment.result.checking.title'))).toBeVisible();
    await advanceTime(2_000);
    const finalCount = api.listRequests(POLL_ROUTE).length;
    await advanceTime(30_000);

    expect(api.listRequests(POLL_ROUTE)).toHaveLength(finalCount);
    expect(screen.getByText(t('payment.result.pending.title'))).toBeVisible();
    expect(getButton(t('payment.continue'))).toBeEnabled();
  });

  test('Continue payment disappears when the order can no longer be paid', async () => {
    createApi(buildOrder({ payableUntil: '2027-01-11T12:02:00+03:00' }));
    await startPassPayment();
    expect(getButton(t('payment.continue'))).toBeEnabled();

    await advanceTime(120_000);

    expect(screen.queryByText(t('payment.continue'))).toBeNull();
  });

  test.each(['failed', 'refunded'] as const)('a %s order shows its result and ends the polling', async (status) => {
    const api = createApi();
    await startPassPayment();
    api.data.orders = [buildOrder({ status })];

    await advanceTime(3_000);
    const requestCount = api.listRequests(POLL_ROUTE).length;
    await advanceTime(9_000);

    expect(screen.getByText(t(`payment.result.${status}.title`))).toBeVisible();
    expect(api.listRequests(POLL_ROUTE)).toHaveLength(requestCount);
  });

  test('the polling continues after a failed request', async () => {
    const api = createApi();
    await startPassPayment();
    api.setHandler(POLL_ROUTE, () => buildErrorResponse(500, 'server_error'));
    await advanceTime(6_000);

    api.removeHandler(POLL_ROUTE);
    Object.assign(api.data, PAID_DATA);
    await advanceTime(3_000);

    expect(screen.getByText(t('payment.result.success.title'))).toBeVisible();
  });
});

describe('the payment page', () => {
  test('opens for an order whose response was lost', async () => {
    new MockApi().setWrite('POST /orders', failInTransport, { orders: [buildOrder()] });

    const { browser } = await startPassPayment();

    expect(browser.openPaymentPage).toHaveBeenCalledTimes(1);
  });

  test('does not open by itself when the amount is not the displayed one', async () => {
    createApi(buildOrder({ amount: 500_000 }));

    const { browser } = await startPassPayment();

    expect(browser.openPaymentPage).not.toHaveBeenCalled();
    expect(screen.getByText('5 000 ₽')).toBeVisible();
  });

  test('does not open over plain HTTP', async () => {
    createApi(buildOrder({ paymentUrl: 'http://pay.school.test/order-1' }));

    const { browser } = await startPassPayment();

    expect(browser.openPaymentPage).not.toHaveBeenCalled();
    expect(screen.getByText(t('payment.pageFailed'))).toBeVisible();
    expect(takeConsoleMessages()).toEqual([expect.stringContaining('not an https:// URL')]);
  });

  test('opens from a pending transaction', async () => {
    new MockApi({ orders: [buildOrder()], transactions: [buildTransaction({ status: 'pending' })] });
    const { browser } = await renderSignedInApp({ path: 'transactions' });

    await pressButton(t('payment.continue'));

    expect(browser.openPaymentPage).toHaveBeenCalledWith('https://pay.school.test/order-1');
  });
});

describe('from a session', () => {
  async function choosePurchase(label: string) {
    const services = await renderSignedInApp({ path: 'sessions/session-1' });
    await pressButton('Book');
    await pressButton(label);
    await finishSheetAnimation();
    return services;
  }

  test('a purchased pass leads back to booking that session', async () => {
    const api = createApi();
    await choosePurchase('Buy pass');
    await pressButton('Starter');
    await pressButton(t('payment.pay', { amount: '4 400 ₽' }));
    Object.assign(api.data, PAID_DATA);
    await advanceTime(3_000);

    await pressButton(/12 Jan, 19:00/);

    expect(getButton(t('booking.confirm'))).toBeEnabled();
  });

  test('a paid single visit counts as the first booking, after which permission is asked', async () => {
    const order = buildOrder({ kind: 'single_visit', refId: 'session-1', passId: null, amount: 120_000 });
    const api = createApi(order);
    const { push } = await choosePurchase('Pay single visit');

    await pressButton(t('payment.pay', { amount: '1 200 ₽' }));
    expect(push.calls).not.toContain('requestPermission');
    api.data.orders = [{ ...order, status: 'paid' }];
    await advanceTime(3_000);

    expect(api.listRequests('POST /orders')).toMatchObject([{ body: { kind: 'single_visit', refId: 'session-1' } }]);
    expect(push.calls).toContain('requestPermission');
  });
});

test('transactions are filtered by month', async () => {
  const refund = buildTransaction({
    id: 'refund',
    kind: 'refund',
    amount: 120_050,
    occurredAt: '2026-12-31T23:59:00+03:00',
  });
  new MockApi({ transactions: [buildTransaction(), refund] });
  await renderSignedInApp({ path: 'transactions' });

  await pressButton(t('transactions.allMonths'));
  await pressControl('radio', 'December 2026');

  expect(screen.getByText('+1 200,50 ₽')).toBeVisible();
  expect(screen.queryByText('−8 000 ₽')).toBeNull();
});
