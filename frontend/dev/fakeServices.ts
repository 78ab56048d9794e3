import { createEnvironment } from '../src/services/environment';
import type { Services } from '../src/services/types';
import { FakeCalendarService } from './FakeCalendarService';
import { FakePushService } from './FakePushService';
import { HtmlDatePicker, HtmlVideoPlayer } from './htmlComponents';
import { popupBrowser } from './popupBrowser';
import { unencryptedTokenStore } from './unencryptedTokenStore';

export const fakeServices = {
  environment: createEnvironment(process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000', { allowsPlainHttp: true }),
  tokenStore: unencryptedTokenStore,
  push: new FakePushService(),
  browser: popupBrowser,
  calendar: new FakeCalendarService(),
  VideoPlayer: HtmlVideoPlayer,
  DatePicker: HtmlDatePicker,
} satisfies Services;
