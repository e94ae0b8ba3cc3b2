import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { db } from './admin.js';

export const recordOf = (snapshot) => (snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null);
export const recordsOf = (querySnapshot) => querySnapshot.docs.map(recordOf);

/** Reads the document at `path`, inside `transaction` if given, or refuses with "This `noun` no longer exists." */
export async function requireRecord(path, noun, transaction) {
  const record = recordOf(await (transaction ? transaction.get(db.doc(path)) : db.doc(path).get()));
  if (!record) throw new Refusal(t(`server.gone.${noun}`), { reason: 'gone' });
  return record;
}

/** Someone else's record gets the same answer as a missing one. */
export async function requireOwnRecord(caller, path, noun, transaction) {
  const record = await requireRecord(path, noun, transaction);
  if (record.memberId !== caller.id) throw new Refusal(t(`server.gone.${noun}`), { reason: 'gone' });
  return record;
}

/** False once erasure has begun: nothing new may be written about such a member. */
export const isWritable = (member) => Boolean(member) && !member.erasing;

export async function requireMember(memberId, transaction) {
  const member = await requireRecord(`members/${memberId}`, 'member', transaction);
  if (!isWritable(member)) throw new Refusal(t('server.beingErased'), { reason: 'gone' });
  return member;
}

/** Those of `memberIds` who are not being erased: one round trip, however many there are. */
export async function keepWritable(memberIds, transaction) {
  if (memberIds.length === 0) return [];
  const refs = memberIds.map((id) => db.doc(`members/${id}`));
  const members = await transaction.getAll(...refs, { fieldMask: ['erasing'] });
  return members
    .map(recordOf)
    .filter(isWritable)
    .map(({ id }) => id);
}

export async function requireMembers(memberIds, transaction) {
  if ((await keepWritable(memberIds, transaction)).length < memberIds.length) {
    throw new Refusal(t('server.listedMemberGone'), { field: 'memberIds', reason: 'gone' });
  }
}
