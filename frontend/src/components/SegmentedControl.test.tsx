import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SegmentedControl } from './SegmentedControl';

test("the track has the role that the platform's screen reader knows as a list of tabs", () => {
  render(<SegmentedControl options={[{ value: 'past', label: 'Past' }]} value="past" onChange={jest.fn()} />);

  expect(screen.root.props).toMatchObject(
    Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' },
  );
});
