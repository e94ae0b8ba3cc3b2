import { t } from '../../functions/shared/language.js';

const CONTRACT = 'Münhasır temsil sözleşmesi';
const listParts = () => ({
  active: CONTRACT,
  offers: t('contracts.offer.titleOf.scholarship'),
  past: 'Yeni yüzler programı',
});

export default ({ member, contractId, offerId, acceptedRenewalId, scholarshipId }) => [
  ...Object.entries(listParts()).flatMap(([part, sees]) => [
    { name: `contracts-${part}`, role: 'member', path: `contracts?part=${part}`, sees },
    { name: `staff-contracts-${part}`, role: 'staff', path: `members/${member.id}/contracts?part=${part}`, sees },
  ]),
  { name: 'contract', role: 'member', path: `contracts/${contractId}`, sees: CONTRACT },
  { name: 'contract-document', role: 'member', path: `contracts/${contractId}/document`, sees: CONTRACT },
  { name: 'offer', role: 'member', path: `offers/${offerId}`, sees: CONTRACT },
  {
    name: 'decline-offer',
    role: 'member',
    path: `offers/${offerId}/decline`,
    sees: t('contracts.answer.declineOffer'),
  },
  { name: 'staff-contract', role: 'staff', path: `contracts/${contractId}`, sees: CONTRACT },
  { name: 'staff-offer', role: 'staff', path: `offers/${offerId}`, sees: CONTRACT },
  {
    name: 'staff-accepted-renewal',
    role: 'staff',
    path: `offers/${acceptedRenewalId}`,
    sees: t('contracts.offer.confirm.label'),
  },
  { name: 'staff-scholarship', role: 'staff', path: `offers/${scholarshipId}`, sees: t('contracts.offer.apply') },
  { name: 'new-contract', role: 'staff', path: `members/${member.id}/edit-contract`, sees: t('common.save') },
  {
    name: 'edit-contract',
    role: 'staff',
    path: `members/${member.id}/edit-contract/${contractId}`,
    sees: t('common.save'),
  },
  { name: 'new-offer', role: 'staff', path: `members/${member.id}/edit-offer`, sees: t('contracts.offer.send') },
  {
    name: 'edit-offer',
    role: 'staff',
    path: `members/${member.id}/edit-offer/${offerId}`,
    sees: t('contracts.offer.send'),
  },
];
