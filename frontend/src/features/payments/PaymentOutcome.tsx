import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useSchoolClock } from '../../api/school';
import type { Order } from '../../api/types';
import { Card, ListCard } from '../../components/Card';
import { IllustratedMessage } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import { ValueRow } from '../../components/ValueRow';
import { formatDateTime, formatDeadline } from '../../format/dates';
import { formatPrice } from '../../format/money';
import { t } from '../../i18n';
import { playHaptic } from '../../services/haptics';
import { radii, useTheme, type Tone } from '../../theme';
import { usePass } from '../passes/api';
import { PassCard } from '../passes/PassCard';
import { useScheduledSession } from '../schedule/api';
import { SessionRow } from '../schedule/SessionRow';
import { isOrderPayable, type PaymentResult } from './rules';

const ICON_SIZE = 88;

const RESULT_ICONS: Record<Exclude<PaymentResult, 'checking'>, { icon: IconName; tone: Tone }> = {
  success: { icon: 'check', tone: 'success' },
  failed: { icon: 'x', tone: 'danger' },
  refunded: { icon: 'corner-up-left', tone: 'action' },
  pending: { icon: 'clock', tone: 'warning' },
};

function ResultIcon({ result }: { result: PaymentResult }): ReactNode {
  const { colors } = useTheme();
  return result === 'checking' ? (
    <View aria-hidden style={[styles.progress, { backgroundColor: colors.actionTint }]}>
      <ActivityIndicator size="large" color={colors.action} />
    </View>
  ) : (
    <IconTile {...RESULT_ICONS[result]} size={ICON_SIZE} isRound />
  );
}

export function PaymentOutcome({ order, result }: { order: Order; result: PaymentResult }): ReactNode {
  const { now, today } = useSchoolClock();
  const pass = usePass(order.passId);
  const session = useScheduledSession(order.refId);
  const title = t(`payment.result.${result}.title`);

  useAnnouncement(title);
  useEffect(() => {
    if (result === 'success' || result === 'failed') {
      playHaptic(result === 'success' ? 'success' : 'warning');
    }
  }, [result]);

  return (
    <>
      <IllustratedMessage
        illustration={<ResultIcon result={result} />}
        title={title}
        text={
          result === 'success' || result === 'refunded'
            ? t(`payment.result.${result}.${order.kind}`)
            : t(`payment.result.${result}.text`)
        }
      />
      {result === 'success' && pass && pass.status !== 'pending_payment' && <PassCard pass={pass} />}
      {session && (
        <ListCard>
          <SessionRow session={session} />
        </ListCard>
      )}
      <Card>
        <ValueRow label={t('payment.order')} value={order.description} />
        <ValueRow
          label={order.paidAt === null ? t('payment.amount') : t('payment.paid')}
          value={formatPrice(order.amount)}
        />
        <ValueRow label={t('payment.date')} value={formatDateTime(order.paidAt ?? order.createdAt)} />
      </Card>
      {order.kind === 'single_visit' && isOrderPayable(order, now) && (
        <Notice
          icon="clock"
          text={t('payment.reservedUntil', { deadline: formatDeadline(order.payableUntil, today) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { width: ICON_SIZE, height: ICON_SIZE, justifyContent: 'center', borderRadius: radii.round },
});
