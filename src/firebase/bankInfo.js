import { callAsStaff } from './actions';
import { documentSource } from './sources';

export const bankDetailsSource = () => documentSource('bankInfo', 'agency');

export const saveBankDetails = (details) => callAsStaff('saveBankDetails', details);
