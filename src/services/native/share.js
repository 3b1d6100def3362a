import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const share = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ name, mimeType, content }) {
    // The file stays in the cache, because Android's receiving app reads it after this resolves.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
