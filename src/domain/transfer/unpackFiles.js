import { strFromU8, unzipSync } from 'fflate';
import { ConversionError } from '../chart/ConversionError';

export const MAX_IMPORT_FILE_COUNT = 5_000;
export const MAX_IMPORT_BYTES = 50_000_000;
/** Leaves room for a directory entry and a macOS resource file beside each file. */
const MAX_ZIP_ENTRY_COUNT = 4 * MAX_IMPORT_FILE_COUNT;
/** Each damaged entry costs one more pass over its zip. */
const MAX_DAMAGED_ENTRY_COUNT = 10;

const CHART_NAME_PATTERN = /\.(?:cho|chordpro|chopro|crd|pro|onsong|txt)$/i;
const SYSTEM_ENTRY_PATTERN =
  /(?:^|[/\\])(?:__MACOSX[/\\]|\._|(?:\.DS_Store|Thumbs\.db|desktop\.ini)?$)/;

/** @throws {ConversionError} with reason "tooManyFiles" if `fileCount` exceeds `maxCount`. */
export function checkFileCount(fileCount, maxCount = MAX_IMPORT_FILE_COUNT) {
  if (fileCount > maxCount) {
    throw new ConversionError('tooManyFiles', `fileCount ${fileCount} exceeds ${maxCount}`);
  }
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

function isZip({ name }) {
  return /\.zip$/i.test(name);
}

/** macOS writes UTF-8 names without marking them, which fflate would read as Latin-1. */
function readZip(bytes, filter) {
  return unzipSync(bytes, { filter, filenameDecoder: (nameBytes) => strFromU8(nameBytes) });
}

/** Returns the `{ name, size }` of each file in a zip without inflating it, or null if damaged. */
function listZipEntries(bytes) {
  const entries = [];
  const recordEntry = ({ name, size, originalSize }) => {
    entries.push({ name, size: Math.max(size, originalSize) });
    checkFileCount(entries.length, MAX_ZIP_ENTRY_COUNT);
    return false;
  };
  try {
    readZip(bytes, recordEntry);
  } catch (error) {
    if (error instanceof ConversionError) {
      throw error;
    }
    return null;
  }
  return entries.filter(({ name }) => !SYSTEM_ENTRY_PATTERN.test(name));
}

/** Returns the bytes of each chart by name. fflate stops at a damaged entry, so retry without it. */
function inflateCharts(bytes) {
  const damagedNames = [];
  let currentName;
  const selectEntry = ({ name }) => {
    currentName = name;
    const isChart = CHART_NAME_PATTERN.test(name) && !SYSTEM_ENTRY_PATTERN.test(name);
    return isChart && !damagedNames.includes(name);
  };
  while (damagedNames.length <= MAX_DAMAGED_ENTRY_COUNT) {
    try {
      return readZip(bytes, selectEntry);
    } catch {
      damagedNames.push(currentName);
    }
  }
  return {};
}

function describeFile(name, bytes) {
  if (!CHART_NAME_PATTERN.test(name)) {
    return { name, reason: 'unsupportedType' };
  }
  return bytes ? { name, bytes } : { name, reason: 'damagedZip' };
}

function unpackZip({ name, bytes }, entries) {
  if (!entries?.length) {
    return [{ name, reason: entries ? 'empty' : 'damagedZip' }];
  }
  const bytesByName = inflateCharts(bytes);
  return entries.map((entry) => describeFile(entry.name, bytesByName[entry.name]));
}

/**
 * Returns `files` with each zip replaced by its content: `{ name, bytes }` for a chart file, and
 * `{ name, reason }` for any other. The limits are checked before anything is inflated.
 *
 * @throws {ConversionError} with reason "tooManyFiles" or "importTooLarge".
 */
export function unpackFiles(files) {
  const entryLists = files.map((file) =>
    isZip(file) ? listZipEntries(file.bytes) : [{ name: file.name, size: file.bytes.length }],
  );
  checkImportSize(entryLists.flatMap((entryList) => entryList ?? []));
  return files.flatMap((file, index) =>
    isZip(file) ? unpackZip(file, entryLists[index]) : [describeFile(file.name, file.bytes)],
  );
}
