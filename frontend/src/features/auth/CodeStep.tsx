import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage } from '../../api/errors';
import { Button } from '../../components/Button';
import { Stack, WrappingRow } from '../../components/layout';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { t } from '../../i18n';

export interface CodeStepActions {
  onResend: () => Promise<unknown>;
  onChangeEmail: () => void;
}

/** The frame of a form that asks for an e-mailed code. */
export function CodeStep({
  explanation,
  onResend,
  onChangeEmail,
  children,
}: CodeStepActions & { explanation: string; children: ReactNode }): ReactNode {
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess: () => showToast(t('auth.codeResent')),
    onError: (error) => showToast(getErrorMessage(error), 'failure'),
  });
  return (
    <Stack gap="lg">
      <Stack gap="xs">
        <Text variant="heading" role="heading">
          {t('auth.checkEmail')}
        </Text>
        <Text color="textSecondary">{explanation}</Text>
      </Stack>
      {children}
      <WrappingRow>
        <Button
          variant="link"
          isCompact
          label={t('auth.resendCode')}
          onPress={resend.mutate}
          isBusy={resend.isPending}
        />
        <Button variant="link" isCompact label={t('auth.changeEmail')} onPress={onChangeEmail} />
      </WrappingRow>
    </Stack>
  );
}
