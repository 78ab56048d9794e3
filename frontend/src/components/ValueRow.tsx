import type { ReactNode } from 'react';

import type { ColorName } from '../theme';
import { SplitRow } from './layout';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
}

export function ValueRow({ label, value }: ValueRowProps): ReactNode {
  return (
    <SplitRow accessible>
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </SplitRow>
  );
}

export function TotalRow({ label, value, color }: ValueRowProps & { color?: ColorName }): ReactNode {
  return (
    <SplitRow accessible>
      <Text variant="subheading">{label}</Text>
      <Text variant="heading" color={color}>
        {value}
      </Text>
    </SplitRow>
  );
}
