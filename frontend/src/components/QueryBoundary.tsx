import type { ReactNode } from 'react';

import { useIsOffline } from '../api/connectivity';
import { getErrorMessage, hasErrorCode } from '../api/errors';
import type { QueryState } from '../api/queryState';
import { t } from '../i18n';
import { useAppNavigation } from '../routes';
import { EmptyState } from './EmptyState';
import { IconTile } from './IconTile';
import { Skeleton } from './Skeleton';
import { useRefresh } from './useRefresh';

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data whenever there is any, also during and after a failed refetch; otherwise the reason for none. */
export function QueryBoundary<Data>({ query, skeleton = <Skeleton />, children }: QueryBoundaryProps<Data>): ReactNode {
  const isOffline = useIsOffline();
  const { isRefreshing, refresh } = useRefresh(query);

  if (hasErrorCode(query.error, 'not_found')) {
    return <NotFoundState />;
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error === null && !isOffline) {
    return skeleton;
  }
  return (
    <EmptyState
      illustration={<IconTile icon={isOffline ? 'wifi-off' : 'alert-triangle'} tone="warning" size={80} isRound />}
      title={isOffline ? t('offline.title') : t('errors.loadTitle')}
      text={isOffline ? t('offline.noData') : getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: refresh, isBusy: isRefreshing }}
    />
  );
}

export function NotFoundState(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      title={t('errors.notFoundTitle')}
      text={t('errors.notFoundText')}
      action={{ label: t('common.goBack'), onPress: () => navigation.goBack() }}
    />
  );
}
