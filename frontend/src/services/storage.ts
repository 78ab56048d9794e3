import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

import { logFailure } from './logging';

const ACCOUNT_KEY_PREFIX = 'setka.account.';

/** Returns an AsyncStorage key whose value is removed when the account changes. A guest has memberId=null. */
export function getAccountKey(memberId: string | null, name: string): string {
  return `${ACCOUNT_KEY_PREFIX}${memberId ?? 'guest'}.${name}`;
}

export async function removeOtherAccountsData(memberId: string | null): Promise<void> {
  const ownPrefix = getAccountKey(memberId, '');
  const keys = await AsyncStorage.getAllKeys();
  const otherKeys = keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX) && !key.startsWith(ownPrefix));
  await Promise.all(otherKeys.map((key) => AsyncStorage.removeItem(key)));
}

/** Resolves to null if the value is missing or corrupt. */
export async function readStoredJson<Value>(key: string, schema: ZodType<Value>): Promise<Value | null> {
  try {
    const text = await AsyncStorage.getItem(key);
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch (error) {
    logFailure(`readStoredJson(${key})`, error);
    return null;
  }
}
