import type { ReactNode } from 'react';

import type { Booking, WaitlistEntry } from '../../api/types';
import { BookingCancellation } from './BookingCancellation';
import { BookingConfirmation } from './BookingConfirmation';
import { BookingForm } from './BookingForm';
import { isBookingLive } from './rules';
import type { SessionDetail } from './useSessionDetail';
import { WaitlistJoinForm } from './WaitlistJoinForm';
import { WaitlistLeaveForm } from './WaitlistLeaveForm';

export type SessionSheetState =
  | { type: 'book' | 'joinWaitlist' }
  | { type: 'confirmation' | 'cancel'; booking: Booking }
  | { type: 'leaveWaitlist'; entry: WaitlistEntry };

interface SessionSheetProps {
  state: SessionSheetState;
  detail: SessionDetail;
  onBooked: (booking: Booking) => void;
  onWaitlistJoined: () => void;
  onClose: () => void;
}

export function SessionSheet({
  state,
  detail: { session, context, booking },
  onBooked,
  onWaitlistJoined,
  onClose,
}: SessionSheetProps): ReactNode {
  switch (state.type) {
    case 'book':
      return <BookingForm session={session} context={context} onBooked={onBooked} onClose={onClose} />;
    case 'confirmation':
      return <BookingConfirmation booking={state.booking} onClose={onClose} />;
    case 'cancel':
      return <BookingCancellation booking={state.booking} onClose={onClose} />;
    case 'joinWaitlist':
      return <WaitlistJoinForm session={session} context={context} onJoined={onWaitlistJoined} onClose={onClose} />;
    case 'leaveWaitlist':
      // The member may be promoted while the sheet is open.
      return booking && isBookingLive(booking) ? (
        <BookingConfirmation booking={booking} onClose={onClose} />
      ) : (
        <WaitlistLeaveForm entry={state.entry} onClose={onClose} />
      );
  }
}
