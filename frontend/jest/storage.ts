import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns every key and value of AsyncStorage as one text. */
export async function dumpStorage(): Promise<string> {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('\n');
}
