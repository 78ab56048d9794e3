import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { playHaptic } from '../services/haptics';
import { createStylesHook, maxFontScales, radii, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

// iOS has no trait for the 'tab' role. VoiceOver announces the children of a 'tabbar' as tabs.
const TAB_LIST_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View {...TAB_LIST_PROPS} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={spacing.xs}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="control"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={maxFontScales.fixed}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radii.button, backgroundColor: colors.track },
  segment: { flex: 1, minHeight: 40, justifyContent: 'center', padding: spacing.xs, borderRadius: 10 },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
