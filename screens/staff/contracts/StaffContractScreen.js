import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../../components/Button';
import { RemoveButton } from '../../../components/RemoveButton';
import { t } from '../../../functions/shared/language.js';
import { removeContract, terminateContract } from '../../../src/firebase/contracts';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { useFileRemoval } from '../../../src/hooks/useUpload';
import { ContractScreen } from '../../contracts/ContractScreen';

export const StaffContractScreen = (screen) => <ContractScreen {...screen} Tools={ContractTools} />;

function ContractTools({ contract: { id, memberId, status, documentKey } }) {
  const navigation = useNavigation();
  const removeFile = useFileRemoval();
  const terminate = useSubmit(() => terminateContract(id), {
    confirm: {
      title: t('contracts.contract.terminate.question'),
      message: t('contracts.contract.terminate.consequence'),
      confirmLabel: t('contracts.contract.terminate.label'),
      isDestructive: true,
    },
    success: t('contracts.contract.terminate.done'),
  });
  return (
    <>
      {status !== 'terminated' && (
        <ButtonRow minWidth={130}>
          <Button label={t('common.edit')} onPress={() => navigation.navigate('EditContract', { memberId, id })} />
          <Button
            label={t('contracts.contract.offerRenewal')}
            onPress={() => navigation.navigate('EditOffer', { memberId, contractId: id })}
          />
        </ButtonRow>
      )}
      <ButtonRow minWidth={130}>
        {status === 'active' && (
          <Button
            variant="danger"
            label={t('contracts.contract.terminate.label')}
            onPress={terminate.submit}
            isBusy={terminate.isBusy}
          />
        )}
        <RemoveButton
          question={t('contracts.contract.remove.question')}
          consequence={t('contracts.contract.remove.consequence')}
          success={t('contracts.contract.remove.done')}
          remove={() => removeContract(id).then(() => removeFile(documentKey))}
        />
      </ButtonRow>
    </>
  );
}
