import { buildSession } from '../../../jest/builders';
import { keepNewerSessions, upsertSession } from './sessionVersions';

test('a response removes the cached sessions that it lacks', () => {
  expect(keepNewerSessions([], [buildSession()])).toEqual([]);
});

test('a session whose time has changed moves to its new index', () => {
  const sessions = [buildSession({ id: 'a', startsInHours: 1 }), buildSession({ id: 'b', startsInHours: 2 })];

  const updatedSessions = upsertSession(sessions, buildSession({ id: 'a', startsInHours: 3, version: 2 }));

  expect(updatedSessions.map(({ id }) => id)).toEqual(['b', 'a']);
});
