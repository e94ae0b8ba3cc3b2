const CONTRACT = 'Exclusive representation';
const PARTS = { active: CONTRACT, offers: 'Scholarship offer', past: 'New faces programme' };

export default ({ member, contractId, offerId, acceptedRenewalId, scholarshipId }) => [
  ...Object.entries(PARTS).flatMap(([part, sees]) => [
    { name: `contracts-${part}`, role: 'member', path: `contracts?part=${part}`, sees },
    { name: `staff-contracts-${part}`, role: 'staff', path: `members/${member.id}/contracts?part=${part}`, sees },
  ]),
  { name: 'contract', role: 'member', path: `contracts/${contractId}`, sees: CONTRACT },
  { name: 'contract-document', role: 'member', path: `contracts/${contractId}/document`, sees: CONTRACT },
  { name: 'offer', role: 'member', path: `offers/${offerId}`, sees: CONTRACT },
  { name: 'decline-offer', role: 'member', path: `offers/${offerId}/decline`, sees: 'Decline offer' },
  { name: 'staff-contract', role: 'staff', path: `contracts/${contractId}`, sees: CONTRACT },
  { name: 'staff-offer', role: 'staff', path: `offers/${offerId}`, sees: CONTRACT },
  { name: 'staff-accepted-renewal', role: 'staff', path: `offers/${acceptedRenewalId}`, sees: 'Confirm renewal' },
  { name: 'staff-scholarship', role: 'staff', path: `offers/${scholarshipId}`, sees: 'Open their payments' },
  { name: 'new-contract', role: 'staff', path: `members/${member.id}/edit-contract`, sees: 'Save' },
  { name: 'edit-contract', role: 'staff', path: `members/${member.id}/edit-contract/${contractId}`, sees: 'Save' },
  { name: 'new-offer', role: 'staff', path: `members/${member.id}/edit-offer`, sees: 'Send offer' },
  { name: 'edit-offer', role: 'staff', path: `members/${member.id}/edit-offer/${offerId}`, sees: 'Send offer' },
];
