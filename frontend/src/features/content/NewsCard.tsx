import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { NewsItem } from '../../api/types';
import { TouchableCard } from '../../components/Card';
import { Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { joinDetails, joinPhrase } from '../../format/text';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { CoverImage } from './CoverImage';
import { usePublicationDate } from './usePublicationDate';

export function NewsCard({ newsItem, isTeaser = false }: { newsItem: NewsItem; isTeaser?: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const overline = joinDetails(isTeaser && t('news.latest'), usePublicationDate(newsItem));
  return (
    <TouchableCard
      aria-label={joinPhrase(newsItem.title, overline)}
      onPress={() => navigation.navigate('NewsItem', { newsId: newsItem.id })}
      style={styles.card}
    >
      <CoverImage url={newsItem.imageUrl} aspectRatio={isTeaser ? 3 : 2} />
      <Stack gap="xxs" style={styles.text}>
        <Text variant="overline" color="textSecondary">
          {overline}
        </Text>
        <Text variant="subheading">{newsItem.title}</Text>
        {!isTeaser && (
          <Text color="textSecondary" numberOfLines={2}>
            {newsItem.body.replace(/\s+/g, ' ')}
          </Text>
        )}
      </Stack>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  text: { padding: 14 },
});
