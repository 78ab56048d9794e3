import type { ReactNode } from 'react';

import type { Order } from '../../api/types';
import { Button } from '../../components/Button';
import { OnlineButton } from '../../components/OnlineButton';
import { formatDateTime } from '../../format/dates';
import { t } from '../../i18n';
import { useAppNavigation, useOpenTab } from '../../routes';
import { useNow } from '../../services/clock';
import { usePass } from '../passes/api';
import { findTermsMismatch } from '../passes/rules';
import { useScheduledSession } from '../schedule/api';
import { isOrderPayable, type PaymentResult } from './rules';

interface OrderProps {
  order: Order;
  returnSessionId: string | undefined;
}

function PaidPassActions({ order, returnSessionId }: OrderProps): ReactNode {
  const navigation = useAppNavigation();
  const openSchedule = useOpenTab('Schedule');
  const openPasses = useOpenTab('Passes');
  const pass = usePass(order.passId);
  const session = useScheduledSession(returnSessionId);
  return (
    <>
      {session && pass && findTermsMismatch(pass, session) === null ? (
        <Button
          label={t('payment.bookSession', { dateTime: formatDateTime(session.startsAt) })}
          onPress={() => navigation.popTo('Session', { sessionId: session.id, opensBooking: true })}
        />
      ) : (
        <Button label={t('bookings.findSession')} onPress={openSchedule} />
      )}
      <Button variant="secondary" label={t('payment.viewPasses')} onPress={openPasses} />
    </>
  );
}

interface PaymentActionsProps extends OrderProps {
  result: PaymentResult;
  onOpenPaymentPage: () => void;
}

/** The next step after each payment result. */
export function PaymentActions({ order, result, returnSessionId, onOpenPaymentPage }: PaymentActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const now = useNow();
  const openMySessions = useOpenTab('MySessions');

  function restartCheckout(): void {
    if (order.kind === 'pass') {
      navigation.replace('PassCheckout', { productId: order.refId, returnSessionId });
    } else {
      navigation.replace('SingleVisitCheckout', { sessionId: order.refId });
    }
  }

  if (result === 'success') {
    return order.kind === 'pass' ? (
      <PaidPassActions order={order} returnSessionId={returnSessionId} />
    ) : (
      <Button label={t('payment.viewSessions')} onPress={openMySessions} />
    );
  }
  return (
    <>
      {result === 'failed' && <Button label={t('payment.tryAgain')} onPress={restartCheckout} />}
      {isOrderPayable(order, now) && (
        <OnlineButton
          variant={result === 'checking' ? 'neutral' : 'primary'}
          label={t('payment.continue')}
          offlineMessage={t('offline.pay')}
          onPress={onOpenPaymentPage}
        />
      )}
      {result !== 'checking' && (
        <Button
          variant="secondary"
          label={t('payment.viewTransactions')}
          onPress={() => navigation.popTo('Transactions')}
        />
      )}
    </>
  );
}
