import { callAsStaff } from './actions';
import { documentSource } from './sources';

/** `{ phone, whatsapp, email }`, or null until staff set it. Pinned, since a call sheet needs it with no signal. */
export const agencyContactSource = () => documentSource('agency', 'contact', { pinned: true });

export const saveAgencyContact = (changes) => callAsStaff('saveAgencyContact', { changes });
