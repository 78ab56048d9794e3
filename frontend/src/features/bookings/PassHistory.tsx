import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { QueryState } from '../../api/queryState';
import type { Booking } from '../../api/types';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Stack } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SectionHeading } from '../../components/SectionHeading';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { formatMonth } from '../../format/dates';
import { groupItems } from '../../format/grouping';
import { getMonthPart } from '../../format/schoolTime';
import { t } from '../../i18n';
import { useOpenTab } from '../../routes';
import { spacing } from '../../theme';
import { BookingRow } from './BookingRow';

function EmptyHistory(): ReactNode {
  const openSchedule = useOpenTab('Schedule');
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="calendar" />}
        title={t('passes.noHistory')}
        subtitle={t('bookings.findSession')}
        onPress={openSchedule}
      />
    </ListCard>
  );
}

/** A row shows only the weekday and the day, and a pass can span several months. */
function MonthlyBookings({ bookings }: { bookings: Booking[] }): ReactNode {
  return groupItems(bookings, ({ session }) => getMonthPart(session.startsAt)).map(({ key: month, items }) => (
    <Stack key={month} gap="sm">
      <Text variant="overline" color="textSecondary" role="heading" style={styles.month}>
        {formatMonth(month)}
      </Text>
      <ListCard>
        {items.map((booking) => (
          <BookingRow key={booking.id} booking={booking} showsCharge />
        ))}
      </ListCard>
    </Stack>
  ));
}

export function PassHistory({ query }: { query: QueryState<Booking[]> }): ReactNode {
  return (
    <>
      <SectionHeading title={t('passes.history')} />
      <QueryBoundary query={query} skeleton={<Skeleton count={2} />}>
        {(bookings) => (bookings.length === 0 ? <EmptyHistory /> : <MonthlyBookings bookings={bookings} />)}
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({ month: { paddingHorizontal: spacing.xxs } });
