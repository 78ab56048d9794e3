import { useState, type ReactNode } from 'react';

import { useIsSignedIn } from '../api/account';
import { combineQueries } from '../api/queryState';
import type { Booking } from '../api/types';
import { EmptyState } from '../components/EmptyState';
import { TabHeader } from '../components/headers';
import { MonthlyListScreen } from '../components/MonthlyListScreen';
import { QueryBoundary } from '../components/QueryBoundary';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { Sheet } from '../components/Sheet';
import { SignInInvitation } from '../features/auth/SignInInvitation';
import { usePastBookings, useUpcomingBookings, useWaitlistEntries } from '../features/bookings/api';
import { BookingCancellation } from '../features/bookings/BookingCancellation';
import { BookingRow } from '../features/bookings/BookingRow';
import { isBookingLive, selectUnfinished } from '../features/bookings/rules';
import { UpcomingList } from '../features/bookings/UpcomingList';
import { useDirectoryQuery } from '../features/schedule/directory';
import { t } from '../i18n';
import { useOpenTab } from '../routes';
import { useNow } from '../services/clock';

function UpcomingSessions({ header }: { header: ReactNode }): ReactNode {
  const query = combineQueries({
    bookings: useUpcomingBookings(),
    entries: useWaitlistEntries(),
    directory: useDirectoryQuery(),
  });
  const [bookingToCancel, setBookingToCancel] = useState<Booking | null>(null);
  return (
    <>
      <Screen header={header} query={query}>
        <QueryBoundary query={query}>
          {({ bookings, entries }) => (
            <UpcomingList bookings={bookings} waitlistEntries={entries} onCancel={setBookingToCancel} />
          )}
        </QueryBoundary>
      </Screen>
      <Sheet value={bookingToCancel} onClose={() => setBookingToCancel(null)}>
        {(booking) => <BookingCancellation booking={booking} onClose={() => setBookingToCancel(null)} />}
      </Sheet>
    </>
  );
}

function PastSessions({ header }: { header: ReactNode }): ReactNode {
  const query = usePastBookings();
  const openSchedule = useOpenTab('Schedule');
  return (
    <MonthlyListScreen
      header={header}
      query={query}
      getDate={(booking) => booking.session.startsAt}
      renderRow={(booking) => <BookingRow key={booking.id} booking={booking} />}
      emptyState={
        <EmptyState
          title={t('bookings.noHistoryTitle')}
          text={t('bookings.noHistoryText')}
          action={{ label: t('bookings.findSession'), onPress: openSchedule }}
        />
      }
    />
  );
}

export function MySessionsScreen(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const now = useNow();
  const count = selectUnfinished(useUpcomingBookings().data ?? [], now).filter(isBookingLive).length;
  const [period, setPeriod] = useState<'upcoming' | 'past'>('upcoming');

  const header = (
    <TabHeader
      overline={count > 0 ? t('bookings.upcomingCount', { count }) : t('common.appName')}
      title={t('bookings.title')}
    >
      {isSignedIn && (
        <SegmentedControl
          options={[
            { value: 'upcoming', label: t('bookings.upcoming') },
            { value: 'past', label: t('bookings.past') },
          ]}
          value={period}
          onChange={setPeriod}
        />
      )}
    </TabHeader>
  );
  if (!isSignedIn) {
    return <SignInInvitation header={header} title={t('bookings.guestTitle')} text={t('bookings.guestText')} />;
  }
  return period === 'upcoming' ? <UpcomingSessions header={header} /> : <PastSessions header={header} />;
}
