import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useImperativeHandle, useMemo, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QueryState } from '../../api/queryState';
import { useSchoolClock } from '../../api/school';
import type { Session } from '../../api/types';
import { Button } from '../../components/Button';
import type { PillProps } from '../../components/Pill';
import { useBottomInset } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { useRefreshControl } from '../../components/useRefresh';
import { formatDayHeading } from '../../format/dates';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { buildListItems, selectVisibleDate, type ListItem } from './listItems';
import { getSessionPhase } from './rules';
import { SessionCard } from './SessionCard';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 100 };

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
  const [areFinishedShown, setAreFinishedShown] = useState(false);
  const items = useMemo(() => buildListItems(sessions, now, { areFinishedShown }), [sessions, now, areFinishedShown]);

  useImperativeHandle(ref, () => ({
    scrollToDate(date) {
      requestedDate.current = date;
      void listRef.current?.scrollToIndex({ index: items.findIndex((item) => item.date === date), animated: false });
    },
  }));

  function reportVisibleDate({ viewableItems }: { viewableItems: ViewToken<ListItem>[] }): void {
    const visibleItems = viewableItems.flatMap(({ index }) => items[index ?? -1] ?? []);
    const date = selectVisibleDate(items, visibleItems, requestedDate.current);
    if (date !== undefined) {
      onVisibleDateChange?.(date);
    }
  }

  function renderItem(item: ListItem): ReactNode {
    switch (item.type) {
      case 'heading':
        return (
          <SectionHeading
            title={formatDayHeading(item.date, today)}
            detail={t('common.sessions', { count: item.sessionCount })}
          />
        );
      case 'collapsed':
        return (
          <Button
            variant="neutral"
            isCompact
            icon="chevron-down"
            label={t('schedule.showFinished', { count: item.sessionCount })}
            onPress={() => setAreFinishedShown(true)}
          />
        );
      case 'session':
        return (
          <SessionCard
            session={item.session}
            phase={getSessionPhase(item.session, now)}
            badge={badgesBySessionId?.get(item.key)}
            onPress={onSelectSession}
          />
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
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
