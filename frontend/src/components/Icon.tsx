import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';

import { useTheme, type ColorName } from '../theme';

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
