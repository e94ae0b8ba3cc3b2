export default ({ deletionRequestId: id, leaver }) => [
  { name: 'delete-account', role: 'member', path: 'settings/delete-account', sees: 'Request deletion' },
  { name: 'deletion-queue', role: 'staff', path: 'inbox?part=deletions', sees: '30 days left' },
  { name: 'deletion-request', role: 'staff', path: `deletions/${id}`, sees: leaver.signInEmail },
  { name: 'complete-deletion', role: 'staff', path: `deletions/${id}/complete`, sees: leaver.signInEmail },
  { name: 'reject-deletion', role: 'staff', path: `deletions/${id}/reject`, sees: leaver.signInEmail },
];
