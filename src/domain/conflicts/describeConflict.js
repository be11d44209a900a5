import { setlistContentSchema } from '../../../functions/shared/setlistSchema';
import { songContentSchema } from '../song/songSchema';
import { diffCharts } from './diffCharts';
import { diffSetItems } from './diffSetItems';

const FIELD_NAMES = {
  songs: Object.keys(songContentSchema.shape).filter((name) => name !== 'sections'),
  setlists: Object.keys(setlistContentSchema.shape).filter((name) => name !== 'items'),
};

const OUTCOMES = {
  bothEdited: { mine: 'overwrite', theirs: 'discard' },
  mineDeleted: { mine: 'delete', theirs: 'cancelDeletion' },
  theirsDeleted: { mine: 'restore', theirs: 'acceptDeletion' },
  bothDeleted: { mine: 'overwrite', theirs: 'discard' },
};

export function findConflict(conflicts, { collectionName, documentId }) {
  return conflicts.find(
    (conflict) => conflict.collectionName === collectionName && conflict.documentId === documentId,
  );
}

/** Returns "bothEdited", "mineDeleted", "theirsDeleted" or "bothDeleted". */
export function getConflictKind({ mine, theirs }) {
  if (mine.deletedAt === null) return theirs.deletedAt === null ? 'bothEdited' : 'theirsDeleted';
  return theirs.deletedAt === null ? 'mineDeleted' : 'bothDeleted';
}

/** Names the effect of keeping `side`, "mine" or "theirs": see OUTCOMES. */
export function getChoiceOutcome(conflict, side) {
  return OUTCOMES[getConflictKind(conflict)][side];
}

/** Returns whether keeping `side` undoes a song's deletion, which has removed it from setlists. */
export function isSongRestored({ collectionName, mine, theirs }, side) {
  const [kept, discarded] = side === 'mine' ? [mine, theirs] : [theirs, mine];
  return collectionName === 'songs' && kept.deletedAt === null && discarded.deletedAt !== null;
}

/**
 * Returns what differs between the two versions of a conflict: a
 * `{ kind: 'field', fieldName, mine, theirs }` per field, then the result of `diffCharts` or
 * `diffSetItems`.
 */
export function listDifferences({ collectionName, mine, theirs }, songsById) {
  const fieldDifferences = FIELD_NAMES[collectionName]
    .filter((name) => (mine[name] || null) !== (theirs[name] || null))
    .map((name) => ({ kind: 'field', fieldName: name, mine: mine[name], theirs: theirs[name] }));
  return fieldDifferences.concat(
    collectionName === 'songs'
      ? diffCharts(mine.sections, theirs.sections)
      : diffSetItems(mine.items, theirs.items, songsById),
  );
}
