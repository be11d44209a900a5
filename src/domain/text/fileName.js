/** At 4 bytes each, this leaves room for a counter and an extension within 255 bytes. */
const MAX_STEM_CODE_POINT_COUNT = 60;
const FALLBACK_STEM = 'Tutti';
const UNSAFE_CHARACTER_PATTERN = /[\\/:*?"<>|#%[\]{}^`\p{Cc}\p{Cf}\p{Cs}\s]+/gu;
const WINDOWS_DEVICE_PATTERN = /^(?:con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/**
 * Returns a file name that is valid on iOS and Android, in a file URI and in a zip that is
 * unpacked on any system. `extension` has no dot.
 *
 * @example createFileName('AC/DC: Live?', 'cho') // 'AC DC Live.cho'
 */
export function createFileName(title, extension) {
  const safeTitle = title
    .normalize('NFC')
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/^[. ]+/, '');
  const stem = Array.from(safeTitle)
    .slice(0, MAX_STEM_CODE_POINT_COUNT)
    .join('')
    .replace(/[. ]+$/, '')
    .replace(WINDOWS_DEVICE_PATTERN, '$&_');
  return `${stem || FALLBACK_STEM}.${extension}`;
}
