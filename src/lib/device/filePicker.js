import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const filePicker = {
  /** Resolves to `[{ name, size, readBytes() }]`, which is empty if the user cancels. */
  async pickFiles() {
    // Chart extensions such as .cho have no registered type, so the picker cannot filter by type.
    // A copy to the cache would run on the main thread, and fail the whole pick for one bad file.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    return (assets ?? []).map(({ name, size, uri }) => ({
      name,
      // An Android document provider may not know the size of a remote file.
      size: size ?? 0,
      readBytes: () => new File(uri).bytes(),
    }));
  },
};
