import { useState, type ReactNode } from 'react';

import { combineQueries } from '../api/queryState';
import { useSchoolClock } from '../api/school';
import { EmptyState } from '../components/EmptyState';
import { GradientCard } from '../components/GradientCard';
import { StackHeader } from '../components/headers';
import { Stack } from '../components/layout';
import { OfflineBanner } from '../components/OfflineBanner';
import { QueryBoundary } from '../components/QueryBoundary';
import { Screen, ScreenFrame } from '../components/Screen';
import { Sheet } from '../components/Sheet';
import { showToast } from '../components/Toast';
import { RescheduleConfirmation, type RescheduleRequest } from '../features/bookings/RescheduleConfirmation';
import { canRescheduleBooking, listRescheduleTargets } from '../features/bookings/rules';
import { useBookingContext } from '../features/bookings/useBookingContext';
import { useSchedule } from '../features/schedule/api';
import { selectScheduleWindow } from '../features/schedule/rules';
import { SessionList } from '../features/schedule/SessionList';
import { SessionTitle } from '../features/schedule/SessionTitle';
import { formatDateTime } from '../format/dates';
import { t } from '../i18n';
import { useOpenTab, type ScreenProps } from '../routes';

export function RescheduleScreen({ navigation, route }: ScreenProps<'Reschedule'>): ReactNode {
  const { now, today } = useSchoolClock();
  const query = combineQueries({ schedule: useSchedule(), context: useBookingContext() });
  const openMySessions = useOpenTab('MySessions');
  const [request, setRequest] = useState<RescheduleRequest | null>(null);

  const { data } = query;
  const booking = data?.context.bookings.find(
    (item) => item.id === route.params.bookingId && canRescheduleBooking(item, now),
  );
  const targets =
    data && booking
      ? listRescheduleTargets(booking, selectScheduleWindow(data.schedule, today), data.context, now)
      : [];

  function finishMove({ target }: RescheduleRequest): void {
    setRequest(null);
    openMySessions();
    showToast(t('reschedule.done', { dateTime: formatDateTime(target.startsAt) }));
  }

  return (
    <ScreenFrame header={<StackHeader title={t('reschedule.title')} />}>
      {booking && targets.length > 0 ? (
        <SessionList
          sessions={targets}
          query={query}
          header={
            <Stack>
              <OfflineBanner query={query} />
              <GradientCard>
                <SessionTitle overline={t('reschedule.current')} session={booking.session} />
              </GradientCard>
            </Stack>
          }
          onSelectSession={(target) => setRequest({ booking, target })}
        />
      ) : (
        <Screen query={query}>
          <QueryBoundary query={query}>
            {() => (
              <EmptyState
                title={booking ? t('reschedule.emptyTitle') : t('reschedule.closedTitle')}
                text={booking ? t('reschedule.emptyText') : t('reschedule.closedText')}
                action={{ label: t('common.goBack'), onPress: () => navigation.goBack() }}
              />
            )}
          </QueryBoundary>
        </Screen>
      )}
      <Sheet value={request} onClose={() => setRequest(null)}>
        {(openRequest) => <RescheduleConfirmation {...openRequest} onMoved={() => finishMove(openRequest)} />}
      </Sheet>
    </ScreenFrame>
  );
}
