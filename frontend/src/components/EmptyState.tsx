import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Stack } from './layout';
import { NetIllustration } from './NetIllustration';
import { Text } from './Text';

interface MessageProps {
  title: string;
  text: string;
  illustration?: ReactNode;
}

export function IllustratedMessage({ title, text, illustration = <NetIllustration /> }: MessageProps): ReactNode {
  return (
    <Stack align="center" style={styles.message}>
      {illustration}
      <Stack gap="sm" style={styles.text}>
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {text}
        </Text>
      </Stack>
    </Stack>
  );
}

/** Fills a screen that has no content, and offers the next step. */
export function EmptyState({ action, ...message }: MessageProps & { action?: ButtonProps }): ReactNode {
  return (
    <Stack gap="xs" align="center" style={styles.container}>
      <IllustratedMessage {...message} />
      {action && <Button variant="secondary" style={styles.action} {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingBottom: 64 },
  message: { alignSelf: 'stretch', gap: 20, paddingVertical: spacing.lg },
  text: { alignSelf: 'stretch', paddingHorizontal: spacing.md },
  action: { minWidth: 148 },
});
