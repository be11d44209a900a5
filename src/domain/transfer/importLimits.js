import { ConversionError } from '../chart/ConversionError';

const MAX_IMPORT_FILE_COUNT = 5_000;
const MAX_IMPORT_BYTES = 50_000_000;
/** Leaves room for a directory entry and a macOS resource file beside each file. */
const MAX_ZIP_ENTRY_COUNT = 4 * MAX_IMPORT_FILE_COUNT;

/** @throws {ConversionError} with reason "tooManyFiles" if `fileCount` exceeds `maxCount`. */
export function checkFileCount(fileCount, maxCount = MAX_IMPORT_FILE_COUNT) {
  if (fileCount > maxCount) {
    throw new ConversionError('tooManyFiles', `fileCount ${fileCount} exceeds ${maxCount}`);
  }
}

/** @throws {ConversionError} with reason "tooManyFiles". */
export function checkZipEntryCount(entryCount) {
  checkFileCount(entryCount, MAX_ZIP_ENTRY_COUNT);
}

/** @throws {ConversionError} if `files`, each with a `size` in bytes, exceed the import limits. */
export function checkImportSize(files) {
  checkFileCount(files.length);
  const byteCount = files.reduce((sum, { size }) => sum + size, 0);
  if (byteCount > MAX_IMPORT_BYTES) {
    const message = `files unpack to ${byteCount} bytes, which exceeds ${MAX_IMPORT_BYTES}`;
    throw new ConversionError('importTooLarge', message);
  }
}
