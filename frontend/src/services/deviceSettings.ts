import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';

import { logFailure } from './logging';
import { readStoredJson } from './storage';

const STORAGE_KEY = 'setka.settings.v1';

const settingsSchema = z.object({
  filterLevelIds: z.array(z.string()).catch([]),
  filterHallIds: z.array(z.string()).catch([]),
  notifyReminders: z.boolean().catch(true),
  notifyNews: z.boolean().catch(true),
  notifyExpiry: z.boolean().catch(true),
  hasRequestedPushPermission: z.boolean().catch(false),
});

export type DeviceSettings = z.infer<typeof settingsSchema>;

/** Settings of the device, not of a member: they outlive sign-out. */
export const useDeviceSettings = create<DeviceSettings>(() => settingsSchema.parse({}));

export async function loadDeviceSettings(): Promise<void> {
  const settings = await readStoredJson(STORAGE_KEY, settingsSchema);
  useDeviceSettings.setState(settings ?? useDeviceSettings.getInitialState());
}

export function updateDeviceSettings(changes: Partial<DeviceSettings>): void {
  useDeviceSettings.setState(changes);
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(useDeviceSettings.getState())).catch((error: unknown) =>
    logFailure('updateDeviceSettings', error),
  );
}
