import { millisecondsInDay } from 'date-fns/constants';
import type { ReactNode } from 'react';

import { useIsOffline } from '../../api/connectivity';
import { useSchoolClock } from '../../api/school';
import type { Booking } from '../../api/types';
import { Button } from '../../components/Button';
import { GradientCard } from '../../components/GradientCard';
import { WrappingRow } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCountdown, formatDeadline } from '../../format/dates';
import { t } from '../../i18n';
import { isPastDeadline } from '../schedule/rules';
import { SessionTitle } from '../schedule/SessionTitle';
import { useOpenSession } from '../schedule/useOpenSession';
import { BookingShortcuts } from './BookingShortcuts';
import { canCancelBooking } from './rules';

function describeTimeToStart(milliseconds: number): string {
  if (milliseconds <= 0) {
    return t('bookings.inProgress');
  }
  return milliseconds < millisecondsInDay
    ? t('bookings.next', { countdown: formatCountdown(milliseconds) })
    : t('bookings.nextSession');
}

export function NextBookingCard({
  booking,
  onCancel,
}: {
  booking: Booking;
  onCancel: (booking: Booking) => void;
}): ReactNode {
  const { session } = booking;
  const { now, today } = useSchoolClock();
  const isOffline = useIsOffline();
  const openSession = useOpenSession();
  const isCancellable = canCancelBooking(booking, now);

  const deadlineText = isPastDeadline(booking, now)
    ? t('bookings.freeCancellationEnded')
    : t('bookings.freeCancellationUntil', { deadline: formatDeadline(booking.cancellationDeadline, today) });

  return (
    <GradientCard>
      <Touchable onPress={() => openSession(session)}>
        <SessionTitle overline={describeTimeToStart(Date.parse(session.startsAt) - now)} session={session} />
      </Touchable>
      {isCancellable && (
        <>
          <WrappingRow>
            <BookingShortcuts booking={booking} variant="header" />
            <Button
              isCompact
              variant="header"
              icon="x"
              label={t('bookings.cancel')}
              isDisabled={isOffline}
              onPress={() => onCancel(booking)}
            />
          </WrappingRow>
          <Text variant="caption" color="onHeaderSecondary">
            {isOffline ? t('offline.cancel') : deadlineText}
          </Text>
        </>
      )}
    </GradientCard>
  );
}
