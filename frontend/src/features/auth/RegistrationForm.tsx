import { useState, type ReactNode } from 'react';

import { hasErrorCode } from '../../api/errors';
import { Stack } from '../../components/layout';
import { SubmitButton } from '../../components/SubmitButton';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import { useRegistration } from './api';
import { ConsentField } from './ConsentField';
import { getEmailOptions, getNameOptions, getNewPasswordOptions, getPhoneOptions } from './fieldOptions';
import { LinkCodeForm } from './LinkCodeForm';
import { useValidatedForm } from './useValidatedForm';
import { registrationSchema, type RegistrationValues } from './validation';

export function RegistrationForm({ returnSessionId }: { returnSessionId?: string }): ReactNode {
  const registration = useRegistration(returnSessionId);
  const [unverifiedValues, setUnverifiedValues] = useState<RegistrationValues | null>(null);

  async function registerWithoutCode(values: RegistrationValues): Promise<void> {
    try {
      await registration.mutateAsync(values);
    } catch (error) {
      if (!hasErrorCode(error, 'verification_required')) {
        throw error;
      }
      setUnverifiedValues(values);
    }
  }

  const { control, setFocus, submit, submission } = useValidatedForm({
    schema: registrationSchema,
    defaultValues: { name: '', phone: '', email: '', password: '', consent: false },
    onSubmit: registerWithoutCode,
  });

  if (unverifiedValues !== null) {
    return (
      <LinkCodeForm
        email={unverifiedValues.email}
        onSubmit={({ code }) => registration.mutateAsync({ ...unverifiedValues, code })}
        onResend={() => registerWithoutCode(unverifiedValues)}
        onChangeEmail={() => setUnverifiedValues(null)}
      />
    );
  }
  return (
    <Stack gap="lg">
      <TextField
        {...getNameOptions()}
        control={control}
        name="name"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <TextField
        {...getPhoneOptions()}
        control={control}
        name="phone"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <TextField
        {...getEmailOptions()}
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField {...getNewPasswordOptions()} control={control} name="password" returnKeyType="done" />
      <ConsentField control={control} />
      <SubmitButton
        label={t('auth.createAccount')}
        mutation={submission}
        onPress={submit}
        offlineMessage={t('offline.action')}
      />
    </Stack>
  );
}
