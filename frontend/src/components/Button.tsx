import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { maxFontScales, radii, sizes, spacing, tones, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'danger' | 'dangerSecondary' | 'header' | 'link';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const ENABLED_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: 'onAction', background: 'action' },
  secondary: tones.action,
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  danger: { foreground: 'onDanger', background: 'danger' },
  dangerSecondary: tones.danger,
  header: tones.header,
  link: { foreground: 'action' },
};

const DISABLED_COLORS: Partial<Record<ButtonVariant, ButtonColors>> = {
  header: { foreground: 'onHeaderMuted', background: 'headerTintFaint' },
  link: { foreground: 'textSecondary' },
};

export interface ButtonProps {
  label: string;
  onPress?: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } =
    isDisabled && !isBusy ? (DISABLED_COLORS[variant] ?? tones.neutral) : ENABLED_COLORS[variant];
  const compactTextVariant = variant === 'header' ? 'pill' : 'control';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress?.()}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'header' && styles.stacked,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 16 : 19} color={foreground} />}
      <Text
        variant={isCompact ? compactTextVariant : 'subheading'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={maxFontScales.button}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  // With the icon above the label, three buttons fit on a 320-point card in Russian too.
  stacked: { flexDirection: 'column', minWidth: 76, gap: spacing.xs, paddingHorizontal: spacing.xs },
  compact: { flexGrow: 1, gap: 6, minHeight: sizes.touchTarget, paddingHorizontal: 10, borderRadius: radii.field },
});
