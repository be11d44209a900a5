import { ConversionError } from '../chart/ConversionError';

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

/**
 * Returns the text of each chart in a file. ChordPro separates several songs with `{new_song}`.
 *
 * @throws {ConversionError} with reason "notUtf8", "notText" or "garbled".
 */
export function readChartTexts(bytes) {
  const text = decodeUtf8(bytes);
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
 * Returns the `fileName` in `path` and the `title` that it suggests, which is null if it is garbled.
 *
 * @example parseFilePath('Songs/River_Road.cho') // { fileName: 'River_Road.cho', title: 'River Road' }
 */
export function parseFilePath(path) {
  const fileName = path.split(/[/\\]/).at(-1).normalize('NFC');
  const title = fileName.replace(/\.[^.]*$/, '').replaceAll('_', ' ');
  return { fileName, title: GARBLED_PATTERN.test(title) ? null : title };
}
