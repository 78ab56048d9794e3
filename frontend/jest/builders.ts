import { millisecondsInHour } from 'date-fns/constants';

import type * as Api from '../src/api/types';
import type { Directory } from '../src/features/schedule/directory';
import type { Credentials } from '../src/services/types';

/** Every test starts at noon on Monday, 11 January 2027, school time. */
export const NOW = Date.parse('2027-01-11T12:00:00+03:00');
export const TODAY = '2027-01-11';

/** Returns the time `hourCount` hours after NOW, as the API writes it. */
export function buildDateTime(hourCount: number): string {
  return `${new Date(NOW + (hourCount + 3) * millisecondsInHour).toISOString().slice(0, 19)}+03:00`;
}

function createBuilder<Value>(defaults: Value): (overrides?: Partial<Value>) => Value {
  return (overrides) => ({ ...defaults, ...overrides });
}

export const CREDENTIALS: Credentials = { memberId: 'member-1', accessToken: 'access-1', refreshToken: 'refresh-1' };

export const SCHOOL: Api.School = {
  name: 'Volna',
  phone: '+74951234567',
  email: 'desk@school.test',
  privacyPolicyUrl: 'https://school.test/privacy',
  cancellationDeadlineHours: 4,
  refundSessionPrice: 120_000,
  timeZone: 'Europe/Moscow',
  utcOffsetMinutes: 180,
  bookingCutoffMinutes: 30,
  reservationMinutes: 15,
  waitlistAutoBookingHours: 12,
};

export const DIRECTORY: Directory = {
  halls: [
    { id: 'hall-1', name: 'Sokolniki', addressText: '4 Park Street' },
    { id: 'hall-2', name: 'Luzhniki', addressText: '24 River Road' },
  ],
  levels: [
    { id: 'level-1', name: 'Beginner', order: 1 },
    { id: 'level-2', name: 'Advanced', order: 2 },
  ],
  coaches: [{ id: 'coach-1', name: 'Irina Volkova', photoUrl: null, bio: 'A former setter.', levelIds: ['level-1'] }],
};

/** By default, tomorrow from 19:00 to 20:30. */
export function buildSession({
  startsInHours = 31,
  ...overrides
}: Partial<Api.Session> & { startsInHours?: number } = {}): Api.Session {
  return {
    id: 'session-1',
    hallId: 'hall-1',
    levelId: 'level-1',
    coachId: 'coach-1',
    startsAt: buildDateTime(startsInHours),
    endsAt: buildDateTime(startsInHours + 1.5),
    cancellationDeadline: buildDateTime(startsInHours - 4),
    capacity: 12,
    bookedCount: 9,
    waitlistCount: 0,
    description: 'Serve and receive.',
    status: 'scheduled',
    singlePrice: 120_000,
    version: 1,
    ...overrides,
  };
}

export function buildBooking({ session = buildSession(), ...overrides }: Partial<Api.Booking> = {}): Api.Booking {
  return {
    id: 'booking-1',
    memberId: 'member-1',
    sessionId: session.id,
    session,
    passId: 'pass-1',
    pricePaid: null,
    status: 'booked',
    isCharged: true,
    cancellationDeadline: session.cancellationDeadline,
    createdAt: buildDateTime(-24),
    cancelledAt: null,
    ...overrides,
  };
}

export const buildWaitlistEntry = createBuilder<Api.WaitlistEntry>({
  id: 'entry-1',
  sessionId: 'session-1',
  session: buildSession({ bookedCount: 12 }),
  position: 2,
  createdAt: buildDateTime(-1),
});

export const buildMember = createBuilder<Api.Member>({
  id: 'member-1',
  authUid: 'user-1',
  name: 'Anna Petrova',
  phone: '+79161234567',
  email: 'anna@example.test',
  createdAt: buildDateTime(-1000),
  deletionRequestedAt: null,
});

export const buildPass = createBuilder<Api.Pass>({
  id: 'pass-1',
  memberId: 'member-1',
  productId: 'product-1',
  orderId: 'order-1',
  name: 'Regular',
  levelIds: [],
  pricePaid: 800_000,
  refundSessionPrice: 120_000,
  sessionsTotal: 8,
  sessionsRemaining: 5,
  validFrom: '2027-01-01',
  validUntil: '2027-01-30',
  status: 'active',
});

export const buildProduct = createBuilder<Api.PassProduct>({
  id: 'product-1',
  name: 'Starter',
  sessionsTotal: 4,
  validDays: 30,
  price: 440_000,
  levelIds: [],
  pricePerSession: 110_000,
  saving: 40_000,
});

export const buildRefundPreview = createBuilder<Api.RefundPreview>({
  pricePaid: 800_000,
  sessionsUsed: 3,
  sessionsRemaining: 5,
  refundSessionPrice: 120_000,
  usedAmount: 360_000,
  refundAmount: 440_000,
  paymentMethod: 'card',
  futureBookings: [],
});

export const buildOrder = createBuilder<Api.Order>({
  id: 'order-1',
  memberId: 'member-1',
  kind: 'pass',
  refId: 'product-1',
  passId: 'pass-1',
  description: 'Starter pass',
  amount: 440_000,
  currency: 'RUB',
  status: 'pending',
  paymentUrl: 'https://pay.school.test/order-1',
  payableUntil: buildDateTime(0.25),
  createdAt: buildDateTime(0),
  paidAt: null,
});

export const buildTransaction = createBuilder<Api.Transaction>({
  id: 'transaction-1',
  memberId: 'member-1',
  orderId: 'order-1',
  orderKind: 'pass',
  paymentMethod: 'card',
  kind: 'payment',
  amount: -800_000,
  description: 'Regular pass',
  occurredAt: buildDateTime(-240),
  status: 'completed',
});

export const buildNewsItem = createBuilder<Api.NewsItem>({
  id: 'news-1',
  title: 'Winter cup',
  body: 'Teams of six can enter.',
  imageUrl: null,
  publishedAt: buildDateTime(-48),
});

export const buildMaterial = createBuilder<Api.Material>({
  id: 'material-1',
  title: 'The float serve',
  kind: 'article',
  body: 'Keep the wrist firm.',
  url: null,
  publishedAt: buildDateTime(-48),
});

export const buildNotification = createBuilder<Api.Notification>({
  id: 'notification-1',
  kind: 'session_changed',
  title: 'Your session has moved',
  body: 'It now starts at 19:00.',
  targetType: 'session',
  targetId: 'session-1',
  createdAt: buildDateTime(-2),
  readAt: buildDateTime(-1),
});
