import { screen } from '@testing-library/react-native';

import { getButton, pressButton } from '../../jest/actions';
import { buildBooking, buildOrder, buildPass, buildSession } from '../../jest/builders';
import { MockApi } from '../../jest/MockApi';
import { renderSignedInApp } from '../../jest/renderApp';
import { t } from '../i18n';

const path = 'passes/pass-1';

test.each(['exhausted', 'expired', 'cancelled'] as const)(
  'a pass that is %s does not offer Cancel pass',
  async (status) => {
    new MockApi({ passes: [buildPass({ status })] });

    await renderSignedInApp({ path });

    expect(screen.getByText(t(`passes.status.${status}`))).toBeVisible();
    expect(screen.queryByText('Cancel pass')).toBeNull();
  },
);

test('an exhausted pass with a future booking offers Cancel pass', async () => {
  new MockApi({ passes: [buildPass({ status: 'exhausted', sessionsRemaining: 0 })], bookings: [buildBooking()] });

  await renderSignedInApp({ path });

  expect(getButton('Cancel pass')).toBeEnabled();
});

test('an unpaid pass leads to its payment page', async () => {
  new MockApi({ passes: [buildPass({ status: 'pending_payment' })], orders: [buildOrder()] });
  const { browser } = await renderSignedInApp({ path });

  await pressButton(t('payment.continue'));

  expect(browser.openPaymentPage).toHaveBeenCalledWith('https://pay.school.test/order-1');
});

test('the usage history names each month', async () => {
  const decemberBooking = buildBooking({
    id: 'booking-2',
    session: buildSession({ id: 'session-2', startsInHours: -20 * 24 }),
  });
  new MockApi({ passes: [buildPass()], bookings: [buildBooking(), decemberBooking] });

  await renderSignedInApp({ path });

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'December 2026' })).toBeVisible();
});
