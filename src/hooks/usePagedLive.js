import { useState } from 'react';
import { useLive } from './useLive';

export const PAGE_SIZE = 25;

/**
 * `useLive` for a list that grows, adding `hasMore` and `loadMore`. `sourceOf(count)` gives its first `count` records.
 * The window doubles, so it stays one live query and reading it all costs at most twice its length.
 */
export function usePagedLive(sourceOf, pageSize = PAGE_SIZE) {
  const listKey = sourceOf(pageSize).key;
  const [widened, setWidened] = useState(null);
  const { count, shown } = widened?.listKey === listKey ? widened : { count: pageSize };
  const live = useLive(sourceOf(count), { isKept: count === pageSize });

  const isWidening = Boolean(shown) && live.data === undefined;
  const hasMore = isWidening || live.data?.length >= count;
  function loadMore() {
    if (hasMore && live.isLive)
      setWidened({ listKey, count: count * 2, shown: { data: live.data, savedAt: live.savedAt } });
  }
  return { ...live, ...(isWidening && shown), hasMore, loadMore };
}
