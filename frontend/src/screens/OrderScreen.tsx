import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { StackHeader } from '../components/headers';
import { QueryBoundary } from '../components/QueryBoundary';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { usePushPermission } from '../features/notifications/usePushPermission';
import { PaymentActions } from '../features/payments/PaymentActions';
import { PaymentOutcome } from '../features/payments/PaymentOutcome';
import { getPaymentResult } from '../features/payments/rules';
import { usePaymentFlow } from '../features/payments/usePaymentFlow';
import { t } from '../i18n';
import type { ScreenProps } from '../routes';

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactNode {
  const { orderId, returnSessionId, opensPaymentPage = false } = route.params;
  const { orderQuery, isAwaitingPayment, openPaymentPage } = usePaymentFlow(orderId, { opensPaymentPage });
  const order = orderQuery.data;

  // A paid single visit may be the member's first booking.
  const isVisitBooked = order?.kind === 'single_visit' && order.status === 'paid';
  const requestPermission = useEffectEvent(usePushPermission().requestPermission);
  useEffect(() => {
    if (isVisitBooked) {
      requestPermission();
    }
  }, [isVisitBooked]);

  return (
    <Screen
      header={<StackHeader title={t('payment.title')} />}
      query={orderQuery}
      footer={
        order && (
          <PaymentActions
            order={order}
            result={getPaymentResult(order, isAwaitingPayment)}
            returnSessionId={returnSessionId}
            onOpenPaymentPage={openPaymentPage}
          />
        )
      }
    >
      <QueryBoundary query={orderQuery} skeleton={<Skeleton shape="cards" />}>
        {(loadedOrder) => (
          <PaymentOutcome order={loadedOrder} result={getPaymentResult(loadedOrder, isAwaitingPayment)} />
        )}
      </QueryBoundary>
    </Screen>
  );
}
