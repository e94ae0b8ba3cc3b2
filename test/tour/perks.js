export default ({ perkId }) => [
  { name: 'perks', role: 'member', path: 'perks', sees: 'New digitals' },
  { name: 'perk', role: 'member', path: `perks/${perkId}`, sees: 'KULIS20' },
  { name: 'staff-perks', role: 'staff', path: 'perks', sees: 'New digitals' },
  { name: 'staff-expired-perks', role: 'staff', path: 'perks?part=expired', sees: 'Showroom sample sale' },
  { name: 'staff-perk', role: 'staff', path: `perks/${perkId}`, sees: 'KULIS20' },
  { name: 'new-perk', role: 'staff', path: 'edit-perk', sees: 'Save' },
  { name: 'edit-perk', role: 'staff', path: `edit-perk/${perkId}`, sees: 'Save' },
];
