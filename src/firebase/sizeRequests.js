import { callAsStaff } from './actions';
import { documentSource } from './sources';

export const sizeRequestSource = (memberId) => documentSource('sizeRequests', memberId);

export const askToMeasure = (memberId) => callAsStaff('askToMeasure', { memberId });
export const askStaleToMeasure = (memberIds) => callAsStaff('askStaleToMeasure', { memberIds });
