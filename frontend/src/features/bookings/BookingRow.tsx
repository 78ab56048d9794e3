import type { ReactNode } from 'react';

import type { Booking } from '../../api/types';
import { SessionRow } from '../schedule/SessionRow';
import { useOpenSession } from '../schedule/useOpenSession';
import { describeBookingStatus, describeCharge } from './descriptions';
import { isBookingLive } from './rules';

/** A booking with its status. A cancelled one always says whether it was charged. */
export function BookingRow({ booking, showsCharge = false }: { booking: Booking; showsCharge?: boolean }): ReactNode {
  const openSession = useOpenSession();
  const isLive = isBookingLive(booking);
  return (
    <SessionRow
      session={booking.session}
      detail={isLive && showsCharge ? describeCharge(booking) : undefined}
      note={isLive ? undefined : describeCharge(booking)}
      badge={describeBookingStatus(booking)}
      isStruckOut={!isLive}
      onPress={openSession}
    />
  );
}
