import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { maxFontScales, typography, useTheme, type ColorName } from '../theme';

export type IconName = keyof typeof Feather.glyphMap;

export const iconFontAssets = Feather.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps): ReactNode {
  return <Feather name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}

/** An icon that stays centred on the first line of the caption beside it, at any text size. */
export function LineIcon({
  maxFontScale = maxFontScales.body,
  ...props
}: IconProps & { maxFontScale?: number }): ReactNode {
  const height = typography.caption.lineHeight * Math.min(useWindowDimensions().fontScale, maxFontScale);
  return (
    <View style={{ minHeight: height, justifyContent: 'center' }}>
      <Icon {...props} />
    </View>
  );
}
