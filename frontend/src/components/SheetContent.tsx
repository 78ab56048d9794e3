import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, spacing, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { SplitRow, Stack } from './layout';
import { Text } from './Text';

interface SheetContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  titleAction?: ReactNode;
  /** The sheet's buttons. They stay in view while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetContent({
  title,
  subtitle,
  icon,
  tone,
  titleAction,
  footer,
  children,
}: SheetContentProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  // The sheet takes its height from the scroll view's content, which therefore includes space for the footer.
  const [buttonsHeight, setButtonsHeight] = useState(0);
  return (
    <>
      <BottomSheetScrollView>
        <Stack style={[styles.content, { paddingBottom: spacing.md + buttonsHeight + paddingBottom }]}>
          {icon && <IconTile icon={icon} tone={tone} size={52} />}
          <Stack gap="xs">
            <SplitRow>
              <Text variant="heading" role="heading">
                {title}
              </Text>
              {titleAction}
            </SplitRow>
            {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
          </Stack>
          {children}
        </Stack>
      </BottomSheetScrollView>
      <View style={[styles.footer, { paddingBottom }]}>
        <Stack gap="sm" onLayout={({ nativeEvent }) => setButtonsHeight(nativeEvent.layout.height)}>
          {footer}
        </Stack>
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
}));
