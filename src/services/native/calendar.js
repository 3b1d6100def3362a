import { addHours } from 'date-fns';
// Only the legacy API opens the system form without permission to read the member's calendars.
import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { DeviceError } from '../DeviceError';

const DEFAULT_DURATION_HOURS = 2;
const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function isPermissionRequired() {
  return (
    Platform.OS === 'ios' &&
    parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  );
}

export const calendar = {
  async addEvent({ title, startsAt, endsAt, location, notes }) {
    if (
      isPermissionRequired() &&
      !(await requestCalendarPermissionsAsync()).granted
    ) {
      throw new DeviceError(
        'permission_denied',
        'The calendar permission is denied',
      );
    }
    try {
      await createEventInCalendarAsync({
        title,
        startDate: startsAt,
        endDate: endsAt ?? addHours(startsAt, DEFAULT_DURATION_HOURS),
        location: location ?? '',
        notes: notes ?? '',
      });
    } catch (error) {
      throw new DeviceError('unavailable', 'The calendar form did not open', {
        cause: error,
      });
    }
  },
};
