import { useEffect } from 'react';
import { useStore } from 'zustand';

async function scrollItemToTop(list, index) {
  // scrollToIndex measures the items on its way, but stops where the list's footer begins.
  await list.scrollToIndex({ index });
  const layout = list.getLayout(index);
  if (layout) list.scrollToOffset({ offset: list.getFirstItemOffset() + layout.y, animated: true });
}

/** Scrolls to the section given to the store's `revealSection`, once the list has its items. */
export function useSectionReveal(store, listRef) {
  const sectionId = useStore(store, (state) => state.revealedSectionId);

  useEffect(() => {
    const list = listRef.current;
    const index = list.props.data.findIndex((item) => item.sectionId === sectionId);
    if (index === 0) list.scrollToTop();
    if (index > 0) scrollItemToTop(list, index);
  }, [listRef, sectionId]);
}
