import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { joinDetails } from '../../format/text';
import { spacing } from '../../theme';
import { usePublicationDate } from './usePublicationDate';

interface PublicationTitleProps {
  publication: { title: string; publishedAt: string };
  category?: string;
}

export function PublicationTitle({ publication, category }: PublicationTitleProps): ReactNode {
  const date = usePublicationDate(publication);
  return (
    <Stack gap="xs" style={styles.title}>
      <Text variant="overline" color="textSecondary">
        {joinDetails(category, date)}
      </Text>
      <Text variant="title" role="heading">
        {publication.title}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: spacing.sm, paddingBottom: spacing.xs } });
