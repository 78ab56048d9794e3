import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';

import { sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { SplitRow, Stack } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

interface ListRowProps extends AccessibilityProps {
  title: string;
  /** Dims and strikes out the title of something that was cancelled. */
  isStruckOut?: boolean;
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
  isStruckOut = false,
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
  const isNarrow = useIsNarrow();
  const endControl = trailing ?? (onPress && !accessory && <Icon name="chevron-right" />);
  const style = [styles.row, !isNarrow && styles.horizontal];
  const content = (
    <>
      {isNarrow ? (
        <SplitRow>
          {leading}
          {endControl}
        </SplitRow>
      ) : (
        leading
      )}
      <SplitRow isFlexible={!isNarrow}>
        <Stack gap="xxs" style={[styles.text, { flexBasis: minTextWidth * fontScale }]}>
          <Text
            variant="bodyStrong"
            color={isStruckOut ? 'textSecondary' : 'text'}
            style={isStruckOut && styles.struckOut}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
          {children}
        </Stack>
        {accessory}
      </SplitRow>
      {!isNarrow && endControl}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible={!trailing} style={style} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, minHeight: sizes.touchTarget, paddingVertical: 11 },
  horizontal: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexGrow: 1, flexShrink: 1 },
  struckOut: { textDecorationLine: 'line-through' },
});
