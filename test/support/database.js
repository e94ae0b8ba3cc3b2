import { db } from '../../functions/core/admin.js';
import { recordOf, recordsOf } from '../../functions/core/records.js';

export { auth, db } from '../../functions/core/admin.js';

export const readRecord = async (path) => recordOf(await db.doc(path).get());
export const readAll = async (path) => recordsOf(await db.collection(path).get());
