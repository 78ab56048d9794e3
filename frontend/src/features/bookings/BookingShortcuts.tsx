import type { ReactNode } from 'react';

import { useIsOffline } from '../../api/connectivity';
import type { Booking } from '../../api/types';
import { Button, type ButtonProps } from '../../components/Button';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { useNow } from '../../services/clock';
import { canRescheduleBooking } from './rules';
import { useAddToCalendar } from './useAddToCalendar';

/** The Move and Calendar buttons of a booking whose session has not started. */
export function BookingShortcuts({
  booking,
  variant,
}: {
  booking: Booking;
  variant: ButtonProps['variant'];
}): ReactNode {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const now = useNow();
  const addToCalendar = useAddToCalendar(booking.session);
  return (
    <>
      {canRescheduleBooking(booking, now) && (
        <Button
          isCompact
          variant={variant}
          icon="repeat"
          label={t('reschedule.move')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('Reschedule', { bookingId: booking.id })}
        />
      )}
      <Button
        isCompact
        variant={variant}
        icon="calendar"
        label={t('calendar.short')}
        onPress={() => void addToCalendar()}
      />
    </>
  );
}
