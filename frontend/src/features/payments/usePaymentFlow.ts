import { useEffect, useEffectEvent, useState } from 'react';

import type { QueryState } from '../../api/queryState';
import type { Order } from '../../api/types';
import { showToast } from '../../components/Toast';
import { t } from '../../i18n';
import { isUrlAllowed } from '../../services/environment';
import { logFailure } from '../../services/logging';
import { useServices } from '../../services/ServicesContext';
import { useOrder } from './api';

const POLL_DURATION_MS = 60_000;

interface PaymentFlow {
  orderQuery: QueryState<Order>;
  /** The payment page is open, or the order is being polled after the player's return. */
  isAwaitingPayment: boolean;
  openPaymentPage: () => void;
}

export function usePaymentFlow(orderId: string, { opensPaymentPage }: { opensPaymentPage: boolean }): PaymentFlow {
  const { browser, environment } = useServices();
  const [phase, setPhase] = useState<'idle' | 'browsing' | 'polling'>(opensPaymentPage ? 'browsing' : 'idle');
  const orderQuery = useOrder(orderId, { isPolling: phase === 'polling' });

  const visitPaymentPage = useEffectEvent(async (paymentUrl: string) => {
    if (!isUrlAllowed(paymentUrl, environment)) {
      throw new Error(`paymentUrl of orderId=${orderId} is not an https:// URL`);
    }
    await browser.openPaymentPage(paymentUrl);
    void orderQuery.refetch();
  });

  const paymentUrl = orderQuery.data?.paymentUrl;
  useEffect(() => {
    if (phase === 'browsing' && paymentUrl !== undefined) {
      visitPaymentPage(paymentUrl).then(
        () => setPhase('polling'),
        (error: unknown) => {
          logFailure('openPaymentPage', error);
          showToast(t('payment.pageFailed'), 'failure');
          setPhase('idle');
        },
      );
    }
  }, [phase, paymentUrl]);

  // The polling period starts on the player's return, however long they spent on the payment page.
  useEffect(() => {
    if (phase === 'polling') {
      const timer = setTimeout(() => setPhase('idle'), POLL_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [phase]);

  return { orderQuery, isAwaitingPayment: phase !== 'idle', openPaymentPage: () => setPhase('browsing') };
}
