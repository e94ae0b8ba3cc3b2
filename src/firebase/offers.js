import { limit, orderBy } from 'firebase/firestore';
import { callAsMember, callAsStaff } from './actions';
import { documentSource, listSource, where } from './sources';

export const offerSource = (id) => documentSource('offers', id);

export const offersSource = (memberId, count) =>
  listSource('offers', `member=${memberId}&first=${count}`, [
    where('memberId', '==', memberId),
    orderBy('sentAt', 'desc'),
    limit(count),
  ]);

/** The most urgent first. */
export const pendingOffersSource = (memberId, count) =>
  listSource('offers', `member=${memberId}&pending=${count}`, [
    where('memberId', '==', memberId),
    where('status', '==', 'pending'),
    orderBy('expiresAt'),
    limit(count),
  ]);

export const acceptedScholarshipsSource = (memberId) =>
  listSource('offers', `member=${memberId}&scholarships`, [
    where('memberId', '==', memberId),
    where('kind', '==', 'scholarship'),
    where('status', '==', 'accepted'),
  ]);

/** `answer` is `{ status, declineReason? }`, to the offer as the member saw it. */
export const answerOffer = ({ id, revision }, answer) => callAsMember('answerOffer', { id, revision, ...answer });

export const saveOffer = (offer) => callAsStaff('saveOffer', offer);
export const takeBackOffer = (id) => callAsStaff('takeBackOffer', { id });
export const withdrawOffer = (id) => callAsStaff('withdrawOffer', { id });
export const confirmRenewal = (id) => callAsStaff('confirmRenewal', { id });
