import { addContract, answer, offerRenewal, offerScholarship } from '../../test/support/contracts.js';
import { dayFromToday } from '../../test/support/shoots.js';

export default async function seed({ staff, member, members }) {
  const colleague = members[1];
  const [contract, colleagueContract] = await Promise.all([
    addContract(staff, member),
    addContract(staff, colleague),
    addContract(staff, member, {
      title: 'New faces programme',
      startDate: dayFromToday(-505),
      endDate: dayFromToday(-325),
      feeTerms: 'Six months of training and test shoots. The agency keeps 25% of each booking.',
    }),
  ]);
  const [renewal, acceptedRenewal, scholarship] = await Promise.all([
    offerRenewal(staff, contract),
    offerRenewal(staff, colleagueContract),
    offerScholarship(staff, member),
  ]);
  await Promise.all([answer(colleague, acceptedRenewal, 'accepted'), answer(member, scholarship, 'accepted')]);
  return {
    contractId: contract.id,
    offerId: renewal.id,
    acceptedRenewalId: acceptedRenewal.id,
    scholarshipId: scholarship.id,
  };
}
