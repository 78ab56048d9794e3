import type { Session } from '../../api/types';
import { capitalizeText, formatDateTime } from '../../format/dates';
import { joinDetails } from '../../format/text';
import { useSessionReferences } from '../schedule/directory';

/** "Tue 12 Jan, 19:00 · Sokolniki" */
export function useSessionSummary(session: Session): string {
  return joinDetails(capitalizeText(formatDateTime(session.startsAt)), useSessionReferences(session).hall.name);
}
