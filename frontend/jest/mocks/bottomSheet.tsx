/** The library needs native layout and gestures. Sheet mounts and unmounts it, so the mock has no state. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

export const BottomSheetScrollView = View;

export default function BottomSheet({ children }: { children: ReactNode }): ReactNode {
  return <View testID="sheet">{children}</View>;
}
