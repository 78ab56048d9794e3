import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Order } from '../../api/types';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { formatPrice } from '../../format/money';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { maxFontScales } from '../../theme';
import { useOrderCreation, type OrderItem } from './api';

interface PayButtonProps {
  item: OrderItem;
  displayedAmount: number;
  returnSessionId?: string;
}

export function PayButton({ item, displayedAmount, returnSessionId }: PayButtonProps): ReactNode {
  const navigation = useAppNavigation();
  const orderCreation = useOrderCreation();

  function openOrder(order: Order): void {
    // If the server's amount is not the one on the button, the player sees it before the payment page opens.
    const isAmountExpected = order.amount === displayedAmount;
    if (!isAmountExpected) {
      showToast(t('payment.amountDiffers', { amount: formatPrice(order.amount) }), 'failure');
    }
    navigation.replace('Order', { orderId: order.id, returnSessionId, opensPaymentPage: isAmountExpected });
  }

  return (
    <>
      <Row gap="sm" style={styles.securityNote}>
        <Icon name="lock" size={13} />
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScales.fixed}>
          {t('payment.secure')}
        </Text>
      </Row>
      <SubmitButton
        label={t('payment.pay', { amount: formatPrice(displayedAmount) })}
        mutation={orderCreation}
        offlineMessage={t('offline.pay')}
        onPress={() => orderCreation.mutate(item, { onSuccess: openOrder })}
      />
    </>
  );
}

const styles = StyleSheet.create({ securityNote: { justifyContent: 'center' } });
