import { formatPhone, getInitials, joinPhrase } from './text';

test.each([
  ['Anna Petrova', 'AP'],
  ['  анна  мария петрова ', 'АМ'],
  ['🏐 Team', '🏐T'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['+79161234567', '+7 916 123-45-67'],
  ['8 800 555, ext. 2', '8 800 555, ext. 2'],
])('formatPhone("%s") is "%s"', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

test('joinPhrase omits the missing parts', () => {
  expect(joinPhrase('19:00', false, '', null, undefined, 'Full')).toBe('19:00, Full');
});
