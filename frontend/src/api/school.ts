import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';

import { convertToSchoolTime, getDatePart } from '../format/schoolTime';
import { useNow } from '../services/clock';
import { useApi } from './account';
import type { ApiClient } from './client';
import { queryKeys } from './queryKeys';
import type { QueryState } from './queryState';
import type { School } from './types';

export function getSchoolQueryOptions(api: ApiClient): UseQueryOptions<School> {
  return { queryKey: queryKeys.school, queryFn: () => api.get('/school') };
}

export function useSchool(): QueryState<School> {
  return useQuery(getSchoolQueryOptions(useApi()));
}

export interface SchoolClock {
  now: number;
  /** The current date in the school's time zone. */
  today: string;
  utcOffsetMinutes: number;
}

export function createSchoolClock(now: number, utcOffsetMinutes: number): SchoolClock {
  return { now, today: getDatePart(convertToSchoolTime(now, utcOffsetMinutes)), utcOffsetMinutes };
}

export function getDeviceUtcOffset(timestamp: number): number {
  return -new Date(timestamp).getTimezoneOffset();
}

/** The phone's offset is used until the school's has loaded, which is on the first launch only. */
export function useSchoolClock(): SchoolClock {
  const now = useNow();
  const { data: school } = useQuery({ ...getSchoolQueryOptions(useApi()), enabled: false });
  const utcOffsetMinutes = school?.utcOffsetMinutes ?? getDeviceUtcOffset(now);
  return useMemo(() => createSchoolClock(now, utcOffsetMinutes), [now, utcOffsetMinutes]);
}
