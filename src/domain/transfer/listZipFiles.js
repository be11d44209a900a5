import { strFromU8, unzipSync } from 'fflate';
import { ConversionError } from '../chart/ConversionError';
import { checkZipEntryCount } from './importLimits';
import { isChartFileName } from './readChartFile';

/** Each pass over a zip scans its whole directory, so one pass inflates this many entries. */
const ENTRIES_PER_PASS = 200;
/** Each damaged entry costs one more pass. */
const MAX_DAMAGED_ENTRY_COUNT = 10;
const SYSTEM_ENTRY_PATTERN =
  /(?:^|[/\\])(?:__MACOSX[/\\]|\._|(?:\.DS_Store|Thumbs\.db|desktop\.ini)?$)/;

/** macOS writes UTF-8 names without marking them, which fflate would read as Latin-1. */
function readZip(bytes, filter) {
  return unzipSync(bytes, { filter, filenameDecoder: (nameBytes) => strFromU8(nameBytes) });
}

function listEntries(bytes) {
  const entries = [];
  const recordEntry = ({ name, size, originalSize }) => {
    entries.push({ name, size: Math.max(size, originalSize) });
    checkZipEntryCount(entries.length);
    return false;
  };
  try {
    readZip(bytes, recordEntry);
  } catch (error) {
    if (error instanceof ConversionError) {
      throw error;
    }
    throw new ConversionError('damagedZip', 'bytes have no valid zip directory', { cause: error });
  }
  return entries.filter(({ name }) => !SYSTEM_ENTRY_PATTERN.test(name));
}

/** Returns the bytes of each chart by name. fflate stops at a damaged entry, so retry without it. */
function inflateCharts(bytes, entries) {
  const names = new Set(entries.map(({ name }) => name).filter(isChartFileName));
  let currentName;
  const selectEntry = ({ name }) => {
    currentName = name;
    return names.has(name);
  };
  for (let damagedCount = 0; damagedCount <= MAX_DAMAGED_ENTRY_COUNT; damagedCount += 1) {
    try {
      return readZip(bytes, selectEntry);
    } catch {
      names.delete(currentName);
    }
  }
  return {};
}

/**
 * Returns `{ name, size, readBytes() }` for each file in a zip, and inflates nothing until a file is
 * read. Only chart files can be read.
 *
 * @throws {ConversionError} with reason "damagedZip", "empty" or "tooManyFiles".
 */
export function listZipFiles(bytes) {
  const entries = listEntries(bytes);
  if (entries.length === 0) {
    throw new ConversionError('empty', 'the zip has no files');
  }
  const chartsByStartIndex = {};

  function readEntry({ name }, index) {
    const startIndex = index - (index % ENTRIES_PER_PASS);
    const endIndex = startIndex + ENTRIES_PER_PASS;
    chartsByStartIndex[startIndex] ??= inflateCharts(bytes, entries.slice(startIndex, endIndex));
    if (!chartsByStartIndex[startIndex][name]) {
      throw new ConversionError('damagedZip', `entry "${name}" cannot be inflated`);
    }
    return chartsByStartIndex[startIndex][name];
  }

  return entries.map((entry, index) => ({ ...entry, readBytes: () => readEntry(entry, index) }));
}
