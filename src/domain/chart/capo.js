import { findBestKey, inferKey } from '../chords/inferKey';
import { transposeKey } from '../chords/keys';
import { DEFAULT_KEY } from '../song/songSchema';
import { transposeSections } from './transposeSections';

/** Returns every chord of `sections` in playing order, repeated chords included. */
export function listChords(sections) {
  return sections
    .flatMap((section) => section.lines)
    .flatMap((line) => line.chords.map(({ chord }) => chord));
}

function findShapesKey(chords, statedKey, capo) {
  if (!statedKey) {
    return inferKey(chords) ?? DEFAULT_KEY;
  }
  const keyBelowCapo = transposeKey(statedKey, -capo);
  return findBestKey(chords, [statedKey, keyBelowCapo]) ?? keyBelowCapo;
}

/**
 * Takes the chords of `sections` as shapes behind `capo`, and returns `{ key, shapesKey, sections }`
 * at sounding pitch. `statedKey` may be absent, the key of the shapes or the sounding key: the
 * chords decide.
 */
export function convertToSoundingPitch(sections, statedKey, capo) {
  const shapesKey = findShapesKey(listChords(sections), statedKey, capo);
  const isSoundingKeyStated = statedKey && statedKey !== shapesKey;
  const key = isSoundingKeyStated ? statedKey : transposeKey(shapesKey, capo);
  return {
    key,
    shapesKey,
    sections: transposeSections(sections, { key: shapesKey, semitones: capo, targetKey: key }),
  };
}
