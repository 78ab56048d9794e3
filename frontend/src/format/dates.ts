import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';

import { getLanguage, t } from '../i18n';
import { countDaysBetween, getDatePart, getTimePart } from './schoolTime';

const DATE_PATTERNS = {
  weekday: { en: 'EEE', ru: 'EEEEEE' },
  day: { en: 'd', ru: 'd' },
  short: { en: 'd\u00A0MMM', ru: 'd\u00A0MMM' },
  long: { en: 'd\u00A0MMMM', ru: 'd\u00A0MMMM' },
  withYear: { en: 'd\u00A0MMMM yyyy', ru: 'd\u00A0MMMM yyyy' },
  shortWithWeekday: { en: 'EEE d\u00A0MMM', ru: 'EEEEEE, d\u00A0MMM' },
  longWithWeekday: { en: 'EEEE, d\u00A0MMMM', ru: 'EEEE, d\u00A0MMMM' },
  month: { en: 'LLLL', ru: 'LLLL' },
  monthWithYear: { en: 'LLLL yyyy', ru: 'LLLL yyyy' },
};

const LOCALES = { en: enGB, ru };

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats a month, a date or the date of a dateTime. */
export function formatDate(date: string, pattern: keyof typeof DATE_PATTERNS): string {
  const language = getLanguage();
  const text = format(parseISO(getDatePart(date)), DATE_PATTERNS[pattern][language], { locale: LOCALES[language] });
  // A Russian month abbreviation ends with a full stop, which would double the one that ends a sentence.
  return text.replace('.', '');
}

export function formatMonth(month: string): string {
  return capitalizeText(formatDate(month, 'monthWithYear'));
}

export function formatDateTime(dateTime: string): string {
  return `${formatDate(dateTime, 'shortWithWeekday')}, ${getTimePart(dateTime)}`;
}

export function formatTimeRange({ startsAt, endsAt }: { startsAt: string; endsAt: string }): string {
  return `${getTimePart(startsAt)} – ${getTimePart(endsAt)}`;
}

function findRelativeDayName(date: string, today: string): string | undefined {
  return [t('time.today'), t('time.tomorrow')][countDaysBetween(today, getDatePart(date))];
}

/** "Today, 11 January" or "Wednesday, 13 January". */
export function formatDayHeading(date: string, today: string): string {
  const dayName = findRelativeDayName(date, today);
  return capitalizeText(dayName ? `${dayName}, ${formatDate(date, 'long')}` : formatDate(date, 'longWithWeekday'));
}

/** "Today, 19:30" or "Wed 13 Jan, 19:30". */
export function formatRelativeDateTime(dateTime: string, today: string): string {
  const dayName = findRelativeDayName(dateTime, today);
  return capitalizeText(dayName ? `${dayName}, ${getTimePart(dateTime)}` : formatDateTime(dateTime));
}

/** "15:00" today, and "Tue 12 Jan, 15:00" on any other day. */
export function formatDeadline(dateTime: string, today: string): string {
  return getDatePart(dateTime) === today ? getTimePart(dateTime) : formatDateTime(dateTime);
}

export function formatCountdown(milliseconds: number): string {
  const totalMinutes = Math.ceil(milliseconds / millisecondsInMinute);

  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  return [hours > 0 && t('time.hours', { hours }), minutes > 0 && t('time.minutes', { minutes })]
    .filter(Boolean)
    .join(' ');
}

export function formatUtcOffset(utcOffsetMinutes: number): string {
  const hours = Math.floor(Math.abs(utcOffsetMinutes) / minutesInHour);
  const minutes = Math.abs(utcOffsetMinutes) % minutesInHour;
  return `UTC${utcOffsetMinutes < 0 ? '−' : '+'}${hours}${minutes > 0 ? `:${minutes}` : ''}`;
}
