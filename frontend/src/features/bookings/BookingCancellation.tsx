import { useState, type ReactNode } from 'react';

import { hasErrorCode } from '../../api/errors';
import { useSchoolClock } from '../../api/school';
import type { Booking } from '../../api/types';
import { ListCard } from '../../components/Card';
import { ConfirmationButtons } from '../../components/ConfirmationButtons';
import { SheetContent } from '../../components/SheetContent';
import { showToast } from '../../components/Toast';
import { formatDeadline } from '../../format/dates';
import { t } from '../../i18n';
import { isPastDeadline } from '../schedule/rules';
import { SessionRow } from '../schedule/SessionRow';
import { useBookingCancellation } from './api';
import { getPaymentSource } from './descriptions';

export function BookingCancellation({ booking, onClose }: { booking: Booking; onClose: () => void }): ReactNode {
  const { today } = useSchoolClock();
  const cancellation = useBookingCancellation(booking.id);
  // Fixed when the sheet opens. If the deadline passes later, the server refuses and the warning replaces the question,
  // so a tap that was meant for a free cancellation never accepts a charge.
  const [isLate, setIsLate] = useState(() => isPastDeadline(booking, Date.now()));
  const source = getPaymentSource(booking);

  function cancelBooking(): void {
    cancellation.mutate(
      { acceptCharge: isLate },
      {
        onSuccess({ isCharged }) {
          onClose();
          showToast(isCharged ? t('cancellation.doneCharged') : t(`cancellation.done.${source}`));
        },
        onError(error) {
          if (hasErrorCode(error, 'late_cancellation')) {
            setIsLate(true);
            cancellation.reset();
          }
        },
      },
    );
  }

  const deadline = formatDeadline(booking.cancellationDeadline, today);
  return (
    <SheetContent
      icon={isLate ? 'alert-triangle' : 'rotate-ccw'}
      tone={isLate ? 'warning' : 'action'}
      title={isLate ? t('cancellation.lateTitle') : t('cancellation.freeTitle')}
      subtitle={isLate ? t(`cancellation.lateText.${source}`, { deadline }) : t(`cancellation.freeText.${source}`)}
      footer={
        <ConfirmationButtons
          label={t('cancellation.confirm')}
          mutation={cancellation}
          offlineMessage={t('offline.cancel')}
          onPress={cancelBooking}
          dismissLabel={t('cancellation.keep')}
          onDismiss={onClose}
        />
      }
    >
      <ListCard>
        <SessionRow session={booking.session} />
      </ListCard>
    </SheetContent>
  );
}
