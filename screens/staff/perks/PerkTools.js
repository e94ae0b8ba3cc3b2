import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../../components/Button';
import { RemoveButton } from '../../../components/RemoveButton';
import { removePerk } from '../../../src/firebase/perks';

export function PerkTools({ perk: { id } }) {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button label="Edit" onPress={() => navigation.navigate('EditPerk', { id })} />
      <RemoveButton
        question="Remove this perk?"
        consequence="Members will no longer see it or its code."
        success="Perk removed"
        remove={() => removePerk(id)}
      />
    </ButtonRow>
  );
}
