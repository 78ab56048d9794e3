import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { z } from 'zod';

import { useAccount } from '../../api/account';
import { createSchoolClock, useSchool } from '../../api/school';
import { useDeviceSettings } from '../../services/deviceSettings';
import { logFailure } from '../../services/logging';
import { useServices } from '../../services/ServicesContext';
import { getAccountKey, readStoredJson } from '../../services/storage';
import type { PushService, Reminder } from '../../services/types';
import { useUpcomingBookings } from '../bookings/api';
import { usePasses } from '../passes/api';
import { useDirectory } from '../schedule/directory';
import { buildReminders, updateLastSessionTimes } from './reminders';
import { usePushPermission } from './usePushPermission';

const LAST_SESSION_TIMES_NAME = 'lastSessionReminders.v1';
const lastSessionTimesSchema = z.record(z.string(), z.number());

let lastSync = Promise.resolve();

/** Runs one sync at a time, so that an earlier one cannot schedule what a later one has cancelled. */
function enqueueSync(runSync: (signal: AbortSignal) => Promise<void>): () => void {
  const abortController = new AbortController();
  lastSync = lastSync
    .then(() => runSync(abortController.signal))
    .catch((error: unknown) => logFailure('Reminder sync', error));
  return () => abortController.abort();
}

async function replaceReminders(push: PushService, reminders: Reminder[]): Promise<void> {
  const expectedIds = reminders.map(({ id }) => id);
  const obsoleteIds = (await push.listScheduledIds()).filter((id) => !expectedIds.includes(id));
  await Promise.all(obsoleteIds.map((id) => push.cancel(id)));
  await Promise.all(reminders.map((reminder) => push.schedule(reminder)));
}

/** Keeps the phone's scheduled reminders equal to those that follow from the bookings, passes and toggles. */
export function useReminderSync(): void {
  const { push } = useServices();
  const { memberId, isClosed } = useAccount();
  const { permission } = usePushPermission();
  const { notifyReminders, notifyExpiry } = useDeviceSettings();
  const bookings = useUpcomingBookings().data;
  const passes = usePasses().data;
  const school = useSchool().data;
  const directory = useDirectory();

  useEffect(() => {
    if (memberId === null || permission === 'denied') {
      return enqueueSync(async () => {
        await replaceReminders(push, []);
        await push.dismissDelivered();
      });
    }
    if (permission !== 'granted' || !bookings || !passes || !school) {
      return;
    }
    return enqueueSync(async (signal) => {
      const storageKey = getAccountKey(memberId, LAST_SESSION_TIMES_NAME);
      const storedTimes = await readStoredJson(storageKey, lastSessionTimesSchema);
      if (signal.aborted || isClosed()) {
        return;
      }
      const clock = createSchoolClock(Date.now(), school.utcOffsetMinutes);
      const times = updateLastSessionTimes(storedTimes ?? {}, passes, clock.now);
      const sources = { bookings, passes, directory, settings: { notifyReminders, notifyExpiry } };
      await AsyncStorage.setItem(storageKey, JSON.stringify(times));
      await replaceReminders(push, buildReminders(sources, times, clock));
    });
  }, [push, memberId, isClosed, permission, notifyReminders, notifyExpiry, bookings, passes, school, directory]);
}
