import AsyncStorage from '@react-native-async-storage/async-storage';

import { FakePushService } from '../../../dev/FakePushService';
import {
  advanceTime,
  confirmCancellation,
  confirmSignOut,
  emitLiveEvent,
  pressButton,
  pressControl,
} from '../../../jest/actions';
import { buildBooking, buildPass, buildSession, NOW } from '../../../jest/builders';
import { ALL_ROUTES, failInTransport, MockApi } from '../../../jest/MockApi';
import { closeApp, renderApp, renderSignedInApp } from '../../../jest/renderApp';
import { dumpStorage } from '../../../jest/storage';
import { t } from '../../i18n';

const booking = buildBooking({ session: buildSession({ startsInHours: 31 }) });
const otherBooking = buildBooking({ id: 'booking-2', session: buildSession({ id: 'session-2', startsInHours: 55 }) });

async function launchApp(path?: string) {
  return (await renderSignedInApp({ path, push: new FakePushService('granted') })).push;
}

/** Maps the id of each scheduled reminder to the hours from NOW until its trigger. */
function getTriggerHours({ reminders }: FakePushService) {
  return Object.fromEntries(
    [...reminders.values()].map(({ id, triggerTime }) => [id, (triggerTime - NOW) / 3_600_000]),
  );
}

test('a cancellation removes the reminder of that booking', async () => {
  const api = new MockApi({ bookings: [booking, otherBooking] });
  const cancelledBooking = buildBooking({ status: 'cancelled_by_member' });
  api.setWrite('DELETE /bookings/booking-1', [200, cancelledBooking], { bookings: [cancelledBooking, otherBooking] });
  const push = await launchApp('sessions/session-1');
  expect(getTriggerHours(push)).toEqual({ 'booking:booking-1': 29, 'booking:booking-2': 53 });

  await confirmCancellation();

  expect(getTriggerHours(push)).toEqual({ 'booking:booking-2': 53 });
});

test.each([
  [10, { 'booking:booking-1': 8 }],
  [1, {}],
])('after the school moves the start to %d hours from now, the reminders are %j', async (startsInHours, expected) => {
  const api = new MockApi({ bookings: [booking] });
  const push = await launchApp();
  api.data.bookings = [buildBooking({ session: buildSession({ startsInHours }) })];

  await emitLiveEvent({ type: 'member_changed' });

  expect(getTriggerHours(push)).toEqual(expected);
});

test('a move takes the reminder to the new session', async () => {
  const target = buildSession({ id: 'session-2', startsInHours: 55, bookedCount: 5 });
  const movedBooking = buildBooking({ session: target });
  const api = new MockApi({
    sessions: [booking.session, target],
    bookings: [booking],
    passes: [buildPass({ status: 'exhausted' })],
  });
  api.setWrite('POST /bookings/booking-1/reschedule', [200, movedBooking], { bookings: [movedBooking] });
  const push = await launchApp('my-sessions');

  await pressButton(t('reschedule.move'));
  await pressButton(/7 of 12 free/);
  await pressButton(t('reschedule.confirm'));

  expect(getTriggerHours(push)).toEqual({ 'booking:booking-1': 53 });
  expect(push.reminders.get('booking:booking-1')).toMatchObject({ target: { targetId: 'session-2' } });
});

test.each([
  ['notifyReminders', 'pass-expiry:pass-1'],
  ['notifyExpiry', 'booking:booking-1'],
] as const)('while %s is off, only %s is scheduled', async (toggleName, remainingId) => {
  new MockApi({ bookings: [booking], passes: [buildPass()] });
  const push = await launchApp('profile');
  const label = t(`notifications.toggles.${toggleName}.title`);

  await pressControl('switch', label);
  expect([...push.reminders.keys()]).toEqual([remainingId]);

  await pressControl('switch', label);
  expect(getTriggerHours(push)).toEqual({ 'booking:booking-1': 29, 'pass-expiry:pass-1': 12 * 24 });
});

test('a sign-out removes the scheduled and the delivered notifications', async () => {
  new MockApi({ bookings: [booking], passes: [buildPass()] });
  const push = await launchApp('profile');
  expect(push.reminders.size).toBe(2);

  await confirmSignOut();

  expect(getTriggerHours(push)).toEqual({});
  expect(push.calls).toContain('dismissDelivered');
});

test('a sign-out removes a reminder that the system was still scheduling', async () => {
  new MockApi({ bookings: [booking] });
  const push = new FakePushService('granted');
  const { schedule } = push;
  push.schedule = (reminder) => new Promise((resolve) => setTimeout(() => resolve(schedule(reminder)), 5_000));
  await renderSignedInApp({ path: 'profile', push });

  await confirmSignOut();
  await advanceTime(10_000);

  expect(push.calls).toContain('schedule');
  expect(getTriggerHours(push)).toEqual({});
});

test('a sync that resumes during the sign-out stores nothing', async () => {
  new MockApi({ passes: [buildPass({ sessionsRemaining: 1 })] });
  await launchApp('profile');
  const storage = jest.mocked(AsyncStorage);
  const storedKeys = await storage.getAllKeys();
  storage.getItem.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1_000, null)));
  await pressControl('switch', t('notifications.toggles.notifyReminders.title'));
  // The sign-out removes the cache, the tokens and then the reminder times. The last removal is acknowledged late.
  const removeItem = storage.removeItem.getMockImplementation();
  storage.removeItem
    .mockImplementationOnce(removeItem)
    .mockImplementationOnce(removeItem)
    .mockImplementationOnce((key) => removeItem(key).then(() => new Promise((resolve) => setTimeout(resolve, 2_000))));

  await confirmSignOut();
  await advanceTime(2_000);

  expect(storedKeys).toContain('setka.account.member-1.lastSessionReminders.v1');
  expect(await dumpStorage()).not.toContain('member-1');
});

test('an offline launch keeps the reminders', async () => {
  const api = new MockApi({ bookings: [booking] });
  const push = await launchApp();
  await closeApp();
  api.setHandler(ALL_ROUTES, failInTransport);

  await renderApp({ push });

  expect(getTriggerHours(push)).toEqual({ 'booking:booking-1': 29 });
});

test('"1 session left" fires once a pass, also after a restart and a returned session', async () => {
  const api = new MockApi({ passes: [buildPass({ sessionsRemaining: 1 })] });
  const push = await launchApp();
  expect(push.reminders.get('pass-last-session:pass-1')).toMatchObject({ title: '1 session left' });
  await advanceTime(60_000);
  // The system removes a reminder when it delivers it.
  push.reminders.delete('pass-last-session:pass-1');
  await closeApp();

  api.data.passes = [buildPass({ sessionsRemaining: 2 })];
  await renderApp({ push });
  api.data.passes = [buildPass({ sessionsRemaining: 1 }), buildPass({ id: 'pass-2', sessionsRemaining: 1 })];
  await emitLiveEvent({ type: 'member_changed' });

  expect([...push.reminders.keys()].filter((id) => id.startsWith('pass-last-session'))).toEqual([
    'pass-last-session:pass-2',
  ]);
});
