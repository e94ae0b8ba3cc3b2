import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../../components/Button';
import { RemoveButton } from '../../../components/RemoveButton';
import { removeContract, terminateContract } from '../../../src/firebase/contracts';
import { useFileRemoval } from '../../../src/hooks/useFileRemoval';
import { useSubmit } from '../../../src/hooks/useSubmit';

export function ContractTools({ contract: { id, memberId, status, documentKey } }) {
  const navigation = useNavigation();
  const removeFile = useFileRemoval();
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
      {status !== 'terminated' && (
        <ButtonRow minWidth={130}>
          <Button label="Edit" onPress={() => navigation.navigate('EditContract', { memberId, id })} />
          <Button
            label="Offer a renewal"
            onPress={() => navigation.navigate('EditOffer', { memberId, contractId: id })}
          />
        </ButtonRow>
      )}
      <ButtonRow minWidth={130}>
        {status === 'active' && (
          <Button variant="danger" label="Terminate" onPress={terminate.submit} isBusy={terminate.isBusy} />
        )}
        <RemoveButton
          question="Was this contract added by mistake?"
          consequence="Removing deletes it for good, with its document and renewal offers. The member is told."
          success="Contract removed"
          remove={() => removeContract(id).then(() => removeFile(documentKey))}
        />
      </ButtonRow>
    </>
  );
}
