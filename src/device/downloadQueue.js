import { PREVIEWS_A_REQUEST } from '../../functions/shared/files.js';

/** Only what is on screen is fetched, so nothing that was scrolled past. `choose(keys)` picks those of one request. */
function createQueue({ atOnce, choose }) {
  /** key → `{ fetchAll, resolve, reject }` */
  const waiting = new Map();
  /** A key for each place that shows it, oldest first. */
  const onScreen = [];
  let running = 0;
  let timer;

  async function run(keys) {
    const turns = keys.map((key) => waiting.get(key));
    keys.forEach((key) => waiting.delete(key));
    running += 1;
    await turns[0].fetchAll(keys).then(
      (results) => turns.forEach(({ resolve }, place) => resolve(results[place])),
      (error) => turns.forEach(({ reject }) => reject(error)),
    );
    running -= 1;
    start();
  }

  function start() {
    while (running < atOnce) {
      const keys = choose([...new Set(onScreen)].filter((key) => waiting.has(key)));
      if (keys.length === 0) return;
      run(keys);
    }
  }

  // Not at once, so that the rows of one render share a request.
  function startSoon() {
    clearTimeout(timer);
    timer = setTimeout(start);
  }

  return {
    /** `fetchAll(keys)` gives a result for each key. This resolves to the one for `key`. */
    join: (key, fetchAll) =>
      new Promise((resolve, reject) => {
        waiting.set(key, { fetchAll, resolve, reject });
        startSoon();
      }),
    leave: (key) => waiting.delete(key),
    /** Says that `key` is on screen, until the function it gives is called. */
    markOnScreen(key) {
      onScreen.push(key);
      startSoon();
      return () => void onScreen.splice(onScreen.indexOf(key), 1);
    },
  };
}

const createPreviewQueue = () => createQueue({ atOnce: 1, choose: (keys) => keys.slice(0, PREVIEWS_A_REQUEST) });

export const QUEUES = {
  // The file that was opened last goes first.
  whole: createQueue({ atOnce: 2, choose: (keys) => keys.slice(-1) }),
  // The top of a list goes first, and has a slow line to itself.
  thumbnail: createPreviewQueue(),
  print: createPreviewQueue(),
};
