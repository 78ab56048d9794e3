import type { ReactNode } from 'react';

import { useSchoolClock } from '../../api/school';
import type { Notification } from '../../api/types';
import { TouchableCard } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row, SplitRow, Stack } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../components/useIsNarrow';
import { formatRelativeDateTime } from '../../format/dates';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import type { Tone } from '../../theme';
import { getTargetAction } from './targets';

const KIND_ICONS: Partial<Record<Notification['kind'], { icon: IconName; tone: Tone }>> = {
  session_cancelled: { icon: 'x-circle', tone: 'danger' },
  session_changed: { icon: 'clock', tone: 'warning' },
  waitlist_booked: { icon: 'check', tone: 'success' },
  waitlist_capacity_available: { icon: 'user-plus', tone: 'action' },
  waitlist_skipped_no_pass: { icon: 'users', tone: 'warning' },
  waitlist_skipped_overlap: { icon: 'users', tone: 'warning' },
  card_refund: { icon: 'corner-up-left', tone: 'success' },
  desk_refund: { icon: 'corner-up-left', tone: 'success' },
  unfulfilled_order_refund: { icon: 'corner-up-left', tone: 'warning' },
  news_published: { icon: 'rss', tone: 'action' },
};

export function NotificationCard({ notification, isNew }: { notification: Notification; isNew: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const { today } = useSchoolClock();
  const isNarrow = useIsNarrow();
  return (
    <TouchableCard onPress={() => navigation.dispatch(getTargetAction(notification))}>
      <Row align="flex-start">
        {/* The bell stands for a kind that a newer server has added. */}
        {!isNarrow && <IconTile icon="bell" {...KIND_ICONS[notification.kind]} />}
        <Stack gap="xs" isFlexible>
          <SplitRow>
            <Text variant="bodyStrong">{notification.title}</Text>
            {isNew && <Pill tone="action" label={t('notifications.new')} />}
          </SplitRow>
          <Text variant="caption">{notification.body}</Text>
          <Text variant="caption" color="textSecondary">
            {formatRelativeDateTime(notification.createdAt, today)}
          </Text>
        </Stack>
      </Row>
    </TouchableCard>
  );
}
