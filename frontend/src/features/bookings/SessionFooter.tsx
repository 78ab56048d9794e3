import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../api/connectivity';
import { useSchoolClock } from '../../api/school';
import { Button } from '../../components/Button';
import { SplitRow, WrappingRow } from '../../components/layout';
import { OfflineExplanation, OnlineButton } from '../../components/OnlineButton';
import { Text } from '../../components/Text';
import { formatDeadline, formatTimeRange } from '../../format/dates';
import { formatPrice } from '../../format/money';
import { t } from '../../i18n';
import { maxFontScales } from '../../theme';
import { listEligiblePasses } from '../passes/rules';
import { ContinuePaymentButton } from '../payments/ContinuePaymentButton';
import { findOverlappingBooking, getSessionAction } from './rules';
import type { SessionSheetState } from './SessionSheet';
import type { SessionDetail } from './useSessionDetail';

interface SessionFooterProps {
  detail: SessionDetail;
  onOpenSheet: (state: SessionSheetState) => void;
}

function FooterCaption({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={maxFontScales.fixed}>
      {text}
    </Text>
  );
}

function BookFooter({ detail: { session, context }, onOpenSheet }: SessionFooterProps): ReactNode {
  const { today } = useSchoolClock();
  const isOffline = useIsOffline();
  const [pass] = listEligiblePasses(context.passes, session, today);
  const overlappingBooking = findOverlappingBooking(context.bookings, session);
  return (
    <>
      {overlappingBooking && (
        <FooterCaption text={t('booking.overlap', { time: formatTimeRange(overlappingBooking.session) })} />
      )}
      {!overlappingBooking && !isOffline && (
        <SplitRow accessible>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScales.fixed}>
            {pass ? t('passes.named', { name: pass.name }) : t('payment.singleVisit')}
          </Text>
          <Text variant="label" maxFontSizeMultiplier={maxFontScales.fixed}>
            {pass ? t('passes.balance', { remaining: pass.sessionsRemaining }) : formatPrice(session.singlePrice)}
          </Text>
        </SplitRow>
      )}
      <OnlineButton
        label={t('booking.book')}
        isDisabled={Boolean(overlappingBooking)}
        offlineMessage={t('offline.book')}
        onPress={() => onOpenSheet({ type: 'book' })}
      />
    </>
  );
}

function FullFooter({ detail: { waitlistEntry }, onOpenSheet }: SessionFooterProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    <>
      <OfflineExplanation text={t('offline.action')} />
      <WrappingRow>
        <Button label={t('session.full')} isDisabled style={styles.fullButton} />
        {!waitlistEntry && (
          <Button
            variant="secondary"
            icon="bell"
            label={t('waitlist.join')}
            isDisabled={isOffline}
            onPress={() => onOpenSheet({ type: 'joinWaitlist' })}
            style={styles.waitlistButton}
          />
        )}
      </WrappingRow>
    </>
  );
}

export function SessionFooter({ detail, onOpenSheet }: SessionFooterProps): ReactNode {
  const { now, today } = useSchoolClock();
  const action = getSessionAction(detail.session, detail.context, now);

  switch (action.type) {
    case 'book':
      return <BookFooter detail={detail} onOpenSheet={onOpenSheet} />;
    case 'full':
      return <FullFooter detail={detail} onOpenSheet={onOpenSheet} />;
    case 'cancelBooking':
      return (
        <OnlineButton
          variant="dangerSecondary"
          label={t('cancellation.confirm')}
          offlineMessage={t('offline.cancel')}
          onPress={() => onOpenSheet({ type: 'cancel', booking: action.booking })}
        />
      );
    case 'continuePayment':
      return (
        <>
          <FooterCaption
            text={t('payment.reservedUntil', { deadline: formatDeadline(action.order.payableUntil, today) })}
          />
          <ContinuePaymentButton orderId={action.order.id} />
        </>
      );
    default:
      return (
        <>
          {action.type === 'closed' && (
            <FooterCaption
              text={t('session.closedExplanation', { minutes: detail.context.school.bookingCutoffMinutes })}
            />
          )}
          <Button label={t(`session.${action.type}`)} isDisabled />
        </>
      );
  }
}

const styles = StyleSheet.create({
  fullButton: { flexGrow: 1 },
  waitlistButton: { flexGrow: 3 },
});
