import { render, screen } from '@testing-library/react-native';

import { FakeCalendarService } from '../dev/FakeCalendarService';
import { FakePushService } from '../dev/FakePushService';
import { HtmlDatePicker, HtmlVideoPlayer } from '../dev/htmlComponents';
import { unencryptedTokenStore } from '../dev/unencryptedTokenStore';
import { useIsOffline } from '../src/api/connectivity';
import { App } from '../src/App';
import { useNow } from '../src/services/clock';
import type { BrowserService, Services } from '../src/services/types';
import { advanceTime } from './actions';
import { CREDENTIALS } from './builders';
import { resetDevice } from './device';
import { API_URL } from './MockApi';

const CACHE_WRITE_DELAY_MS = 2_000;

interface LaunchOptions {
  /** The path of the deep link that launches the app. */
  path?: string;
  push?: FakePushService;
  browser?: BrowserService;
}

/** Mounts the app on what the phone has stored. Requests go to the test's MockApi. */
export async function renderApp({
  path,
  push = new FakePushService(),
  browser = { openPage: jest.fn(async () => {}), openPaymentPage: jest.fn(async () => {}) },
}: LaunchOptions = {}) {
  resetDevice(path === undefined ? null : `setka://${path}`);
  // A new process starts with these values.
  useIsOffline.setState(false);
  useNow.setState(Date.now());

  const services = {
    environment: { apiUrl: API_URL, allowsPlainHttp: false },
    tokenStore: unencryptedTokenStore,
    push,
    browser,
    calendar: new FakeCalendarService(),
    VideoPlayer: HtmlVideoPlayer,
    DatePicker: HtmlDatePicker,
  } satisfies Services;
  render(<App services={services} />);
  await advanceTime(0);
  return services;
}

export async function renderSignedInApp(options?: LaunchOptions) {
  await unencryptedTokenStore.save(CREDENTIALS);
  return renderApp(options);
}

export function waitForCacheWrite(): Promise<void> {
  return advanceTime(CACHE_WRITE_DELAY_MS);
}

export async function closeApp(): Promise<void> {
  await waitForCacheWrite();
  screen.unmount();
}
