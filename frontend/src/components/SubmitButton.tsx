import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useIsOffline } from '../api/connectivity';
import { getErrorMessage, isResponseLost } from '../api/errors';
import { t } from '../i18n';
import { Notice } from './Notice';
import { OnlineButton, type OnlineButtonProps } from './OnlineButton';

export interface SubmitButtonProps extends Omit<OnlineButtonProps, 'isBusy'> {
  mutation: { isPending: boolean; error: Error | null };
  onPress: () => void;
}

/** The button of a write, with its progress and its error. */
export function SubmitButton({
  mutation: { isPending, error },
  label,
  onPress,
  ...props
}: SubmitButtonProps): ReactNode {
  const isOffline = useIsOffline();
  const queryClient = useQueryClient();

  function handlePress(): void {
    // `isPending` reaches this component a tick after the first tap; the client knows at once.
    if (queryClient.isMutating() === 0) {
      onPress();
    }
  }

  return (
    <>
      {error && <Notice tone="danger" text={getErrorMessage(error)} />}
      <OnlineButton
        label={isResponseLost(error) && !isOffline ? t('common.retry') : label}
        onPress={handlePress}
        isBusy={isPending}
        {...props}
      />
    </>
  );
}
