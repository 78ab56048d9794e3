import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { useTheme } from '../theme';
import { Ball } from './Ball';

const MESH_COLUMNS = Array.from({ length: 12 }, (_, index) => `M${24 + index * 12} 58v39`).join('');
const MESH_ROWS = 'M12 71h156M12 84h156M12 97h156';

export function NetIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={180} height={136} viewBox="0 0 180 136">
        <Ellipse cx={90} cy={129} rx={88} ry={5} fill={colors.border} />
        <Path d={MESH_COLUMNS + MESH_ROWS} stroke={colors.inputBorder} strokeOpacity={0.5} />
        <Path d="M12 52v77M168 52v77M12 58h156" stroke={colors.selected} strokeWidth={4} strokeLinecap="round" />
      </Svg>
      <View style={styles.ball}>
        <Ball size={46} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ ball: { position: 'absolute', top: 2, left: 96 } });
