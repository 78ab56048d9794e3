import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Stack } from '../../components/layout';
import { SubmitButton } from '../../components/SubmitButton';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { useLogin } from './api';
import { getEmailOptions, getPasswordOptions } from './fieldOptions';
import { useValidatedForm } from './useValidatedForm';
import { loginSchema } from './validation';

export function LoginForm({ returnSessionId }: { returnSessionId?: string }): ReactNode {
  const navigation = useAppNavigation();
  const login = useLogin(returnSessionId);
  const form = useValidatedForm({
    schema: loginSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: login.mutateAsync,
  });

  return (
    <Stack gap="lg">
      <TextField
        {...getEmailOptions()}
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        {...getPasswordOptions()}
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <Stack gap="sm">
        <SubmitButton
          label={t('auth.signIn')}
          mutation={form.submission}
          onPress={form.submit}
          offlineMessage={t('offline.action')}
        />
        <Button
          variant="link"
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email'), returnSessionId })}
        />
      </Stack>
    </Stack>
  );
}
