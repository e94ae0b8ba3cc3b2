const SCREENS = [
  { name: 'all-sizes', path: 'measurements', sees: 'Inseam' },
  { name: 'edit-measurements', path: 'measurements/edit', sees: 'Key sizes' },
  { name: 'measure-me', path: 'measurements/measure', sees: 'Step 1 of 6' },
  { name: 'measurement-history', path: 'measurements/history', sees: 'from 177 cm' },
  { name: 'size-card', path: 'measurements/card', sees: 'Share PDF' },
];

export default ({ member }) =>
  SCREENS.flatMap(({ name, path, sees }) => [
    { name, role: 'member', path, sees },
    { name: `staff-${name}`, role: 'staff', path: `${path}?memberId=${member.id}`, sees },
  ]);
