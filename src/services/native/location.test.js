import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
} from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

beforeEach(() => {
  getForegroundPermissionsAsync.mockResolvedValue({
    status: 'granted',
    granted: true,
  });
  getLastKnownPositionAsync.mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

test('rounds the position to 2 decimals', async () => {
  getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 38.7169, longitude: -9.1399 },
  });

  expect(await location.getPosition()).toEqual({ lat: 38.72, lng: -9.14 });
});

test('uses a recent position without waiting for a new one', async () => {
  getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 52.52, longitude: 13.405 },
  });
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  expect(await location.getPosition()).toMatchObject({ lat: 52.52 });
});

test('rejects with permission_denied without the permission', async () => {
  getForegroundPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
  });

  await expect(location.getPosition()).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

test('rejects with unavailable when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(
    new Error('Location services are disabled'),
  );

  await expect(location.getPosition()).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('rejects with unavailable after 15 seconds without a position', async () => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const [result] = await Promise.allSettled([
    location.getPosition(),
    jest.advanceTimersByTimeAsync(15_000),
  ]);

  expect(result.reason.code).toBe('unavailable');
});
