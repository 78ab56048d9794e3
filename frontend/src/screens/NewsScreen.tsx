import type { ReactNode } from 'react';

import { StackHeader } from '../components/headers';
import { PagedListScreen } from '../components/PagedListScreen';
import { Skeleton } from '../components/Skeleton';
import { useNews } from '../features/content/api';
import { EmptyContent } from '../features/content/EmptyContent';
import { NewsCard } from '../features/content/NewsCard';
import { t } from '../i18n';

export function NewsScreen(): ReactNode {
  const query = useNews();
  return (
    <PagedListScreen
      header={<StackHeader title={t('news.title')} />}
      query={query}
      items={query.data}
      getKey={({ id }) => id}
      renderItem={(newsItem) => <NewsCard newsItem={newsItem} />}
      skeleton={<Skeleton shape="cards" count={3} />}
      emptyState={<EmptyContent section="news" />}
    />
  );
}
