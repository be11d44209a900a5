import { getTonic, isMinorKey } from '../chords/keys';
import { getPitchClass, wrapSemitones } from '../chords/notes';

/** Keys rise from Ab, which reads as alphabetical, and each major key precedes its minor. */
function getKeyRank(key) {
  const semitones = wrapSemitones(getPitchClass(getTonic(key)) - getPitchClass('Ab'));
  return semitones * 2 + Number(isMinorKey(key));
}

function compareMissingLast(first, second) {
  return Number(!first) - Number(!second);
}

const COMPARATORS = {
  title: () => 0,
  artist: (first, second, compareTexts) =>
    compareMissingLast(first.artist, second.artist) ||
    compareTexts(first.artist ?? '', second.artist ?? ''),
  key: (first, second) => getKeyRank(first.key) - getKeyRank(second.key),
  tempo: (first, second) => compareMissingLast(first.bpm, second.bpm) || first.bpm - second.bpm,
};

/** Constructing a collator loads locale data, and the library is sorted again at every change. */
const collatorsByLanguage = {};

/**
 * Returns a copy of `songs` sorted by `sortOrder` ("title", "artist", "key" or "tempo") and then by
 * title, in the collation of `language`. Songs with no artist or tempo come last.
 */
export function sortSongs(songs, sortOrder, language) {
  collatorsByLanguage[language] ??= new Intl.Collator(language, { numeric: true });
  const compareTexts = collatorsByLanguage[language].compare;
  const compareSongs = COMPARATORS[sortOrder];
  return [...songs].sort(
    (first, second) =>
      compareSongs(first, second, compareTexts) || compareTexts(first.title, second.title),
  );
}
