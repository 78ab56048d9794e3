import type { ReactNode } from 'react';

import type { QueryState } from '../../api/queryState';
import type { Booking } from '../../api/types';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SectionHeading } from '../../components/SectionHeading';
import { Skeleton } from '../../components/Skeleton';
import { t } from '../../i18n';
import { useOpenTab } from '../../routes';
import { BookingRow } from './BookingRow';

export function PassHistory({ query }: { query: QueryState<Booking[]> }): ReactNode {
  const openSchedule = useOpenTab('Schedule');
  return (
    <>
      <SectionHeading title={t('passes.history')} />
      <QueryBoundary query={query} skeleton={<Skeleton count={2} />}>
        {(bookings) => (
          <ListCard>
            {bookings.length === 0 && (
              <ListRow
                leading={<IconTile icon="calendar" />}
                title={t('passes.noHistory')}
                subtitle={t('bookings.findSession')}
                onPress={openSchedule}
              />
            )}
            {bookings.map((booking) => (
              <BookingRow key={booking.id} booking={booking} showsCharge />
            ))}
          </ListCard>
        )}
      </QueryBoundary>
    </>
  );
}
