import type { NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '../components/Button';
import { ListCard } from '../components/Card';
import { StackHeader } from '../components/headers';
import { IconTile } from '../components/IconTile';
import { ListRow } from '../components/ListRow';
import { QueryBoundary } from '../components/QueryBoundary';
import { Screen } from '../components/Screen';
import { SectionHeading } from '../components/SectionHeading';
import { Sheet } from '../components/Sheet';
import { SheetContent } from '../components/SheetContent';
import { Skeleton } from '../components/Skeleton';
import { useAuth } from '../features/auth/AuthProvider';
import { NotificationSettings } from '../features/notifications/NotificationSettings';
import { useProfile } from '../features/profile/api';
import { DeletionRow } from '../features/profile/DeletionRow';
import { ProfileForm } from '../features/profile/ProfileForm';
import { t } from '../i18n';
import type { ScreenProps } from '../routes';

interface Confirmation {
  topic: 'signOut' | 'discard';
  onConfirm: () => void;
}

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const query = useProfile();
  const { signOut } = useAuth();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  function confirmDiscard(action: NavigationAction): void {
    setConfirmation({ topic: 'discard', onConfirm: () => navigation.dispatch(action) });
  }

  return (
    <>
      <Screen header={<StackHeader title={t('profile.title')} />} query={query}>
        <QueryBoundary query={query} skeleton={<Skeleton shape="cards" count={1} />}>
          {(member) => <ProfileForm member={member} onLeaveBlocked={confirmDiscard} />}
        </QueryBoundary>
        <SectionHeading title={t('notifications.title')} />
        <NotificationSettings />
        <SectionHeading title={t('profile.account')} />
        <ListCard>
          <ListRow
            leading={<IconTile icon="log-out" />}
            title={t('profile.signOut.confirm')}
            onPress={() => setConfirmation({ topic: 'signOut', onConfirm: () => void signOut() })}
          />
          <DeletionRow />
        </ListCard>
      </Screen>
      <Sheet value={confirmation} onClose={() => setConfirmation(null)}>
        {({ topic, onConfirm }) => (
          <SheetContent
            title={t(`profile.${topic}.title`)}
            subtitle={t(`profile.${topic}.text`)}
            footer={
              <>
                <Button
                  variant="danger"
                  label={t(`profile.${topic}.confirm`)}
                  onPress={() => {
                    setConfirmation(null);
                    onConfirm();
                  }}
                />
                <Button variant="neutral" label={t(`profile.${topic}.dismiss`)} onPress={() => setConfirmation(null)} />
              </>
            }
          />
        )}
      </Sheet>
    </>
  );
}
