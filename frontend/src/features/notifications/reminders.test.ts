import { buildBooking, buildPass, buildSession, DIRECTORY, NOW, TODAY } from '../../../jest/builders';
import { buildReminders, updateLastSessionTimes, type ReminderSources } from './reminders';

function listReminders(sources: Partial<ReminderSources>) {
  const settings = { notifyReminders: true, notifyExpiry: true };
  const clock = { now: NOW, today: TODAY, utcOffsetMinutes: 180 };
  return buildReminders({ bookings: [], passes: [], directory: DIRECTORY, settings, ...sources }, {}, clock);
}

test('a booking has a reminder 2 hours before its session, with the address', () => {
  const session = buildSession({ startsAt: '2027-01-12T19:00:00+03:00' });

  expect(listReminders({ bookings: [buildBooking({ session })] })).toEqual([
    {
      id: 'booking:booking-1',
      title: expect.stringContaining('19:00'),
      body: expect.stringContaining('Sokolniki, 4 Park Street'),
      triggerTime: Date.parse('2027-01-12T17:00:00+03:00'),
      target: { targetType: 'session', targetId: 'session-1' },
    },
  ]);
});

test('a pass has a reminder 7 days before it expires, at noon school time', () => {
  expect(listReminders({ passes: [buildPass({ validUntil: '2027-01-30' })] })).toMatchObject([
    { triggerTime: Date.parse('2027-01-23T12:00:00+03:00'), target: { targetType: 'pass', targetId: 'pass-1' } },
  ]);
});

test.each([
  ['a session exactly 2 hours away', { bookings: [buildBooking({ session: buildSession({ startsInHours: 2 }) })] }],
  ['a booking cancelled by the school', { bookings: [buildBooking({ status: 'cancelled_by_school' })] }],
  ['a pass that expires in 6 days', { passes: [buildPass({ validUntil: '2027-01-17' })] }],
  ['an exhausted pass', { passes: [buildPass({ status: 'exhausted' })] }],
])('%s has no reminder', (_name, sources) => {
  expect(listReminders(sources)).toEqual([]);
});

test('only the soonest 60 reminders are kept', () => {
  const bookings = Array.from({ length: 61 }, (_, index) =>
    buildBooking({ id: String(index), session: buildSession({ startsInHours: 100 - index }) }),
  );

  const reminderIds = listReminders({ bookings }).map(({ id }) => id);

  expect(reminderIds).toHaveLength(60);
  expect(reminderIds).not.toContain('booking:0');
});

test.each([
  ['is set a minute ahead at 1 session', {}, 1, { 'pass-1': NOW + 60_000 }],
  ['is not set at 2 sessions', {}, 2, {}],
  ['is not postponed by a later sync', { 'pass-1': NOW + 5 }, 1, { 'pass-1': NOW + 5 }],
  ['is dropped if the balance changes before it', { 'pass-1': NOW + 5 }, 2, {}],
  ['is kept once it has passed', { 'pass-1': NOW }, 2, { 'pass-1': NOW }],
])('the time of the last-session reminder %s', (_name, times, sessionsRemaining, expected) => {
  expect(updateLastSessionTimes(times, [buildPass({ sessionsRemaining })], NOW)).toEqual(expected);
});
