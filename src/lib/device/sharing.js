import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  /** expo-sharing accepts only files, so text goes through React Native's share sheet. */
  async shareText(text) {
    await Share.share({ message: text });
  },

  /** `content` is a string or a Uint8Array. `fileName` comes from `createFileName`. */
  async shareFile({ fileName, content, mimeType }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
