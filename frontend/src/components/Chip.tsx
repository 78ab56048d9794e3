import type { ReactNode } from 'react';

import { createStylesHook, maxFontScales, radii, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected?: boolean;
  leading?: ReactNode;
  trailingIcon?: IconName;
}

export function Chip({ label, isSelected = false, leading, trailingIcon, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onSelected' : 'text';
  return (
    <Touchable aria-label={label} hitSlop={5} style={[styles.chip, isSelected && styles.selected]} {...props}>
      {leading}
      <Text variant="control" color={color} maxFontSizeMultiplier={maxFontScales.button}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
}));
