import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, radii } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const ICON_BUTTON_SIZE = 44;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isOnHeader?: boolean;
  hasBadge?: boolean;
}

export function IconButton({ icon, label, onPress, isOnHeader = false, hasBadge = false }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      hitSlop={4}
      style={[styles.button, isOnHeader ? styles.onHeader : styles.onCanvas]}
    >
      <Icon name={icon} size={21} color={isOnHeader ? 'onHeader' : 'text'} />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: ICON_BUTTON_SIZE,
    height: ICON_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  onHeader: { backgroundColor: colors.headerTint },
  onCanvas: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  badge: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 12,
    height: 12,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
}));
