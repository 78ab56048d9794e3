import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { IllustratedMessage } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { formatDate } from '../../format/dates';
import { t } from '../../i18n';

const CONSEQUENCES = [
  { name: 'bookings', icon: 'calendar' },
  { name: 'passes', icon: 'credit-card' },
  { name: 'erased', icon: 'user-x' },
  { name: 'kept', icon: 'archive' },
] as const;

export function DeletionExplanation({ requestedAt }: { requestedAt: string | null }): ReactNode {
  return (
    <>
      {requestedAt === null ? (
        <IllustratedMessage
          illustration={<IconTile icon="trash-2" tone="danger" size={72} isRound />}
          title={t('deletion.introTitle')}
          text={t('deletion.introText')}
        />
      ) : (
        <IllustratedMessage
          illustration={<IconTile icon="check" tone="success" size={72} isRound />}
          title={t('deletion.sent')}
          text={t('deletion.sentText', { date: formatDate(requestedAt, 'long') })}
        />
      )}
      <ListCard>
        {CONSEQUENCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`deletion.${name}Title`)}
            subtitle={t(`deletion.${name}Text`)}
          />
        ))}
      </ListCard>
    </>
  );
}
