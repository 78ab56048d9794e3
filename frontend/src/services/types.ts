import type { ComponentType } from 'react';

export interface Environment {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  allowsPlainHttp: boolean;
}

export interface Credentials {
  memberId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  load: () => Promise<Credentials | null>;
  save: (credentials: Credentials) => Promise<void>;
  clear: () => Promise<void>;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationTarget {
  targetType: 'session' | 'pass' | 'order' | 'news';
  targetId: string;
}

export interface Reminder {
  id: string;
  title: string;
  body: string;
  triggerTime: number;
  target: NotificationTarget;
}

export interface PushService {
  platform: 'ios' | 'android';
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  openSettings: () => Promise<void>;
  /** Resolves to the APNs or FCM token, or to null where remote push is unavailable. */
  getToken: () => Promise<string | null>;
  /** Replaces any scheduled reminder with the same id. */
  schedule: (reminder: Reminder) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  dismissDelivered: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps: (listener: (target: NotificationTarget) => void) => () => void;
}

export interface BrowserService {
  openPage: (url: string) => Promise<void>;
  /** Resolves when the player is back in the app. */
  openPaymentPage: (url: string) => Promise<void>;
}

export interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  startsAt: string;
  endsAt: string;
}

export interface CalendarService {
  /** Opens the system's add-event dialog. Android does not report a save, so there the result is 'closed'. */
  addEvent: (event: CalendarEvent) => Promise<'saved' | 'closed' | 'denied'>;
}

export interface VideoPlayerProps {
  url: string;
  title: string;
  isUrlAllowed: (url: string) => boolean;
  onError: () => void;
}

export interface DatePickerProps {
  date: Date;
  maximumDate: Date;
  onChange: (date: Date) => void;
}

/** The phone's capabilities. An entry point passes one implementation of them to App. */
export interface Services {
  environment: Environment;
  tokenStore: TokenStore;
  push: PushService;
  browser: BrowserService;
  calendar: CalendarService;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
