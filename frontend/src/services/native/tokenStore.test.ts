import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { CREDENTIALS } from '../../../jest/builders';
import { dumpStorage } from '../../../jest/storage';
import { secureTokenStore } from './tokenStore';

const mockKeychain = new Map<string, string>();

// The library's JavaScript, which validates keys and values, runs on this native module.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setValueWithKeyAsync: async (value: string, key: string) => mockKeychain.set(key, value),
  deleteValueWithKeyAsync: async (key: string) => mockKeychain.delete(key),
}));

beforeEach(() => mockKeychain.clear());

test('saved credentials load again', async () => {
  await secureTokenStore.save(CREDENTIALS);

  expect(await secureTokenStore.load()).toEqual(CREDENTIALS);
});

test('no token reaches the unencrypted storage', async () => {
  await secureTokenStore.save(CREDENTIALS);

  expect(await dumpStorage()).not.toMatch(/access-1|refresh-1/);
});

test('credentials stored by version 1 still load', async () => {
  await AsyncStorage.setItem('setka.signedIn.v1', 'true');
  await SecureStore.setItemAsync('setka.credentials.v1', '{"memberId":"m","accessToken":"a","refreshToken":"r"}');

  expect(await secureTokenStore.load()).toEqual({ memberId: 'm', accessToken: 'a', refreshToken: 'r' });
});

test('clearing empties the keychain', async () => {
  await secureTokenStore.save(CREDENTIALS);

  await secureTokenStore.clear();

  expect(mockKeychain.size).toBe(0);
});

test('a reinstall discards the credentials that the keychain kept', async () => {
  await secureTokenStore.save(CREDENTIALS);

  await AsyncStorage.clear();

  expect(await secureTokenStore.load()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
