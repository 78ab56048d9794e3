import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { i18n } from '../src/i18n';
import { NOW } from './builders';
import { captureConsole, takeConsoleMessages } from './consoleMessages';
import { FakeWebSocket } from './FakeWebSocket';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./mocks/bottomSheet'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-localization', () => ({ getLocales: () => [], useLocales: jest.fn(() => []) }));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-reanimated', () => jest.requireActual('./mocks/reanimated'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React records a stack trace for each element. Jest's limit of 100 frames makes that a large share of the run time.
Error.stackTraceLimit = 10;

i18n.options.saveMissing = true;
i18n.on('missingKey', (_languages, _namespace, key) => console.error(`Missing translation for key=${key}`));

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllMocks();
  captureConsole();
  FakeWebSocket.install();
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});

afterEach(() => {
  jest.clearAllTimers();
  expect(takeConsoleMessages()).toEqual([]);
});
