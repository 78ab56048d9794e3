import { formatPrice, formatSignedPrice } from './money';

test.each([
  [0, '0 ₽'],
  [-0, '0 ₽'],
  [5, '0,05 ₽'],
  [99_900, '999 ₽'],
  [150_000, '1 500 ₽'],
  [150_050, '1 500,50 ₽'],
  [123_456_700, '1 234 567 ₽'],
  [-150_001, '−1 500,01 ₽'],
])('formatPrice(%d) is "%s", with no-break spaces', (amount, expected) => {
  expect(formatPrice(amount)).toBe(expected.replaceAll(' ', '\u00A0'));
});

test.each([
  [100, '+1\u00A0₽'],
  [0, '0\u00A0₽'],
  [-100, '−1\u00A0₽'],
])('formatSignedPrice(%d) is "%s"', (amount, expected) => {
  expect(formatSignedPrice(amount)).toBe(expected);
});
