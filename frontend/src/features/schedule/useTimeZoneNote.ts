import { getDeviceUtcOffset, useSchoolClock } from '../../api/school';
import { formatUtcOffset } from '../../format/dates';
import { t } from '../../i18n';

/** Returns "School time (UTC+3)" when the phone's offset differs from the school's. */
export function useTimeZoneNote(): string | undefined {
  const { now, utcOffsetMinutes } = useSchoolClock();
  return getDeviceUtcOffset(now) === utcOffsetMinutes
    ? undefined
    : t('schedule.schoolTime', { offset: formatUtcOffset(utcOffsetMinutes) });
}
