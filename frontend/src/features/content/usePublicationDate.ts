import { useSchoolClock } from '../../api/school';
import { formatDate } from '../../format/dates';

/** Includes the year only if it is not the current one. */
export function usePublicationDate({ publishedAt }: { publishedAt: string }): string {
  const currentYear = useSchoolClock().today.slice(0, 4);
  return formatDate(publishedAt, publishedAt.startsWith(currentYear) ? 'long' : 'withYear');
}
