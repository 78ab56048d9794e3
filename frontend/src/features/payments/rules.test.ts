import { buildDateTime, buildOrder, NOW } from '../../../jest/builders';
import { getPaymentResult, isOrderPayable } from './rules';

test.each([
  ['paid', true, 'success'],
  ['failed', true, 'failed'],
  ['refunded', false, 'refunded'],
  ['pending', true, 'checking'],
  ['pending', false, 'pending'],
  ['created', false, 'pending'],
])('a %s order with isAwaitingPayment=%s has the result %s', (status, isAwaitingPayment, expected) => {
  expect(getPaymentResult(buildOrder({ status }), isAwaitingPayment)).toBe(expected);
});

test('a pending order is payable until just before payableUntil', () => {
  const order = buildOrder({ payableUntil: buildDateTime(0) });

  expect(isOrderPayable(order, NOW - 1)).toBe(true);
  expect(isOrderPayable(order, NOW)).toBe(false);
});

test('a paid order is not payable', () => {
  expect(isOrderPayable(buildOrder({ status: 'paid' }), NOW)).toBe(false);
});
