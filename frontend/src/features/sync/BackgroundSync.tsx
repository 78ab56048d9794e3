import { useEffect } from 'react';

import { useConnectionRecovery } from '../../api/useConnectionRecovery';
import { useIsForeground } from '../../services/appState';
import { startClock } from '../../services/clock';
import { usePastBookings, useWaitlistEntries } from '../bookings/api';
import { useBookingContext } from '../bookings/useBookingContext';
import { useNews } from '../content/api';
import { useDeviceRegistration } from '../notifications/useDeviceRegistration';
import { useReminderSync } from '../notifications/useReminderSync';
import { useTransactions } from '../payments/api';
import { useProfile } from '../profile/api';
import { useMidnightRefetch, useSchedule } from '../schedule/api';
import { useDirectoryQuery } from '../schedule/directory';
import { useLiveUpdates } from './useLiveUpdates';

/** Observing these queries keeps them fetched and cached, so screens that were never opened work offline too. */
function useOfflineData(): void {
  useSchedule();
  useDirectoryQuery();
  useBookingContext();
  useWaitlistEntries();
  usePastBookings();
  useTransactions(null);
  useNews();
  useProfile();
}

/** Runs the work that does not belong to a screen. It renders nothing. */
export function BackgroundSync(): null {
  const isForeground = useIsForeground();
  useEffect(() => (isForeground ? startClock() : undefined), [isForeground]);

  useOfflineData();
  useConnectionRecovery();
  useMidnightRefetch();
  useLiveUpdates();
  useReminderSync();
  useDeviceRegistration();
  return null;
}
