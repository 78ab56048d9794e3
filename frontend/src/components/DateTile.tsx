import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDate } from '../format/dates';
import { createStylesHook, radii, spacing } from '../theme';
import { Text } from './Text';

export function DateTile({ date }: { date: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Text variant="overline" color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.weekday}>
        {formatDate(date, 'weekday')}
      </Text>
      <Text variant="figure">{formatDate(date, 'day')}</Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    minWidth: 48,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  weekday: { letterSpacing: 0.5 },
}));
