import { ContractDocumentScreen } from '../../screens/contracts/ContractDocumentScreen';
import { ContractScreen } from '../../screens/contracts/ContractScreen';
import { ContractsScreen } from '../../screens/contracts/ContractsScreen';
import { DeclineOfferScreen } from '../../screens/contracts/DeclineOfferScreen';
import { OfferScreen } from '../../screens/contracts/OfferScreen';
import { EditContractScreen } from '../../screens/staff/contracts/EditContractScreen';
import { EditOfferScreen } from '../../screens/staff/contracts/EditOfferScreen';

export default {
  both: {
    Contract: { path: 'contracts/:id', screen: () => ContractScreen },
    ContractDocument: { path: 'contracts/:id/document', screen: () => ContractDocumentScreen },
    Offer: { path: 'offers/:id', screen: () => OfferScreen },
  },
  member: { DeclineOffer: { path: 'offers/:id/decline', screen: () => DeclineOfferScreen } },
  staff: {
    MemberContracts: { path: 'members/:memberId/contracts', screen: () => ContractsScreen },
    EditContract: { path: 'members/:memberId/edit-contract/:id?', screen: () => EditContractScreen },
    EditOffer: { path: 'members/:memberId/edit-offer/:id?', screen: () => EditOfferScreen },
  },
};
