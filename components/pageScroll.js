import { createContext, use, useCallback } from 'react';
import { space } from './theme';

export const PageScrollContext = createContext(null);

/** Gives `bringIntoView(view)`, which scrolls the page around the caller until `view` is at its top. */
export function useBringIntoView() {
  const scrollRef = use(PageScrollContext);
  return useCallback(
    (view) => {
      const page = scrollRef?.current;
      if (page) view?.measureLayout(page.getInnerViewRef(), (_, y) => page.scrollTo({ y: Math.max(0, y - space.sm) }));
    },
    [scrollRef],
  );
}
