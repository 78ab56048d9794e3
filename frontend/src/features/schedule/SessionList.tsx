import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useImperativeHandle, useMemo, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QueryState } from '../../api/queryState';
import { useSchoolClock } from '../../api/school';
import type { Session } from '../../api/types';
import type { PillProps } from '../../components/Pill';
import { useBottomInset } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { useRefreshControl } from '../../components/useRefresh';
import { formatDayHeading } from '../../format/dates';
import { groupItems } from '../../format/grouping';
import { getDatePart } from '../../format/schoolTime';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { getSessionPhase } from './rules';
import { SessionCard } from './SessionCard';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 100 };

type ListItem =
  | { type: 'heading'; key: string; date: string; sessionCount: number }
  | { type: 'session'; key: string; date: string; session: Session };

function buildListItems(sessions: Session[]): ListItem[] {
  return groupItems(sessions, (session) => getDatePart(session.startsAt)).flatMap<ListItem>(({ key: date, items }) => [
    { type: 'heading', key: date, date, sessionCount: items.length },
    ...items.map((session) => ({ type: 'session' as const, key: session.id, date, session })),
  ]);
}

export interface SessionListHandle {
  scrollToDate: (date: string) => void;
}

interface SessionListProps {
  ref?: Ref<SessionListHandle>;
  sessions: Session[];
  badgesBySessionId?: ReadonlyMap<string, PillProps>;
  query: QueryState<unknown>;
  header?: ReactElement;
  onSelectSession: (session: Session) => void;
  onVisibleDateChange?: (date: string) => void;
}

export function SessionList({
  ref,
  sessions,
  badgesBySessionId,
  query,
  header,
  onSelectSession,
  onVisibleDateChange,
}: SessionListProps): ReactNode {
  const { now, today } = useSchoolClock();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const requestedDate = useRef<string>(undefined);
  const items = useMemo(() => buildListItems(sessions), [sessions]);

  useImperativeHandle(ref, () => ({
    scrollToDate(date) {
      requestedDate.current = date;
      void listRef.current?.scrollToIndex({ index: items.findIndex((item) => item.date === date), animated: false });
    },
  }));

  function reportVisibleDate({ viewableItems }: { viewableItems: ViewToken<ListItem>[] }): void {
    const visibleItems = viewableItems.flatMap(({ index }) => items[index ?? -1] ?? []);
    // The last days cannot scroll to the top, so a requested day stays selected while its heading is in view.
    const item = visibleItems.find(({ key }) => key === requestedDate.current) ?? visibleItems[0];
    if (item !== undefined) {
      onVisibleDateChange?.(item.date);
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {item.type === 'heading' ? (
            <SectionHeading
              title={formatDayHeading(item.date, today)}
              detail={t('common.sessions', { count: item.sessionCount })}
            />
          ) : (
            <SessionCard
              session={item.session}
              phase={getSessionPhase(item.session, now)}
              badge={badgesBySessionId?.get(item.key)}
              onPress={onSelectSession}
            />
          )}
        </View>
      )}
      ListHeaderComponent={header && <View style={styles.item}>{header}</View>}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={reportVisibleDate}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(query)}
      contentContainerStyle={{ paddingBottom: useBottomInset() + spacing.sm }}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
