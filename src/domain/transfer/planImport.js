import { ConversionError } from '../chart/ConversionError';
import { convertChart } from '../chart/convertChart';
import { createDuplicateIndex } from '../song/duplicateSongs';
import { parseFilePath, readChartTexts } from './readChartFile';
import { checkFileCount, unpackFiles } from './unpackFiles';

function getConversionReason(error) {
  if (error instanceof ConversionError) {
    return error.reason;
  }
  throw error;
}

/** Returns `{ fileName, title, chartText }` for each chart of a file, or one `{ fileName, reason }`. */
function readCharts({ name, bytes, reason }) {
  const { fileName, title } = parseFilePath(name);
  if (reason) {
    return [{ fileName, reason }];
  }
  try {
    return readChartTexts(bytes).map((chartText) => ({ fileName, title, chartText }));
  } catch (error) {
    return [{ fileName, reason: getConversionReason(error) }];
  }
}

function convertToEntry({ title, chartText, reason }) {
  if (reason) {
    return { status: 'unreadable', reason };
  }
  try {
    // `song` holds the sections as a string; the arrays of 5,000 songs are not kept in memory too.
    const { sections, ...conversion } = convertChart(chartText, { fallbackTitle: title ?? '' });
    if (title === null && !conversion.statedFields.title) {
      return { status: 'unreadable', reason: 'garbledName' };
    }
    return { status: 'new', ...conversion };
  } catch (error) {
    return { status: 'unreadable', reason: getConversionReason(error) };
  }
}

/**
 * Reads `files`, each a `{ name, bytes }` chart or zip, and returns one entry for each song or
 * unreadable file. An entry has `id`, `fileName` and a `status`:
 * - "new", with the result of `convertChart` except `sections`;
 * - "duplicate", with the same and either `existingSong`, one of `existingSongs`, or
 *   `earlierEntryId`, the id of a "new" entry. The other one is null;
 * - "unreadable", with `reason`.
 *
 * @throws {ConversionError} with reason "tooManyFiles" or "importTooLarge".
 */
export function planImport(files, existingSongs) {
  const charts = unpackFiles(files).flatMap(readCharts);
  checkFileCount(charts.length);
  const libraryIndex = createDuplicateIndex(existingSongs);
  const batchIndex = createDuplicateIndex([]);

  return charts.map((chart, index) => {
    const entry = { id: `entry-${index + 1}`, fileName: chart.fileName, ...convertToEntry(chart) };
    if (entry.status === 'unreadable') {
      return entry;
    }
    const existingSong = libraryIndex.findDuplicate(entry.song);
    const earlierEntryId = existingSong ? null : batchIndex.findDuplicate(entry.song)?.id;
    if (existingSong || earlierEntryId) {
      return { ...entry, status: 'duplicate', existingSong, earlierEntryId };
    }
    batchIndex.addSong({ ...entry.song, id: entry.id });
    return entry;
  });
}
