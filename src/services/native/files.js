import { File } from 'expo-file-system';

import { DeviceError } from '../DeviceError';

export const files = {
  async getUploadPart({ uri, name, type }) {
    // React Native reports a missing file as a network error, which a queue would retry forever.
    if (uri.startsWith('file://') && !new File(uri).exists) {
      throw new DeviceError(
        'failed',
        `The file with name=${name} no longer exists`,
      );
    }
    return { uri, name, type };
  },
  async remove({ uri }) {
    const file = new File(uri);
    if (file.exists) {
      file.delete();
    }
  },
};
