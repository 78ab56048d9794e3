import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Booking, Order, Pass, School, Session } from '../../api/types';
import { findTermsMismatch } from '../passes/rules';
import { findPayableOrder } from '../payments/rules';
import { getRemainingCapacity, getSessionPhase, isPastDeadline } from '../schedule/rules';

export function isBookingLive({ status }: Booking): boolean {
  return status !== 'cancelled_by_member' && status !== 'cancelled_by_school';
}

export function findLiveBooking(bookings: Booking[], sessionId: string): Booking | undefined {
  return bookings.find((booking) => booking.sessionId === sessionId && isBookingLive(booking));
}

/** A cached list of upcoming items may hold sessions that have ended since. */
export function selectUnfinished<Item extends { session: Session }>(items: Item[], now: number): Item[] {
  return items.filter(({ session }) => Date.parse(session.endsAt) > now);
}

export function canCancelBooking(booking: Booking, now: number): boolean {
  return isBookingLive(booking) && getSessionPhase(booking.session, now) === 'upcoming';
}

/** Returns the ids of the passes that have a future booking. */
export function listBookedPassIds(bookings: Booking[], now: number): string[] {
  return bookings.filter((booking) => canCancelBooking(booking, now)).flatMap(({ passId }) => passId ?? []);
}

export function canRescheduleBooking(booking: Booking, now: number): boolean {
  return canCancelBooking(booking, now) && !isPastDeadline(booking, now);
}

function isBookingOpen(session: Session, school: School, now: number): boolean {
  return Date.parse(session.startsAt) - now > school.bookingCutoffMinutes * millisecondsInMinute;
}

export function isWaitlistAutoBooking(session: Session, school: School, now: number): boolean {
  return Date.parse(session.startsAt) - now >= school.waitlistAutoBookingHours * millisecondsInHour;
}

export function findOverlappingBooking(bookings: Booking[], { id, startsAt, endsAt }: Session): Booking | undefined {
  return bookings
    .filter(isBookingLive)
    .find(
      ({ session }) =>
        session.id !== id &&
        Date.parse(session.startsAt) < Date.parse(endsAt) &&
        Date.parse(session.endsAt) > Date.parse(startsAt),
    );
}

/** The member's data that decides what they can do with a session. */
export interface BookingContext {
  school: School;
  bookings: Booking[];
  passes: Pass[];
  openOrders: Order[];
}

type SessionAction =
  | { type: 'cancelled' | 'started' | 'finished' | 'closed' | 'full' | 'book' }
  | { type: 'cancelBooking'; booking: Booking }
  | { type: 'continuePayment'; order: Order };

/** Returns the main action of Session Detail. The checks are in order of precedence. */
export function getSessionAction(
  session: Session,
  { school, bookings, openOrders }: BookingContext,
  now: number,
): SessionAction {
  const phase = getSessionPhase(session, now);
  if (phase !== 'upcoming') {
    return { type: phase };
  }
  const booking = findLiveBooking(bookings, session.id);
  if (booking !== undefined) {
    return { type: 'cancelBooking', booking };
  }
  const order = findPayableOrder(openOrders, session.id, now);
  if (order !== undefined) {
    return { type: 'continuePayment', order };
  }
  if (!isBookingOpen(session, school, now)) {
    return { type: 'closed' };
  }
  return { type: getRemainingCapacity(session) === 0 ? 'full' : 'book' };
}

export function listRescheduleTargets(
  booking: Booking,
  sessions: Session[],
  context: BookingContext,
  now: number,
): Session[] {
  const otherBookings = context.bookings.filter(({ id }) => id !== booking.id);
  const pass = context.passes.find(({ id }) => id === booking.passId);
  return sessions.filter(
    (session) =>
      getSessionAction(session, context, now).type === 'book' &&
      findOverlappingBooking(otherBookings, session) === undefined &&
      (pass ? findTermsMismatch(pass, session) === null : session.singlePrice === booking.pricePaid),
  );
}
