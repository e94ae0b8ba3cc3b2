import { callAsStaff } from './actions';

export const createAccount = (account) => callAsStaff('createAccount', account);
export const reissuePassword = (memberId) => callAsStaff('reissuePassword', { memberId });
export const changeSignInEmail = (memberId, email) => callAsStaff('changeSignInEmail', { memberId, email });
export const changeRole = (memberId, role) => callAsStaff('changeRole', { memberId, role });
export const deactivateAccount = (memberId) => callAsStaff('deactivateAccount', { memberId });
export const reactivateAccount = (memberId) => callAsStaff('reactivateAccount', { memberId });
