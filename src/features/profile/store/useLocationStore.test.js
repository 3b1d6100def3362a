import { hoursToMilliseconds } from 'date-fns';

import { getServices } from '../../../services/registry';
import { buildUser, mockApi, signInAs } from '../../../testing';
import { useLocationStore } from './useLocationStore';

const { locateDevice, refreshDeviceLocation, selectCity } =
  useLocationStore.getState();
let api;

function setElapsedHours(hours) {
  useLocationStore.setState({
    deviceLocatedAtMs: Date.now() - hoursToMilliseconds(hours),
  });
}

function getSavedCityNames() {
  return api.getRequests('PUT /me/location').map(({ body }) => body.cityName);
}

beforeEach(() => {
  signInAs();
  api = mockApi({ 'PUT /me/location': ({ body }) => buildUser(body) });
});

test("saves the phone's position with the nearest city", async () => {
  await locateDevice();

  expect(api.getRequests('PUT /me/location')[0].body).toEqual({
    lat: 38.72,
    lng: -9.14,
    cityName: 'Lisbon',
  });
});

test.each([
  [2, []],
  [3, ['Lisbon']],
])('a refresh after %i hours saves %j', async (hours, expected) => {
  setElapsedHours(hours);

  await refreshDeviceLocation();

  expect(getSavedCityNames()).toEqual(expected);
});

test('a refresh keeps a city that she chose', async () => {
  setElapsedHours(3);
  await selectCity({ name: 'Porto', lat: 41.15, lng: -8.61 });

  await refreshDeviceLocation();

  expect(getSavedCityNames()).toEqual(['Porto']);
});

test('a refresh reads no position without permission', async () => {
  const { location } = getServices();
  location.getPermission.mockResolvedValue('undetermined');
  setElapsedHours(3);

  await refreshDeviceLocation();

  expect(location.getPosition).not.toHaveBeenCalled();
});

test('a position that arrives after another member signed in is dropped', async () => {
  getServices().location.getPosition.mockImplementation(async () => {
    signInAs({ id: 'other' });
    return { lat: 38.72, lng: -9.14 };
  });

  await locateDevice();

  expect(getSavedCityNames()).toEqual([]);
});
