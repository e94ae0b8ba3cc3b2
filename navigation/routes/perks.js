import { PerkScreen } from '../../screens/perks/PerkScreen';
import { PerksScreen } from '../../screens/perks/PerksScreen';
import { EditPerkScreen } from '../../screens/staff/perks/EditPerkScreen';

export default {
  both: {
    Perks: { path: 'perks', screen: () => PerksScreen },
    Perk: { path: 'perks/:id', screen: () => PerkScreen },
  },
  staff: { EditPerk: { path: 'edit-perk/:id?', screen: () => EditPerkScreen } },
};
