import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { DeviceError } from '../DeviceError';

const MAX_DIMENSION_PX = 2048;

// Resizing on the phone keeps an upload far below the server's size limit.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_DIMENSION_PX,
  maxHeight: MAX_DIMENSION_PX,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

const DEVICE_ERROR_CODES = {
  permission: 'permission_denied',
  camera_unavailable: 'unavailable',
};

function toLocalFile({ uri, fileName, type, width, height }) {
  // Android refuses a multipart file without a type. The server detects the format from the bytes.
  return {
    uri,
    name: fileName ?? 'photo.jpg',
    type: type ?? 'image/jpeg',
    width,
    height,
  };
}

function parsePickerResponse({ didCancel, errorCode, errorMessage, assets }) {
  if (errorCode) {
    throw new DeviceError(
      DEVICE_ERROR_CODES[errorCode] ?? 'failed',
      `The image picker failed with errorCode=${errorCode}, errorMessage=${errorMessage}`,
    );
  }
  return didCancel ? [] : assets.map(toLocalFile);
}

async function capturePhoto(cameraType) {
  // The picker does not check this permission on iOS, and shows a black preview without it.
  // Android delegates to the camera app, which needs none.
  if (
    Platform.OS === 'ios' &&
    (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED
  ) {
    throw new DeviceError(
      'permission_denied',
      'The camera permission is denied',
    );
  }
  const response = await launchCamera({
    ...PHOTO_OPTIONS,
    cameraType,
    presentationStyle: 'fullScreen',
  });
  return parsePickerResponse(response)[0] ?? null;
}

export const imagePicker = {
  async pickPhotos({ limit }) {
    const response = await launchImageLibrary({
      ...PHOTO_OPTIONS,
      selectionLimit: limit,
    });
    // Without the system photo picker, Android ignores `selectionLimit`.
    return parsePickerResponse(response).slice(0, limit);
  },
  takePhoto: () => capturePhoto('back'),
  takeSelfie: () => capturePhoto('front'),
};
