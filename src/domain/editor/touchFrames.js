// A target is a word or a chord, drawn at `{ x, y, width, rowHeight }`. Its `frame` is the larger
// `{ left, top, width, height }` that takes its touches.

/** The points that a frame extends beside a target that is wide enough by itself. */
const MIN_MARGIN = 6;

const getCenterX = ({ x, width }) => x + width / 2;

/** Returns the x between two adjacent targets. A wide target yields its edge to a narrow one. */
function getBoundaryX(first, second, touchTargetSize) {
  const gapCenterX = (first.x + first.width + second.x) / 2;
  const radius = Math.min(touchTargetSize, getCenterX(second) - getCenterX(first)) / 2;
  return Math.min(Math.max(gapCenterX, getCenterX(first) + radius), getCenterX(second) - radius);
}

/**
 * Gives each of `targets`, in reading order, a frame as tall as its row. The frames never overlap,
 * and each is at least `touchTargetSize` wide where its neighbours leave the room.
 */
export function addFrames(targets, { touchTargetSize }) {
  return targets.map((target, index) => {
    const { x, y, width, rowHeight } = target;
    const [previous, next] = [targets[index - 1], targets[index + 1]];
    const minX = previous?.y === y ? getBoundaryX(previous, target, touchTargetSize) : -Infinity;
    const maxX = next?.y === y ? getBoundaryX(target, next, touchTargetSize) : Infinity;
    const margin = Math.max(MIN_MARGIN, (touchTargetSize - width) / 2);
    const left = Math.max(minX, x - margin);
    const right = Math.min(maxX, x + width + margin);
    return { ...target, frame: { left, top: y, width: right - left, height: rowHeight } };
  });
}

/**
 * Returns the frame of `chord` in a lyric line. `chord` and `words` come from `addFrames`.
 *
 * A tap on a chord and a tap on the word that it starts do the same, so over a wide word the frame
 * keeps the row's height. Any other frame lies in the space above the lyrics.
 */
export function fitChordFrame(chord, words, { touchTargetSize, chordRowHeight }) {
  const { frame } = chord;
  const word = words.find(({ x, y }) => x === chord.x && y === chord.y);
  if (word) {
    const left = Math.max(frame.left, word.frame.left);
    if (left + frame.width <= word.frame.left + word.frame.width) return { ...frame, left };
  }
  const height = Math.max(touchTargetSize, chordRowHeight);
  return { ...frame, top: chord.y - (height - chordRowHeight) / 2, height };
}
