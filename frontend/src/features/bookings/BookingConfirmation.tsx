import type { ReactNode } from 'react';

import { useSchoolClock } from '../../api/school';
import type { Booking } from '../../api/types';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SheetContent } from '../../components/SheetContent';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatDayHeading, formatTimeRange } from '../../format/dates';
import { t } from '../../i18n';
import { usePasses } from '../passes/api';
import { useSessionReferences } from '../schedule/directory';
import { describeCancellationTerms, getPaymentSource } from './descriptions';
import { useAddToCalendar } from './useAddToCalendar';

export function BookingConfirmation({ booking, onClose }: { booking: Booking; onClose: () => void }): ReactNode {
  const { session } = booking;
  const clock = useSchoolClock();
  const { hall } = useSessionReferences(session);
  const passesQuery = usePasses();
  const addToCalendar = useAddToCalendar(session);
  useAnnouncement(t('booking.confirmed'));
  // After a failed refetch the cached balance does not include this booking.
  const pass = passesQuery.error === null && passesQuery.data?.find(({ id }) => id === booking.passId);

  return (
    <SheetContent
      icon="check"
      tone="success"
      title={t('booking.confirmed')}
      footer={
        <>
          <Button label={t('common.done')} onPress={onClose} />
          <Button
            variant="secondary"
            icon="calendar"
            label={t('calendar.add')}
            onPress={() => void addToCalendar().then(onClose)}
          />
        </>
      }
    >
      <ListCard>
        <ListRow
          leading={<IconTile icon="clock" />}
          title={formatTimeRange(session)}
          subtitle={formatDayHeading(session.startsAt, clock.today)}
        />
        <ListRow leading={<IconTile icon="map-pin" />} title={hall.name} subtitle={hall.addressText} />
        {pass && (
          <ListRow
            leading={<IconTile icon="credit-card" />}
            title={t('passes.sessionsLeft', { count: pass.sessionsRemaining })}
            subtitle={t('passes.named', { name: pass.name })}
          />
        )}
      </ListCard>
      <Notice {...describeCancellationTerms(booking, getPaymentSource(booking), clock)} />
    </SheetContent>
  );
}
