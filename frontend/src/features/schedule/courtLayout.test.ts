import { arrangeCourt, getMarkerState, MAX_MARKER_COUNT } from './courtLayout';

const CAPACITIES = Array.from({ length: MAX_MARKER_COUNT }, (_, index) => index + 1);

test.each(CAPACITIES)('a court for %d has each marker once, in columns of at most 3', (capacity) => {
  const columns = arrangeCourt(capacity).flat();

  expect(columns.flat().sort((first, second) => first - second)).toEqual([...Array(capacity).keys()]);
  expect(Math.max(...columns.map((column) => column.length))).toBeLessThanOrEqual(3);
});

test.each([
  [true, ['occupied', 'own', 'free']],
  [false, ['occupied', 'occupied', 'free']],
])('with 2 bookings and isBooked=%s, the markers are %j', (isBooked, expected) => {
  expect([0, 1, 2].map((index) => getMarkerState(index, 2, isBooked))).toEqual(expected);
});
