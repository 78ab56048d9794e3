import type { NotificationTarget, PushPermission, PushService, Reminder } from '../src/services/types';

/** Records its calls and returns a fixed token. */
export class FakePushService implements PushService {
  readonly platform = 'android';
  readonly calls: string[] = [];
  readonly reminders = new Map<string, Reminder>();
  /** The answer that the player gives to the system's prompt. */
  promptResult: PushPermission = 'granted';
  private tapListener: ((target: NotificationTarget) => void) | null = null;
  private unhandledTap: NotificationTarget | null = null;

  constructor(public permission: PushPermission = 'undetermined') {}

  getPermission = (): Promise<PushPermission> => Promise.resolve(this.permission);

  getToken = (): Promise<string> => Promise.resolve('fake-push-token');

  listScheduledIds = (): Promise<string[]> => Promise.resolve([...this.reminders.keys()]);

  openSettings = (): Promise<void> => this.recordCall('openSettings');

  dismissDelivered = (): Promise<void> => this.recordCall('dismissDelivered');

  requestPermission = async (): Promise<PushPermission> => {
    await this.recordCall('requestPermission');
    this.permission = this.promptResult;
    return this.permission;
  };

  schedule = (reminder: Reminder): Promise<void> => {
    this.reminders.set(reminder.id, reminder);
    return this.recordCall('schedule');
  };

  cancel = (id: string): Promise<void> => {
    this.reminders.delete(id);
    return this.recordCall('cancel');
  };

  subscribeToTaps = (listener: (target: NotificationTarget) => void): (() => void) => {
    this.tapListener = listener;
    if (this.unhandledTap !== null) {
      this.emitTap(this.unhandledTap);
    }
    return () => {
      this.tapListener = null;
    };
  };

  /** Before the app has subscribed, this is the tap that launches it. */
  emitTap(target: NotificationTarget): void {
    this.unhandledTap = this.tapListener === null ? target : null;
    this.tapListener?.(target);
  }

  private recordCall(methodName: string): Promise<void> {
    this.calls.push(methodName);
    return Promise.resolve();
  }
}
