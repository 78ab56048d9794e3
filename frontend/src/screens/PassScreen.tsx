import { useState, type ReactNode } from 'react';

import { replaceQueryData } from '../api/queryState';
import { useSchoolClock } from '../api/school';
import type { Pass } from '../api/types';
import { Card } from '../components/Card';
import { StackHeader } from '../components/headers';
import { Notice } from '../components/Notice';
import { OnlineButton } from '../components/OnlineButton';
import { NotFoundState, QueryBoundary } from '../components/QueryBoundary';
import { Screen } from '../components/Screen';
import { Sheet } from '../components/Sheet';
import { Skeleton } from '../components/Skeleton';
import { ValueRow } from '../components/ValueRow';
import { usePassBookings, useUpcomingBookings } from '../features/bookings/api';
import { PassHistory } from '../features/bookings/PassHistory';
import { listBookedPassIds } from '../features/bookings/rules';
import { usePasses } from '../features/passes/api';
import { PassCancellation } from '../features/passes/PassCancellation';
import { PassCard } from '../features/passes/PassCard';
import { getPassStatus } from '../features/passes/rules';
import { useLevelSummary } from '../features/passes/useLevelSummary';
import { ContinuePaymentButton } from '../features/payments/ContinuePaymentButton';
import { useIsOrderPayable } from '../features/payments/useIsOrderPayable';
import { formatPrice } from '../format/money';
import { t } from '../i18n';
import type { ScreenProps } from '../routes';

function PassTerms({ pass }: { pass: Pass }): ReactNode {
  return (
    <Card>
      <ValueRow label={t('passes.levels')} value={useLevelSummary(pass.levelIds)} />
      <ValueRow
        label={pass.status === 'pending_payment' ? t('payment.amount') : t('payment.paid')}
        value={formatPrice(pass.pricePaid)}
      />
    </Card>
  );
}

function PassAction({ pass, onCancel }: { pass: Pass; onCancel: () => void }): ReactNode {
  const { now, today } = useSchoolClock();
  const isPayable = useIsOrderPayable(pass.orderId);
  const hasFutureBooking = listBookedPassIds(useUpcomingBookings().data ?? [], now).includes(pass.id);

  if (pass.status === 'pending_payment') {
    return isPayable ? (
      <ContinuePaymentButton orderId={pass.orderId} />
    ) : (
      <Notice icon="clock" text={t('payment.result.pending.text')} />
    );
  }
  const isCancellable = getPassStatus(pass, today) === 'active' || hasFutureBooking;
  return (
    isCancellable && (
      <OnlineButton
        variant="dangerSecondary"
        label={t('refund.cancelPass')}
        offlineMessage={t('offline.cancel')}
        onPress={onCancel}
      />
    )
  );
}

export function PassScreen({ route }: ScreenProps<'Pass'>): ReactNode {
  const { passId } = route.params;
  const passesQuery = usePasses();
  const historyQuery = usePassBookings(passId);
  const [isCancelling, setIsCancelling] = useState(false);

  const pass = passesQuery.data?.find(({ id }) => id === passId);
  const screenQuery = {
    ...replaceQueryData(passesQuery, pass),
    refetch: () => Promise.all([passesQuery.refetch(), historyQuery.refetch()]),
  };
  return (
    <>
      <Screen header={<StackHeader title={t('passes.pass')} />} query={screenQuery}>
        <QueryBoundary query={passesQuery} skeleton={<Skeleton shape="cards" />}>
          {() =>
            pass ? (
              <>
                <PassCard pass={pass} />
                {pass.status !== 'pending_payment' && <PassHistory query={historyQuery} />}
                <PassTerms pass={pass} />
                <PassAction pass={pass} onCancel={() => setIsCancelling(true)} />
              </>
            ) : (
              <NotFoundState />
            )
          }
        </QueryBoundary>
      </Screen>
      <Sheet value={isCancelling} onClose={() => setIsCancelling(false)}>
        {() => <PassCancellation passId={passId} onClose={() => setIsCancelling(false)} />}
      </Sheet>
    </>
  );
}
