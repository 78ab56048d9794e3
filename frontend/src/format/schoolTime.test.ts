import { convertToSchoolTime, convertToTimestamp, countDaysBetween, shiftDate, shiftMonth } from './schoolTime';

test.each([
  ['2027-01-11T20:59:59Z', 180, '2027-01-11T23:59:59'],
  ['2027-01-11T21:00:00Z', 180, '2027-01-12T00:00:00'],
  ['2027-01-01T02:00:00Z', -210, '2026-12-31T22:30:00'],
])('%s at an offset of %d minutes is %s', (utcTime, utcOffsetMinutes, expected) => {
  expect(convertToSchoolTime(Date.parse(utcTime), utcOffsetMinutes)).toBe(expected);
});

test("convertToTimestamp reads the time in the school's zone", () => {
  expect(convertToTimestamp('2027-01-23', '12:00', 180)).toBe(Date.parse('2027-01-23T09:00:00Z'));
});

// The phone's zone changes its offset on 14 March and 7 November 2027.
describe.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-13', 2, '2027-03-15'],
  ['2027-11-08', -2, '2027-11-06'],
  ['2027-01-11', 0, '2027-01-11'],
])('from %s, %d days lead to %s', (firstDate, dayCount, lastDate) => {
  test('shiftDate', () => {
    expect(shiftDate(firstDate, dayCount)).toBe(lastDate);
  });

  test('countDaysBetween', () => {
    expect(countDaysBetween(firstDate, lastDate)).toBe(dayCount);
  });
});

test('shiftMonth crosses the year', () => {
  expect(shiftMonth('2027-01', -2)).toBe('2026-11');
});
