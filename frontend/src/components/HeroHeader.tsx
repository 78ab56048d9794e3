import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, useTheme } from '../theme';
import { BallWatermark } from './Ball';

/** The navy strip behind the status bar. It stays in position while a HeroHeader scrolls under it. */
export function HeroStatusBar(): ReactNode {
  const isFocused = useIsFocused();
  return (
    <View style={{ height: useSafeAreaInsets().top, backgroundColor: useTheme().headerGradient[0] }}>
      {isFocused && <StatusBar style="light" />}
    </View>
  );
}

interface HeroHeaderProps {
  /** The diameter of the ball at the right edge, or 0 for none. */
  watermarkSize?: number;
  children: ReactNode;
}

export function HeroHeader({ watermarkSize = 200, children }: HeroHeaderProps): ReactNode {
  return (
    <LinearGradient colors={useTheme().headerGradient} style={styles.hero}>
      {watermarkSize > 0 && <BallWatermark size={watermarkSize} top={0} />}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: 14,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: 14,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
});
