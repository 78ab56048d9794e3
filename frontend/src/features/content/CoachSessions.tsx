import { useState, type ReactNode } from 'react';

import { useSchoolClock } from '../../api/school';
import type { Session } from '../../api/types';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { useOpenTab } from '../../routes';
import { useSessionBadges } from '../bookings/useSessionBadges';
import { describeAvailability } from '../schedule/descriptions';
import { getSessionPhase, selectScheduleWindow } from '../schedule/rules';
import { SessionRow } from '../schedule/SessionRow';
import { useOpenSession } from '../schedule/useOpenSession';

const ROW_COUNT_STEP = 10;

export function CoachSessions({ coachId, schedule }: { coachId: string; schedule: Session[] }): ReactNode {
  const { now, today } = useSchoolClock();
  const badges = useSessionBadges();
  const openSession = useOpenSession();
  const openSchedule = useOpenTab('Schedule');
  const [rowCount, setRowCount] = useState(ROW_COUNT_STEP);
  const sessions = selectScheduleWindow(schedule, today).filter(
    (session) => session.coachId === coachId && getSessionPhase(session, now) === 'upcoming',
  );

  return (
    <>
      <ListCard>
        {sessions.length === 0 && (
          <ListRow
            leading={<IconTile icon="calendar" />}
            title={t('coaches.noSessions')}
            subtitle={t('common.openSchedule')}
            onPress={openSchedule}
          />
        )}
        {sessions.slice(0, rowCount).map((session) => (
          <SessionRow
            key={session.id}
            session={session}
            badge={badges.get(session.id) ?? describeAvailability(session, 'upcoming')}
            onPress={openSession}
          />
        ))}
      </ListCard>
      {sessions.length > rowCount && (
        <Button variant="link" label={t('common.showMore')} onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)} />
      )}
    </>
  );
}
