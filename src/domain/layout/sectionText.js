import { isTablatureLine } from '../chart/tablature';

const FIRST_WORD_COUNT = 5;

/** Returns the label of `section`, or its type's name translated by `t`. It can be "". */
export function getSectionName(section, t) {
  return section.label ?? t(`chart.sectionTypes.${section.type}`);
}

/** Returns "×2" for a section that is played twice, and "" for one that is played once. */
function getRepeatMark(section) {
  return section.repeat > 1 ? `×${section.repeat}` : '';
}

/** @example getSectionHeading({ label: 'Chorus', repeat: 2 }, t) // 'Chorus ×2' */
export function getSectionHeading(section, t) {
  return `${getSectionName(section, t)} ${getRepeatMark(section)}`.trim();
}

function getFirstWords(section) {
  const firstLine = section.lines.find(
    (line) => !line.chordOnly && line.text.trim() !== '' && !isTablatureLine(line),
  );
  const words = firstLine?.text.trim().split(/\s+/) ?? [];
  if (words.length <= FIRST_WORD_COUNT) return words.join(' ');
  return `${words
    .slice(0, FIRST_WORD_COUNT)
    .join(' ')
    .replace(/[,;:.]$/, '')}…`;
}

/** Returns what a drummer reads of `section`: `{ name, repeatMark, firstWords, notes }`. */
export function summarizeSection(section, t) {
  const firstWords = getFirstWords(section);
  const isInstrumental = firstWords === '' && section.lines.length > 0;
  return {
    name: getSectionName(section, t) || (isInstrumental ? t('chart.instrumental') : ''),
    repeatMark: getRepeatMark(section),
    firstWords,
    notes: [section.note, ...section.lines.map((line) => line.note)].filter(Boolean),
  };
}
