import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

// Reanimated skips the spring when the system's reduced-motion setting is on.
const PRESS_SPRING = { duration: 140, dampingRatio: 1 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that shrinks and dims while it is pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, 0.8]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, 0.975]) }],
  }));
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
