import { screen } from '@testing-library/react-native';

import { FakePushService } from '../../../dev/FakePushService';
import { confirmBooking, emitLiveEvent, getButton, pressButton, pressControl, runAction } from '../../../jest/actions';
import { buildBooking, buildNewsItem, buildNotification, buildPass } from '../../../jest/builders';
import { emitAppState } from '../../../jest/device';
import { MockApi } from '../../../jest/MockApi';
import { closeApp, renderApp, renderSignedInApp } from '../../../jest/renderApp';
import { t } from '../../i18n';

const NEWS_TOGGLE = t('notifications.toggles.notifyNews.title');

describe('permission', () => {
  test('is asked after the first booking, not before', async () => {
    new MockApi({ passes: [buildPass()] }).setWrite('POST /bookings', [201, buildBooking()], {
      bookings: [buildBooking()],
    });
    const { push } = await renderSignedInApp({ path: 'sessions/session-1' });
    expect(push.calls).not.toContain('requestPermission');

    await confirmBooking();

    expect(push.calls).toContain('requestPermission');
    expect(push.reminders.has('booking:booking-1')).toBe(true);
  });

  test('is asked once, although Android allows a second prompt', async () => {
    new MockApi({ passes: [buildPass()] }).setWrite('POST /bookings', [201, buildBooking()]);
    const { push } = await renderSignedInApp({ path: 'sessions/session-1' });
    push.promptResult = 'undetermined';
    await confirmBooking();
    await closeApp();

    await renderApp({ path: 'sessions/session-1', push });
    await confirmBooking();

    expect(push.calls.filter((call) => call === 'requestPermission')).toHaveLength(1);
  });

  test('when denied, the toggles show "Enable in settings" and open the settings', async () => {
    new MockApi();
    const { push } = await renderSignedInApp({ path: 'profile', push: new FakePushService('denied') });
    expect(screen.getAllByText('Enable in settings')).toHaveLength(3);

    await pressButton(NEWS_TOGGLE);

    expect(push.calls).toContain('openSettings');
  });

  test('that is granted in the settings takes effect on returning', async () => {
    new MockApi({ bookings: [buildBooking()] });
    const { push } = await renderSignedInApp({ path: 'profile', push: new FakePushService('denied') });

    await runAction(() => emitAppState('background'));
    push.permission = 'granted';
    await runAction(() => emitAppState('active'));

    expect(screen.queryByText('Enable in settings')).toBeNull();
    expect([...push.reminders.keys()]).toEqual(['booking:booking-1']);
  });
});

describe('device registration', () => {
  test('sends the token, and again when the news toggle changes', async () => {
    const api = new MockApi();
    await renderSignedInApp({ path: 'profile', push: new FakePushService('granted') });

    await pressControl('switch', NEWS_TOGGLE);

    expect(api.listRequests('POST /me/device')).toMatchObject([
      { body: { token: 'fake-push-token', notifyNews: true } },
      { body: { token: 'fake-push-token', notifyNews: false } },
    ]);
  });

  test('ends with the current toggle after changes during a slow request', async () => {
    const api = new MockApi();
    const deliverResponses = api.delayResponses('POST /me/device');
    await renderSignedInApp({ path: 'profile', push: new FakePushService('granted') });

    await pressControl('switch', NEWS_TOGGLE);
    await pressControl('switch', NEWS_TOGGLE);
    await runAction(deliverResponses);

    expect(api.listRequests('POST /me/device').at(-1)).toMatchObject({ body: { notifyNews: true } });
  });
});

describe.each([
  ['session', 'session-1', 'Serve and receive.'],
  ['pass', 'pass-1', 'Regular'],
  ['news', 'news-1', 'Teams of six can enter.'],
] as const)('a tap on a %s notification', (targetType, targetId, content) => {
  const data = { passes: [buildPass()], news: [buildNewsItem()] };

  test('opens its target in the running app', async () => {
    new MockApi(data);
    const { push } = await renderSignedInApp();

    await runAction(() => push.emitTap({ targetType, targetId }));

    expect(screen.getByText(content)).toBeVisible();
  });

  test('opens its target from a cold start', async () => {
    new MockApi(data);
    const push = new FakePushService();
    push.emitTap({ targetType, targetId });

    await renderSignedInApp({ push });

    expect(screen.getByText(content)).toBeVisible();
  });
});

describe('the notification list', () => {
  const unreadNotification = buildNotification({ readAt: null });

  test('marks the bell when a notification arrives', async () => {
    const api = new MockApi();
    await renderSignedInApp();
    api.data.notifications = [unreadNotification];

    await emitLiveEvent({ type: 'notification_created' });

    expect(getButton(`${t('notifications.title')}, ${t('notifications.unread')}`)).toBeVisible();
  });

  test('reports its notifications as read', async () => {
    const api = new MockApi({ notifications: [unreadNotification] });
    api.setWrite('POST /notifications/read', [204], { notifications: [buildNotification()] });

    await renderSignedInApp({ path: 'notifications' });

    expect(api.listRequests('POST /notifications/read')).toMatchObject([{ body: { latestId: 'notification-1' } }]);
  });

  test('keeps the marks of new notifications during the visit', async () => {
    const api = new MockApi({ notifications: [unreadNotification] });
    api.setWrite('POST /notifications/read', [204], { notifications: [buildNotification()] });

    await renderSignedInApp({ path: 'notifications' });

    expect(screen.getByText(t('notifications.new'))).toBeVisible();
  });
});
