import { createEnvironment } from '../environment';
import type { Services } from '../types';
import { nativeBrowser } from './browser';
import { nativeCalendar } from './calendar';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeVideoPlayer } from './NativeVideoPlayer';
import { nativePush } from './push';
import { secureTokenStore } from './tokenStore';

export const nativeServices: Services = {
  environment: createEnvironment(process.env.EXPO_PUBLIC_API_URL, { allowsPlainHttp: __DEV__ }),
  tokenStore: secureTokenStore,
  push: nativePush,
  browser: nativeBrowser,
  calendar: nativeCalendar,
  VideoPlayer: NativeVideoPlayer,
  DatePicker: NativeDatePicker,
};
