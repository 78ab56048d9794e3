import { useState, type ReactNode } from 'react';

import { StackHeader } from '../components/headers';
import { OnlineButton } from '../components/OnlineButton';
import { QueryBoundary } from '../components/QueryBoundary';
import { Screen } from '../components/Screen';
import { Sheet } from '../components/Sheet';
import { SubmitButton } from '../components/SubmitButton';
import { showToast } from '../components/Toast';
import { useDeletionWithdrawal, useProfile } from '../features/profile/api';
import { DeletionConfirmation } from '../features/profile/DeletionConfirmation';
import { DeletionExplanation } from '../features/profile/DeletionExplanation';
import { t } from '../i18n';

export function DeletionScreen(): ReactNode {
  const query = useProfile();
  const withdrawal = useDeletionWithdrawal();
  const [isConfirming, setIsConfirming] = useState(false);

  const action = query.data?.deletionRequestedAt ? (
    <SubmitButton
      variant="secondary"
      label={t('deletion.withdraw')}
      mutation={withdrawal}
      offlineMessage={t('offline.action')}
      onPress={() => withdrawal.mutate(undefined, { onSuccess: () => showToast(t('deletion.withdrawn')) })}
    />
  ) : (
    <OnlineButton
      variant="dangerSecondary"
      label={t('deletion.request')}
      offlineMessage={t('offline.action')}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <>
      <Screen header={<StackHeader title={t('deletion.title')} />} query={query} footer={query.data && action}>
        <QueryBoundary query={query}>
          {(member) => <DeletionExplanation requestedAt={member.deletionRequestedAt} />}
        </QueryBoundary>
      </Screen>
      <Sheet value={isConfirming} onClose={() => setIsConfirming(false)}>
        {() => <DeletionConfirmation onClose={() => setIsConfirming(false)} />}
      </Sheet>
    </>
  );
}
