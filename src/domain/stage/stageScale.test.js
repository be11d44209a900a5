import { snapStageScale } from './stageScale';

test.each([
  [0.4, 1.5],
  [2.3, 2.25],
  [9, 3],
])('the scale %s snaps to %s', (scale, expectedScale) => {
  expect(snapStageScale(scale)).toBe(expectedScale);
});
