import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexAlignType, type ViewProps } from 'react-native';

import { spacing, useTheme, type Spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: FlexAlignType;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Stack({ gap = 'md', align, isFlexible = false, style, ...props }: StackProps): ReactNode {
  return <View style={[{ gap: spacing[gap], alignItems: align }, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: StackProps): ReactNode {
  return <Stack align={align} style={[styles.row, style]} {...props} />;
}

/** A row whose items continue on the next line when they do not fit. */
export function WrappingRow({ gap = 'sm', style, ...props }: StackProps): ReactNode {
  return <Row gap={gap} style={[styles.wrapping, style]} {...props} />;
}

/** Two items at opposite ends of a line. The second moves below the first when they do not fit. */
export function SplitRow({ style, ...props }: StackProps): ReactNode {
  return <WrappingRow style={[styles.split, style]} {...props} />;
}

export function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: useTheme().colors.border }]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrapping: { flexWrap: 'wrap' },
  split: { justifyContent: 'space-between', rowGap: spacing.xs },
  divider: { height: 1 },
});
