import { PerkScreen } from '../../screens/perks/PerkScreen';
import { PerksScreen } from '../../screens/perks/PerksScreen';
import { EditPerkScreen } from '../../screens/staff/perks/EditPerkScreen';
import { StaffPerkScreen, StaffPerksScreen } from '../../screens/staff/perks/StaffPerkScreens';

export default {
  member: {
    Perks: { path: 'perks', screen: () => PerksScreen },
    Perk: { path: 'perks/:id', screen: () => PerkScreen },
  },
  staff: {
    Perks: { path: 'perks', screen: () => StaffPerksScreen },
    Perk: { path: 'perks/:id', screen: () => StaffPerkScreen },
    EditPerk: { path: 'edit-perk/:id?', screen: () => EditPerkScreen },
  },
};
