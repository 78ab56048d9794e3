import { useState, type ReactNode } from 'react';

import { Stack } from '../../components/layout';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import { useResetCodeRequest } from './api';
import { getEmailOptions } from './fieldOptions';
import { NewPasswordForm } from './NewPasswordForm';
import { useValidatedForm } from './useValidatedForm';
import { emailSchema } from './validation';

export function PasswordResetForm({ email, returnSessionId }: { email: string; returnSessionId?: string }): ReactNode {
  const codeRequest = useResetCodeRequest();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useValidatedForm({
    schema: emailSchema,
    defaultValues: { email },
    async onSubmit(values) {
      await codeRequest.mutateAsync(values);
      setRecipient(values.email);
    },
  });

  if (recipient !== null) {
    return (
      <NewPasswordForm
        email={recipient}
        returnSessionId={returnSessionId}
        onResend={() => codeRequest.mutateAsync({ email: recipient })}
        onChangeEmail={() => setRecipient(null)}
      />
    );
  }
  return (
    <Stack gap="lg">
      <Text color="textSecondary">{t('auth.resetExplanation')}</Text>
      <TextField
        {...getEmailOptions()}
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton
        label={t('auth.sendCode')}
        mutation={form.submission}
        onPress={form.submit}
        offlineMessage={t('offline.action')}
      />
    </Stack>
  );
}
