import type * as Api from '../src/api/types';
import { buildMember, buildProduct, buildSession, DIRECTORY, SCHOOL } from './builders';

/** What the mock API serves. A test changes it to play a change on the server. */
export interface ServerData {
  coaches: Api.Coach[];
  sessions: Api.Session[];
  products: Api.PassProduct[];
  news: Api.NewsItem[];
  materials: Api.Material[];
  member: Api.Member;
  passes: Api.Pass[];
  bookings: Api.Booking[];
  waitlistEntries: Api.WaitlistEntry[];
  orders: Api.Order[];
  transactions: Api.Transaction[];
  notifications: Api.Notification[];
}

export function buildServerData(overrides: Partial<ServerData>): ServerData {
  return {
    coaches: DIRECTORY.coaches,
    sessions: [buildSession()],
    products: [buildProduct()],
    news: [],
    materials: [],
    member: buildMember(),
    passes: [],
    bookings: [],
    waitlistEntries: [],
    orders: [],
    transactions: [],
    notifications: [],
    ...overrides,
  };
}

export function buildPage<Item>(results: Item[], next: string | null = null) {
  return { next, previous: null, results };
}

function mapItemsByPath(listPath: string, items: { id: string }[]): Record<string, unknown> {
  return Object.fromEntries(items.map((item) => [`${listPath}/${item.id}`, item]));
}

/** Returns the body of a GET request, or undefined for a 404. */
export function findResource(data: ServerData, path: string, query: Record<string, unknown>): unknown {
  const getPeriod = ({ session }: Api.Booking) => (Date.parse(session.endsAt) > Date.now() ? 'upcoming' : 'past');
  const resources: Record<string, unknown> = {
    '/school': SCHOOL,
    '/halls': DIRECTORY.halls,
    '/levels': DIRECTORY.levels,
    '/coaches': data.coaches,
    '/sessions': data.sessions,
    '/pass-products': data.products,
    '/news': buildPage(data.news),
    '/materials': buildPage(data.materials),
    '/me': data.member,
    '/passes': data.passes,
    '/bookings': buildPage(
      data.bookings.filter((booking) => booking.passId === query.passId || getPeriod(booking) === query.period),
    ),
    '/waitlist-entries': data.waitlistEntries,
    '/orders': data.orders.filter(({ status }) => status === 'pending'),
    '/transactions': buildPage(
      data.transactions.filter(({ occurredAt }) => occurredAt.startsWith(`${query.month ?? ''}`)),
    ),
    '/notifications': buildPage(data.notifications),
    ...mapItemsByPath('/sessions', data.sessions),
    ...mapItemsByPath('/news', data.news),
    ...mapItemsByPath('/materials', data.materials),
    ...mapItemsByPath('/orders', data.orders),
  };
  return resources[path];
}
