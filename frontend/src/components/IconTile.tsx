import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'neutral', size = 40, isRound = false }: IconTileProps): ReactNode {
  const backgroundColor = useTheme().colors[tones[tone].background];
  const borderRadius = size * (isRound ? 0.5 : 0.3);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
