import { MEDIA_URL } from '../../support/media.js';

/** Taps the button that opens a picker, and answers it with `{ name, mimeType, buffer }`. */
export async function chooseFile(phone, button, file) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(button)]);
  await chooser.setFiles(file);
}

const ONE_FILE = `${MEDIA_URL}members/**`;

export const failNextUpload = (phone) =>
  phone.page.route(ONE_FILE, (route) => route.abort('connectionreset'), { times: 1 });

/** Gives a function that lets the upload go on. */
export async function holdNextUpload(phone) {
  let hold;
  const held = new Promise((resolve) => (hold = resolve));
  await phone.page.route(ONE_FILE, (route) => {
    if (!hold) return route.continue();
    hold(route);
    hold = null;
  });
  return async () => (await held).continue();
}

/** A list that gains each request this phone makes to the media function from now on. */
export function recordMediaRequests(phone) {
  const requests = [];
  phone.page.on('request', (request) => request.url().startsWith(MEDIA_URL) && requests.push(request));
  return requests;
}

export function listSavedFiles(phone) {
  return phone.page.evaluate(async () => {
    const lists = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return lists.flat().map(({ url }) => new URL(url).pathname.slice(1));
  });
}
