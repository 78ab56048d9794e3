import type { ReactNode } from 'react';

import { useSchoolClock } from '../../api/school';
import type { Session } from '../../api/types';
import { GradientCardTitle } from '../../components/GradientCard';
import { formatRelativeDateTime } from '../../format/dates';
import { joinDetails, joinPhrase } from '../../format/text';
import { useSessionReferences } from './directory';

/** The time, level, coach and address of a session, for a GradientCard. */
export function SessionTitle({ overline, session }: { overline: string; session: Session }): ReactNode {
  const { today } = useSchoolClock();
  const { hall, level, coach } = useSessionReferences(session);
  return (
    <GradientCardTitle
      overline={overline}
      title={formatRelativeDateTime(session.startsAt, today)}
      subtitle={joinDetails(level.name, coach.name)}
      caption={joinPhrase(hall.name, hall.addressText)}
    />
  );
}
