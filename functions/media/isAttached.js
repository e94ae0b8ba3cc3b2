import { db } from '../core/admin.js';

const HOLDERS = {
  photo: (key) => db.collection('members').where('photoKey', '==', key),
  setcard: (key) => db.collection('members').where('setcardKey', '==', key),
  contract: (key) => db.collection('contracts').where('documentKey', '==', key),
  support: (key) => db.collectionGroup('messages').where('imageKey', '==', key),
};

/** Whether some record shows this finished file. */
export async function isAttached({ key, folder, status }, transaction) {
  return status === 'ready' && !(await transaction.get(HOLDERS[folder](key).select().limit(1))).empty;
}
