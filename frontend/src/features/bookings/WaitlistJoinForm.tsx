import type { ReactNode } from 'react';

import { useSchoolClock } from '../../api/school';
import type { Session, WaitlistEntry } from '../../api/types';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SheetContent } from '../../components/SheetContent';
import { SubmitButton } from '../../components/SubmitButton';
import { showToast } from '../../components/Toast';
import { t } from '../../i18n';
import { listEligiblePasses } from '../passes/rules';
import { useWaitlistJoin } from './api';
import { formatPosition } from './descriptions';
import { PurchaseOptions } from './PurchaseOptions';
import { isWaitlistAutoBooking, type BookingContext } from './rules';
import { useSessionSummary } from './useSessionSummary';

interface WaitlistJoinFormProps {
  session: Session;
  context: BookingContext;
  onJoined: () => void;
  onClose: () => void;
}

export function WaitlistJoinForm({
  session,
  context: { passes, school },
  onJoined,
  onClose,
}: WaitlistJoinFormProps): ReactNode {
  const { now, today } = useSchoolClock();
  const summary = useSessionSummary(session);
  const join = useWaitlistJoin(session.id);

  const [pass] = listEligiblePasses(passes, session, today);
  if (pass === undefined) {
    return <PurchaseOptions session={session} passes={passes} error={join.error} onClose={onClose} />;
  }

  function finishJoining({ position }: WaitlistEntry): void {
    onClose();
    onJoined();
    showToast(t('waitlist.joined', { position: formatPosition(position) }));
  }

  const isAutoBooking = isWaitlistAutoBooking(session, school, now);
  return (
    <SheetContent
      title={t('waitlist.joinTitle')}
      subtitle={summary}
      footer={
        <SubmitButton
          label={t('waitlist.join')}
          mutation={join}
          offlineMessage={t('offline.action')}
          onPress={() => join.mutate(undefined, { onSuccess: finishJoining })}
        />
      }
    >
      <ListCard>
        {isAutoBooking && (
          <ListRow
            leading={<IconTile icon="zap" tone="success" />}
            title={t('waitlist.autoTitle')}
            subtitle={t('waitlist.autoText', { hours: school.waitlistAutoBookingHours, pass: pass.name })}
          />
        )}
        <ListRow
          leading={<IconTile icon="bell" tone="action" />}
          title={isAutoBooking ? t('waitlist.laterTitle') : t('waitlist.announceTitle')}
          subtitle={t('waitlist.announceText')}
        />
        <ListRow
          leading={<IconTile icon="users" />}
          title={t('waitlist.freeTitle')}
          subtitle={t('waitlist.freeText')}
        />
      </ListCard>
    </SheetContent>
  );
}
