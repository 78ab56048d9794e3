import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStylesHook, radii } from '../theme';

const THUMB_TRAVEL = 20;

/** The mark of a switch. The whole row around it takes the press and has the role. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radii.round, backgroundColor: colors.inputBorder },
  trackOn: { backgroundColor: colors.action },
  thumb: { width: 22, height: 22, borderRadius: radii.round, backgroundColor: colors.onAction },
}));
