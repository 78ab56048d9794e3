import type { ReactNode } from 'react';

import type { Session } from '../../api/types';
import { BackButton, ScreenTitle } from '../../components/headers';
import { HeroHeader } from '../../components/HeroHeader';
import { Row, SplitRow } from '../../components/layout';
import { Text } from '../../components/Text';
import { formatDate, formatTimeRange } from '../../format/dates';
import { joinDetails } from '../../format/text';
import { t } from '../../i18n';
import { useNow } from '../../services/clock';
import { CourtDiagram } from './CourtDiagram';
import { describeAvailability } from './descriptions';
import { useSessionReferences } from './directory';
import { getDurationMinutes, getSessionPhase } from './rules';

export function SessionHero({ session, isBooked }: { session: Session; isBooked: boolean }): ReactNode {
  const { level } = useSessionReferences(session);
  const phase = getSessionPhase(session, useNow());
  const hasWaitlist = phase === 'upcoming' && session.waitlistCount > 0;
  return (
    <HeroHeader watermarkSize={0}>
      <Row>
        <BackButton isOnHeader />
        <ScreenTitle
          overline={formatDate(session.startsAt, 'longWithWeekday')}
          title={formatTimeRange(session)}
          isOnHeader
        />
      </Row>
      {phase !== 'cancelled' && <CourtDiagram session={session} isBooked={isBooked} />}
      <SplitRow>
        <Text variant="bodyStrong" color="onHeader">
          {joinDetails(level.name, t('time.minutes', { minutes: getDurationMinutes(session) }))}
        </Text>
        <Text variant="bodyStrong" color="accent">
          {joinDetails(
            describeAvailability(session, phase).label,
            hasWaitlist && t('session.waiting', { count: session.waitlistCount }),
          )}
        </Text>
      </SplitRow>
    </HeroHeader>
  );
}
