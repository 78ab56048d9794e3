import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useAccount } from '../../api/account';
import type { ApiClient } from '../../api/client';
import { refreshQueries } from '../../api/invalidation';
import { useListItem } from '../../api/queries';
import { queryKeys } from '../../api/queryKeys';
import type { QueryState } from '../../api/queryState';
import { createSchoolClock, getSchoolQueryOptions, useSchoolClock } from '../../api/school';
import type { Session } from '../../api/types';
import { shiftDate } from '../../format/schoolTime';
import { SCHEDULE_DAY_COUNT } from './rules';
import { keepNewerSessions, selectNewerSession } from './sessionVersions';

async function fetchSchedule(api: ApiClient, queryClient: QueryClient): Promise<Session[]> {
  const school = await queryClient.ensureQueryData(getSchoolQueryOptions(api));
  const { today } = createSchoolClock(Date.now(), school.utcOffsetMinutes);
  const sessions = await api.get('/sessions', { query: { from: today, to: shiftDate(today, SCHEDULE_DAY_COUNT - 1) } });
  return keepNewerSessions(sessions, queryClient.getQueryData(queryKeys.schedule) ?? []);
}

/** The key has no dates, so that yesterday's cached schedule still opens offline. */
export function useSchedule(): QueryState<Session[]> {
  const { api, queryClient } = useAccount();
  return useQuery({ queryKey: queryKeys.schedule, queryFn: () => fetchSchedule(api, queryClient) });
}

export function useSession(sessionId: string): QueryState<Session> {
  const { queryClient } = useAccount();
  const queryKey = queryKeys.session(sessionId);
  return useListItem({
    list: useSchedule(),
    id: sessionId,
    queryKey,
    fetchItem: async (api) =>
      selectNewerSession(await api.get('/sessions/{id}', { id: sessionId }), queryClient.getQueryData(queryKey)),
  });
}

/** Returns the session if it is on the schedule, for a screen that can do without it. */
export function useScheduledSession(sessionId: string | undefined): Session | undefined {
  return useSchedule().data?.find(({ id }) => id === sessionId);
}

/** At the school's midnight the schedule gains a day and passes may expire. */
export function useMidnightRefetch(): void {
  const { queryClient } = useAccount();
  const { today } = useSchoolClock();
  const fetchedDate = useRef(today);
  useEffect(() => {
    if (fetchedDate.current !== today) {
      fetchedDate.current = today;
      void refreshQueries(queryClient);
    }
  }, [queryClient, today]);
}
