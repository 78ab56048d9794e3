import { useIsSignedIn } from '../../api/account';
import type { ApiClient } from '../../api/client';
import { useMemberMutation, type Mutation } from '../../api/mutations';
import { fetchAllPages, usePagedQuery, type PagedQueryState } from '../../api/pagination';
import { useMemberList } from '../../api/queries';
import { queryKeys } from '../../api/queryKeys';
import type { QueryState } from '../../api/queryState';
import type { Booking, Schemas, WaitlistEntry } from '../../api/types';
import { findLiveBooking, isBookingLive } from './rules';

function fetchUpcomingBookings(api: ApiClient): Promise<Booking[]> {
  return fetchAllPages((cursor) => api.get('/bookings', { query: { period: 'upcoming', cursor } }));
}

/** Bookings of every status whose session has not ended, soonest first. */
export function useUpcomingBookings(): QueryState<Booking[]> {
  return useMemberList(queryKeys.upcomingBookings, fetchUpcomingBookings);
}

export function usePastBookings(): PagedQueryState<Booking> {
  return usePagedQuery({
    queryKey: queryKeys.pastBookings,
    fetchPage: (api, cursor) => api.get('/bookings', { query: { period: 'past', cursor } }),
    enabled: useIsSignedIn(),
  });
}

export function usePassBookings(passId: string): QueryState<Booking[]> {
  return useMemberList(queryKeys.passBookings(passId), (api) =>
    fetchAllPages((cursor) => api.get('/bookings', { query: { passId, cursor } })),
  );
}

export function useWaitlistEntries(): QueryState<WaitlistEntry[]> {
  return useMemberList(queryKeys.waitlistEntries, (api) => api.get('/waitlist-entries'));
}

export function useBookingCreation(): Mutation<Booking, Schemas['NewBookingRequest']> {
  return useMemberMutation({
    sendRequest: (api, body: Schemas['NewBookingRequest']) => api.post('/bookings', { body }),
    findResult: async (api, { sessionId }) => findLiveBooking(await fetchUpcomingBookings(api), sessionId),
  });
}

export function useBookingCancellation(bookingId: string): Mutation<Booking, { acceptCharge: boolean }> {
  return useMemberMutation({
    sendRequest: (api, query: { acceptCharge: boolean }) => api.delete('/bookings/{id}', { id: bookingId, query }),
    findResult: async (api) =>
      (await fetchUpcomingBookings(api)).find((booking) => booking.id === bookingId && !isBookingLive(booking)),
  });
}

export function useRescheduling(bookingId: string, sessionId: string): Mutation<Booking> {
  return useMemberMutation({
    sendRequest: (api) => api.post('/bookings/{id}/reschedule', { id: bookingId, body: { sessionId } }),
    findResult: async (api) =>
      (await fetchUpcomingBookings(api)).find((booking) => booking.id === bookingId && booking.sessionId === sessionId),
  });
}

export function useWaitlistJoin(sessionId: string): Mutation<WaitlistEntry> {
  return useMemberMutation({
    sendRequest: (api) => api.post('/waitlist-entries', { body: { sessionId } }),
    findResult: async (api) => (await api.get('/waitlist-entries')).find((entry) => entry.sessionId === sessionId),
  });
}

export function useWaitlistLeave(entry: WaitlistEntry): Mutation<WaitlistEntry> {
  return useMemberMutation({
    async sendRequest(api) {
      await api.delete('/waitlist-entries/{id}', { id: entry.id });
      return entry;
    },
    async findResult(api) {
      const [entries, bookings] = await Promise.all([api.get('/waitlist-entries'), fetchUpcomingBookings(api)]);
      // The entry is gone after a promotion too, and then the member has not left.
      const hasLeft = entries.every(({ id }) => id !== entry.id) && !findLiveBooking(bookings, entry.sessionId);
      return hasLeft ? entry : undefined;
    },
  });
}
