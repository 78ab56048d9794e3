import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { t } from '../../i18n';
import { useOpenTab } from '../../routes';

export function EmptyContent({ section }: { section: 'news' | 'materials' | 'coaches' }): ReactNode {
  const openSchedule = useOpenTab('Schedule');
  return (
    <EmptyState
      title={t(`${section}.emptyTitle`)}
      text={t(`${section}.emptyText`)}
      action={{ label: t('common.openSchedule'), onPress: openSchedule }}
    />
  );
}
