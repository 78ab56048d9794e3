import AsyncStorage from '@react-native-async-storage/async-storage';

import { takeConsoleMessages } from '../../jest/consoleMessages';
import { loadDeviceSettings, useDeviceSettings } from './deviceSettings';

async function loadStoredText(text: string) {
  await AsyncStorage.setItem('setka.settings.v1', text);
  await loadDeviceSettings();
  return useDeviceSettings.getState();
}

test('settings stored by version 1 still load', async () => {
  const text =
    '{"filterLevelIds":["level-1"],"filterHallIds":["hall-2"],"notifyReminders":false,"notifyNews":false,' +
    '"notifyExpiry":false,"hasRequestedPushPermission":true}';

  expect(await loadStoredText(text)).toMatchObject(JSON.parse(text));
});

test('an invalid or missing value gets its default, and the others are kept', async () => {
  const settings = await loadStoredText('{"filterLevelIds":7,"notifyNews":false}');

  expect(settings).toMatchObject({ filterLevelIds: [], notifyReminders: true, notifyNews: false });
});

test('corrupt settings are replaced by the defaults', async () => {
  expect(await loadStoredText('{"filter')).toEqual(useDeviceSettings.getInitialState());
  expect(takeConsoleMessages()).toEqual([expect.stringContaining('setka.settings.v1')]);
});
