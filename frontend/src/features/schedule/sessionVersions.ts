/** Responses and live events can arrive in any order, so the higher `version` of a session always wins. */
import type { Session } from '../../api/types';
import { compareStartTimes } from './rules';

export function selectNewerSession(receivedSession: Session, cachedSession: Session | undefined): Session {
  return cachedSession !== undefined && cachedSession.version > receivedSession.version
    ? cachedSession
    : receivedSession;
}

export function keepNewerSessions(receivedSessions: Session[], cachedSessions: Session[]): Session[] {
  const cachedSessionsById = new Map(cachedSessions.map((session) => [session.id, session]));
  return receivedSessions.map((session) => selectNewerSession(session, cachedSessionsById.get(session.id)));
}

export function upsertSession(sessions: Session[], receivedSession: Session): Session[] {
  const isCached = sessions.some(({ id }) => id === receivedSession.id);
  const updatedSessions = isCached
    ? sessions.map((session) =>
        session.id === receivedSession.id ? selectNewerSession(receivedSession, session) : session,
      )
    : [...sessions, receivedSession];
  return updatedSessions.sort(compareStartTimes);
}
