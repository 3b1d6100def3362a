import { createConfig, getReleaseApiUrl } from './config';
import { setPlatform } from './testing/setPlatform';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY;
});

test('drops the trailing slash of the API address', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.posy.test/';

  expect(getReleaseApiUrl()).toBe('https://api.posy.test');
});

test.each(['http://api.posy.test', ''])(
  'refuses the API address "%s"',
  apiUrl => {
    process.env.EXPO_PUBLIC_API_URL = apiUrl;

    expect(getReleaseApiUrl).toThrow('must be an https:// address');
  },
);

test.each([
  ['ios', '', true],
  ['android', '', false],
  ['android', 'maps-key', true],
])(
  'on %s with maps key "%s", isMapAvailable is %s',
  (platform, mapsKey, expected) => {
    setPlatform(platform);
    process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY = mapsKey;

    expect(
      createConfig({ apiUrl: 'https://api.posy.test' }).isMapAvailable,
    ).toBe(expected);
  },
);
