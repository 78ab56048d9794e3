import { buildBooking, buildDateTime, buildOrder, buildPass, buildSession, NOW, SCHOOL } from '../../../jest/builders';
import {
  canRescheduleBooking,
  findOverlappingBooking,
  getSessionAction,
  isWaitlistAutoBooking,
  listRescheduleTargets,
} from './rules';

const EMPTY_CONTEXT = { school: SCHOOL, bookings: [], passes: [], openOrders: [] };

describe('the main action of a session', () => {
  const booked = { bookings: [buildBooking()] };
  const reserved = { openOrders: [buildOrder({ kind: 'single_visit', refId: 'session-1' })] };
  const expiredReservation = { openOrders: [buildOrder({ refId: 'session-1', payableUntil: buildDateTime(0) })] };

  test.each([
    ['cancelled and started', 'cancelled', { status: 'cancelled', startsInHours: 0 }, booked],
    ['started and booked', 'started', { startsInHours: 0 }, booked],
    ['booked, closed and full', 'cancelBooking', { startsInHours: 0.25, bookedCount: 12 }, booked],
    ['booked and reserved', 'cancelBooking', {}, { ...booked, ...reserved }],
    ['reserved, closed and full', 'continuePayment', { startsInHours: 0.5, bookedCount: 12 }, reserved],
    ['closed and full', 'closed', { startsInHours: 0.25, bookedCount: 12 }, {}],
    ['exactly 30 minutes away', 'closed', { startsInHours: 0.5 }, {}],
    ['just over 30 minutes away', 'book', { startsInHours: 0.501 }, {}],
    ['full', 'full', { bookedCount: 12 }, {}],
    ['no longer reserved', 'book', {}, expiredReservation],
    ['no longer booked', 'book', {}, { bookings: [buildBooking({ status: 'cancelled_by_member' })] }],
  ])('that is %s is "%s"', (_name, expected, session, context) => {
    expect(getSessionAction(buildSession(session), { ...EMPTY_CONTEXT, ...context }, NOW).type).toBe(expected);
  });
});

test.each([
  [8.5, false],
  [9, true],
  [11, true],
  [11.5, false],
])('against a booking from hour 10 to 11.5, the overlap of a session at hour %d is %s', (startsInHours, expected) => {
  const bookings = [buildBooking({ session: buildSession({ startsInHours: 10 }) })];

  expect(findOverlappingBooking(bookings, buildSession({ id: 'other', startsInHours })) !== undefined).toBe(expected);
});

test('the waitlist books automatically until exactly 12 hours before the start', () => {
  const session = buildSession({ startsInHours: 12 });

  expect(isWaitlistAutoBooking(session, SCHOOL, NOW)).toBe(true);
  expect(isWaitlistAutoBooking(session, SCHOOL, NOW + 1)).toBe(false);
});

test("a move follows the booking's own deadline, not the session's", () => {
  const session = buildSession({ startsInHours: 2 });

  expect(canRescheduleBooking(buildBooking({ session }), NOW)).toBe(false);
  expect(canRescheduleBooking(buildBooking({ session, cancellationDeadline: session.startsAt }), NOW)).toBe(true);
});

test('a booking on an exhausted pass moves to the bookable sessions that fit the pass', () => {
  const booking = buildBooking({ session: buildSession({ startsInHours: 31 }) });
  const otherBooking = buildBooking({ id: 'booking-2', session: buildSession({ id: 'booked', startsInHours: 50 }) });
  const pass = buildPass({ status: 'exhausted', levelIds: ['level-1'], validUntil: '2027-01-15' });
  const sessions = [
    booking.session,
    otherBooking.session,
    buildSession({ id: 'overlaps-source', startsInHours: 32 }),
    buildSession({ id: 'overlaps-other', startsInHours: 51 }),
    buildSession({ id: 'full', bookedCount: 12 }),
    buildSession({ id: 'other-level', levelId: 'level-2' }),
    buildSession({ id: 'after-expiry', startsInHours: 120 }),
  ];
  const context = { ...EMPTY_CONTEXT, bookings: [booking, otherBooking], passes: [pass] };

  expect(listRescheduleTargets(booking, sessions, context, NOW)).toMatchObject([{ id: 'overlaps-source' }]);
});

test('a single visit moves only to a session of the price that was paid', () => {
  const booking = buildBooking({ passId: null, pricePaid: 100_000 });
  const sessions = [buildSession({ id: 'a', singlePrice: 100_000 }), buildSession({ id: 'b', singlePrice: 90_000 })];

  expect(listRescheduleTargets(booking, sessions, EMPTY_CONTEXT, NOW)).toMatchObject([{ id: 'a' }]);
});
