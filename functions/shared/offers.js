import { labelsOf } from './language.js';

export const OFFER_KINDS = labelsOf('contracts.kind', ['renewal', 'scholarship']);

/** Accepted, but not yet in effect: staff confirm a renewal, and apply a scholarship to the balance. */
export const awaitsAgency = ({ status, confirmedAt, voidedAt }) => status === 'accepted' && !confirmedAt && !voidedAt;
