import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { maxFontScales, radii, spacing, tones, useTheme, type Tone } from '../theme';
import { LineIcon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  maxFontScale?: number;
}

export function Notice({
  text,
  tone = 'neutral',
  icon,
  action,
  maxFontScale = maxFontScales.body,
}: NoticeProps): ReactNode {
  const { foreground, background } = tones[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? text : undefined);
  return (
    <Row
      align="flex-start"
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: useTheme().colors[background] }]}
    >
      <LineIcon
        maxFontScale={maxFontScale}
        name={icon ?? (isError ? 'alert-circle' : 'info')}
        size={18}
        color={foreground}
      />
      <Text variant="notice" color={foreground} maxFontSizeMultiplier={maxFontScale} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} hitSlop={spacing.lg}>
          <Text variant="label" color={foreground} maxFontSizeMultiplier={maxFontScale} style={styles.action}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 10, paddingHorizontal: spacing.md, paddingVertical: 10, borderRadius: radii.field },
  text: { flex: 1 },
  action: { textDecorationLine: 'underline' },
});
