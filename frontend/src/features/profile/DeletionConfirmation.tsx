import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { SheetContent } from '../../components/SheetContent';
import { SubmitButton } from '../../components/SubmitButton';
import { t } from '../../i18n';
import { useDeletionRequest } from './api';

export function DeletionConfirmation({ onClose }: { onClose: () => void }): ReactNode {
  const request = useDeletionRequest();
  return (
    <SheetContent
      icon="trash-2"
      tone="danger"
      title={t('deletion.confirmTitle')}
      subtitle={t('deletion.confirmText')}
      footer={
        <>
          <SubmitButton
            variant="danger"
            label={t('deletion.confirm')}
            mutation={request}
            offlineMessage={t('offline.action')}
            onPress={() => request.mutate(undefined, { onSuccess: onClose })}
          />
          <Button variant="neutral" label={t('deletion.keep')} onPress={onClose} isDisabled={request.isPending} />
        </>
      }
    />
  );
}
