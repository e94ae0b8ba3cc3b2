export default ({ member }) => [
  { name: 'settings', role: 'member', path: 'settings', sees: 'Change password' },
  { name: 'change-password', role: 'member', path: 'settings/password', sees: 'Save password' },
  { name: 'agency', role: 'staff', path: 'agency', sees: 'Bank details' },
  { name: 'new-account', role: 'staff', path: 'new-account', sees: 'Create account' },
  { name: 'account', role: 'staff', path: `members/${member.id}/account`, sees: member.referenceCode },
  { name: 'sign-in-email', role: 'staff', path: `members/${member.id}/sign-in-email`, sees: 'Save' },
  { name: 'role', role: 'staff', path: `members/${member.id}/role`, sees: 'Save' },
];
