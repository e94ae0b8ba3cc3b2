import { db } from '../core/admin.js';
import { expireDue } from '../core/expireDue.js';

export const expirePerks = expireDue('perks', 'active', (transaction, { id }) =>
  transaction.update(db.doc(`perks/${id}`), { status: 'expired' }),
);
