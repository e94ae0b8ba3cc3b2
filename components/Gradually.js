import { startTransition, useEffect, useState } from 'react';

/**
 * Draws its children after what is around them, and in slices. A first drawing takes a slow phone about a second,
 * and in one piece it would hold up every request and answer for that long.
 */
export function Gradually({ children }) {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => startTransition(() => setIsDue(true)), []);
  return isDue && children;
}
