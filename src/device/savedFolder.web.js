import { readAsBlob } from './files';

const CACHE = 'kulis-saved-files';

const find = (name) => caches.match(`/${name}`, { cacheName: CACHE });

async function keep(name, body) {
  // Opened first: after a wipe this is a deleted cache, and what is put in it lands nowhere.
  const cache = await caches.open(CACHE);
  await cache.put(`/${name}`, new Response(await body));
}

export async function findFile(name) {
  const saved = await (await find(name))?.blob();
  return saved && { uri: URL.createObjectURL(saved), type: saved.type };
}

export async function keepFile(name, file) {
  await keep(name, readAsBlob(file.uri));
  return file;
}

export const findText = async (name) => (await find(name))?.text();

export const keepText = keep;

export async function listFolder() {
  const cache = await caches.open(CACHE);
  const describe = async (request) => ({
    name: new URL(request.url).pathname.slice(1),
    size: (await (await cache.match(request))?.blob())?.size ?? 0,
    remove: () => cache.delete(request),
  });
  return Promise.all((await cache.keys()).map(describe));
}

export const emptyFolder = () => caches.delete(CACHE);
