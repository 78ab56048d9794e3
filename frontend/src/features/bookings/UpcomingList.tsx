import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../api/connectivity';
import type { Booking, WaitlistEntry } from '../../api/types';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDateTime } from '../../format/dates';
import { joinPhrase } from '../../format/text';
import { t } from '../../i18n';
import { useOpenTab } from '../../routes';
import { useNow } from '../../services/clock';
import { sizes, spacing } from '../../theme';
import { useSessionReferences } from '../schedule/directory';
import { compareStartTimes } from '../schedule/rules';
import { SessionRow } from '../schedule/SessionRow';
import { useOpenSession } from '../schedule/useOpenSession';
import { BookingRow } from './BookingRow';
import { describeWaitlistEntry } from './descriptions';
import { NextBookingCard } from './NextBookingCard';
import { canCancelBooking, isBookingLive, selectUnfinished } from './rules';

type CancelHandler = (booking: Booking) => void;

function CancellableRow({ booking, onCancel }: { booking: Booking; onCancel: CancelHandler }): ReactNode {
  const { session } = booking;
  const { coach } = useSessionReferences(session);
  const openSession = useOpenSession();
  const isOffline = useIsOffline();
  return (
    <Row gap="sm">
      <Stack isFlexible>
        <SessionRow session={session} detail={coach.name} trailing={false} onPress={openSession} />
      </Stack>
      <Touchable
        aria-label={joinPhrase(t('bookings.cancel'), formatDateTime(session.startsAt))}
        disabled={isOffline}
        hitSlop={spacing.sm}
        onPress={() => onCancel(booking)}
        style={styles.cancelButton}
      >
        <Text variant="label" color={isOffline ? 'textSecondary' : 'danger'} maxFontSizeMultiplier={1.3}>
          {t('bookings.cancel')}
        </Text>
      </Touchable>
    </Row>
  );
}

interface UpcomingListProps {
  bookings: Booking[];
  waitlistEntries: WaitlistEntry[];
  onCancel: CancelHandler;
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
      <CancellableRow booking={item} onCancel={onCancel} />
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
    </>
  );
}

const styles = StyleSheet.create({ cancelButton: { minHeight: sizes.touchTarget, justifyContent: 'center' } });
