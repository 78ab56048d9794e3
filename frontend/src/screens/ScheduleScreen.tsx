import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { combineQueries } from '../api/queryState';
import { useSchoolClock } from '../api/school';
import { EmptyState } from '../components/EmptyState';
import { ScreenTitle } from '../components/headers';
import { HeroHeader, HeroStatusBar } from '../components/HeroHeader';
import { Row } from '../components/layout';
import { OfflineBanner } from '../components/OfflineBanner';
import { QueryBoundary } from '../components/QueryBoundary';
import { Screen, ScreenFrame } from '../components/Screen';
import { Sheet } from '../components/Sheet';
import { useRefresh } from '../components/useRefresh';
import { useUpcomingBookings } from '../features/bookings/api';
import { isBookingLive } from '../features/bookings/rules';
import { useSessionBadges } from '../features/bookings/useSessionBadges';
import { NotificationBell } from '../features/notifications/NotificationBell';
import { useSchedule } from '../features/schedule/api';
import { DateStrip } from '../features/schedule/DateStrip';
import { useDirectoryQuery } from '../features/schedule/directory';
import { FilterBar } from '../features/schedule/FilterBar';
import { FilterForm } from '../features/schedule/FilterForm';
import {
  filterSessions,
  hasActiveFilters,
  listScheduleDates,
  NO_FILTERS,
  selectScheduleWindow,
} from '../features/schedule/rules';
import { SessionList, type SessionListHandle } from '../features/schedule/SessionList';
import { useOpenSession } from '../features/schedule/useOpenSession';
import { saveSessionFilters, useSessionFilters } from '../features/schedule/useSessionFilters';
import { useTimeZoneNote } from '../features/schedule/useTimeZoneNote';
import { formatDate } from '../format/dates';
import { getDatePart } from '../format/schoolTime';
import { joinDetails } from '../format/text';
import { t } from '../i18n';
import { spacing } from '../theme';

function EmptySchedule({ isFiltered }: { isFiltered: boolean }): ReactNode {
  const { isRefreshing, refresh } = useRefresh(useSchedule());
  return isFiltered ? (
    <EmptyState
      title={t('schedule.noMatchesTitle')}
      text={t('schedule.noMatchesText')}
      action={{ label: t('schedule.clearFilters'), onPress: () => saveSessionFilters(NO_FILTERS) }}
    />
  ) : (
    <EmptyState
      title={t('schedule.emptyTitle')}
      text={t('schedule.emptyText')}
      action={{ label: t('common.refresh'), onPress: refresh, isBusy: isRefreshing }}
    />
  );
}

export function ScheduleScreen(): ReactNode {
  const { today } = useSchoolClock();
  const query = combineQueries({ schedule: useSchedule(), directory: useDirectoryQuery() });
  const bookings = useUpcomingBookings().data ?? [];
  const badges = useSessionBadges();
  const filters = useSessionFilters();
  const timeZoneNote = useTimeZoneNote();
  const openSession = useOpenSession();
  const listRef = useRef<SessionListHandle>(null);
  const [visibleDate, setVisibleDate] = useState(today);
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  const schedule = query.data?.schedule;
  const allSessions = useMemo(() => selectScheduleWindow(schedule ?? [], today), [schedule, today]);
  const sessions = useMemo(() => filterSessions(allSessions, filters), [allSessions, filters]);
  const sessionDates = useMemo(() => [...new Set(sessions.map(({ startsAt }) => getDatePart(startsAt)))], [sessions]);
  const selectedDate = sessionDates.includes(visibleDate) ? visibleDate : (sessionDates[0] ?? today);

  return (
    <ScreenFrame header={<HeroStatusBar />}>
      <HeroHeader>
        <Row>
          <ScreenTitle
            overline={joinDetails(formatDate(selectedDate, 'month'), timeZoneNote)}
            title={t('schedule.title')}
            isOnHeader
          />
          <NotificationBell />
        </Row>
        <DateStrip
          dates={listScheduleDates(today)}
          selectedDate={selectedDate}
          bookedDates={new Set(bookings.filter(isBookingLive).map(({ session }) => getDatePart(session.startsAt)))}
          isDateEnabled={(date) => schedule === undefined || sessionDates.includes(date)}
          onSelectDate={(date) => {
            setVisibleDate(date);
            listRef.current?.scrollToDate(date);
          }}
        />
      </HeroHeader>
      <OfflineBanner query={query} style={styles.banner} />
      <FilterBar onOpenFilters={() => setIsFilterOpen(schedule !== undefined)} />
      {sessions.length > 0 ? (
        // The key restarts the list at its first day when the filters change.
        <SessionList
          key={JSON.stringify(filters)}
          ref={listRef}
          sessions={sessions}
          badgesBySessionId={badges}
          query={query}
          onSelectSession={openSession}
          onVisibleDateChange={setVisibleDate}
        />
      ) : (
        <Screen>
          <QueryBoundary query={query}>{() => <EmptySchedule isFiltered={hasActiveFilters(filters)} />}</QueryBoundary>
        </Screen>
      )}
      <Sheet value={isFilterOpen} onClose={() => setIsFilterOpen(false)}>
        {() => <FilterForm sessions={allSessions} onClose={() => setIsFilterOpen(false)} />}
      </Sheet>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: spacing.lg, paddingTop: spacing.md } });
