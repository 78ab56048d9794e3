import type { ReactElement, ReactNode } from 'react';

import type { PagedQueryState } from '../api/pagination';
import { formatMonth } from '../format/dates';
import { groupItems } from '../format/grouping';
import { getMonthPart } from '../format/schoolTime';
import { ListCard } from './Card';
import { PagedListScreen } from './PagedListScreen';
import { SectionHeading } from './SectionHeading';

interface MonthlyListScreenProps<Item> {
  header: ReactNode;
  query: PagedQueryState<Item>;
  getDate: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactNode;
}

/** A paged history with one card of rows for each month. */
export function MonthlyListScreen<Item>({ getDate, renderRow, ...props }: MonthlyListScreenProps<Item>): ReactNode {
  return (
    <PagedListScreen
      {...props}
      items={groupItems(props.query.data ?? [], (item) => getMonthPart(getDate(item)))}
      getKey={(group) => group.key}
      renderItem={({ key: month, items }) => (
        <>
          <SectionHeading title={formatMonth(month)} />
          <ListCard>{items.map(renderRow)}</ListCard>
        </>
      )}
    />
  );
}
