import { ContractDocumentScreen, ContractScreen } from '../../screens/contracts/ContractScreen';
import { ContractsScreen } from '../../screens/contracts/ContractsScreen';
import { DeclineOfferScreen } from '../../screens/contracts/DeclineOfferScreen';
import { OfferScreen } from '../../screens/contracts/OfferScreen';
import { EditContractScreen } from '../../screens/staff/contracts/EditContractScreen';
import { EditOfferScreen } from '../../screens/staff/contracts/EditOfferScreen';
import { StaffContractScreen } from '../../screens/staff/contracts/StaffContractScreen';
import { StaffOfferScreen } from '../../screens/staff/contracts/StaffOfferScreen';

export default {
  both: { ContractDocument: { path: 'contracts/:id/document', screen: () => ContractDocumentScreen } },
  member: {
    Contract: { path: 'contracts/:id', screen: () => ContractScreen },
    Offer: { path: 'offers/:id', screen: () => OfferScreen },
    DeclineOffer: { path: 'offers/:id/decline', screen: () => DeclineOfferScreen },
  },
  staff: {
    Contract: { path: 'contracts/:id', screen: () => StaffContractScreen },
    Offer: { path: 'offers/:id', screen: () => StaffOfferScreen },
    MemberContracts: { path: 'members/:memberId/contracts', screen: () => ContractsScreen },
    EditContract: { path: 'members/:memberId/edit-contract/:id?', screen: () => EditContractScreen },
    EditOffer: { path: 'members/:memberId/edit-offer/:id?', screen: () => EditOfferScreen },
  },
};
