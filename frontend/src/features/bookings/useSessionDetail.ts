import { combineQueries, replaceQueryData, type QueryState } from '../../api/queryState';
import type { Booking, Session, WaitlistEntry } from '../../api/types';
import { useSession } from '../schedule/api';
import { useDirectoryQuery } from '../schedule/directory';
import { usePastBookings, useWaitlistEntries } from './api';
import { findLiveBooking, type BookingContext } from './rules';
import { useBookingContext } from './useBookingContext';

export interface SessionDetail {
  session: Session;
  context: BookingContext;
  /** The member's live booking of the session, or else the latest cancelled one. */
  booking: Booking | undefined;
  waitlistEntry: WaitlistEntry | undefined;
}

export function useSessionDetail(sessionId: string): QueryState<SessionDetail> {
  const contextQuery = useBookingContext();
  const sessionQuery = useSession(sessionId);
  const pastBookings = usePastBookings().data ?? [];
  const waitlistEntry = useWaitlistEntries().data?.find((entry) => entry.sessionId === sessionId);

  const sessionBookings = [...(contextQuery.data?.bookings ?? []), ...pastBookings]
    .filter((booking) => booking.sessionId === sessionId)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  const booking = findLiveBooking(sessionBookings, sessionId) ?? sessionBookings[0];

  const query = combineQueries({
    // A booking embeds its session, which lets one outside the cached schedule open offline.
    session:
      sessionQuery.data === undefined && booking ? replaceQueryData(contextQuery, booking.session) : sessionQuery,
    context: contextQuery,
    directory: useDirectoryQuery(),
  });
  return replaceQueryData(query, query.data && { ...query.data, booking, waitlistEntry });
}
