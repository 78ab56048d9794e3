import { groupItems } from './grouping';

test('groups and their items keep the order of the input', () => {
  expect(groupItems(['b2', 'a1', 'b1'], (item) => item.charAt(0))).toEqual([
    { key: 'b', items: ['b2', 'b1'] },
    { key: 'a', items: ['a1'] },
  ]);
});
