import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { SplitRow } from './layout';
import { Text } from './Text';

export function SectionHeading({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <SplitRow align="baseline" style={styles.heading}>
      <Text variant="subheading" role="heading" maxFontSizeMultiplier={1.6}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </SplitRow>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 6, paddingHorizontal: spacing.xxs } });
