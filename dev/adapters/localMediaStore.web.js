import { defineMediaStore } from '../../src/device/mediaStore';

const openCache = () => caches.open('kulis-local-media');

export default defineMediaStore({
  async put(key, blob) {
    const cache = await openCache();
    if (!(await cache.match(`/${key}`))) await cache.put(`/${key}`, new Response(blob));
  },

  async getUrl(key) {
    const stored = await (await openCache()).match(`/${key}`);
    return URL.createObjectURL(await stored.blob());
  },

  async remove(key) {
    await (await openCache()).delete(`/${key}`);
  },
});
