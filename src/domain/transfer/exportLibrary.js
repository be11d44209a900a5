import { strToU8, zipSync } from 'fflate';
import { ConversionError } from '../chart/ConversionError';
import { createFileName } from '../text/fileName';
import { foldText } from '../text/foldText';
import { formatChordPro } from './formatChordPro';
import { mapInBatches } from './mapInBatches';

/** Names are compared folded, because most file systems ignore case. */
function createUniqueFileName(title, usedNames) {
  const baseName = createFileName(title, 'cho');
  let fileName = baseName;
  for (let copyNumber = 2; usedNames.has(foldText(fileName)); copyNumber += 1) {
    fileName = baseName.replace(/\.cho$/, ` (${copyNumber}).cho`);
  }
  usedNames.add(foldText(fileName));
  return fileName;
}

/**
 * Resolves with `{ bytes, skippedSongs }`: a zip with one ChordPro file for each song, and the songs
 * that were left out because their stored sections are invalid.
 */
export async function exportLibrary(songs) {
  const files = {};
  const skippedSongs = [];
  const usedNames = new Set();
  await mapInBatches(songs, (song) => {
    try {
      const bytes = strToU8(formatChordPro(song));
      files[createUniqueFileName(song.title, usedNames)] = bytes;
    } catch (error) {
      if (!(error instanceof ConversionError)) throw error;
      skippedSongs.push(song);
    }
  });
  return { bytes: zipSync(files), skippedSongs };
}
