import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { maxFontScales, typography, useTheme, type ColorName, type TextVariant } from '../theme';

// Large type grows less than body text, as it does in the system's own text styles.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.3,
  heading: 1.6,
  figure: 1.6,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? maxFontScales.body}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
