import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const EVENT = {
  title: 'Brunch',
  startsAt: new Date('2027-01-16T11:00:00Z'),
  endsAt: null,
};

function setIosVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.clearAllMocks();
  setIosVersion('17.0');
});

test('gives two hours to an event without an end', async () => {
  await calendar.addEvent(EVENT);

  const [event] = createEventInCalendarAsync.mock.lastCall;
  expect(event.endDate).toEqual(new Date('2027-01-16T13:00:00Z'));
});

test('requests no permission on iOS 17', async () => {
  await calendar.addEvent(EVENT);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('rejects on iOS 16 when the permission is refused', async () => {
  setIosVersion('16.4');
  requestCalendarPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
  });

  await expect(calendar.addEvent(EVENT)).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

test('rejects with unavailable when no calendar app is installed', async () => {
  createEventInCalendarAsync.mockRejectedValueOnce(
    new Error('No Activity found'),
  );

  await expect(calendar.addEvent(EVENT)).rejects.toMatchObject({
    code: 'unavailable',
  });
});
