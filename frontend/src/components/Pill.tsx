import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, tones, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: useTheme().colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="pill" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ pill: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: radii.card } });
