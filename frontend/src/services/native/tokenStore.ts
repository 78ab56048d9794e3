import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { z } from 'zod';

import type { TokenStore } from '../types';

const CREDENTIALS_KEY = 'setka.credentials.v1';
// The iOS keychain outlives an uninstall and AsyncStorage does not, so a missing marker means a fresh install.
const SIGNED_IN_MARKER_KEY = 'setka.signedIn.v1';
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const credentialsSchema = z.object({ memberId: z.string(), accessToken: z.string(), refreshToken: z.string() });

export const secureTokenStore: TokenStore = {
  async load() {
    if ((await AsyncStorage.getItem(SIGNED_IN_MARKER_KEY)) === null) {
      await secureTokenStore.clear();
      return null;
    }
    const text = await SecureStore.getItemAsync(CREDENTIALS_KEY, KEYCHAIN_OPTIONS);
    return text === null ? null : credentialsSchema.parse(JSON.parse(text));
  },

  async save(credentials) {
    await SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(SIGNED_IN_MARKER_KEY, 'true');
  },

  async clear() {
    await AsyncStorage.removeItem(SIGNED_IN_MARKER_KEY);
    await SecureStore.deleteItemAsync(CREDENTIALS_KEY, KEYCHAIN_OPTIONS);
  },
};
