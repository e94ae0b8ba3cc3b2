import { createContext, use, useEffect } from 'react';

export const AwaitedReadsContext = createContext(null);

/** One screen's reads that the server has yet to answer. Each method gives the function that undoes it. */
export function countAwaitedReads() {
  let count = 0;
  let task = null;
  function runIfSettled() {
    if (count > 0) return;
    task?.();
    task = null;
  }
  return {
    add() {
      count += 1;
      return () => {
        count -= 1;
        // After the drawing's other effects: an answer may bring on further reads, or the screen may be closing.
        queueMicrotask(runIfSettled);
      };
    },
    whenSettled(next) {
      task = next;
      queueMicrotask(runIfSettled);
      return () => (task = null);
    },
  };
}

/** Tells the screen while `live` is still a saved copy, a spinner or a failure. */
export function useAwaited({ isLive }) {
  const awaited = use(AwaitedReadsContext);
  useEffect(() => (isLive === false ? awaited?.add() : undefined), [isLive, awaited]);
}
