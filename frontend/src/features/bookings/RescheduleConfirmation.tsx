import type { ReactNode } from 'react';

import { useSchoolClock } from '../../api/school';
import type { Booking, Session } from '../../api/types';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { SheetContent } from '../../components/SheetContent';
import { SubmitButton } from '../../components/SubmitButton';
import { t } from '../../i18n';
import { SessionRow } from '../schedule/SessionRow';
import { useRescheduling } from './api';
import { describeCancellationTerms, getPaymentSource } from './descriptions';

export interface RescheduleRequest {
  booking: Booking;
  target: Session;
}

export function RescheduleConfirmation({
  booking,
  target,
  onMoved,
}: RescheduleRequest & { onMoved: () => void }): ReactNode {
  const clock = useSchoolClock();
  const rescheduling = useRescheduling(booking.id, target.id);
  return (
    <SheetContent
      title={t('reschedule.confirmTitle')}
      subtitle={t('reschedule.confirmText')}
      footer={
        <SubmitButton
          label={t('reschedule.confirm')}
          mutation={rescheduling}
          offlineMessage={t('offline.action')}
          onPress={() => rescheduling.mutate(undefined, { onSuccess: onMoved })}
        />
      }
    >
      <Stack gap="xs">
        <ListCard>
          <SessionRow session={booking.session} badge={{ label: t('reschedule.source') }} />
        </ListCard>
        <Stack align="center">
          <Icon name="arrow-down" />
        </Stack>
        <ListCard>
          <SessionRow session={target} badge={{ label: t('reschedule.target'), tone: 'action' }} />
        </ListCard>
      </Stack>
      <Notice {...describeCancellationTerms(target, getPaymentSource(booking), clock)} />
    </SheetContent>
  );
}
