import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { QueryState } from '../api/queryState';
import { createStylesHook, sizes, spacing, useTheme } from '../theme';
import { HeroStatusBar } from './HeroHeader';
import { OfflineBanner } from './OfflineBanner';
import { useRefreshControl } from './useRefresh';

// Leaves space above the keyboard for the focused field's error and for the button below it.
const KEYBOARD_CLEARANCE = sizes.control * 2 + spacing.xl;

/** The home indicator's height, or 0 on a tab, where the tab bar covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

interface ScreenFrameProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, for the main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose content does its own scrolling. */
export function ScreenFrame({ header, footer, children }: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.lg);
  return (
    <View style={styles.frame}>
      {header}
      {children}
      {Boolean(footer) && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </View>
  );
}

interface ScreenProps extends ScreenFrameProps {
  /** A HeroHeader. It scrolls with the content, so that it does not fill a small screen. */
  hero?: ReactNode;
  /** Adds pull-to-refresh and the offline banner for this query. */
  query?: QueryState<unknown>;
}

/** A scrolling screen that keeps clear of the safe areas and the keyboard. */
export function Screen({ header, hero, footer, query, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { headerGradient } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <ScreenFrame header={hero ? <HeroStatusBar /> : header} footer={footer}>
      {Boolean(hero) && <View style={[styles.overscroll, { backgroundColor: headerGradient[0] }]} />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(query, hero ? 'onHeader' : 'textSecondary')}
        contentContainerStyle={styles.scrollContent}
      >
        {hero}
        <View
          style={[
            styles.content,
            Boolean(hero) && styles.belowHero,
            { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
          ]}
        >
          {query && <OfflineBanner query={query} />}
          {children}
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  // Pulling down on iOS reveals this above a hero.
  overscroll: { position: 'absolute', top: 0, left: 0, right: 0, height: '40%' },
  scrollContent: { flexGrow: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: 10, paddingHorizontal: spacing.lg },
  belowHero: { paddingTop: 14 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
