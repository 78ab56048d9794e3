import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { t } from '../i18n';
import { radii, spacing, useTheme } from '../theme';
import { Card } from './Card';
import { Row, Stack } from './layout';

function Placeholder({ width, height }: { width: DimensionValue; height: number }): ReactNode {
  return (
    <View
      style={{
        width,
        height,
        borderRadius: Math.min(height / 2, radii.field),
        backgroundColor: useTheme().colors.surfaceMuted,
      }}
    />
  );
}

function TextPlaceholder(): ReactNode {
  return (
    <Stack gap="sm" style={styles.text}>
      <Placeholder width="62%" height={16} />
      <Placeholder width="42%" height={12} />
      <Placeholder width="76%" height={12} />
    </Stack>
  );
}

type SkeletonShape = 'rows' | 'cards';

export function Skeleton({
  shape = 'rows',
  count = shape === 'rows' ? 5 : 2,
}: {
  shape?: SkeletonShape;
  count?: number;
}): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      accessible
      tabIndex={0}
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.list}>
          {shape === 'cards' && <Placeholder width="100%" height={110} />}
          <Row>
            {shape === 'rows' && <Placeholder width={52} height={60} />}
            <TextPlaceholder />
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  text: { flex: 1 },
});
