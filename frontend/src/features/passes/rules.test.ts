import { buildPass, buildProduct, buildSession, TODAY } from '../../../jest/builders';
import {
  countRemainingDays,
  countRemainingSessions,
  findProductMismatch,
  getIneligibilityReason,
  getPassStatus,
  listEligiblePasses,
  listIneligiblePasses,
  partitionPasses,
} from './rules';

const session = buildSession({ startsAt: '2027-01-12T00:30:00+03:00', levelId: 'level-1' });

test.each([
  ['2027-01-11', 'active'],
  ['2027-01-10', 'expired'],
])('on 11 January, a cached active pass valid until %s is %s', (validUntil, expected) => {
  expect(getPassStatus(buildPass({ validUntil }), TODAY)).toBe(expected);
});

test.each([
  [{ validFrom: '2027-01-12', validUntil: '2027-01-12' }, null],
  [{ validFrom: '2027-01-13' }, 'startsLater'],
  [{ validUntil: '2027-01-11' }, 'endsEarlier'],
  [{ validUntil: '2027-01-10' }, 'expired'],
  [{ levelIds: ['level-1', 'level-2'] }, null],
  [{ levelIds: ['level-2'] }, 'otherLevel'],
  [{ status: 'exhausted' }, 'exhausted'],
  [{ status: 'pending_payment' }, 'pending_payment'],
])('for a session on 12 January, a pass with %j has the reason %s', (overrides, expected) => {
  expect(getIneligibilityReason(buildPass(overrides), session, TODAY)).toBe(expected);
});

test('eligible passes are listed with the soonest expiry first', () => {
  const passes = ['2027-03-01', '2027-01-12', '2027-02-01', '2027-01-11'].map((validUntil) =>
    buildPass({ validUntil }),
  );

  const expiryDates = listEligiblePasses(passes, session, TODAY).map(({ validUntil }) => validUntil);

  expect(expiryDates).toEqual(['2027-01-12', '2027-02-01', '2027-03-01']);
});

test('ineligible passes omit those that were cancelled or ended over 7 days ago', () => {
  const recentPass = buildPass({ validUntil: '2027-01-04' });
  const passes = [buildPass(), buildPass({ status: 'cancelled' }), buildPass({ validUntil: '2027-01-03' }), recentPass];

  expect(listIneligiblePasses(passes, session, TODAY)).toEqual([{ pass: recentPass, reason: 'expired' }]);
});

test.each([
  [1, 'endsEarlier'],
  [2, null],
])("for tomorrow's session, a product valid for %d days has the mismatch %s", (validDays, expected) => {
  expect(findProductMismatch(buildProduct({ validDays }), session, TODAY)).toBe(expected);
});

test('an exhausted pass is current only while it has a future booking', () => {
  const bookedPass = buildPass({ id: 'booked', status: 'exhausted' });
  const usedPass = buildPass({ id: 'used', status: 'exhausted' });

  expect(partitionPasses([bookedPass, usedPass], ['booked'], TODAY)).toEqual({
    current: [bookedPass],
    earlier: [usedPass],
  });
});

test('the remaining sessions are those of active passes', () => {
  const passes = [
    buildPass({ sessionsRemaining: 2 }),
    buildPass({ sessionsRemaining: 1 }),
    buildPass({ validUntil: '2027-01-10' }),
  ];

  expect(countRemainingSessions(passes, TODAY)).toBe(3);
});

test('the last day counts as one remaining day', () => {
  expect(countRemainingDays(buildPass({ validUntil: TODAY }), TODAY)).toBe(1);
});
