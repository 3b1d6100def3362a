import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

function getSharedDirectory() {
  return new Directory(Paths.cache, 'shared');
}

export const share = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ name, mimeType, content }) {
    // The file stays in the cache, because Android's receiving app reads it after this resolves.
    const file = new File(getSharedDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async removeSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
