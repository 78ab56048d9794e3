import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../theme';

const PANEL_SEAMS = 'M0 0A48 48 0 0 1 24 -41.6M-15.7 5.7A64 64 0 0 1 5.3 -47.7M-31.8 5.8A80 80 0 0 1 -18.7 -44.2';

/** A faint outline of the ball that overhangs the right edge of a navy surface. */
export function BallWatermark({ size, top }: { size: number; top: number }): ReactNode {
  return (
    <View style={styles.watermarkBounds}>
      <View style={[styles.watermark, { top }]}>
        <Ball size={size} isWatermark />
      </View>
    </View>
  );
}

/** Setka's mark. */
export function Ball({ size, isWatermark = false }: { size: number; isWatermark?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-52 -52 104 104" aria-hidden>
      <G
        fill="none"
        stroke={isWatermark ? colors.onHeader : colors.onAccent}
        strokeWidth={isWatermark ? 2.4 : 4}
        strokeLinecap="round"
        opacity={isWatermark ? 0.08 : 1}
      >
        <Circle r={48} fill={isWatermark ? 'none' : colors.accent} />
        {[0, 120, 240].map((angle) => (
          <Path key={angle} d={PANEL_SEAMS} transform={`rotate(${angle})`} />
        ))}
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  watermarkBounds: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  watermark: { position: 'absolute', right: -40 },
});
