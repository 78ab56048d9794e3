import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Level } from '../../api/types';
import { useTheme } from '../../theme';

const BAR_HEIGHTS = [5, 8, 11, 14];

export function LevelBars({ level: { order } }: { level: Level }): ReactNode {
  const { colors, levelColors } = useTheme();
  const levelColor = levelColors[(order - 1) % levelColors.length];
  return (
    <View style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[styles.bar, { height, backgroundColor: index < order ? levelColor : colors.border }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { width: 3, borderRadius: 1.5 },
});
