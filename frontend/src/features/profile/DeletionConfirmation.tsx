import type { ReactNode } from 'react';

import { ConfirmationButtons } from '../../components/ConfirmationButtons';
import { SheetContent } from '../../components/SheetContent';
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
        <ConfirmationButtons
          label={t('deletion.confirm')}
          mutation={request}
          offlineMessage={t('offline.action')}
          onPress={() => request.mutate(undefined, { onSuccess: onClose })}
          dismissLabel={t('deletion.keep')}
          onDismiss={onClose}
        />
      }
    />
  );
}
