import { getConversionReason } from '../chart/ConversionError';
import { convertChart } from '../chart/convertChart';
import { createDuplicateIndex } from '../song/duplicateSongs';
import { correctNameOrder } from './correctNameOrder';
import { checkFileCount } from './importLimits';
import { mapInBatches } from './mapInBatches';
import { parseFilePath, readChartTexts } from './readChartFile';
import { unpackFiles } from './unpackFiles';

/** Resolves with `{ fileName, fileStem, chartText }` for each chart, or one `{ fileName, reason }`. */
async function readCharts(file) {
  const { fileName, fileStem } = parseFilePath(file.name);
  if (file.reason) {
    return [{ fileName, reason: file.reason }];
  }
  try {
    const chartTexts = await readChartTexts(file);
    return chartTexts.map((chartText) => ({ fileName, fileStem, chartText }));
  } catch (error) {
    return [{ fileName, reason: getConversionReason(error) }];
  }
}

function convertToEntry({ fileName, fileStem, chartText, reason }) {
  if (reason) {
    return { fileName, status: 'unreadable', reason };
  }
  try {
    // `song` holds the sections as a string; the arrays of 5,000 songs are not kept in memory too.
    const { sections, ...conversion } = convertChart(chartText, { fileStem: fileStem ?? '' });
    if (fileStem === null && !conversion.statedFields.title) {
      return { fileName, status: 'unreadable', reason: 'garbledName' };
    }
    return { fileName, status: 'new', ...conversion };
  } catch (error) {
    return { fileName, status: 'unreadable', reason: getConversionReason(error) };
  }
}

function markDuplicates(entries, existingSongs) {
  const libraryIndex = createDuplicateIndex(existingSongs);
  const importIndex = createDuplicateIndex([]);
  return entries.map((entry) => {
    if (entry.status === 'unreadable') {
      return entry;
    }
    const existingSong = libraryIndex.findDuplicate(entry.song);
    const earlierEntryId = existingSong ? null : importIndex.findDuplicate(entry.song)?.id;
    if (existingSong || earlierEntryId) {
      return { ...entry, status: 'duplicate', existingSong, earlierEntryId };
    }
    importIndex.addSong({ ...entry.song, id: entry.id });
    return entry;
  });
}

/**
 * Reads `files`, each a `{ name, size, readBytes() }` chart or zip, and resolves with one entry for
 * each song or unreadable file. An entry has `id`, `fileName` and a `status`:
 * - "new", with the result of `convertChart` except `sections`;
 * - "duplicate", with the same and either `existingSong`, one of `existingSongs`, or
 *   `earlierEntryId`, the id of a "new" entry. The other one is null;
 * - "unreadable", with `reason`.
 *
 * `onProgress` is that of `mapInBatches`, and also gets a `step`: "reading" or "converting".
 *
 * @throws {ConversionError} with reason "tooManyFiles" or "importTooLarge".
 */
export async function planImport(files, existingSongs, onProgress) {
  const runStep = (step, items, mapItem) =>
    mapInBatches(items, mapItem, (counts) => onProgress?.({ step, ...counts }));

  const charts = (await runStep('reading', await unpackFiles(files), readCharts)).flat();
  checkFileCount(charts.length);
  const results = await runStep('converting', charts, convertToEntry);
  const entries = results.map((result, index) => ({ id: `entry-${index + 1}`, ...result }));
  return markDuplicates(correctNameOrder(entries, existingSongs), existingSongs);
}
