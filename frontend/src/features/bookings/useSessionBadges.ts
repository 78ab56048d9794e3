import { useMemo } from 'react';

import type { PillProps } from '../../components/Pill';
import { t } from '../../i18n';
import { useNow } from '../../services/clock';
import { useOpenOrders } from '../payments/api';
import { isOrderPayable } from '../payments/rules';
import { useUpcomingBookings, useWaitlistEntries } from './api';
import { describeBookingStatus, describeWaitlistEntry } from './descriptions';
import { isBookingLive } from './rules';

/** Maps a session's id to the badge of the member's booking, waitlist entry or unpaid single visit. */
export function useSessionBadges(): ReadonlyMap<string, PillProps> {
  const bookings = useUpcomingBookings().data;
  const entries = useWaitlistEntries().data;
  const orders = useOpenOrders().data;
  const now = useNow();
  return useMemo(() => {
    const badges = new Map<string, PillProps>();
    orders
      ?.filter((order) => isOrderPayable(order, now))
      .forEach((order) => badges.set(order.refId, { label: t('payment.unpaid'), tone: 'warning', icon: 'clock' }));
    entries?.forEach((entry) => badges.set(entry.sessionId, describeWaitlistEntry(entry)));
    bookings?.filter(isBookingLive).forEach((booking) => badges.set(booking.sessionId, describeBookingStatus(booking)));
    return badges;
  }, [bookings, entries, orders, now]);
}
