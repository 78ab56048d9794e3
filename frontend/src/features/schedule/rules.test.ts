import { buildSession, NOW, TODAY } from '../../../jest/builders';
import { filterSessions, getSessionPhase, isPastDeadline, selectScheduleWindow } from './rules';

test('the schedule covers today and the next 13 days, in school time', () => {
  const startTimes = ['2027-01-10T23:59', '2027-01-11T00:00', '2027-01-24T23:59', '2027-01-25T00:00'];
  const sessions = startTimes.map((startTime) => buildSession({ startsAt: `${startTime}:00+03:00` }));

  expect(selectScheduleWindow(sessions, TODAY)).toEqual(sessions.slice(1, 3));
});

test.each([
  [[], [], ['a', 'b', 'c']],
  [['level-2'], [], ['b', 'c']],
  [[], ['hall-1'], ['a', 'b']],
  [['level-2'], ['hall-1'], ['b']],
  [['level-1', 'level-2'], ['hall-2'], ['c']],
  [['level-1'], ['hall-2'], []],
])('the levels %j and the halls %j match %j', (levelIds, hallIds, expectedIds) => {
  const sessions = [
    buildSession({ id: 'a', levelId: 'level-1', hallId: 'hall-1' }),
    buildSession({ id: 'b', levelId: 'level-2', hallId: 'hall-1' }),
    buildSession({ id: 'c', levelId: 'level-2', hallId: 'hall-2' }),
  ];

  expect(filterSessions(sessions, { levelIds, hallIds }).map(({ id }) => id)).toEqual(expectedIds);
});

test.each([
  [-1, 'upcoming'],
  [0, 'started'],
  [90 * 60_000 - 1, 'started'],
  [90 * 60_000, 'finished'],
])('%d ms after its start, a 90-minute session is %s', (elapsedTime, expected) => {
  expect(getSessionPhase(buildSession({ startsInHours: 0 }), NOW + elapsedTime)).toBe(expected);
});

test('cancelling is free up to and including the deadline', () => {
  const session = buildSession({ startsInHours: 4 });

  expect(isPastDeadline(session, NOW)).toBe(false);
  expect(isPastDeadline(session, NOW + 1)).toBe(true);
});
