import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import type { QueryState } from '../api/queryState';
import { useTheme, type ColorName } from '../theme';

/** Tracks a refetch that the player asked for. Background refetches show no progress. */
export function useRefresh(query: QueryState<unknown> | undefined): { isRefreshing: boolean; refresh: () => void } {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    refresh() {
      setIsRefreshing(true);
      void query?.refetch().finally(() => setIsRefreshing(false));
    },
  };
}

export function useRefreshControl(
  query: QueryState<unknown> | undefined,
  spinnerColor: ColorName = 'textSecondary',
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRefresh(query);
  return (
    query && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        tintColor={colors[spinnerColor]}
        colors={[colors.action]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
