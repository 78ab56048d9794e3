import { useMemo } from 'react';

import { updateDeviceSettings, useDeviceSettings } from '../../services/deviceSettings';
import { useDirectory } from './directory';
import type { SessionFilters } from './rules';

/** The stored filters, without any level or hall that the school has removed since. */
export function useSessionFilters(): SessionFilters {
  const { filterLevelIds, filterHallIds } = useDeviceSettings();
  const { levels, halls } = useDirectory();
  return useMemo(
    () => ({
      levelIds: levels.map(({ id }) => id).filter((id) => filterLevelIds.includes(id)),
      hallIds: halls.map(({ id }) => id).filter((id) => filterHallIds.includes(id)),
    }),
    [filterLevelIds, filterHallIds, levels, halls],
  );
}

export function saveSessionFilters({ levelIds, hallIds }: SessionFilters): void {
  updateDeviceSettings({ filterLevelIds: levelIds, filterHallIds: hallIds });
}
