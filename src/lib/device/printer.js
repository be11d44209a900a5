import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { sharing } from './sharing';

/** iOS rejects with this code when the user closes the print preview. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

/** Each function takes the `printDocument` that `createPrintDocument` returns. */
export const printer = {
  async showPrintPreview(printDocument) {
    try {
      await printAsync(printDocument);
    } catch (error) {
      if (error.code !== CANCELLED_ERROR_CODE) throw error;
    }
  },

  async sharePdf(printDocument, fileName) {
    const { uri } = await printToFileAsync(printDocument);
    const temporaryFile = new File(uri);
    const content = await temporaryFile.bytes();
    temporaryFile.delete();
    await sharing.shareFile({ fileName, content, mimeType: 'application/pdf' });
  },
};
