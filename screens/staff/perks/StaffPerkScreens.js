import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../../components/Button';
import { RemoveButton } from '../../../components/RemoveButton';
import { SegmentedPage } from '../../../components/SegmentedPage';
import { t } from '../../../functions/shared/language.js';
import { removePerk } from '../../../src/firebase/perks';
import { PerkScreen } from '../../perks/PerkScreen';
import { PerkList } from '../../perks/PerksScreen';

const ExpiredPerkList = () => <PerkList status="expired" />;

export function StaffPerksScreen({ navigation }) {
  const add = () => navigation.navigate('EditPerk');
  const action = { icon: 'add', label: t('perks.new'), onPress: add };
  const parts = {
    current: { label: t('perks.list.active.label'), List: PerkList, action },
    expired: { label: t('perks.list.expired.label'), List: ExpiredPerkList, action },
  };
  const emptyAction = { label: t('perks.add'), onPress: add };
  return <SegmentedPage title={t('perks.title')} parts={parts} listProps={{ emptyAction }} />;
}

export const StaffPerkScreen = (screen) => <PerkScreen {...screen} Tools={PerkTools} />;

function PerkTools({ perk: { id } }) {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      <Button label={t('common.edit')} onPress={() => navigation.navigate('EditPerk', { id })} />
      <RemoveButton
        question={t('perks.remove.question')}
        consequence={t('perks.remove.consequence')}
        success={t('perks.remove.done')}
        remove={() => removePerk(id)}
      />
    </ButtonRow>
  );
}
