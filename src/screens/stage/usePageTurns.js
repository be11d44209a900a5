import { useState } from 'react';
import { findPageIndex } from '../../domain/layout/paginateChart';
import { resolveTurn } from '../../domain/stage/pageTurns';

/**
 * Returns `{ pageIndex, pageCount, announcedDirection, canTurn, turnPage }`. The position is an
 * anchor in the chart, so it outlasts a new pagination. It resets when `chartId` changes.
 */
export function usePageTurns({ chartId, pages, nextSong, onNextSong, onPreviousSong }) {
  const initialState = { chartId, anchor: null, announcedDirection: null };
  const [state, setState] = useState(initialState);
  if (state.chartId !== chartId) setState(initialState);

  const { anchor, announcedDirection } = state;
  const pageIndex = pages ? findPageIndex(pages, anchor) : 0;
  const pageCount = pages?.length ?? 1;

  function getTurnResult(direction) {
    const hasAdjacentSong = Boolean(direction === 1 ? (nextSong ?? onNextSong) : onPreviousSong);
    return resolveTurn({ direction, pageIndex, pageCount, announcedDirection, hasAdjacentSong });
  }

  function turnPage(direction) {
    const result = getTurnResult(direction);
    setState({
      chartId,
      anchor: result === 'turnPage' ? pages[pageIndex + direction].anchor : anchor,
      announcedDirection: result === 'announce' ? direction : null,
    });
    const changeSong = direction === 1 ? onNextSong : onPreviousSong;
    if (result === 'changeSong') changeSong?.();
  }

  const canTurn = (direction) => getTurnResult(direction) !== 'none';
  return { pageIndex, pageCount, announcedDirection, canTurn, turnPage };
}
