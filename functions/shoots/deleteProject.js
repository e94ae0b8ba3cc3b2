import * as z from 'zod';
import { db } from '../core/admin.js';
import { recordId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { shootsOfProject } from './records.js';

export const deleteProject = {
  schema: z.object({ id: recordId }),
  run: ({ input: { id } }) =>
    db.runTransaction(async (transaction) => {
      const { empty } = await transaction.get(shootsOfProject(id).limit(1));
      if (!empty) throw new Refusal(t('shoots.refusal.projectHasShoots'));
      transaction.delete(db.doc(`projects/${id}`));
    }),
};
