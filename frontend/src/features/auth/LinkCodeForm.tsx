import type { ReactNode } from 'react';

import { SubmitButton } from '../../components/SubmitButton';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import { CodeStep, type CodeStepActions } from './CodeStep';
import { getCodeOptions } from './fieldOptions';
import { useValidatedForm } from './useValidatedForm';
import { codeSchema } from './validation';

interface LinkCodeFormProps extends CodeStepActions {
  email: string;
  onSubmit: (values: { code: string }) => Promise<void>;
}

export function LinkCodeForm({ email, onSubmit, ...actions }: LinkCodeFormProps): ReactNode {
  const form = useValidatedForm({ schema: codeSchema, defaultValues: { code: '' }, onSubmit });
  return (
    <CodeStep explanation={t('auth.linkExplanation', { email })} {...actions}>
      <TextField
        {...getCodeOptions()}
        control={form.control}
        name="code"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <SubmitButton
        label={t('auth.confirmCode')}
        mutation={form.submission}
        onPress={form.submit}
        offlineMessage={t('offline.action')}
      />
    </CodeStep>
  );
}
