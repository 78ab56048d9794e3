import type { ReactNode } from 'react';

import type { Coach } from '../api/types';
import { Avatar } from '../components/Avatar';
import { ListCard } from '../components/Card';
import { StackHeader } from '../components/headers';
import { ListRow } from '../components/ListRow';
import { QueryBoundary } from '../components/QueryBoundary';
import { Screen } from '../components/Screen';
import { EmptyContent } from '../features/content/EmptyContent';
import { useDirectoryQuery, useLevels } from '../features/schedule/directory';
import { joinDetails } from '../format/text';
import { t } from '../i18n';
import { useAppNavigation } from '../routes';

function CoachCard({ coach }: { coach: Coach }): ReactNode {
  const navigation = useAppNavigation();
  const levels = useLevels(coach.levelIds);
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={coach.name} photoUrl={coach.photoUrl} size={64} />}
        title={coach.name}
        subtitle={joinDetails(...levels.map(({ name }) => name))}
        onPress={() => navigation.navigate('Coach', { coachId: coach.id })}
      />
    </ListCard>
  );
}

export function CoachesScreen(): ReactNode {
  const query = useDirectoryQuery();
  return (
    <Screen header={<StackHeader title={t('coaches.title')} />} query={query}>
      <QueryBoundary query={query}>
        {({ coaches }) =>
          coaches.length === 0 ? (
            <EmptyContent section="coaches" />
          ) : (
            coaches.map((coach) => <CoachCard key={coach.id} coach={coach} />)
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
