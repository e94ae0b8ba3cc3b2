import { db } from '../core/admin.js';
import { polaroidsOf } from '../shared/polaroids.js';

async function isOnProfile({ key, memberId }, transaction) {
  const member = (await transaction.get(db.doc(`members/${memberId}`))).data() ?? {};
  return [member.photoKey, member.setcardKey, ...polaroidsOf(member).map((polaroid) => polaroid.key)].includes(key);
}

const isIn =
  (records, field) =>
  async ({ key }, transaction) =>
    !(await transaction.get(records().where(field, '==', key).select().limit(1))).empty;

const IS_SHOWN = {
  photo: isOnProfile,
  polaroid: isOnProfile,
  setcard: isOnProfile,
  contract: isIn(() => db.collection('contracts'), 'documentKey'),
  support: isIn(() => db.collectionGroup('messages'), 'imageKey'),
};

/** Whether some record shows this finished file. */
export async function isAttached(manifest, transaction) {
  return manifest.status === 'ready' && IS_SHOWN[manifest.folder](manifest, transaction);
}
