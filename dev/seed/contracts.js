import { addContract, answer, offerRenewal, offerScholarship } from '../../test/support/contracts.js';
import { dayFromToday } from '../../test/support/shoots.js';

const REPRESENTATION = {
  title: 'Münhasır temsil sözleşmesi',
  feeTerms: 'Ajans her işten %20 komisyon alır. Kaşe, müşteri ödedikten sonra 30 gün içinde yatırılır.',
};
const RENEWAL = { terms: 'Aynı komisyonla bir yıl daha. Yıllık ücrete bir test çekimi ve yeni set kartı dahildir.' };

export default async function seed({ staff, member, members }) {
  const colleague = members[1];
  const [contract, colleagueContract] = await Promise.all([
    addContract(staff, member, REPRESENTATION),
    addContract(staff, colleague, REPRESENTATION),
    addContract(staff, member, {
      title: 'Yeni yüzler programı',
      startDate: dayFromToday(-505),
      endDate: dayFromToday(-325),
      feeTerms: 'Altı ay eğitim ve test çekimleri. Ajans her işten %25 komisyon alır.',
    }),
  ]);
  const [renewal, acceptedRenewal, scholarship] = await Promise.all([
    offerRenewal(staff, contract, RENEWAL),
    offerRenewal(staff, colleagueContract, RENEWAL),
    offerScholarship(staff, member, {
      terms: 'Salı ve perşembe akşamları, sekiz haftalık kamera önü oyunculuk kursu için.',
    }),
  ]);
  await Promise.all([answer(colleague, acceptedRenewal, 'accepted'), answer(member, scholarship, 'accepted')]);
  return {
    contractId: contract.id,
    offerId: renewal.id,
    acceptedRenewalId: acceptedRenewal.id,
    scholarshipId: scholarship.id,
  };
}
