import type { ReactNode } from 'react';

import type { Booking, WaitlistEntry } from '../../api/types';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { t } from '../../i18n';
import { useOpenTab } from '../../routes';
import { useNow } from '../../services/clock';
import { compareStartTimes } from '../schedule/rules';
import { SessionRow } from '../schedule/SessionRow';
import { useOpenSession } from '../schedule/useOpenSession';
import { BookingRow } from './BookingRow';
import { CancellableRow } from './CancellableRow';
import { describeWaitlistEntry } from './descriptions';
import { NextBookingCard } from './NextBookingCard';
import { canCancelBooking, isBookingLive, selectUnfinished } from './rules';

interface UpcomingListProps {
  bookings: Booking[];
  waitlistEntries: WaitlistEntry[];
  onCancel: (booking: Booking) => void;
}

export function UpcomingList({ bookings, waitlistEntries, onCancel }: UpcomingListProps): ReactNode {
  const now = useNow();
  const openSchedule = useOpenTab('Schedule');
  const openSession = useOpenSession();

  const items = selectUnfinished([...bookings, ...waitlistEntries], now).sort((first, second) =>
    compareStartTimes(first.session, second.session),
  );
  if (items.length === 0) {
    return (
      <EmptyState
        title={t('bookings.emptyTitle')}
        text={t('bookings.emptyText')}
        action={{ label: t('bookings.findSession'), onPress: openSchedule }}
      />
    );
  }

  function renderRow(item: Booking | WaitlistEntry): ReactNode {
    if ('position' in item) {
      return <SessionRow session={item.session} badge={describeWaitlistEntry(item)} onPress={openSession} />;
    }
    return canCancelBooking(item, now) ? (
      <CancellableRow session={item.session} onCancel={() => onCancel(item)} />
    ) : (
      <BookingRow booking={item} />
    );
  }

  const nextBooking = selectUnfinished(bookings, now).find(isBookingLive);
  return (
    <>
      {nextBooking && <NextBookingCard booking={nextBooking} onCancel={onCancel} />}
      {items
        .filter((item) => item !== nextBooking)
        .map((item) => (
          <ListCard key={item.id}>{renderRow(item)}</ListCard>
        ))}
      <Button
        variant={nextBooking ? 'secondary' : 'primary'}
        icon="search"
        label={t('bookings.findSession')}
        onPress={openSchedule}
      />
    </>
  );
}
