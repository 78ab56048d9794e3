import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import { logFailure } from './logging';

const HAPTICS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(kind: keyof typeof HAPTICS): void {
  HAPTICS[kind]().catch((error: unknown) => logFailure(`playHaptic(${kind})`, error));
}
