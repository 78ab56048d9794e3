import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { SchoolClock } from '../../api/school';
import type { Booking, Pass } from '../../api/types';
import { formatDate } from '../../format/dates';
import { convertToTimestamp, getTimePart, shiftDate } from '../../format/schoolTime';
import { joinDetails, joinPhrase } from '../../format/text';
import { t } from '../../i18n';
import type { DeviceSettings } from '../../services/deviceSettings';
import type { Reminder } from '../../services/types';
import { isBookingLive } from '../bookings/rules';
import { EXPIRY_WARNING_DAYS, listActivePasses } from '../passes/rules';
import { resolveReferences, type Directory } from '../schedule/directory';

const SESSION_REMINDER_LEAD_MS = 2 * millisecondsInHour;
const EXPIRY_REMINDER_TIME = '12:00';
const LAST_SESSION_DELAY_MS = millisecondsInMinute;
// iOS keeps at most 64 scheduled notifications for an app.
const MAX_REMINDER_COUNT = 60;

/** The trigger time of each pass's "1 session left" reminder, by pass id. */
type LastSessionTimes = Record<string, number>;

/** A time that has passed is kept, so that the reminder fires once for a pass even if its balance returns to 1. */
export function updateLastSessionTimes(times: LastSessionTimes, passes: Pass[], now: number): LastSessionTimes {
  const entries = passes.flatMap((pass) => {
    const time = times[pass.id] ?? now + LAST_SESSION_DELAY_MS;
    return time <= now || pass.sessionsRemaining === 1 ? [[pass.id, time] as const] : [];
  });
  return Object.fromEntries(entries);
}

function buildSessionReminder({ id, session }: Booking, directory: Directory): Reminder {
  const { hall, level } = resolveReferences(session, directory);
  return {
    id: `booking:${id}`,
    title: t('reminders.sessionTitle', { time: getTimePart(session.startsAt) }),
    body: joinDetails(level.name, joinPhrase(hall.name, hall.addressText)),
    triggerTime: Date.parse(session.startsAt) - SESSION_REMINDER_LEAD_MS,
    target: { targetType: 'session', targetId: session.id },
  };
}

function buildExpiryReminder(pass: Pass, utcOffsetMinutes: number): Reminder {
  return {
    id: `pass-expiry:${pass.id}`,
    title: t('reminders.expiryTitle'),
    body: t('reminders.expiryText', { count: pass.sessionsRemaining, date: formatDate(pass.validUntil, 'long') }),
    triggerTime: convertToTimestamp(
      shiftDate(pass.validUntil, -EXPIRY_WARNING_DAYS),
      EXPIRY_REMINDER_TIME,
      utcOffsetMinutes,
    ),
    target: { targetType: 'pass', targetId: pass.id },
  };
}

function buildLastSessionReminder(pass: Pass, triggerTime: number): Reminder {
  return {
    id: `pass-last-session:${pass.id}`,
    title: t('passes.sessionsLeft', { count: 1 }),
    body: t('reminders.lastSessionText', { name: pass.name }),
    triggerTime,
    target: { targetType: 'pass', targetId: pass.id },
  };
}

export interface ReminderSources {
  bookings: Booking[];
  passes: Pass[];
  directory: Directory;
  settings: Pick<DeviceSettings, 'notifyReminders' | 'notifyExpiry'>;
}

export function buildReminders(
  { bookings, passes, directory, settings }: ReminderSources,
  lastSessionTimes: LastSessionTimes,
  clock: SchoolClock,
): Reminder[] {
  const liveBookings = settings.notifyReminders ? bookings.filter(isBookingLive) : [];
  const activePasses = settings.notifyExpiry ? listActivePasses(passes, clock.today) : [];
  return [
    ...liveBookings.map((booking) => buildSessionReminder(booking, directory)),
    ...activePasses.map((pass) => buildExpiryReminder(pass, clock.utcOffsetMinutes)),
    ...activePasses.flatMap((pass) => {
      const triggerTime = lastSessionTimes[pass.id];
      return triggerTime === undefined ? [] : [buildLastSessionReminder(pass, triggerTime)];
    }),
  ]
    .filter(({ triggerTime }) => triggerTime > clock.now)
    .sort((first, second) => first.triggerTime - second.triggerTime)
    .slice(0, MAX_REMINDER_COUNT);
}
