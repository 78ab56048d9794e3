import type { ReactNode } from 'react';

import type { WaitlistEntry } from '../../api/types';
import { ConfirmationButtons } from '../../components/ConfirmationButtons';
import { SheetContent } from '../../components/SheetContent';
import { showToast } from '../../components/Toast';
import { t } from '../../i18n';
import { useWaitlistLeave } from './api';

export function WaitlistLeaveForm({ entry, onClose }: { entry: WaitlistEntry; onClose: () => void }): ReactNode {
  const leave = useWaitlistLeave(entry);

  function finishLeaving(): void {
    onClose();
    showToast(t('waitlist.left'));
  }

  return (
    <SheetContent
      icon="users"
      title={t('waitlist.leaveTitle')}
      subtitle={t('waitlist.leaveText')}
      footer={
        <ConfirmationButtons
          label={t('waitlist.leave')}
          mutation={leave}
          offlineMessage={t('offline.action')}
          onPress={() => leave.mutate(undefined, { onSuccess: finishLeaving })}
          dismissLabel={t('waitlist.stay')}
          onDismiss={onClose}
        />
      }
    />
  );
}
