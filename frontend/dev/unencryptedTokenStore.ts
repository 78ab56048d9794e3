import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Credentials, TokenStore } from '../src/services/types';

const CREDENTIALS_KEY = 'dev.credentials';

export const unencryptedTokenStore: TokenStore = {
  load: async () => JSON.parse((await AsyncStorage.getItem(CREDENTIALS_KEY)) ?? 'null') as Credentials | null,
  save: (credentials) => AsyncStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clear: () => AsyncStorage.removeItem(CREDENTIALS_KEY),
};
