import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, radii } from '../theme';
import { Icon } from './Icon';

/** The mark of a checkbox or a radio button. The row around it takes the press and has the role. */
export function SelectionMark({ shape, isSelected }: { shape: 'checkbox' | 'radio'; isSelected: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], isSelected && styles.selected]}>
      {isSelected && <Icon name="check" size={15} color="onAction" />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  checkbox: { borderRadius: 7 },
  radio: { borderRadius: radii.round },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
}));
