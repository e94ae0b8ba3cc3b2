import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../../components/Button';
import { draftOfShoot } from '../../../functions/shared/shoots/draft.js';
import { deleteShoot, saveShoot } from '../../../src/firebase/shoots';
import { useSubmit } from '../../../src/hooks/useSubmit';

/** `isExpected` says that the cast still means to turn up. */
export function ShootActions({ shoot, isExpected }) {
  const navigation = useNavigation();
  const { id, revision } = shoot;
  const cancellation = useSubmit(
    (_, requestId) => saveShoot({ ...draftOfShoot(shoot), status: 'cancelled', id, revision, requestId }),
    {
      confirm: {
        title: 'Cancel this shoot?',
        message: 'The cast is told, and you can see who has acknowledged it.',
        confirmLabel: 'Cancel shoot',
        cancelLabel: 'Keep it',
        isDestructive: true,
      },
      success: 'Shoot cancelled',
    },
  );
  const removal = useSubmit((_, requestId) => deleteShoot(id, requestId), {
    confirm: {
      title: 'Delete this shoot?',
      message: isExpected
        ? "This is for a shoot made by mistake. The cast is told, but you won't see who has read it. If it was called off, cancel it instead."
        : 'Its notes and photo links go too, for the whole cast. This cannot be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    },
    success: 'Shoot deleted',
    onDone: () => navigation.isFocused() && navigation.goBack(),
  });

  return (
    <>
      <Button
        icon="duplicate-outline"
        label="Duplicate for the next day"
        onPress={() => navigation.navigate('EditShoot', { copyOf: id })}
      />
      <ButtonRow>
        {isExpected && (
          <Button variant="danger" label="Cancel shoot" onPress={cancellation.submit} isBusy={cancellation.isBusy} />
        )}
        <Button variant="danger" label="Delete shoot" onPress={removal.submit} isBusy={removal.isBusy} />
      </ButtonRow>
    </>
  );
}
