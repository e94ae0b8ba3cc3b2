import { LiveList } from '../../components/LiveList';
import { SegmentedPage } from '../../components/SegmentedPage';
import { WhoseRecord } from '../../components/WhoseRecord';
import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';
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
    active: {
      label: t('contracts.part.active.label'),
      List: ActiveContracts,
      action: adding(t('contracts.contract.new'), 'EditContract'),
    },
    offers: {
      label: t('contracts.part.offers.label'),
      List: Offers,
      action: adding(t('contracts.offer.new'), 'EditOffer'),
    },
    past: { label: t('contracts.part.past.label'), List: PastContracts },
  };
  const header = isStaff && <WhoseRecord memberId={memberId} />;
  return <SegmentedPage title={t('contracts.title')} parts={parts} listProps={{ memberId, header }} />;
}

const ActiveContracts = (list) => <Contracts {...list} part="active" statuses={['active']} />;
const PastContracts = (list) => <Contracts {...list} part="past" statuses={['expired', 'terminated']} />;

const wordEmpty = (part) => ({
  title: t(`contracts.part.${part}.empty`),
  message: t(`contracts.part.${part}.emptyMessage`),
});

function Contracts({ memberId, header, part, statuses }) {
  const now = useNow();
  return (
    <LiveList
      live={usePagedLive((count) => contractsSource(memberId, statuses, count))}
      header={header}
      empty={{ icon: 'document-text-outline', ...wordEmpty(part) }}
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
      empty={{ icon: 'mail-open-outline', ...wordEmpty('offers') }}
      renderRow={(offer) => <OfferRow offer={offer} now={now} />}
    />
  );
}
