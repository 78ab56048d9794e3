import type { ReactNode } from 'react';

import { StackHeader } from '../components/headers';
import { IconTile } from '../components/IconTile';
import { Screen } from '../components/Screen';
import { PasswordResetForm } from '../features/auth/PasswordResetForm';
import { t } from '../i18n';
import type { ScreenProps } from '../routes';

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>): ReactNode {
  return (
    <Screen header={<StackHeader title={t('auth.resetTitle')} />}>
      <IconTile icon="key" tone="action" size={52} />
      <PasswordResetForm {...route.params} />
    </Screen>
  );
}
