import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '../format/text';
import { createStylesHook, radii } from '../theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

/** The photo covers the initials, which therefore show while it loads and when it is missing or broken. */
export function Avatar({ name, photoUrl = null, size = 40 }: AvatarProps): ReactNode {
  return (
    <View aria-hidden style={[useStyles().avatar, { width: size, height: size }]}>
      <Text
        variant="figure"
        color="action"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </Text>
      {photoUrl !== null && <Image source={photoUrl} alt="" transition={150} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.actionTint,
  },
}));
