import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n';
import { useAppNavigation } from '../routes';
import { spacing } from '../theme';
import { ICON_BUTTON_SIZE, IconButton } from './IconButton';
import { Row, Stack } from './layout';
import { Text } from './Text';

interface TitleProps {
  overline: string;
  title: string;
}

export function ScreenTitle({ overline, title, isOnHeader = false }: TitleProps & { isOnHeader?: boolean }): ReactNode {
  return (
    <View style={styles.title}>
      <Text variant="overline" color={isOnHeader ? 'onHeaderSecondary' : 'textSecondary'} maxFontSizeMultiplier={1.5}>
        {overline}
      </Text>
      <Text variant="title" color={isOnHeader ? 'onHeader' : 'text'} role="heading">
        {title}
      </Text>
    </View>
  );
}

export function BackButton({ isOnHeader }: { isOnHeader?: boolean }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      isOnHeader={isOnHeader}
    />
  );
}

function HeaderFrame({ children }: { children: ReactNode }): ReactNode {
  return <Stack style={[styles.frame, { paddingTop: useSafeAreaInsets().top + spacing.md }]}>{children}</Stack>;
}

export function TabHeader({ children, ...title }: TitleProps & { children?: ReactNode }): ReactNode {
  return (
    <HeaderFrame>
      <ScreenTitle {...title} />
      {children}
    </HeaderFrame>
  );
}

export function StackHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <HeaderFrame>
      <Row gap="sm">
        <BackButton />
        <Text variant="subheading" align="center" role="heading" maxFontSizeMultiplier={1.5} style={styles.stackTitle}>
          {title}
        </Text>
      </Row>
      {children}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  title: { flexGrow: 1, flexShrink: 1 },
  stackTitle: { flex: 1, marginRight: ICON_BUTTON_SIZE + spacing.sm, fontSize: 17 },
});
