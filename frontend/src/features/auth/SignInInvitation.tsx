import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';

interface SignInInvitationProps {
  header: ReactNode;
  title: string;
  text: string;
}

/** What a guest sees instead of a member's screen. */
export function SignInInvitation({ header, ...message }: SignInInvitationProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen header={header}>
      <EmptyState
        {...message}
        action={{ label: t('auth.signIn'), variant: 'primary', onPress: () => navigation.navigate('SignIn') }}
      />
    </Screen>
  );
}
