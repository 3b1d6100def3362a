import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { imagePicker } from './imagePicker';
import { setPlatform } from './testing/setPlatform';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSET = {
  uri: 'file:///cache/a.jpg',
  fileName: 'a.jpg',
  type: 'image/jpg',
  width: 1536,
  height: 2048,
  fileSize: 400_000,
};

beforeEach(() => {
  jest.clearAllMocks();
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ assets: [ASSET] });
});

test('returns a picked asset as a local file', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] });

  expect(await imagePicker.pickPhotos({ limit: 1 })).toEqual([
    {
      uri: 'file:///cache/a.jpg',
      name: 'a.jpg',
      type: 'image/jpg',
      width: 1536,
      height: 2048,
    },
  ]);
});

test('gives a type to an asset that has none', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ ...ASSET, type: null }] });

  const [file] = await imagePicker.pickPhotos({ limit: 1 });

  expect(file.type).toBe('image/jpeg');
});

test('drops photos beyond the limit', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET, ASSET, ASSET] });

  expect(await imagePicker.pickPhotos({ limit: 2 })).toHaveLength(2);
});

test('returns no photos when the library is cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickPhotos({ limit: 2 })).toEqual([]);
});

test('returns null when the camera is cancelled', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.takePhoto()).toBeNull();
});

test('takes a selfie with the front camera', async () => {
  await imagePicker.takeSelfie();

  expect(launchCamera.mock.lastCall[0].cameraType).toBe('front');
});

test.each([
  ['permission', 'permission_denied'],
  ['camera_unavailable', 'unavailable'],
  ['others', 'failed'],
])('maps errorCode %s to %s', async (errorCode, expected) => {
  launchCamera.mockResolvedValue({ errorCode });

  await expect(imagePicker.takePhoto()).rejects.toMatchObject({
    code: expected,
  });
});

test('rejects on iOS when the camera permission is blocked', async () => {
  request.mockResolvedValue('blocked');

  await expect(imagePicker.takePhoto()).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

test('requests no camera permission on Android', async () => {
  setPlatform('android');

  await imagePicker.takePhoto();

  expect(request).not.toHaveBeenCalled();
});
