import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { getLanguage } from '../../i18n';
import type { DatePickerProps } from '../types';

/** Inline wheels on iOS. On Android, a dialog that opens once for each mount. */
export function NativeDatePicker({ date, maximumDate, onChange }: DatePickerProps): ReactNode {
  const [isClosed, setIsClosed] = useState(false);
  // On Android, a new callback makes the library open the dialog again, which resets its wheels to `date`.
  const closePicker = useCallback(() => setIsClosed(true), []);
  const selectDate = useCallback(
    (_event: unknown, selectedDate: Date) => {
      setIsClosed(Platform.OS === 'android');
      onChange(selectedDate);
    },
    [onChange],
  );

  if (isClosed) {
    return null;
  }
  return (
    <DateTimePicker
      value={date}
      maximumDate={maximumDate}
      minimumDate={new Date(2000, 0, 1)}
      display="spinner"
      locale={getLanguage()}
      onValueChange={selectDate}
      onDismiss={closePicker}
    />
  );
}
