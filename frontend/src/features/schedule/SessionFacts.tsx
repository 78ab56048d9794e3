import type { ReactNode } from 'react';

import type { Session } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Card, ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatDateTime } from '../../format/dates';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { useNow } from '../../services/clock';
import { useSessionReferences } from './directory';
import { getSessionPhase, isPastDeadline } from './rules';
import { useTimeZoneNote } from './useTimeZoneNote';

export function SessionFacts({
  session,
  cancellationDeadline,
}: {
  session: Session;
  cancellationDeadline: string;
}): ReactNode {
  const navigation = useAppNavigation();
  const now = useNow();
  const timeZoneNote = useTimeZoneNote();
  const { hall, coach } = useSessionReferences(session);
  const deadline = formatDateTime(cancellationDeadline);

  return (
    <>
      <ListCard>
        <ListRow leading={<IconTile icon="map-pin" />} title={hall.name} subtitle={hall.addressText} />
        <ListRow
          leading={<Avatar name={coach.name} photoUrl={coach.photoUrl} />}
          title={coach.name}
          subtitle={t('coaches.coach')}
          onPress={() => navigation.navigate('Coach', { coachId: coach.id })}
        />
        {getSessionPhase(session, now) === 'upcoming' && (
          <ListRow
            leading={<IconTile icon="rotate-ccw" />}
            title={t('session.freeCancellation')}
            subtitle={
              isPastDeadline({ cancellationDeadline }, now)
                ? t('session.deadlinePassed', { deadline })
                : t('session.deadline', { deadline })
            }
          />
        )}
      </ListCard>
      {session.description !== '' && (
        <Card overline={t('session.about')}>
          <Text selectable>{session.description}</Text>
        </Card>
      )}
      {timeZoneNote !== undefined && <Notice icon="globe" text={timeZoneNote} />}
    </>
  );
}
