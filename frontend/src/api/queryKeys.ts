import type { QueryKey } from '@tanstack/react-query';

/**
 * The first segment is the scope: 'public' data survives a change of account, and 'member' data does not.
 * An id is wrapped in an object, because one from a deep link can equal the name of a sibling key.
 */
export const queryKeys = {
  public: ['public'],
  school: ['public', 'school'],
  directory: ['public', 'directory'],
  sessions: ['public', 'sessions'],
  schedule: ['public', 'sessions', 'schedule'],
  session: (sessionId: string) => ['public', 'sessions', { sessionId }],
  products: ['public', 'products'],
  news: ['public', 'news'],
  newsItem: (newsId: string) => ['public', 'news', { newsId }],
  materials: ['public', 'materials'],
  material: (materialId: string) => ['public', 'materials', { materialId }],

  member: ['member'],
  profile: ['member', 'profile'],
  passes: ['member', 'passes'],
  refundPreview: (passId: string) => ['member', 'refundPreview', { passId }],
  upcomingBookings: ['member', 'bookings', 'upcoming'],
  pastBookings: ['member', 'bookings', 'past'],
  passBookings: (passId: string) => ['member', 'bookings', { passId }],
  waitlistEntries: ['member', 'waitlistEntries'],
  openOrders: ['member', 'orders', 'open'],
  order: (orderId: string) => ['member', 'orders', { orderId }],
  transactions: (month: string | null) => ['member', 'transactions', month ?? 'all'],
  notifications: ['member', 'notifications'],

  pushPermission: ['device', 'pushPermission'],
  deviceRegistration: ['device', 'registration'],
} satisfies Record<string, QueryKey | ((id: string) => QueryKey)>;
