import { useEffect } from 'react';
import { useStore } from 'zustand';

/** Scrolls to the section given to the store's `revealSection`, once the list has its items. */
export function useSectionReveal(store, listRef) {
  const sectionId = useStore(store, (state) => state.revealedSectionId);

  useEffect(() => {
    const list = listRef.current;
    const index = list.props.data.findIndex(({ props }) => props.sectionId === sectionId);
    if (index === 0) list.scrollToTop();
    if (index > 0) list.scrollToIndex({ index, viewPosition: 0.2 });
  }, [listRef, sectionId]);
}
