import { createNativeServices } from '../../src/services/native/createNativeServices';
import { createFakeServices } from '../../src/testing/createFakeServices';
import { createBrowserServices } from './createBrowserServices';

jest.mock('./systemUi.css', () => ({}));

const API_URL = 'https://api.posy.test';

/** Returns names such as `audio.play` and `CachedImage.prefetch`. */
function getMemberNames(services) {
  return Object.entries(services).flatMap(([serviceName, service]) => [
    serviceName,
    ...Object.keys(service).map(memberName => `${serviceName}.${memberName}`),
  ]);
}

function findMissingMembers(services) {
  const memberNames = getMemberNames(services);
  return getMemberNames(createNativeServices({ apiUrl: API_URL })).filter(
    name => !memberNames.includes(name),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  global.localStorage = { getItem: () => null };
});

afterEach(() => jest.useRealTimers());

test('the browser stand-ins have every member of the native services', () => {
  expect(
    findMissingMembers(createBrowserServices({ apiUrl: API_URL })),
  ).toEqual([]);
});

test('the Jest fakes have every member of the native services', () => {
  expect(findMissingMembers(createFakeServices())).toEqual([]);
});
