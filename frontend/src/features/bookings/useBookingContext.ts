import { combineQueries, type QueryState } from '../../api/queryState';
import { useSchool } from '../../api/school';
import { usePasses } from '../passes/api';
import { useOpenOrders } from '../payments/api';
import { useUpcomingBookings } from './api';
import type { BookingContext } from './rules';

export function useBookingContext(): QueryState<BookingContext> {
  return combineQueries({
    school: useSchool(),
    bookings: useUpcomingBookings(),
    passes: usePasses(),
    openOrders: useOpenOrders(),
  });
}
