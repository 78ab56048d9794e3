import { screen } from '@testing-library/react-native';

import { emitLiveEvent, getButton, pressButton, pressControl } from '../../../jest/actions';
import { buildBooking, buildPass, buildSession, buildWaitlistEntry } from '../../../jest/builders';
import { buildErrorResponse, failInTransport, MockApi } from '../../../jest/MockApi';
import { renderSignedInApp } from '../../../jest/renderApp';
import { t } from '../../i18n';

describe('the waitlist', () => {
  const path = 'sessions/session-1';
  const data = { sessions: [buildSession({ bookedCount: 12 })], passes: [buildPass()] };
  const entry = buildWaitlistEntry({ position: 2 });

  test('is joined beside the disabled Full button, and shows the position', async () => {
    new MockApi(data).setWrite('POST /waitlist-entries', [201, entry], { waitlistEntries: [entry] });
    await renderSignedInApp({ path });
    expect(getButton('Full')).toBeDisabled();

    await pressButton(t('waitlist.join'));
    await pressButton(t('waitlist.join'));

    expect(screen.getByText(t('waitlist.positionTitle', { position: '2nd' }))).toBeVisible();
  });

  test('without a pass offers to buy one, and no single visit', async () => {
    new MockApi({ ...data, passes: [] });
    await renderSignedInApp({ path });

    await pressButton(t('waitlist.join'));

    expect(getButton('Buy pass')).toBeEnabled();
    expect(screen.queryByText('Pay single visit')).toBeNull();
  });

  test('is left although the response is lost', async () => {
    const api = new MockApi({ ...data, waitlistEntries: [entry] });
    api.setWrite('DELETE /waitlist-entries/entry-1', failInTransport, { waitlistEntries: [] });
    await renderSignedInApp({ path });

    await pressButton(t('waitlist.leave'));
    await pressButton(t('waitlist.leave'));

    expect(screen.getByText(t('waitlist.left'))).toBeVisible();
  });

  test('shows a promotion that happens while the player is about to leave', async () => {
    const api = new MockApi({ ...data, waitlistEntries: [entry] });
    await renderSignedInApp({ path });
    await pressButton(t('waitlist.leave'));
    Object.assign(api.data, { waitlistEntries: [], bookings: [buildBooking()] });

    await emitLiveEvent({ type: 'member_changed' });

    expect(screen.getByText(t('booking.confirmed'))).toBeVisible();
  });
});

describe('a move', () => {
  const route = 'POST /bookings/booking-1/reschedule';
  const target = buildSession({ id: 'session-2', startsInHours: 55, bookedCount: 5 });
  const data = { sessions: [buildSession(), target], bookings: [buildBooking()], passes: [buildPass()] };

  async function confirmMove() {
    await renderSignedInApp({ path: 'my-sessions' });
    await pressButton(t('reschedule.move'));
    await pressButton(/7 of 12 free/);
    await pressButton(t('reschedule.confirm'));
  }

  test('whose response is lost ends on My Sessions with the new time', async () => {
    const api = new MockApi(data);
    api.setWrite(route, failInTransport, { bookings: [buildBooking({ session: target })] });

    await confirmMove();

    expect(api.listRequests(route)).toMatchObject([{ body: { sessionId: 'session-2' } }]);
    expect(screen.getByRole('heading', { name: t('bookings.title') })).toBeVisible();
    expect(screen.getByText('Wed 13 Jan, 19:00')).toBeVisible();
  });

  test('that is refused shows the message', async () => {
    new MockApi(data).setWrite(route, buildErrorResponse(409, 'full', 'That session is full.'), {
      sessions: [buildSession(), { ...target, bookedCount: 12, version: 2 }],
    });

    await confirmMove();

    expect(screen.getByText('That session is full.')).toBeVisible();
  });
});

describe('My Sessions', () => {
  test("adds a booking to the calendar with the hall's address", async () => {
    new MockApi({ bookings: [buildBooking()] });
    const { calendar } = await renderSignedInApp({ path: 'my-sessions' });

    await pressButton(t('calendar.short'));

    expect(calendar.events).toMatchObject([
      {
        location: 'Sokolniki, 4 Park Street',
        startsAt: '2027-01-12T19:00:00+03:00',
        endsAt: '2027-01-12T20:30:00+03:00',
      },
    ]);
  });

  test('leads to Schedule when only a cancelled booking is listed', async () => {
    new MockApi({ bookings: [buildBooking({ status: 'cancelled_by_member', isCharged: false })] });
    await renderSignedInApp({ path: 'my-sessions' });

    await pressButton(t('bookings.findSession'));

    expect(screen.getByRole('heading', { name: 'Schedule' })).toBeVisible();
  });

  test('strikes out a cancelled booking', async () => {
    new MockApi({ bookings: [buildBooking({ status: 'cancelled_by_member', isCharged: false })] });

    await renderSignedInApp({ path: 'my-sessions' });

    expect(screen.getByText('19:00 · Beginner')).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  test.each([
    [
      t('bookings.status.attended'),
      [buildBooking({ status: 'attended', session: buildSession({ startsInHours: -48 }) })],
    ],
    [t('bookings.noHistoryTitle'), []],
  ])('shows "%s" under Past', async (text, bookings) => {
    new MockApi({ bookings });
    await renderSignedInApp({ path: 'my-sessions' });

    await pressControl('tab', t('bookings.past'));

    expect(screen.getByText(text)).toBeVisible();
  });
});
