import { callAsStaff } from './actions';

export const attachSetcard = (input) => callAsStaff('attachSetcard', input);
