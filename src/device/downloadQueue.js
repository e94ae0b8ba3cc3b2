const AT_ONCE = 2;

/** key → starts its download */
const waiting = new Map();
/** A key for each place that shows it, oldest first. */
const onScreen = [];
let running = 0;

function startNext() {
  const key = running < AT_ONCE && onScreen.findLast((shown) => waiting.has(shown));
  if (!key) return;
  const start = waiting.get(key);
  waiting.delete(key);
  running += 1;
  start().finally(() => {
    running -= 1;
    startNext();
  });
}

/** The file shown last goes first, and one that was scrolled past is not fetched at all. */
export function downloadInTurn(key, download) {
  return new Promise((resolve, reject) => {
    waiting.set(key, () => download().then(resolve, reject));
    startNext();
  });
}

export const leaveQueue = (key) => waiting.delete(key);

/** Says that `key` is on screen, until the function it gives is called. */
export function markOnScreen(key) {
  onScreen.push(key);
  startNext();
  return () => void onScreen.splice(onScreen.indexOf(key), 1);
}
