import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../api/connectivity';
import type { Booking, WaitlistEntry } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { WrappingRow } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../format/text';
import { t } from '../../i18n';
import { useNow } from '../../services/clock';
import { spacing } from '../../theme';
import { usePass } from '../passes/api';
import { BookingShortcuts } from './BookingShortcuts';
import { describeBookingStatus, describeCharge, formatPosition } from './descriptions';
import { canCancelBooking, isBookingLive, isWaitlistAutoBooking } from './rules';
import type { SessionDetail } from './useSessionDetail';

function BookingCard({ booking }: { booking: Booking }): ReactNode {
  const now = useNow();
  const pass = usePass(booking.passId);
  const { label, tone } = describeBookingStatus(booking);
  const payment = pass
    ? joinDetails(t('passes.named', { name: pass.name }), t('passes.balance', { remaining: pass.sessionsRemaining }))
    : t('payment.singleVisit');
  const isLive = isBookingLive(booking);
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon={isLive && booking.status !== 'no_show' ? 'check' : 'x'} tone={tone} />}
        title={booking.status === 'booked' ? t('booking.bookedTitle') : label}
        subtitle={isLive ? payment : describeCharge(booking)}
      />
      {canCancelBooking(booking, now) && (
        <WrappingRow style={styles.actions}>
          <BookingShortcuts booking={booking} variant="neutral" />
        </WrappingRow>
      )}
    </Card>
  );
}

interface ParticipationCardProps {
  detail: SessionDetail;
  onLeaveWaitlist: (entry: WaitlistEntry) => void;
}

/** The member's booking of the session or position on its waitlist, if they have either. */
export function ParticipationCard({
  detail: { session, context, booking, waitlistEntry },
  onLeaveWaitlist,
}: ParticipationCardProps): ReactNode {
  const now = useNow();
  const isOffline = useIsOffline();
  if (waitlistEntry === undefined) {
    return booking && <BookingCard booking={booking} />;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="users" tone="action" />}
        title={t('waitlist.positionTitle', { position: formatPosition(waitlistEntry.position) })}
        subtitle={
          isWaitlistAutoBooking(session, context.school, now)
            ? t('waitlist.autoSummary')
            : t('waitlist.announceSummary')
        }
      />
      <WrappingRow style={styles.actions}>
        <Button
          isCompact
          variant="neutral"
          label={t('waitlist.leave')}
          isDisabled={isOffline}
          onPress={() => onLeaveWaitlist(waitlistEntry)}
        />
      </WrappingRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xxs },
  actions: { paddingBottom: spacing.md },
});
