import * as z from 'zod';
import { recordId, requestId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';

/** What a save takes beside the record's own fields: with an `id`, the `revision` that its editor started from. */
export const SAVE_FIELDS = { id: recordId.nullish(), revision: z.int().nullish(), requestId };

/** The revision that a save makes of `before` (null for a new record). Refuses an editor that began from an older one. */
export function nextRevision(before, startedFrom) {
  if (!before) return 1;
  if (before.revision === startedFrom) return startedFrom + 1;
  throw new Refusal(t('server.stale'), { reason: 'stale' });
}
