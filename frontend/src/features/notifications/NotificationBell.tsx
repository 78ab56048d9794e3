import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { joinPhrase } from '../../format/text';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { useLatestUnreadId } from './api';

export function NotificationBell(): ReactNode {
  const navigation = useAppNavigation();
  const hasUnread = useLatestUnreadId() !== undefined;
  return (
    <IconButton
      icon="bell"
      label={joinPhrase(t('notifications.title'), hasUnread && t('notifications.unread'))}
      hasBadge={hasUnread}
      isOnHeader
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
