import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagedQueryState } from '../api/pagination';
import { t } from '../i18n';
import { spacing } from '../theme';
import { Button } from './Button';
import { OfflineBanner } from './OfflineBanner';
import { QueryBoundary } from './QueryBoundary';
import { Screen, ScreenFrame, useBottomInset } from './Screen';
import { useRefreshControl } from './useRefresh';

function NextPageButton({ query }: { query: PagedQueryState<unknown> }): ReactNode {
  return (
    query.hasNextPage && (
      <Button
        variant="link"
        label={t('common.showMore')}
        onPress={query.fetchNextPage}
        isBusy={query.isFetchingNextPage}
      />
    )
  );
}

interface PagedListScreenProps<Item> {
  header: ReactNode;
  query: PagedQueryState<unknown>;
  /** The query's items, or groups of them. */
  items: Item[] | undefined;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactNode;
  skeleton?: ReactNode;
}

/** A screen with a virtualized list that loads the next page as its end comes into view. */
export function PagedListScreen<Item>({
  header,
  query,
  items = [],
  getKey,
  renderItem,
  emptyState,
  skeleton,
}: PagedListScreenProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(query);
  const paddingBottom = useBottomInset() + spacing.sm;

  if (items.length === 0) {
    return (
      <Screen header={header} query={query}>
        <QueryBoundary query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryBoundary>
      </Screen>
    );
  }
  return (
    <ScreenFrame header={header}>
      <OfflineBanner query={query} style={styles.item} />
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        onEndReached={query.fetchNextPage}
        ListFooterComponent={<NextPageButton query={query} />}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom }}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  item: { gap: 10, paddingHorizontal: spacing.lg, paddingBottom: 10 },
});
