import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import {
  advanceTime,
  confirmBooking,
  confirmCancellation,
  finishSheetAnimation,
  getButton,
  getTopLayer,
  pressButton,
  pressControl,
  querySheet,
  runAction,
} from '../../../jest/actions';
import { buildBooking, buildPass, buildSession } from '../../../jest/builders';
import { buildErrorResponse, failAfterTimeout, failInTransport, MockApi } from '../../../jest/MockApi';
import { renderSignedInApp } from '../../../jest/renderApp';
import { t } from '../../i18n';

const path = 'sessions/session-1';

function pressAndroidBack() {
  // While a modal is shown, Android delivers the back button to it and not to the navigator.
  return runAction(() => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
}

describe('booking', () => {
  const booking = buildBooking();
  const changes = {
    bookings: [booking],
    passes: [buildPass({ sessionsRemaining: 4 })],
    sessions: [buildSession({ bookedCount: 10, version: 2 })],
  };

  test('three taps book a session and show the new balance and availability', async () => {
    const api = new MockApi({ passes: [buildPass()] });
    api.setWrite('POST /bookings', [201, booking], changes);
    await renderSignedInApp();

    await pressButton(/3 of 12 free/);
    await confirmBooking();

    expect(api.listRequests('POST /bookings')).toMatchObject([{ body: { sessionId: 'session-1', passId: 'pass-1' } }]);
    expect(getTopLayer().getByText(t('passes.sessionsLeft', { count: 4 }))).toBeVisible();
    expect(screen.getByText('2 of 12 free')).toBeVisible();
  });

  test('the pass that expires soonest is preselected, and another can be chosen', async () => {
    const api = new MockApi({
      passes: [buildPass({ id: 'pass-2', name: 'Season', validUntil: '2027-03-01' }), buildPass()],
    });
    api.setWrite('POST /bookings', [201, booking]);
    await renderSignedInApp({ path });
    await pressButton('Book');
    expect(screen.getByRole('radio', { name: 'Regular' })).toBeChecked();

    await pressControl('radio', 'Season');
    await pressButton(t('booking.confirm'));

    expect(api.listRequests('POST /bookings')).toMatchObject([{ body: { passId: 'pass-2' } }]);
  });

  test('Book is disabled, with the reason, while another booking overlaps the session', async () => {
    const otherBooking = buildBooking({ session: buildSession({ id: 'session-2', startsInHours: 32 }) });
    new MockApi({ passes: [buildPass()], bookings: [otherBooking] });

    await renderSignedInApp({ path });

    expect(getButton('Book')).toBeDisabled();
    expect(screen.getByText(t('booking.overlap', { time: '20:00 – 21:30' }))).toBeVisible();
  });

  test('a double tap sends one request', async () => {
    const api = new MockApi({ passes: [buildPass()] });
    api.setWrite('POST /bookings', [201, booking], changes);
    await renderSignedInApp({ path });
    await pressButton('Book');
    const button = getButton(t('booking.confirm'));

    await runAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(api.listRequests('POST /bookings')).toHaveLength(1);
  });

  test("a 409 shows the server's message and refreshes the session", async () => {
    const api = new MockApi({ passes: [buildPass()] });
    api.setWrite('POST /bookings', buildErrorResponse(409, 'full', 'The last place has just gone.'), {
      sessions: [buildSession({ bookedCount: 12, version: 2 })],
    });
    await renderSignedInApp({ path });

    await confirmBooking();

    expect(screen.getByText('The last place has just gone.')).toBeVisible();
    expect(getButton('Full')).toBeDisabled();
  });

  test('a pass that has changed state leads to the purchase options, with the message', async () => {
    const api = new MockApi({ passes: [buildPass()] });
    api.setWrite('POST /bookings', buildErrorResponse(409, 'pass_not_eligible', 'This pass is used up.'), {
      passes: [buildPass({ status: 'exhausted', sessionsRemaining: 0 })],
    });
    await renderSignedInApp({ path });

    await confirmBooking();

    expect(screen.getByText('This pass is used up.')).toBeVisible();
    expect(getButton('Buy pass')).toBeEnabled();
    expect(getButton('Pay single visit')).toBeEnabled();
  });

  test.each([
    ['a timeout', failAfterTimeout],
    ['a dropped connection', failInTransport],
    ['already_booked', buildErrorResponse(409, 'already_booked')],
  ])('%s counts as success when the server has the booking', async (_name, response) => {
    const api = new MockApi({ passes: [buildPass()] });
    api.setWrite('POST /bookings', response, changes);
    await renderSignedInApp({ path });

    await confirmBooking();
    await advanceTime(15_000);

    expect(screen.getByText(t('booking.confirmed'))).toBeVisible();
    expect(api.listRequests('POST /bookings')).toHaveLength(1);
  });

  test('a request that had no effect times out after 15 s and offers Retry', async () => {
    const api = new MockApi({ passes: [buildPass()] });
    api.setHandler('POST /bookings', failAfterTimeout);
    await renderSignedInApp({ path });

    await confirmBooking();
    await advanceTime(14_000);
    expect(getButton(t('booking.confirm'))).toBeBusy();
    await advanceTime(1_000);

    expect(screen.getByText(t('errors.timeout'))).toBeVisible();
    expect(getButton(t('common.retry'))).toBeEnabled();
  });

  test('a screen reader closes the sheet with its Close button', async () => {
    new MockApi({ passes: [buildPass()] });
    await renderSignedInApp({ path });
    await pressButton('Book');

    await runAction(() => fireEvent.press(screen.getByRole('button', { name: t('common.close') })));
    await finishSheetAnimation();

    expect(querySheet()).toBeNull();
  });

  test('the back button closes the sheet and leaves the screen open', async () => {
    new MockApi({ passes: [buildPass()] });
    await renderSignedInApp({ path });
    await pressButton('Book');

    await pressAndroidBack();
    await finishSheetAnimation();

    expect(querySheet()).toBeNull();
    expect(screen.getByText('Serve and receive.')).toBeVisible();
  });

  test('the back button does not close the sheet during the request', async () => {
    const api = new MockApi({ passes: [buildPass()] });
    api.setHandler('POST /bookings', failAfterTimeout);
    await renderSignedInApp({ path });
    await confirmBooking();

    await pressAndroidBack();
    await finishSheetAnimation();

    expect(getButton(t('booking.confirm'))).toBeBusy();
  });
});

describe('cancellation', () => {
  const route = 'DELETE /bookings/booking-1';

  test('before the deadline it accepts no charge', async () => {
    const api = new MockApi({ bookings: [buildBooking()], passes: [buildPass()] });
    const cancelledBooking = buildBooking({ status: 'cancelled_by_member', isCharged: false });
    api.setWrite(route, [200, cancelledBooking], { bookings: [cancelledBooking] });
    await renderSignedInApp({ path });

    await confirmCancellation();
    await finishSheetAnimation();

    expect(api.listRequests(route)).toMatchObject([{ query: { acceptCharge: false } }]);
    expect(screen.getByText(t('cancellation.done.pass'))).toBeVisible();
    expect(getButton('Book')).toBeEnabled();
  });

  test('after the deadline it warns before it accepts the charge', async () => {
    const session = buildSession({ startsInHours: 2 });
    const api = new MockApi({ sessions: [session], bookings: [buildBooking({ session })] });
    api.setWrite(route, [200, buildBooking({ session, status: 'cancelled_by_member' })]);
    await renderSignedInApp({ path });

    await pressButton('Cancel booking');
    expect(screen.getByText('Session will be charged')).toBeVisible();
    await pressButton('Cancel booking');

    expect(api.listRequests(route)).toMatchObject([{ query: { acceptCharge: true } }]);
  });

  test('a deadline that passes in flight shows the warning and accepts no charge', async () => {
    const api = new MockApi({ bookings: [buildBooking()] });
    api.setWrite(route, buildErrorResponse(409, 'late_cancellation'));
    await renderSignedInApp({ path });

    await confirmCancellation();

    expect(screen.getByText('Session will be charged')).toBeVisible();
    expect(api.listRequests(route)).toMatchObject([{ query: { acceptCharge: false } }]);
  });

  test('a lost response counts as success when the booking is cancelled', async () => {
    const api = new MockApi({ bookings: [buildBooking()] });
    api.setWrite(route, failInTransport, {
      bookings: [buildBooking({ status: 'cancelled_by_member', isCharged: false })],
    });
    await renderSignedInApp({ path });

    await confirmCancellation();

    expect(screen.getByText(t('cancellation.done.pass'))).toBeVisible();
  });

  test('the button disappears when the session starts', async () => {
    const session = buildSession({ startsInHours: 0.05 });
    new MockApi({ sessions: [session], bookings: [buildBooking({ session })] });
    await renderSignedInApp({ path });
    expect(getButton('Cancel booking')).toBeEnabled();

    await advanceTime(3 * 60_000);

    expect(screen.queryByText('Cancel booking')).toBeNull();
    expect(getButton(t('session.started'))).toBeDisabled();
  });
});
