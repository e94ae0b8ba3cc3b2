import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../../components/Button';
import { terminateContract } from '../../../src/firebase/contracts';
import { useSubmit } from '../../../src/hooks/useSubmit';

export function ContractTools({ contract: { id, memberId, status } }) {
  const navigation = useNavigation();
  const terminate = useSubmit(() => terminateContract(id), {
    confirm: {
      title: 'Terminate this contract?',
      message: 'It ends today, any open renewal offer expires, and the member is told. This cannot be undone.',
      confirmLabel: 'Terminate',
      isDestructive: true,
    },
    success: 'Contract terminated',
  });
  return (
    <>
      <Button label="Offer a renewal" onPress={() => navigation.navigate('EditOffer', { memberId, contractId: id })} />
      <ButtonRow>
        <Button label="Edit" onPress={() => navigation.navigate('EditContract', { memberId, id })} />
        {status === 'active' && (
          <Button variant="danger" label="Terminate" onPress={terminate.submit} isBusy={terminate.isBusy} />
        )}
      </ButtonRow>
    </>
  );
}
