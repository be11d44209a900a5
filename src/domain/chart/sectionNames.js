import { SECTION_TYPES } from '../song/songSchema';
import { foldText } from '../text/foldText';

/** The folded English and Turkish words for each section name. A space also matches "-" or "". */
const ALIASES_BY_NAME = {
  intro: ['intro', 'introduction', 'giris', 'giris muzigi'],
  verse: ['verse', 'v', 'kita', 'dortluk'],
  chorus: ['chorus', 'ch', 'refrain', 'nakarat', 'nak'],
  bridge: ['bridge', 'middle 8', 'middle eight', 'kopru', 'meyan'],
  solo: ['solo', 'guitar solo', 'gitar solo'],
  pianosolo: ['piano solo', 'keyboard solo', 'klavye solo'],
  basssolo: ['bass solo', 'bas solo'],
  drumsolo: ['drum solo', 'davul solo'],
  saxsolo: ['sax solo', 'saksafon solo'],
  instrumental: ['instrumental', 'instr', 'inst', 'enstrumantal'],
  outro: ['outro', 'ending', 'coda', 'final', 'cikis', 'bitis', 'kapanis'],
  prechorus: ['pre chorus', 'on nakarat', 'nakarat oncesi'],
  postchorus: ['post chorus'],
  interlude: ['interlude', 'ara', 'ara nagme', 'ara muzik', 'ara saz', 'gecis'],
  break: ['break', 'breakdown'],
  hook: ['hook'],
  part: ['part', 'bolum'],
  riff: ['riff'],
  tag: ['tag'],
  turnaround: ['turnaround'],
  vamp: ['vamp'],
};

const NAME_BY_ALIAS = new Map(
  Object.entries(ALIASES_BY_NAME).flatMap(([name, aliases]) =>
    aliases.map((alias) => [alias.replaceAll(' ', ''), name]),
  ),
);

const ALIAS_ALTERNATIVES = Object.values(ALIASES_BY_NAME)
  .flat()
  .sort((first, second) => second.length - first.length)
  .join('|')
  .replaceAll(' ', '[ -]?');

const NAME_PATTERN = new RegExp(
  '^(?:(?:repeat|last|final|son|tekrar) (?:the )?)?' +
    '(?:(\\d{1,2})(?:\\.|st|nd|rd|th)? ?)?' +
    `(${ALIAS_ALTERNATIVES})(?![a-z])\\.?` +
    '(?:[ -]?(\\d{1,2}[a-d]?|[a-d]|i{1,3}|iv)(?![a-z\\d]))?' +
    '(?: (?:repeat|again|tekrari?)(?![a-z]))?',
);

function getSectionType(name) {
  if (name === 'instrumental' || name.endsWith('solo')) {
    return 'solo';
  }
  return SECTION_TYPES.includes(name) ? name : 'other';
}

/**
 * Reads a section label in English or Turkish. `isKnown` says that it starts with a section name,
 * and `isExact` that nothing but a number follows. An unknown label is its own `name`.
 *
 * @example parseSectionName('2. Kıta')
 * // { name: 'verse', number: '2', type: 'verse', isKnown: true, isExact: true }
 */
export function parseSectionName(label) {
  const foldedLabel = foldText(label);
  const match = NAME_PATTERN.exec(foldedLabel);
  if (!match) {
    return { name: foldedLabel, number: '', type: 'other', isKnown: false, isExact: false };
  }
  const [matchedText, ordinal, alias, number] = match;
  const name = NAME_BY_ALIAS.get(alias) ?? NAME_BY_ALIAS.get(alias.replace(/[ -]/g, ''));
  return {
    name,
    number: number ?? ordinal ?? '',
    type: getSectionType(name),
    isKnown: true,
    isExact: matchedText === foldedLabel,
  };
}
