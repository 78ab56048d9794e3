import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { ListRow } from './ListRow';

test.each([
  [320, 1, 'row'],
  [390, 1.5, 'row'],
  [320, 1.5, 'column'],
  [390, 2, 'column'],
])('at width=%d and fontScale=%d, the icon and the text form a %s', (width, fontScale, expected) => {
  Dimensions.set({ window: { width, height: 640, scale: 2, fontScale } });

  render(<ListRow title="Transactions" role="group" />);

  const { flexDirection = 'column' } = StyleSheet.flatten(screen.getByRole('group').props.style);
  expect(flexDirection).toBe(expected);
});
