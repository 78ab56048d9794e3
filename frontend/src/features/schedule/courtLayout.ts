export const MAX_MARKER_COUNT = 24;
const MAX_ROW_COUNT = 3;

/** The markers of one half of the court, as columns from the net outwards. Each value is a marker's index. */
export type CourtHalf = number[][];

function arrangeHalf(markerIndexes: number[], columnCount: number): CourtHalf {
  const columnSize = markerIndexes.length / columnCount;
  return Array.from({ length: columnCount }, (_, index) =>
    markerIndexes.slice(Math.ceil(index * columnSize), Math.ceil((index + 1) * columnSize)),
  );
}

/** Alternates the markers between the halves, so that bookings fill the court evenly, starting at the net. */
export function arrangeCourt(capacity: number): [CourtHalf, CourtHalf] {
  const indexes = Array.from({ length: capacity }, (_, index) => index);
  const columnCount = Math.ceil(capacity / 2 / MAX_ROW_COUNT);
  return [
    arrangeHalf(
      indexes.filter((index) => index % 2 === 0),
      columnCount,
    ),
    arrangeHalf(
      indexes.filter((index) => index % 2 === 1),
      columnCount,
    ),
  ];
}

export type MarkerState = 'free' | 'occupied' | 'own';

export function getMarkerState(index: number, bookedCount: number, isBooked: boolean): MarkerState {
  if (index >= bookedCount) {
    return 'free';
  }
  return isBooked && index === bookedCount - 1 ? 'own' : 'occupied';
}
