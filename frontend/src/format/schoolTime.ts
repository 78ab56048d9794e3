/**
 * A "date" is a plain `YYYY-MM-DD` string. A "dateTime" is an ISO string in the school's time, as the API sends it,
 * so its date and time are read from the text and never pass through the phone's time zone.
 */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export function getDatePart(dateTime: string): string {
  return dateTime.slice(0, 10);
}

export function getMonthPart(date: string): string {
  return date.slice(0, 7);
}

export function getTimePart(dateTime: string): string {
  return dateTime.slice(11, 16);
}

export function convertToSchoolTime(timestamp: number, utcOffsetMinutes: number): string {
  return new Date(timestamp + utcOffsetMinutes * millisecondsInMinute).toISOString().slice(0, 19);
}

export function convertToTimestamp(date: string, time: string, utcOffsetMinutes: number): number {
  return Date.parse(`${date}T${time}:00Z`) - utcOffsetMinutes * millisecondsInMinute;
}

export function shiftDate(date: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

export function shiftMonth(month: string, monthCount: number): string {
  return lightFormat(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function countDaysBetween(firstDate: string, lastDate: string): number {
  return differenceInCalendarDays(parseISO(lastDate), parseISO(firstDate));
}
