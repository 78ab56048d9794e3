import type { SchoolClock } from '../../api/school';
import type { Booking, WaitlistEntry } from '../../api/types';
import type { NoticeProps } from '../../components/Notice';
import type { PillProps } from '../../components/Pill';
import { formatDeadline } from '../../format/dates';
import { t } from '../../i18n';
import { isPastDeadline } from '../schedule/rules';
import { isBookingLive } from './rules';

type PaymentSource = 'pass' | 'singleVisit';

const STATUS_STYLES: Record<Booking['status'], Omit<PillProps, 'label'>> = {
  booked: { tone: 'success', icon: 'check' },
  attended: { tone: 'neutral' },
  no_show: { tone: 'warning' },
  cancelled_by_member: { tone: 'neutral' },
  cancelled_by_school: { tone: 'danger' },
};

export function getPaymentSource({ passId }: Booking): PaymentSource {
  return passId === null ? 'singleVisit' : 'pass';
}

export function describeBookingStatus({ status }: Booking): PillProps {
  return { label: t(`bookings.status.${status}`), ...STATUS_STYLES[status] };
}

export function formatPosition(position: number): string {
  return t('waitlist.position', { count: position, ordinal: true });
}

export function describeWaitlistEntry({ position }: WaitlistEntry): PillProps {
  return { label: t('waitlist.badge', { position: formatPosition(position) }), tone: 'action' };
}

/** Says whether the booking was charged or returned. */
export function describeCharge(booking: Booking): string {
  if (!booking.isCharged) {
    return t(`bookings.returned.${getPaymentSource(booking)}`);
  }
  return isBookingLive(booking) ? t('bookings.charged') : t('bookings.chargedLate');
}

export function describeCancellationTerms(
  subject: { cancellationDeadline: string },
  source: PaymentSource,
  { now, today }: SchoolClock,
): NoticeProps {
  if (isPastDeadline(subject, now)) {
    return { tone: 'warning', icon: 'alert-triangle', text: t('booking.noFreeCancellation') };
  }
  const deadline = formatDeadline(subject.cancellationDeadline, today);
  return { tone: 'action', icon: 'rotate-ccw', text: t(`booking.cancelBy.${source}`, { deadline }) };
}
