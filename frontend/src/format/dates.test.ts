import { TODAY } from '../../jest/builders';
import { i18n } from '../i18n';
import {
  formatCountdown,
  formatDate,
  formatDayHeading,
  formatDeadline,
  formatMonth,
  formatRelativeDateTime,
  formatUtcOffset,
} from './dates';

test.each([
  ['2027-01-10', 'Sunday, 10\u00A0January'],
  ['2027-01-11', 'Today, 11\u00A0January'],
  ['2027-01-12', 'Tomorrow, 12\u00A0January'],
  ['2027-01-13', 'Wednesday, 13\u00A0January'],
])('the heading of %s is "%s"', (date, expected) => {
  expect(formatDayHeading(date, TODAY)).toBe(expected);
});

test("a time just after the school's midnight keeps the school's date", () => {
  expect(formatRelativeDateTime('2027-01-12T00:30:00+03:00', TODAY)).toBe('Tomorrow, 00:30');
});

test.each([
  ['2027-01-11T15:00:00+03:00', '15:00'],
  ['2027-01-12T15:00:00+03:00', 'Tue 12\u00A0Jan, 15:00'],
])('the deadline %s is "%s"', (dateTime, expected) => {
  expect(formatDeadline(dateTime, TODAY)).toBe(expected);
});

test.each([
  [0.1, '1 min'],
  [59, '59 min'],
  [60, '1 h'],
  [1439, '23 h 59 min'],
])('a countdown of %d minutes is "%s"', (minuteCount, expected) => {
  expect(formatCountdown(minuteCount * 60_000).replaceAll('\u00A0', ' ')).toBe(expected);
});

test.each([
  [180, 'UTC+3'],
  [0, 'UTC+0'],
  [-210, 'UTC−3:30'],
])('an offset of %d minutes is "%s"', (utcOffsetMinutes, expected) => {
  expect(formatUtcOffset(utcOffsetMinutes)).toBe(expected);
});

describe('in Russian', () => {
  beforeEach(() => i18n.changeLanguage('ru'));

  test('a month after a day is in the genitive case', () => {
    expect(formatDate(TODAY, 'long')).toBe('11\u00A0января');
  });

  test('a month alone is in the nominative case', () => {
    expect(formatMonth('2027-01')).toBe('Январь 2027');
  });

  test('an abbreviated month has no full stop', () => {
    expect(formatDate(TODAY, 'short')).toBe('11\u00A0янв');
  });
});
