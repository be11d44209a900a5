/** The files or songs that are handled between two chances for the screen to update. */
const BATCH_SIZE = 25;

/**
 * Resolves with the result of `mapItem` for each of `items`, and yields to the event loop between
 * batches. `onProgress({ doneCount, totalCount })` is called before each batch; by throwing, it
 * cancels the remaining ones.
 */
export async function mapInBatches(items, mapItem, onProgress) {
  const results = [];
  while (results.length < items.length) {
    const doneCount = results.length;
    onProgress?.({ doneCount, totalCount: items.length });
    if (doneCount > 0) {
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    const batch = items.slice(doneCount, doneCount + BATCH_SIZE);
    results.push(...(await Promise.all(batch.map((item) => mapItem(item)))));
  }
  return results;
}
