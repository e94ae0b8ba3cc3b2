// What only staff keep about a member, beside the profile.
import { callAsStaff } from './actions';
import { documentSource } from './sources';

export const attachSetcard = (input) => callAsStaff('attachSetcard', input);

export const staffNoteSource = (memberId) => documentSource('staffNotes', memberId);

export const saveStaffNote = (input) => callAsStaff('saveStaffNote', input);
