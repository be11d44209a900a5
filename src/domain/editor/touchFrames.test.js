import { addFrames, fitChordFrame } from './touchFrames';

const METRICS = { touchTargetSize: 44, chordRowHeight: 28 };

const buildTarget = (x, width, y = 0) => ({ x, y, width, rowHeight: 60 });

function listFrameEdges(targets) {
  return addFrames(targets, METRICS).map(({ frame }) => [frame.left, frame.left + frame.width]);
}

test.each([
  ['a lone narrow target gets 44 pt', [buildTarget(100, 10)], [[83, 127]]],
  [
    'wide targets meet in the middle of their gap',
    [buildTarget(0, 60), buildTarget(64, 60)],
    [
      [-6, 62],
      [62, 130],
    ],
  ],
  [
    'a wide target yields its edge to a narrow one',
    [buildTarget(0, 100), buildTarget(104, 10)],
    [
      [-6, 87],
      [87, 131],
    ],
  ],
  [
    'narrow targets meet halfway between their centres',
    [buildTarget(0, 10), buildTarget(14, 30)],
    [
      [-17, 17],
      [17, 51],
    ],
  ],
  [
    'targets on different rows do not limit each other',
    [buildTarget(0, 10), buildTarget(0, 10, 60)],
    [
      [-17, 27],
      [-17, 27],
    ],
  ],
])('addFrames: %s', (_, targets, expectedEdges) => {
  expect(listFrameEdges(targets)).toEqual(expectedEdges);
});

test.each([
  [
    'that starts a wide word is as tall as the row',
    buildTarget(100, 60),
    { left: 94, top: 0, height: 60 },
  ],
  [
    'that starts a narrow word stays above the lyrics',
    buildTarget(100, 10),
    { left: 90, top: -8, height: 44 },
  ],
  ['inside a word stays above the lyrics', buildTarget(80, 90), { left: 90, top: -8, height: 44 }],
])('the frame of a chord %s', (_, word, expectedFrame) => {
  const [chord] = addFrames([buildTarget(100, 24)], METRICS);
  const words = addFrames([word], METRICS);
  expect(fitChordFrame(chord, words, METRICS)).toEqual({ width: 44, ...expectedFrame });
});
