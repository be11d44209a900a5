import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const filePicker = {
  /** Resolves to `[{ name, size, readBytes() }]`, which is empty if the user cancels. */
  async pickFiles() {
    // Chart extensions such as .cho have no registered type, so the picker cannot filter by type.
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return { name, size: file.size, readBytes: () => file.bytes() };
    });
  },
};
