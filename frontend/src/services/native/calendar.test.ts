import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { nativeCalendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  ...jest.requireActual('expo-calendar/legacy'),
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'done' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const DETAILS = { title: 'Volleyball', location: 'Sokolniki, 4 Park Street', notes: 'Coach: Irina' };
const EVENT = { ...DETAILS, startsAt: '2027-01-12T19:00:00+03:00', endsAt: '2027-01-12T20:30:00+03:00' };

const systemVersion = jest.spyOn(Platform, 'Version', 'get');

beforeEach(() => void systemVersion.mockReturnValue(Platform.select({ ios: '17.0', android: 35 })));

test('the dialog opens with the event, without a permission prompt', async () => {
  await nativeCalendar.addEvent(EVENT);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    ...DETAILS,
    startDate: new Date('2027-01-12T16:00:00Z'),
    endDate: new Date('2027-01-12T17:30:00Z'),
  });
});

test.each([
  ['saved', 'saved'],
  ['canceled', 'closed'],
  ['done', 'closed'],
])('the dialog action "%s" gives "%s"', async (action, expected) => {
  jest.mocked(createEventInCalendarAsync).mockResolvedValueOnce({ action, id: null });

  expect(await nativeCalendar.addEvent(EVENT)).toBe(expected);
});

test('of the older systems, only iOS needs calendar access', async () => {
  systemVersion.mockReturnValue(Platform.select({ ios: '16.7', android: 24 }));

  expect(await nativeCalendar.addEvent(EVENT)).toBe(Platform.select({ ios: 'denied', android: 'closed' }));
});
