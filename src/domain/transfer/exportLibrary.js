import { strToU8, zipSync } from 'fflate';
import { parseSections } from '../song/songSchema';
import { createFileName } from '../text/fileName';
import { foldText } from '../text/foldText';
import { formatChordPro } from './formatChordPro';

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
 * Returns `{ bytes, skippedSongs }`: a zip with one ChordPro file for each song, and the songs that
 * were left out because their stored sections are invalid.
 */
export function exportLibrary(songs) {
  const files = {};
  const skippedSongs = [];
  const usedNames = new Set();
  for (const song of songs) {
    if (parseSections(song.sections)) {
      files[createUniqueFileName(song.title, usedNames)] = strToU8(formatChordPro(song));
    } else {
      skippedSongs.push(song);
    }
  }
  return { bytes: zipSync(files), skippedSongs };
}
