import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const props = { date: new Date(2026, 6, 1), maximumDate: new Date(2027, 0, 11), onChange: jest.fn() };

test('a picked date is reported', () => {
  render(<NativeDatePicker {...props} />);

  fireEvent(screen.root, 'valueChange', {}, new Date(2026, 2, 5));

  expect(props.onChange).toHaveBeenCalledWith(new Date(2026, 2, 5));
});

test('after a pick, the wheels stay on iOS and the dialog does not open again on Android', () => {
  render(<NativeDatePicker {...props} />);

  fireEvent(screen.root, 'valueChange', {}, new Date(2026, 2, 5));

  expect(screen.toJSON() !== null).toBe(Platform.OS === 'ios');
});

test('a dismissed dialog does not open again', () => {
  render(<NativeDatePicker {...props} />);

  fireEvent(screen.root, 'dismiss');

  expect(screen.toJSON()).toBeNull();
});

test('a render keeps the callbacks, whose change would reset the open dialog', () => {
  render(<NativeDatePicker {...props} />);
  const { onValueChange, onDismiss } = screen.root.props;

  screen.rerender(<NativeDatePicker {...props} />);

  expect(screen.root.props).toMatchObject({ onValueChange, onDismiss });
});
