import { z } from 'zod';
import { setlistContentSchema } from '../../../../functions/shared/setlistSchema';
import { createSetItem } from '../../../domain/setlist/editItems';

const optionalTextSchema = z.string().transform((text) => text.trim() || null);

/** Parses the form's values into the content of a setlist, without its items. */
export const detailsSchema = setlistContentSchema.pick({ name: true, date: true }).extend({
  venue: optionalTextSchema.pipe(setlistContentSchema.shape.venue),
  notes: optionalTextSchema.pipe(setlistContentSchema.shape.notes),
});

function getDetails({ name = '', date = null, venue, notes }) {
  return { name, date, venue: venue ?? '', notes: notes ?? '' };
}

/**
 * Returns the `{ id, baseVersion, details, items }` that the editor starts from: those of
 * `setlist`, of an undated copy of `sourceSetlist`, or else of a new setlist with one empty set.
 */
export function createInitialState({ setlist, sourceSetlist, createId, t }) {
  if (setlist) {
    const { id, version, items } = setlist;
    return { id, baseVersion: version, details: getDetails(setlist), items };
  }
  const content = sourceSetlist
    ? {
        ...sourceSetlist,
        name: t('setlists.menu.copyName', { name: sourceSetlist.name }),
        date: null,
      }
    : { items: [createSetItem({ id: createId(), kind: 'set' })] };
  return { id: createId(), baseVersion: 0, details: getDetails(content), items: content.items };
}
