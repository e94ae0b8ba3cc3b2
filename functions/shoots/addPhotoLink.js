import { runOnce } from '../core/runOnce.js';
import { recordId, requestId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { LIMITS } from '../shared/limits.js';
import { Refusal } from '../shared/refusal.js';
import { photoLinkSchema } from '../shared/shoots/schemas.js';
import { requireJobOf } from './records.js';
import { storeJob } from './storeJob.js';

export const addPhotoLink = {
  schema: photoLinkSchema.extend({ id: recordId, requestId }),
  run: (request) =>
    runOnce(request, async (transaction) => {
      const { id, url, label } = request.input;
      const { shoot, days } = await requireJobOf(id, transaction);
      if (shoot.photoLinks.some((link) => link.url === url)) return;
      if (shoot.photoLinks.length >= LIMITS.photoLinks) {
        throw new Refusal(t('shoots.tooMany.photoLinks', { max: LIMITS.photoLinks }), { field: 'url' });
      }
      const linked = { ...shoot, photoLinks: [...shoot.photoLinks, { url, label }], revision: shoot.revision + 1 };
      await storeJob(transaction, { before: days, after: days.map((day) => (day === shoot ? linked : day)) }, request);
    }),
};
