import type { ReactNode } from 'react';

import { OnlineButton } from '../../components/OnlineButton';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';

export function ContinuePaymentButton({ orderId }: { orderId: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <OnlineButton
      label={t('payment.continue')}
      offlineMessage={t('offline.pay')}
      onPress={() => navigation.navigate('Order', { orderId, opensPaymentPage: true })}
    />
  );
}
