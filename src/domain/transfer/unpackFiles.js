import { getConversionReason } from '../chart/ConversionError';
import { checkImportSize } from './importLimits';
import { listZipFiles } from './listZipFiles';
import { readFileBytes } from './readChartFile';

async function unpackZip(file) {
  try {
    return listZipFiles(await readFileBytes(file));
  } catch (error) {
    if (error.reason === 'tooManyFiles') {
      throw error;
    }
    return [{ name: file.name, size: 0, reason: getConversionReason(error) }];
  }
}

/**
 * Resolves with `files`, each zip replaced by the files in it, or by one `{ name, reason }` if it
 * cannot be listed. The limits are checked before a file is read, and again before one is inflated.
 *
 * @throws {ConversionError} with reason "tooManyFiles" or "importTooLarge".
 */
export async function unpackFiles(files) {
  checkImportSize(files);
  const fileLists = await Promise.all(
    files.map((file) => (/\.zip$/i.test(file.name) ? unpackZip(file) : [file])),
  );
  const unpackedFiles = fileLists.flat();
  checkImportSize(unpackedFiles);
  return unpackedFiles;
}
