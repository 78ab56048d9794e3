import type { ReactNode } from 'react';

import type { Booking, RefundPreview } from '../../api/types';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { Divider } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { SheetContent } from '../../components/SheetContent';
import { Skeleton } from '../../components/Skeleton';
import { SubmitButton } from '../../components/SubmitButton';
import { showToast } from '../../components/Toast';
import { TotalRow, ValueRow } from '../../components/ValueRow';
import { formatPrice } from '../../format/money';
import { t } from '../../i18n';
import { SessionRow } from '../schedule/SessionRow';
import { useOpenSession } from '../schedule/useOpenSession';
import { usePassCancellation, useRefundPreview } from './api';

function BlockingBookings({ bookings, onClose }: { bookings: Booking[]; onClose: () => void }): ReactNode {
  const openSession = useOpenSession();
  return (
    <SheetContent
      icon="calendar"
      tone="warning"
      title={t('refund.blockedTitle')}
      subtitle={t('refund.blockedText', { count: bookings.length })}
      footer={<Button variant="neutral" label={t('refund.keepPass')} onPress={onClose} />}
    >
      <ListCard>
        {bookings.map(({ id, session }) => (
          <SessionRow
            key={id}
            session={session}
            onPress={() => {
              onClose();
              openSession(session);
            }}
          />
        ))}
      </ListCard>
    </SheetContent>
  );
}

function RefundCalculation({ preview }: { preview: RefundPreview }): ReactNode {
  return (
    <>
      <Card>
        <ValueRow label={t('payment.paid')} value={formatPrice(preview.pricePaid)} />
        <ValueRow
          label={t('refund.sessionsUsed', {
            count: preview.sessionsUsed,
            price: formatPrice(preview.refundSessionPrice),
          })}
          value={formatPrice(-preview.usedAmount)}
        />
        <Divider />
        <TotalRow
          label={t('refund.total')}
          value={formatPrice(preview.refundAmount)}
          color={preview.refundAmount > 0 ? 'success' : 'text'}
        />
      </Card>
      <Notice tone="warning" icon="alert-triangle" text={t('refund.forfeit', { count: preview.sessionsRemaining })} />
    </>
  );
}

export function PassCancellation({ passId, onClose }: { passId: string; onClose: () => void }): ReactNode {
  const previewQuery = useRefundPreview(passId);
  const cancellation = usePassCancellation(passId);
  const preview = previewQuery.data;

  if (preview !== undefined && preview.futureBookings.length > 0) {
    return <BlockingBookings bookings={preview.futureBookings} onClose={onClose} />;
  }

  function finishCancellation({ refundAmount }: { refundAmount: number }): void {
    onClose();
    showToast(refundAmount > 0 ? t('refund.doneWithRefund', { amount: formatPrice(refundAmount) }) : t('refund.done'));
  }

  return (
    <SheetContent
      title={t('refund.title')}
      subtitle={preview && t(`refund.explanation.${preview.refundAmount > 0 ? preview.paymentMethod : 'none'}`)}
      footer={
        <>
          {preview && (
            <SubmitButton
              variant="danger"
              label={t('refund.cancelPass')}
              mutation={cancellation}
              offlineMessage={t('offline.cancel')}
              onPress={() => cancellation.mutate(preview.refundAmount, { onSuccess: finishCancellation })}
            />
          )}
          <Button
            variant="neutral"
            label={t('refund.keepPass')}
            onPress={onClose}
            isDisabled={cancellation.isPending}
          />
        </>
      }
    >
      <QueryBoundary query={previewQuery} skeleton={<Skeleton count={3} />}>
        {(loadedPreview) => <RefundCalculation preview={loadedPreview} />}
      </QueryBoundary>
    </SheetContent>
  );
}
