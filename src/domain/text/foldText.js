/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS = { ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l' };
const NEEDS_FOLDING_PATTERN = /[^ -~]|['`]| {2}/;

/**
 * Returns `text` for comparison: in lower case, with no accents or apostrophes, and with single
 * spaces. Turkish I, İ, ı and i all become "i", whatever the device's language.
 *
 * @example foldText(' Şımarık ') // 'simarik'
 */
export function foldText(text) {
  if (!NEEDS_FOLDING_PATTERN.test(text)) {
    return text.toLowerCase().trim();
  }
  return text
    .replace(/['‘’`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ıßæœøđł]/g, (letter) => BASE_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();
}
