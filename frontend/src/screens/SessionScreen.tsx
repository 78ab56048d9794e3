import { useState, type ReactNode } from 'react';

import { useIsSignedIn } from '../api/account';
import { StackHeader } from '../components/headers';
import { QueryBoundary } from '../components/QueryBoundary';
import { Screen } from '../components/Screen';
import { Sheet } from '../components/Sheet';
import { ParticipationCard } from '../features/bookings/ParticipationCard';
import { isBookingLive } from '../features/bookings/rules';
import { SessionFooter } from '../features/bookings/SessionFooter';
import { SessionSheet, type SessionSheetState } from '../features/bookings/SessionSheet';
import { useSessionDetail } from '../features/bookings/useSessionDetail';
import { usePushPermission } from '../features/notifications/usePushPermission';
import { SessionFacts } from '../features/schedule/SessionFacts';
import { SessionHero } from '../features/schedule/SessionHero';
import { t } from '../i18n';
import type { ScreenProps } from '../routes';

const BOOKING_SHEET: SessionSheetState = { type: 'book' };

export function SessionScreen({ navigation, route }: ScreenProps<'Session'>): ReactNode {
  const { sessionId, opensBooking = false } = route.params;
  const query = useSessionDetail(sessionId);
  const isSignedIn = useIsSignedIn();
  const { requestPermission } = usePushPermission();
  const [sheetState, setSheetState] = useState<SessionSheetState | null>(null);

  const detail = query.data;
  if (detail === undefined) {
    return (
      <Screen header={<StackHeader title={t('session.title')} />}>
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </Screen>
    );
  }

  function openSheet(state: SessionSheetState): void {
    if (isSignedIn) {
      setSheetState(state);
    } else {
      navigation.navigate('SignIn', { returnSessionId: sessionId });
    }
  }

  function closeSheet(): void {
    setSheetState(null);
    navigation.setParams({ opensBooking: undefined });
  }

  const liveBooking = detail.booking && isBookingLive(detail.booking) ? detail.booking : undefined;
  return (
    <>
      <Screen
        query={query}
        hero={<SessionHero session={detail.session} isBooked={liveBooking !== undefined} />}
        footer={<SessionFooter detail={detail} onOpenSheet={openSheet} />}
      >
        <ParticipationCard detail={detail} onLeaveWaitlist={(entry) => openSheet({ type: 'leaveWaitlist', entry })} />
        <SessionFacts
          session={detail.session}
          cancellationDeadline={(liveBooking ?? detail.session).cancellationDeadline}
        />
      </Screen>
      <Sheet value={sheetState ?? (opensBooking && isSignedIn && BOOKING_SHEET)} onClose={closeSheet}>
        {(state) => (
          <SessionSheet
            state={state}
            detail={detail}
            onClose={closeSheet}
            onBooked={(booking) => {
              setSheetState({ type: 'confirmation', booking });
              requestPermission();
            }}
            onWaitlistJoined={requestPermission}
          />
        )}
      </Sheet>
    </>
  );
}
