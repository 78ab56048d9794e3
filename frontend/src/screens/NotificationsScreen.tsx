import { useState, type ReactNode } from 'react';

import { EmptyState } from '../components/EmptyState';
import { StackHeader } from '../components/headers';
import { PagedListScreen } from '../components/PagedListScreen';
import { useMarkNotificationsRead, useNotifications } from '../features/notifications/api';
import { NotificationCard } from '../features/notifications/NotificationCard';
import { t } from '../i18n';
import type { ScreenProps } from '../routes';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const query = useNotifications();
  useMarkNotificationsRead();

  // A notification that was unread during this visit keeps its mark until the screen closes.
  const [newIds, setNewIds] = useState<string[]>([]);
  const unseenIds = (query.data ?? [])
    .filter(({ id, readAt }) => readAt === null && !newIds.includes(id))
    .map(({ id }) => id);
  if (unseenIds.length > 0) {
    setNewIds([...newIds, ...unseenIds]);
  }

  return (
    <PagedListScreen
      header={<StackHeader title={t('notifications.title')} />}
      query={query}
      items={query.data}
      getKey={({ id }) => id}
      renderItem={(notification) => (
        <NotificationCard notification={notification} isNew={newIds.includes(notification.id)} />
      )}
      emptyState={
        <EmptyState
          title={t('notifications.emptyTitle')}
          text={t('notifications.emptyText')}
          action={{ label: t('notifications.settings'), onPress: () => navigation.navigate('Profile') }}
        />
      }
    />
  );
}
