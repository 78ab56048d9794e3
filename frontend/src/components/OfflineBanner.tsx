import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useIsOffline } from '../api/connectivity';
import { hasErrorCode } from '../api/errors';
import type { QueryState } from '../api/queryState';
import { useSchoolClock } from '../api/school';
import { formatDate } from '../format/dates';
import { convertToSchoolTime, getDatePart, getTimePart } from '../format/schoolTime';
import { t } from '../i18n';
import { maxFontScales } from '../theme';
import { Notice } from './Notice';
import { useRefresh } from './useRefresh';

/** Says how old the data on screen is, while the API is unreachable or after a refetch has failed. */
export function OfflineBanner({ query, style }: { query: QueryState<unknown>; style?: ViewStyle }): ReactNode {
  const isOffline = useIsOffline();
  const { today, utcOffsetMinutes } = useSchoolClock();
  const { isRefreshing, refresh } = useRefresh(query);

  const hasFailed = query.error !== null && !hasErrorCode(query.error, 'offline', 'not_found') && !isRefreshing;
  if (query.data === undefined || !(isOffline || hasFailed)) {
    return null;
  }

  const updatedAt = convertToSchoolTime(query.dataUpdatedAt, utcOffsetMinutes);
  const time = getTimePart(updatedAt);
  const age =
    getDatePart(updatedAt) === today
      ? t('offline.updatedToday', { time })
      : t('offline.updatedEarlier', { time, date: formatDate(updatedAt, 'short') });

  return (
    <View style={style}>
      {isOffline ? (
        <Notice tone="warning" icon="wifi-off" maxFontScale={maxFontScales.fixed} text={t('offline.banner', { age })} />
      ) : (
        <Notice
          tone="warning"
          icon="alert-triangle"
          maxFontScale={maxFontScales.fixed}
          text={t('offline.refreshFailed', { age })}
          action={{ label: t('common.retry'), onPress: refresh }}
        />
      )}
    </View>
  );
}
