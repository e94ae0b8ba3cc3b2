import { LiveList } from '../../components/LiveList';
import { SegmentedPage } from '../../components/SegmentedPage';
import { WhoseRecord } from '../../components/WhoseRecord';
import { useSession } from '../../contexts/SessionContext';
import { contractsSource } from '../../src/firebase/contracts';
import { offersSource } from '../../src/firebase/offers';
import { useNow } from '../../src/hooks/useNow';
import { usePagedLive } from '../../src/hooks/usePagedLive';
import { ContractRow, OfferRow } from './rows';

export function ContractsScreen({ navigation, route }) {
  const { uid, isStaff } = useSession();
  const memberId = isStaff ? route.params.memberId : uid;
  const adding = (label, editor) =>
    isStaff && { icon: 'add', label, onPress: () => navigation.navigate(editor, { memberId }) };
  const parts = {
    active: { label: 'Active', List: ActiveContracts, action: adding('New contract', 'EditContract') },
    offers: { label: 'Offers', List: Offers, action: adding('New offer', 'EditOffer') },
    past: { label: 'Past', List: PastContracts },
  };
  const header = isStaff && <WhoseRecord memberId={memberId} />;
  return <SegmentedPage title="Contracts" parts={parts} listProps={{ memberId, header }} />;
}

const ActiveContracts = (list) => (
  <Contracts
    {...list}
    statuses={['active']}
    title="No active contracts"
    message="A contract appears here once the agency adds it."
  />
);

const PastContracts = (list) => (
  <Contracts
    {...list}
    statuses={['expired', 'terminated']}
    title="No past contracts"
    message="Contracts that have ended are kept here."
  />
);

function Contracts({ memberId, header, statuses, title, message }) {
  const now = useNow();
  return (
    <LiveList
      live={usePagedLive((count) => contractsSource(memberId, statuses, count))}
      header={header}
      empty={{ icon: 'document-text-outline', title, message }}
      renderRow={(contract) => <ContractRow contract={contract} now={now} />}
    />
  );
}

function Offers({ memberId, header }) {
  const now = useNow();
  return (
    <LiveList
      live={usePagedLive((count) => offersSource(memberId, count))}
      header={header}
      empty={{ icon: 'mail-open-outline', title: 'No offers', message: 'Renewal and scholarship offers appear here.' }}
      renderRow={(offer) => <OfferRow offer={offer} now={now} />}
    />
  );
}
