import type { ReactNode } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { formatDate } from '../../format/dates';
import { joinDetails } from '../../format/text';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { useProfile } from './api';

export function DeletionRow(): ReactNode {
  const navigation = useAppNavigation();
  const requestedAt = useProfile().data?.deletionRequestedAt;
  return (
    <ListRow
      leading={<IconTile icon="trash-2" tone="danger" />}
      title={requestedAt ? t('deletion.title') : t('deletion.request')}
      subtitle={requestedAt ? joinDetails(t('deletion.sent'), formatDate(requestedAt, 'long')) : undefined}
      onPress={() => navigation.navigate('Deletion')}
    />
  );
}
