import type { ReactNode } from 'react';

import { useIsSignedIn } from '../api/account';
import { combineQueries } from '../api/queryState';
import { useSchoolClock } from '../api/school';
import { TabHeader } from '../components/headers';
import { QueryBoundary } from '../components/QueryBoundary';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { SignInInvitation } from '../features/auth/SignInInvitation';
import { useUpcomingBookings } from '../features/bookings/api';
import { listBookedPassIds } from '../features/bookings/rules';
import { usePasses } from '../features/passes/api';
import { PassList } from '../features/passes/PassList';
import { countRemainingSessions } from '../features/passes/rules';
import { t } from '../i18n';

export function PassesScreen(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const { now, today } = useSchoolClock();
  const query = combineQueries({ passes: usePasses(), bookings: useUpcomingBookings() });
  const count = countRemainingSessions(query.data?.passes ?? [], today);

  const header = (
    <TabHeader
      overline={count > 0 ? t('passes.sessionsLeft', { count }) : t('common.appName')}
      title={t('passes.title')}
    />
  );
  if (!isSignedIn) {
    return <SignInInvitation header={header} title={t('passes.guestTitle')} text={t('passes.guestText')} />;
  }
  return (
    <Screen header={header} query={query}>
      <QueryBoundary query={query} skeleton={<Skeleton shape="cards" />}>
        {({ passes, bookings }) => <PassList passes={passes} bookedPassIds={listBookedPassIds(bookings, now)} />}
      </QueryBoundary>
    </Screen>
  );
}
