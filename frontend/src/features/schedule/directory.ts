import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { useApi } from '../../api/account';
import type { ApiClient } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';
import type { QueryState } from '../../api/queryState';
import type { Coach, Hall, Level, Session } from '../../api/types';
import { t } from '../../i18n';

/** The halls, levels and coaches that sessions refer to by id. */
export interface Directory {
  halls: Hall[];
  levels: Level[];
  coaches: Coach[];
}

interface SessionReferences {
  hall: Hall;
  level: Level;
  coach: Coach;
}

const EMPTY_DIRECTORY: Directory = { halls: [], levels: [], coaches: [] };

function getDirectoryQueryOptions(api: ApiClient): UseQueryOptions<Directory> {
  return {
    queryKey: queryKeys.directory,
    async queryFn() {
      const [halls, levels, coaches] = await Promise.all([api.get('/halls'), api.get('/levels'), api.get('/coaches')]);
      return { halls, levels, coaches };
    },
  };
}

export function useDirectoryQuery(): QueryState<Directory> {
  return useQuery(getDirectoryQueryOptions(useApi()));
}

/** Reads the cached directory without requesting it, so that any number of rows can call it. */
export function useDirectory(): Directory {
  return useQuery({ ...getDirectoryQueryOptions(useApi()), enabled: false }).data ?? EMPTY_DIRECTORY;
}

/** A reference that the directory lacks gets a generic name until the directory is refetched. */
export function resolveReferences(
  { hallId, levelId, coachId }: Session,
  { halls, levels, coaches }: Directory,
): SessionReferences {
  return {
    hall: halls.find(({ id }) => id === hallId) ?? { id: hallId, name: t('schedule.hall'), addressText: '' },
    level: levels.find(({ id }) => id === levelId) ?? { id: levelId, name: t('session.title'), order: 1 },
    coach: coaches.find(({ id }) => id === coachId) ?? {
      id: coachId,
      name: t('coaches.coach'),
      photoUrl: null,
      bio: '',
      levelIds: [],
    },
  };
}

export function hasUnknownReference(
  { hallId, levelId, coachId }: Session,
  { halls, levels, coaches }: Directory,
): boolean {
  const knownIds = [...halls, ...levels, ...coaches].map(({ id }) => id);
  return [hallId, levelId, coachId].some((id) => !knownIds.includes(id));
}

export function useSessionReferences(session: Session): SessionReferences {
  return resolveReferences(session, useDirectory());
}

export function useLevels(levelIds: readonly string[]): Level[] {
  return useDirectory().levels.filter(({ id }) => levelIds.includes(id));
}
