import { millisecondsInMinute } from 'date-fns/constants';

import type { Session } from '../../api/types';
import { getDatePart, shiftDate } from '../../format/schoolTime';

export const SCHEDULE_DAY_COUNT = 14;

export type SessionPhase = 'upcoming' | 'started' | 'finished' | 'cancelled';

export interface SessionFilters {
  levelIds: string[];
  hallIds: string[];
}

export const NO_FILTERS: SessionFilters = { levelIds: [], hallIds: [] };

export function listScheduleDates(today: string): string[] {
  return Array.from({ length: SCHEDULE_DAY_COUNT }, (_, index) => shiftDate(today, index));
}

/** The cache can also hold earlier days, and later ones from live events. */
export function selectScheduleWindow(sessions: Session[], today: string): Session[] {
  const dates = new Set(listScheduleDates(today));
  return sessions.filter((session) => dates.has(getDatePart(session.startsAt)));
}

export function compareStartTimes(first: Session, second: Session): number {
  return Date.parse(first.startsAt) - Date.parse(second.startsAt);
}

export function hasActiveFilters({ levelIds, hallIds }: SessionFilters): boolean {
  return levelIds.length > 0 || hallIds.length > 0;
}

export function filterSessions(sessions: Session[], { levelIds, hallIds }: SessionFilters): Session[] {
  return sessions.filter(
    ({ levelId, hallId }) =>
      (levelIds.length === 0 || levelIds.includes(levelId)) && (hallIds.length === 0 || hallIds.includes(hallId)),
  );
}

export function getRemainingCapacity({ capacity, bookedCount }: Session): number {
  return capacity - bookedCount;
}

export function getDurationMinutes({ startsAt, endsAt }: Session): number {
  return Math.round((Date.parse(endsAt) - Date.parse(startsAt)) / millisecondsInMinute);
}

export function getSessionPhase({ status, startsAt, endsAt }: Session, now: number): SessionPhase {
  if (status === 'cancelled') {
    return 'cancelled';
  }
  if (now >= Date.parse(endsAt)) {
    return 'finished';
  }
  return now >= Date.parse(startsAt) ? 'started' : 'upcoming';
}

/** Cancelling is still free exactly at the deadline. */
export function isPastDeadline({ cancellationDeadline }: { cancellationDeadline: string }, now: number): boolean {
  return now > Date.parse(cancellationDeadline);
}
