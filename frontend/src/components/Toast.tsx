import { useEffect, type ReactNode } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { createStylesHook, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 4_000;

interface Toast {
  text: string;
  kind: 'success' | 'failure';
}

const useToast = create<Toast | null>(() => null);

export function showToast(text: string, kind: Toast['kind'] = 'success'): void {
  useToast.setState({ text, kind }, true);
}

function hideToast(): void {
  useToast.setState(null, true);
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToast();
  useAnnouncement(toast?.text);

  useEffect(() => hideToast, []);
  useEffect(() => {
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    toast && (
      <Animated.View role="status" entering={FadeInUp.duration(200)} style={[styles.toast, { top: top + spacing.sm }]}>
        <Icon
          name={toast.kind === 'success' ? 'check-circle' : 'alert-circle'}
          color={toast.kind === 'success' ? 'success' : 'danger'}
        />
        <Text variant="control">{toast.text}</Text>
      </Animated.View>
    )
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 28px ${colors.shadow}, 0 1px 4px ${colors.shadow}`,
    pointerEvents: 'none',
  },
}));
