import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { combineQueries } from '../api/queryState';
import type { Coach } from '../api/types';
import { Avatar } from '../components/Avatar';
import { Card } from '../components/Card';
import { BackButton, ScreenTitle, StackHeader } from '../components/headers';
import { HeroHeader } from '../components/HeroHeader';
import { Stack, WrappingRow } from '../components/layout';
import { Pill } from '../components/Pill';
import { NotFoundState, QueryBoundary } from '../components/QueryBoundary';
import { Screen } from '../components/Screen';
import { SectionHeading } from '../components/SectionHeading';
import { Text } from '../components/Text';
import { CoachSessions } from '../features/content/CoachSessions';
import { useSchedule } from '../features/schedule/api';
import { useDirectoryQuery, useLevels } from '../features/schedule/directory';
import { t } from '../i18n';
import type { ScreenProps } from '../routes';

function CoachHero({ coach }: { coach: Coach }): ReactNode {
  const levels = useLevels(coach.levelIds);
  return (
    <HeroHeader>
      <BackButton isOnHeader />
      <WrappingRow gap="lg">
        <Avatar name={coach.name} photoUrl={coach.photoUrl} size={88} />
        <Stack gap="sm" style={styles.name}>
          <ScreenTitle overline={t('coaches.coach')} title={coach.name} isOnHeader />
          <WrappingRow gap="xs">
            {levels.map(({ id, name }) => (
              <Pill key={id} label={name} tone="header" />
            ))}
          </WrappingRow>
        </Stack>
      </WrappingRow>
    </HeroHeader>
  );
}

export function CoachScreen({ route }: ScreenProps<'Coach'>): ReactNode {
  const query = combineQueries({ directory: useDirectoryQuery(), schedule: useSchedule() });
  const coach = query.data?.directory.coaches.find(({ id }) => id === route.params.coachId);
  return (
    <Screen
      header={<StackHeader title={t('coaches.coach')} />}
      hero={coach && <CoachHero coach={coach} />}
      query={query}
    >
      <QueryBoundary query={query}>
        {({ schedule }) =>
          coach ? (
            <>
              {coach.bio !== '' && (
                <Card overline={t('coaches.about')}>
                  <Text selectable>{coach.bio}</Text>
                </Card>
              )}
              <SectionHeading title={t('coaches.upcoming')} />
              <CoachSessions coachId={coach.id} schedule={schedule} />
            </>
          ) : (
            <NotFoundState />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });
