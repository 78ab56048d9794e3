import type { ReactNode } from 'react';

import { SubmitButton } from '../../components/SubmitButton';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import { usePasswordReset } from './api';
import { CodeStep, type CodeStepActions } from './CodeStep';
import { getCodeOptions, getNewPasswordOptions } from './fieldOptions';
import { useValidatedForm } from './useValidatedForm';
import { newPasswordSchema } from './validation';

interface NewPasswordFormProps extends CodeStepActions {
  email: string;
  returnSessionId?: string;
}

export function NewPasswordForm({ email, returnSessionId, ...actions }: NewPasswordFormProps): ReactNode {
  const reset = usePasswordReset(returnSessionId);
  const form = useValidatedForm({
    schema: newPasswordSchema,
    defaultValues: { code: '', password: '' },
    onSubmit: (values) => reset.mutateAsync({ ...values, email }),
  });
  return (
    <CodeStep explanation={t('auth.resetCodeExplanation', { email })} {...actions}>
      <TextField
        {...getCodeOptions()}
        control={form.control}
        name="code"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        {...getNewPasswordOptions()}
        label={t('fields.newPassword')}
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <SubmitButton
        label={t('auth.savePassword')}
        mutation={form.submission}
        onPress={form.submit}
        offlineMessage={t('offline.action')}
      />
    </CodeStep>
  );
}
