import { t } from '../../functions/shared/language.js';

export default ({ perkId }) => [
  { name: 'perks', role: 'member', path: 'perks', sees: 'Polaroid çekimi' },
  { name: 'perk', role: 'member', path: `perks/${perkId}`, sees: 'KULIS20' },
  { name: 'staff-perks', role: 'staff', path: 'perks', sees: 'Polaroid çekimi' },
  { name: 'staff-expired-perks', role: 'staff', path: 'perks?part=expired', sees: 'Numune satışı' },
  { name: 'staff-perk', role: 'staff', path: `perks/${perkId}`, sees: 'KULIS20' },
  { name: 'new-perk', role: 'staff', path: 'edit-perk', sees: t('common.save') },
  { name: 'edit-perk', role: 'staff', path: `edit-perk/${perkId}`, sees: t('common.save') },
];
