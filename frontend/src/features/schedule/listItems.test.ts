import { buildSession, NOW } from '../../../jest/builders';
import { buildListItems, selectVisibleDate } from './listItems';

const sessions = [
  buildSession({ id: 'finished', startsInHours: -1.5 }),
  buildSession({ id: 'started', startsInHours: -1 }),
  buildSession({ id: 'midnight', startsInHours: 12 }),
];

test("sessions are grouped by the school's day, and finished ones collapse into one row", () => {
  expect(buildListItems(sessions, NOW, { areFinishedShown: false })).toMatchObject([
    { type: 'heading', date: '2027-01-11', sessionCount: 2 },
    { type: 'collapsed', sessionCount: 1 },
    { key: 'started' },
    { type: 'heading', date: '2027-01-12', sessionCount: 1 },
    { key: 'midnight' },
  ]);
});

test('finished sessions are listed on request', () => {
  const keys = buildListItems(sessions, NOW, { areFinishedShown: true }).map(({ key }) => key);

  expect(keys).toEqual(['2027-01-11', 'finished', 'started', '2027-01-12', 'midnight']);
});

describe('after a tap on 12 January', () => {
  const items = buildListItems(sessions, NOW, { areFinishedShown: true });

  test('that day stays selected at the end of the list, although it is not at the top', () => {
    expect(selectVisibleDate(items, items.slice(2), '2027-01-12')).toBe('2027-01-12');
  });

  test('scrolling back selects the day at the top', () => {
    expect(selectVisibleDate(items, items.slice(1, -1), '2027-01-12')).toBe('2027-01-11');
  });
});
