import { diffArrays } from 'diff';

/** The diff takes time proportional to this limit times the number of entries. */
const MAX_EDIT_LENGTH = 500;
/** A longer run of changes is split, so that both sides of a hunk fit on about one screen. */
const MAX_HUNK_LENGTH = 8;

const getSignature = (entry) => entry?.signature;

function pairByIndex(myEntries, theirEntries) {
  return Array.from({ length: Math.max(myEntries.length, theirEntries.length) }, (_, index) => ({
    mine: myEntries[index],
    theirs: theirEntries[index],
    isChanged: getSignature(myEntries[index]) !== getSignature(theirEntries[index]),
  }));
}

/** Pairs each entry with its counterpart, if any. Past MAX_EDIT_LENGTH, it pairs them by index. */
function alignEntries(myEntries, theirEntries) {
  const changes = diffArrays(myEntries.map(getSignature), theirEntries.map(getSignature), {
    maxEditLength: MAX_EDIT_LENGTH,
  });
  if (!changes) return pairByIndex(myEntries, theirEntries);

  const myRest = [...myEntries];
  const theirRest = [...theirEntries];
  const takePairs = (myCount, theirCount) =>
    pairByIndex(myRest.splice(0, myCount), theirRest.splice(0, theirCount));

  // A replacement is a removal followed by an addition.
  return changes.flatMap(({ added, removed, count }, index) => {
    if (removed) return takePairs(count, changes[index + 1]?.added ? changes[index + 1].count : 0);
    if (added) return changes[index - 1]?.removed ? [] : takePairs(0, count);
    return takePairs(count, count);
  });
}

function listSideEntries(pairs, side) {
  return pairs.flatMap((pair) => (pair[side] ? { ...pair[side], isChanged: pair.isChanged } : []));
}

/**
 * Compares two lists of entries by their `signature` strings. Returns the hunks that differ, each
 * `{ mine, theirs }`: that side's entries with `isChanged` added, between up to `contextCount`
 * unchanged ones. An entry with `isHunkStart` never continues the hunk before it.
 */
export function diffEntries(myEntries, theirEntries, { contextCount = 0 } = {}) {
  const pairs = alignEntries(myEntries, theirEntries);
  const hasChange = (group) => group.some((pair) => pair.isChanged);
  const groups = [[]];
  pairs.forEach((pair, index) => {
    const startIndex = Math.max(index - contextCount, 0);
    const isIncluded = hasChange(pairs.slice(startIndex, index + contextCount + 1));
    const { isHunkStart } = pair.mine ?? pair.theirs;
    if (!isIncluded || isHunkStart || groups.at(-1).length === MAX_HUNK_LENGTH) groups.push([]);
    if (isIncluded) groups.at(-1).push(pair);
  });
  return groups.filter(hasChange).map((group) => ({
    mine: listSideEntries(group, 'mine'),
    theirs: listSideEntries(group, 'theirs'),
  }));
}
