import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../api/connectivity';
import type { Transaction } from '../../api/types';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Stack } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/dates';
import { formatSignedPrice } from '../../format/money';
import { joinDetails } from '../../format/text';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import type { Tone } from '../../theme';
import { useIsOrderPayable } from './useIsOrderPayable';

function getTransactionIcon({ status, kind, orderKind }: Transaction): { icon: IconName; tone?: Tone } {
  if (status === 'pending') {
    return { icon: 'clock', tone: 'warning' };
  }
  if (status === 'reversed') {
    return { icon: 'slash' };
  }
  if (kind === 'refund') {
    return { icon: 'corner-up-left', tone: 'success' };
  }
  return { icon: orderKind === 'pass' ? 'credit-card' : 'calendar' };
}

export function TransactionRow({ transaction }: { transaction: Transaction }): ReactNode {
  const { amount, description, kind, occurredAt, orderId, paymentMethod, status } = transaction;
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const isPayable = useIsOrderPayable(orderId);
  const amountColor = kind === 'refund' ? 'success' : 'text';

  return (
    <ListRow
      leading={<IconTile {...getTransactionIcon(transaction)} />}
      title={description}
      minTextWidth={110}
      subtitle={joinDetails(formatDate(occurredAt, 'short'), paymentMethod === 'desk' && t('transactions.atDesk'))}
      onPress={isPayable ? () => navigation.navigate('Order', { orderId, opensPaymentPage: !isOffline }) : undefined}
      accessory={
        <Stack gap="xxs" align="flex-end" style={styles.amount}>
          <Text
            variant="bodyStrong"
            color={status === 'reversed' ? 'textSecondary' : amountColor}
            style={status === 'reversed' && styles.reversed}
          >
            {formatSignedPrice(amount)}
          </Text>
          <Text
            variant={status === 'pending' ? 'label' : 'caption'}
            color={status === 'pending' ? 'warning' : 'textSecondary'}
          >
            {t(`transactions.status.${status}`)}
          </Text>
        </Stack>
      }
    >
      {isPayable && (
        <Text variant="label" color="action">
          {t('payment.continue')}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ amount: { marginLeft: 'auto' }, reversed: { textDecorationLine: 'line-through' } });
