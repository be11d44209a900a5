import { ConversionError } from '../chart/ConversionError';

const CHART_NAME_PATTERN = /\.(?:cho|chordpro|chopro|crd|pro|onsong|txt)$/i;
/** Control characters, or the start of an RTF, PDF, HTML or XML document. */
const NOT_PLAIN_TEXT_PATTERN =
  /[\0-\x08\x0e-\x19\x1b-\x1f]|^\s*(?:\{\\rtf|%PDF-|<(?:!doctype|html|\?xml))/i;
/** A replacement character, or UTF-8 that was once read as Windows-1252, such as "Ã¼" for "ü". */
const GARBLED_PATTERN = /[\ufffd\x80-\x84\x86-\x9f]|[ÂÃÄÅ][\xa1-\xbfŸž]|Â\xa0|â€|ï»¿/;
const NEW_SONG_PATTERN = /^\{(?:new_song|ns)\}/im;

function decodeUtf8(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ConversionError('notUtf8', 'bytes are not valid UTF-8', { cause: error });
  }
}

export function isChartFileName(name) {
  return CHART_NAME_PATTERN.test(name);
}

/** @throws {ConversionError} with reason "readFailed", as for a cloud file while offline. */
export async function readFileBytes({ name, readBytes }) {
  try {
    return await readBytes();
  } catch (error) {
    if (error instanceof ConversionError) {
      throw error;
    }
    throw new ConversionError('readFailed', `file "${name}" cannot be read`, { cause: error });
  }
}

/**
 * Resolves with the text of each chart in `file`. ChordPro separates songs with `{new_song}`.
 *
 * @throws {ConversionError} with the reason why `file` is unreadable.
 */
export async function readChartTexts(file) {
  if (!isChartFileName(file.name)) {
    throw new ConversionError('unsupportedType', `file "${file.name}" has no chart extension`);
  }
  const text = decodeUtf8(await readFileBytes(file));
  if (NOT_PLAIN_TEXT_PATTERN.test(text)) {
    throw new ConversionError('notText', 'bytes hold binary data or a formatted document');
  }
  const garbledIndex = text.search(GARBLED_PATTERN);
  if (garbledIndex !== -1) {
    throw new ConversionError('garbled', `text is misencoded at index ${garbledIndex}`);
  }
  const chartTexts = text.split(NEW_SONG_PATTERN).filter((chartText) => chartText.trim() !== '');
  return chartTexts.length > 0 ? chartTexts : [''];
}

/**
 * Returns the `fileName` in `path`, and its `fileStem`, which is null if it is garbled.
 *
 * @example parseFilePath('Set/Tin_Roof.cho') // { fileName: 'Tin_Roof.cho', fileStem: 'Tin Roof' }
 */
export function parseFilePath(path) {
  const fileName = path.split(/[/\\]/).at(-1).normalize('NFC');
  // Text editors and Android's storage providers can save "Song.cho" as "Song.cho.txt".
  const fileStem = fileName
    .replace(/\.txt$/i, '')
    .replace(CHART_NAME_PATTERN, '')
    .replaceAll('_', ' ');
  return { fileName, fileStem: GARBLED_PATTERN.test(fileStem) ? null : fileStem };
}
