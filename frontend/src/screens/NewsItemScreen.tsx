import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StackHeader } from '../components/headers';
import { QueryBoundary } from '../components/QueryBoundary';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { Text } from '../components/Text';
import { useNewsItem } from '../features/content/api';
import { CoverImage } from '../features/content/CoverImage';
import { PublicationTitle } from '../features/content/PublicationTitle';
import { t } from '../i18n';
import type { ScreenProps } from '../routes';
import { radii } from '../theme';

export function NewsItemScreen({ route }: ScreenProps<'NewsItem'>): ReactNode {
  const query = useNewsItem(route.params.newsId);
  return (
    <Screen header={<StackHeader title={t('news.title')} />} query={query}>
      <QueryBoundary query={query} skeleton={<Skeleton shape="cards" count={1} />}>
        {(newsItem) => (
          <>
            <View style={styles.cover}>
              <CoverImage url={newsItem.imageUrl} aspectRatio={2} />
            </View>
            <PublicationTitle publication={newsItem} />
            <Text variant="article" selectable>
              {newsItem.body}
            </Text>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ cover: { overflow: 'hidden', borderRadius: radii.card } });
