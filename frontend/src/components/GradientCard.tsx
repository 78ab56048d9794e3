import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, useTheme } from '../theme';
import { BallWatermark } from './Ball';
import { Stack } from './layout';
import { Text } from './Text';

export function GradientCard({
  isInactive = false,
  children,
}: {
  isInactive?: boolean;
  children: ReactNode;
}): ReactNode {
  const { passGradient, inactivePassGradient } = useTheme();
  return (
    <LinearGradient
      colors={isInactive ? inactivePassGradient : passGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <BallWatermark size={190} top={-28} />
      {children}
    </LinearGradient>
  );
}

export function GradientCardTitle({
  overline,
  title,
  subtitle,
  caption,
}: Record<'overline' | 'title' | 'subtitle' | 'caption', string>): ReactNode {
  return (
    <Stack gap="xxs">
      <Text variant="overline" color="accent">
        {overline}
      </Text>
      <Text variant="title" color="onHeader">
        {title}
      </Text>
      <Text color="onHeader">{subtitle}</Text>
      <Text variant="caption" color="onHeaderSecondary">
        {caption}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ card: { gap: 10, overflow: 'hidden', padding: 18, borderRadius: radii.pass } });
