import type { Session } from '../../api/types';
import { groupItems } from '../../format/grouping';
import { getDatePart } from '../../format/schoolTime';

export type ListItem =
  | { type: 'heading' | 'collapsed'; key: string; date: string; sessionCount: number }
  | { type: 'session'; key: string; date: string; session: Session };

/** Finished sessions collapse into one row, so that in the evening the list opens on what can still be booked. */
export function buildListItems(
  sessions: Session[],
  now: number,
  { areFinishedShown }: { areFinishedShown: boolean },
): ListItem[] {
  return groupItems(sessions, (session) => getDatePart(session.startsAt)).flatMap<ListItem>(({ key: date, items }) => {
    const shownSessions = items.filter(({ endsAt }) => areFinishedShown || Date.parse(endsAt) > now);
    const collapsedItem = {
      type: 'collapsed',
      key: `${date}:finished`,
      date,
      sessionCount: items.length - shownSessions.length,
    } as const;
    return [
      { type: 'heading', key: date, date, sessionCount: items.length },
      ...(collapsedItem.sessionCount > 0 ? [collapsedItem] : []),
      ...shownSessions.map((session) => ({ type: 'session' as const, key: session.id, date, session })),
    ];
  });
}

/** Returns the day at the top of the list. The last days cannot scroll there, so at its end `requestedDate` wins. */
export function selectVisibleDate(
  items: ListItem[],
  visibleItems: ListItem[],
  requestedDate: string | undefined,
): string | undefined {
  const isAtEnd = visibleItems.at(-1) === items.at(-1);
  return isAtEnd && visibleItems.some(({ key }) => key === requestedDate) ? requestedDate : visibleItems[0]?.date;
}
