import { useState, type ReactNode } from 'react';

import { useSchoolClock } from '../../api/school';
import type { Booking, Session } from '../../api/types';
import { Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { SheetContent } from '../../components/SheetContent';
import { SubmitButton } from '../../components/SubmitButton';
import { t } from '../../i18n';
import { IneligiblePasses, PassOption } from '../passes/PassOption';
import { listEligiblePasses } from '../passes/rules';
import { useBookingCreation } from './api';
import { describeCancellationTerms } from './descriptions';
import { PurchaseOptions } from './PurchaseOptions';
import { getSessionAction, type BookingContext } from './rules';
import { useSessionSummary } from './useSessionSummary';

interface BookingFormProps {
  session: Session;
  context: BookingContext;
  onBooked: (booking: Booking) => void;
  onClose: () => void;
}

export function BookingForm({ session, context, onBooked, onClose }: BookingFormProps): ReactNode {
  const clock = useSchoolClock();
  const summary = useSessionSummary(session);
  const creation = useBookingCreation();
  const [chosenPassId, setChosenPassId] = useState<string>();
  // The refetch that follows a booking changes the passes. The form keeps showing the ones that were submitted.
  const [submittedPasses, setSubmittedPasses] = useState(context.passes);

  const isSubmitted = creation.isPending || creation.isSuccess;
  const passes = isSubmitted ? submittedPasses : context.passes;
  const eligiblePasses = listEligiblePasses(passes, session, clock.today);
  const selectedPass = eligiblePasses.find(({ id }) => id === chosenPassId) ?? eligiblePasses[0];
  if (selectedPass === undefined) {
    return <PurchaseOptions session={session} passes={passes} error={creation.error} onClose={onClose} />;
  }

  const { type: actionType } = getSessionAction(session, context, clock.now);
  const isUnavailable =
    !isSubmitted && (actionType === 'full' || actionType === 'closed' || actionType === 'cancelled');
  return (
    <SheetContent
      title={t('booking.choosePass')}
      subtitle={summary}
      footer={
        <SubmitButton
          label={isUnavailable ? t(`session.${actionType}`) : t('booking.confirm')}
          isDisabled={isUnavailable}
          mutation={creation}
          offlineMessage={t('offline.book')}
          onPress={() => {
            setSubmittedPasses(passes);
            creation.mutate(
              { sessionId: session.id, passId: selectedPass.id },
              { onSuccess: (booking) => onBooked(booking) },
            );
          }}
        />
      }
    >
      <Stack gap="sm" role="radiogroup">
        {eligiblePasses.map((pass, index) => (
          <PassOption
            key={pass.id}
            pass={pass}
            isSelected={pass === selectedPass}
            expiresFirst={index === 0 && eligiblePasses.length > 1}
            onSelect={() => setChosenPassId(pass.id)}
          />
        ))}
        <IneligiblePasses passes={passes} session={session} />
      </Stack>
      {!isUnavailable && <Notice {...describeCancellationTerms(session, 'pass', clock)} />}
    </SheetContent>
  );
}
