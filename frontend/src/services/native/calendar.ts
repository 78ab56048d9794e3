import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarService } from '../types';

/** Android, and iOS from version 17, show the add-event dialog without calendar access. */
function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
}

export const nativeCalendar: CalendarService = {
  async addEvent({ startsAt, endsAt, ...details }) {
    if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) {
      return 'denied';
    }
    const { action } = await createEventInCalendarAsync({
      ...details,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
    });
    return action === CalendarDialogResultActions.saved ? 'saved' : 'closed';
  },
};
