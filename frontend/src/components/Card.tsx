import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook, radii, spacing } from '../theme';
import { Divider } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps {
  overline?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ overline, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {overline !== undefined && (
        <Text variant="overline" color="textSecondary" role="heading">
          {overline}
        </Text>
      )}
      {children}
    </View>
  );
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactNode {
  return <Touchable style={[useStyles().card, style]} {...props} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={useStyles().list}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.sm,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  list: { gap: 0, paddingVertical: 0 },
}));
