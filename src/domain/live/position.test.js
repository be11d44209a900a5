import { buildItems, buildPosition, UNPLANNED_BREAK } from '../../../tests/support/liveBuilders';
import { recordOfflineItem, shouldKeepLocalPosition } from './position';

test.each([
  ['stays while the session does not move', 'd', false, UNPLANNED_BREAK, true],
  ['chosen online ends when the session moves', 'd', false, buildPosition('a b'), false],
  ['chosen offline stays while the session is behind', 'd', true, buildPosition('a b'), true],
  ['chosen offline ends when the session reaches it', 'b', true, buildPosition('a b'), false],
  ['chosen offline ends when the session passes it', 'b', true, buildPosition('a c'), false],
  ['on the interrupted song ends with the break', 'a', true, buildPosition('a'), false],
])('a local position %s', (title, itemId, isChosenOffline, session, isExpectedToStay) => {
  const localPosition = { itemId, isChosenOffline };

  expect(shouldKeepLocalPosition(localPosition, UNPLANNED_BREAK, session, buildItems())).toBe(
    isExpectedToStay,
  );
});

test('recordOfflineItem drops the items after one that is shown again', () => {
  const offlineItems = recordOfflineItem(recordOfflineItem([], 'b', 10), 'c', 20);

  expect(recordOfflineItem(offlineItems, 'b', 30)).toEqual([{ itemId: 'b', startedAtMs: 10 }]);
});
