import { buildSession } from '../../../jest/builders';
import { describeAvailability } from './descriptions';

test.each([
  [8, '4 of 12 free', 'neutral'],
  [9, '3 of 12 free', 'warning'],
  [12, 'Full', 'danger'],
])('%d bookings of 12 are shown as "%s" in the %s tone', (bookedCount, label, tone) => {
  expect(describeAvailability(buildSession({ bookedCount }), 'upcoming')).toEqual({ label, tone });
});
