import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';

import { sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { SplitRow, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A pill or an amount. It moves below the text when the row is narrow. */
  accessory?: ReactNode;
  /** The width that the text keeps before `accessory` moves below it, at the default text size. */
  minTextWidth?: number;
  /** A control at the end of the row. A pressable row with neither this nor `accessory` shows a chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Extra lines below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  leading,
  accessory,
  minTextWidth = 150,
  trailing,
  onPress,
  children,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      <SplitRow isFlexible>
        <Stack gap="xxs" style={[styles.text, { flexBasis: minTextWidth * fontScale }]}>
          <Text variant="bodyStrong">{title}</Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
          {children}
        </Stack>
        {accessory}
      </SplitRow>
      {trailing ?? (onPress && !accessory && <Icon name="chevron-right" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible={!trailing} style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: 11,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
