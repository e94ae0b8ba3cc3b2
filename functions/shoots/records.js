import { db, Timestamp } from '../core/admin.js';
import { recordOf, recordsOf, requireRecord } from '../core/records.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { bookingIdOf } from '../shared/shoots/bookings.js';

export const bookingRef = (shootId, memberId) => db.doc(`bookings/${bookingIdOf(shootId, memberId)}`);

export const shootsOfProject = (projectId) => db.collection('shoots').where('projectId', '==', projectId);

/** Stored instants become Dates, so that a stored record compares with one about to be saved. */
export function withDates(value) {
  if (value instanceof Timestamp) return value.toDate();
  if (Array.isArray(value)) return value.map(withDates);
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, withDates(inner)]));
}

async function readWhere(collection, field, value, transaction) {
  return withDates(recordsOf(await transaction.get(db.collection(collection).where(field, '==', value))));
}

export const readBookings = (shootId, transaction) => readWhere('bookings', 'shootId', shootId, transaction);

/** The shoot `id`, and all the `days` of its job. */
export async function requireJobOf(id, transaction) {
  const { jobId } = await requireRecord(`shoots/${id}`, 'shoot', transaction);
  const days = await readWhere('shoots', 'jobId', jobId, transaction);
  return { shoot: days.find((day) => day.id === id), days };
}

export async function requireBooking(shootId, memberId, transaction) {
  const booking = withDates(recordOf(await transaction.get(bookingRef(shootId, memberId))));
  if (!booking) throw new Refusal(t('shoots.refusal.notBooked'), { reason: 'gone' });
  return booking;
}

export function writeBooking(transaction, { id, ...booking }) {
  transaction.set(db.doc(`bookings/${id}`), booking);
}
