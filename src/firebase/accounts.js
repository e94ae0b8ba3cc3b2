import { INVITATIONS_PER_CALL } from '../../functions/shared/accounts.js';
import { callAsStaff } from './actions';

export const createAccount = (account) => callAsStaff('createAccount', account);
export const reissuePassword = (memberId) => callAsStaff('reissuePassword', { memberId });
export const changeSignInEmail = (memberId, email) => callAsStaff('changeSignInEmail', { memberId, email });
export const changeRole = (memberId, role) => callAsStaff('changeRole', { memberId, role });
export const deactivateAccount = (memberId) => callAsStaff('deactivateAccount', { memberId });
export const reactivateAccount = (memberId) => callAsStaff('reactivateAccount', { memberId });

/** Gives the `count` of invitations that are on their way. */
export async function inviteMembers(everyone, requestId) {
  let count = 0;
  for (let start = 0; start < everyone.length; start += INVITATIONS_PER_CALL) {
    const memberIds = everyone.slice(start, start + INVITATIONS_PER_CALL);
    count += (await callAsStaff('inviteMembers', { memberIds, requestId: `${requestId}-${start}` })).count;
  }
  return { count };
}
